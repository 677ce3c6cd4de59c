// Builds what is out of date into dist/: the server and the web app, or those named (server, web, phones).
import { existsSync } from 'node:fs';
import { build } from './lib/build.js';
import { install } from './lib/install.js';
import { main } from './lib/processes.js';
import { fromRoot } from './lib/root.js';

await main(async (names) => {
  // npm also runs this after an install, so that a package installed from git holds its build.
  if (process.env.SKIP_BUILD) return;
  if (!existsSync(fromRoot('node_modules'))) await install();
  if ((await build(names.length > 0 ? names : undefined)) === 0) console.error('The build is up to date.');
});
