import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { constants } from 'node:os';
import { dirname, join } from 'node:path';
import { fromRoot, readJson } from './root.js';

const running = new Set();

/** Asks every process started here to stop, and exits once they have. */
export async function shutDown(status, signal = 'SIGTERM') {
  await Promise.all([...running].map((child) => child.kill(signal) && once(child, 'exit')));
  process.exit(status);
}

let interrupted = false;
function interrupt(signal) {
  // Under npm one Ctrl-C can arrive twice: from the terminal and from npm.
  if (interrupted) return;
  interrupted = true;
  // PostgreSQL and Playwright both take SIGINT to mean "stop now, and tidy up".
  void shutDown(128 + constants.signals[signal], 'SIGINT');
}
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, interrupt);

// npm hands a signal to the shell that runs this script, and Debian's shell dies without passing it on.
if (process.env.npm_lifecycle_event) {
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && interrupt('SIGTERM'), 200).unref();
}

/** `ended` gives the exit status. After Ctrl-C it never settles, so that no later step starts. */
export function start([program, ...args], { env, ...options } = {}) {
  const child = spawn(program, args, {
    cwd: fromRoot(),
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  running.add(child);
  child.on('exit', () => running.delete(child));
  const ended = new Promise((resolve, reject) => {
    child.on('error', (error) => running.delete(child) && reject(error));
    child.on('close', (status) => interrupted || resolve(status ?? 1));
  });
  return { child, ended };
}

export const run = (command, options) => start(command, options).ended;

/** Like `start`, but `output()` gives what the process has printed. */
export function startQuietly(command, options) {
  const started = start(command, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const printed = [];
  for (const stream of [started.child.stdout, started.child.stderr])
    stream.on('data', (chunk) => printed.push(chunk));
  return { ...started, output: () => Buffer.concat(printed).toString().trim() };
}

/** Gives the output, or throws it if the command fails. */
export async function runQuietly(command, options) {
  const { ended, output } = startQuietly(command, options);
  if ((await ended) !== 0) throw new Error(`This command failed: ${command.join(' ')}\n\n${output()}`);
  return output();
}

/** The command of an installed package, in a form that needs no shell on any system. */
export function tool(packageName, binName = packageName) {
  const manifest = createRequire(fromRoot('frontend/')).resolve(`${packageName}/package.json`);
  const { bin } = readJson(manifest);
  return [process.execPath, join(dirname(manifest), typeof bin === 'string' ? bin : bin[binName])];
}

export const NPM = process.env.npm_execpath ? [process.execPath, process.env.npm_execpath] : ['npm'];

export const SALES_DASHBOARD = [process.execPath, fromRoot('bin/sales-dashboard.js')];

/** Runs a script's work, which may give the exit status, and leaves nothing running. */
export async function main(work) {
  try {
    await shutDown((await work(process.argv.slice(2))) ?? 0);
  } catch (error) {
    console.error(`\n${error.message}`);
    await shutDown(1);
  }
}
