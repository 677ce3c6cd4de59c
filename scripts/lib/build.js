import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fingerprint } from './fingerprint.js';
import { step } from './progress.js';
import { fromRoot } from './root.js';
import { TARGETS } from './targets.js';

/** Builds those of the named targets whose sources have changed, and says how many that was. */
export async function build(names = ['server', 'web']) {
  let built = 0;
  for (const name of names) {
    if (!Object.hasOwn(TARGETS, name))
      throw new Error(`Cannot build "${name}". Choose from: ${Object.keys(TARGETS).join(', ')}.`);
    const target = TARGETS[name];
    const folder = fromRoot(`dist/${name}`);
    const stamp = `${folder}.sha256`;

    const sources = fingerprint(fromRoot(), target.sources, target.settings);
    if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) continue;

    // The stamp goes first and returns last, so a build that was cut short is made again.
    for (const path of [stamp, folder]) rmSync(path, { recursive: true, force: true });
    await step(`Building ${target.label}`, () => target.build(folder));
    writeFileSync(stamp, sources);
    built += 1;
  }
  return built;
}
