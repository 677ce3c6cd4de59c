import { matchesLockfile } from './lockfile.js';
import { NPM, run, runQuietly } from './processes.js';
import { step } from './progress.js';
import { fromRoot, readJson } from './root.js';

const OPEN_SQLITE = [process.execPath, '-e', "require('better-sqlite3')(':memory:')"];

function checkNodeVersion() {
  const oldest = readJson(fromRoot('package.json')).engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0)
    throw new Error(`This needs Node.js ${oldest} or later, and this is ${process.versions.node}.`);
}

/** Installs the lockfile's packages, unless they are there already. */
export async function install() {
  checkNodeVersion();
  if (!matchesLockfile(fromRoot())) {
    await step('Installing packages (a few minutes, the first time)', () =>
      // Under `npm pack --dry-run`, npm would pass that flag on to this install.
      runQuietly([...NPM, 'ci', '--include=dev', '--no-audit', '--no-dry-run'], { env: { SKIP_BUILD: '1' } }),
    );
  }
  // Its compiled part fits one major version of Node.js.
  if ((await run(OPEN_SQLITE, { stdio: 'ignore' })) !== 0) {
    await step(`Compiling SQLite for Node.js ${process.versions.node}`, () =>
      runQuietly([...NPM, 'rebuild', 'better-sqlite3', '--no-ignore-scripts']),
    );
  }
}
