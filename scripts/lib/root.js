import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const fromRoot = (path = '') => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));
