import { fileURLToPath } from 'node:url';

// This file and the bundle in dist/server are both two folders below the package.
export const WEB_APP_DIR = fileURLToPath(new URL('../../dist/web', import.meta.url));
