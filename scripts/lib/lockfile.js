import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { readJson } from './root.js';

/** Whether an install has finished in `root`, and holds the versions that its lockfile names. */
export function matchesLockfile(root) {
  // npm writes this file last.
  if (!existsSync(join(root, 'node_modules/.package-lock.json'))) return false;

  const { packages } = readJson(join(root, 'package-lock.json'));
  return Object.entries(packages).every(([folder, { version, optional, link }]) => {
    if (!folder.includes('node_modules/')) return true;
    const manifest = join(root, folder, 'package.json');
    if (!existsSync(manifest)) return optional === true;
    return link === true || readJson(manifest).version.replace(/^v/, '') === version;
  });
}
