// Sets up and runs every test. `npm test -- SUITE [ARGUMENTS]` runs one suite, passing the arguments on.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { build } from './lib/build.js';
import { install } from './lib/install.js';
import { main, run } from './lib/processes.js';
import { readJson } from './lib/root.js';
import { scratchFolder } from './lib/scratchFolder.js';
import { SUITES } from './lib/suites.js';
import { addCounts, countRun, describeCounts } from './lib/tally.js';

/** Gives the suite's counts, or nothing where it was skipped. */
async function runSuite(suite, args, skipped) {
  console.log(`\n── ${suite.title} ──`);
  const report = join(scratchFolder(), 'report.json');
  try {
    const prepared = await suite.prepare(report, skipped);
    if (!prepared) return undefined;
    const { command, env, cwd } = prepared;
    const status = await run([...command, ...args], {
      env: { NODE_ENV: 'test', ...env },
      ...(cwd && { cwd }),
    });
    return countRun(status, existsSync(report) ? suite.count(readJson(report)) : undefined);
  } catch (error) {
    console.error(error.message);
    return countRun(1);
  }
}

await main(async ([only, ...args]) => {
  if (only && !Object.hasOwn(SUITES, only))
    throw new Error(`There is no suite "${only}". Choose from: ${Object.keys(SUITES).join(', ')}.`);
  await install();
  await build();

  const skipped = [];
  const results = new Map();
  for (const name of only ? [only] : Object.keys(SUITES)) {
    const counts = await runSuite(SUITES[name], args, skipped);
    if (counts) results.set(SUITES[name].title, counts);
  }

  const total = addCounts([...results.values()]);
  const lines = [...results].map(([title, counts]) => `${title} (${describeCounts(counts)})`);
  console.log(['', ...lines, ...skipped, '', describeCounts(total)].join('\n'));
  return total.failed === 0 && total.passed > 0 ? 0 : 1;
});
