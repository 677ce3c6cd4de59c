// Finds the programs that the tests need besides Node.js.
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

const EXE = process.platform === 'win32' ? '.exe' : '';

function onPath(names, env) {
  const folders = (env.PATH ?? '').split(delimiter).filter(Boolean);
  return names.flatMap((name) => folders.map((folder) => join(folder, name + EXE)));
}

/** The bin folders of the versions installed below `parent`, newest first. */
function versionsIn(parent, prefix = '') {
  return (existsSync(parent) ? readdirSync(parent) : [])
    .filter((name) => name.startsWith(prefix))
    .sort((a, b) => b.localeCompare(a, 'en', { numeric: true }))
    .map((name) => join(parent, name, 'bin'));
}

export function findChromium(env = process.env) {
  if (env.CHROMIUM) {
    if (existsSync(env.CHROMIUM)) return env.CHROMIUM;
    throw new Error(`CHROMIUM is set to ${env.CHROMIUM}, which does not exist.`);
  }
  return [
    ...onPath(['chromium', 'google-chrome', 'google-chrome-stable', 'chromium-browser'], env),
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    'C:/Program Files/Google/Chrome/Application/chrome.exe',
    'C:/Program Files (x86)/Microsoft/Edge/Application/msedge.exe',
  ].find(existsSync);
}

/** The folder of PostgreSQL's server programs. A folder with only its client tools does not count. */
export function findPostgres(env = process.env) {
  const holdsServer = (folder) =>
    ['initdb', 'postgres'].every((name) => existsSync(join(folder, name + EXE)));
  if (env.POSTGRES_BIN) {
    if (holdsServer(env.POSTGRES_BIN)) return env.POSTGRES_BIN;
    throw new Error(`POSTGRES_BIN is set to ${env.POSTGRES_BIN}, which does not hold initdb and postgres.`);
  }
  return [
    ...onPath(['initdb'], env)
      .filter(existsSync)
      .map((file) => dirname(realpathSync(file))),
    ...versionsIn('/usr/lib/postgresql'),
    ...versionsIn('/usr', 'pgsql-'),
    ...versionsIn('/opt/homebrew/opt', 'postgresql'),
    ...versionsIn('/usr/local/opt', 'postgresql'),
    ...versionsIn('/Applications/Postgres.app/Contents/Versions'),
    ...versionsIn('C:/Program Files/PostgreSQL'),
  ].find(holdsServer);
}

export function findOnPath(name, env = process.env) {
  return onPath([name], env).find(existsSync);
}
