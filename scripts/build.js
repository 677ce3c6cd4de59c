// Builds the server and the web app into dist/. Name one, "server" or "web", to build only that.
import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const fromRoot = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

const manifest = JSON.parse(readFileSync(fromRoot('package.json'), 'utf8'));

const TARGETS = {
  async server() {
    rmSync(fromRoot('dist/server'), { recursive: true, force: true });
    await build({
      entryPoints: [fromRoot('backend/src/cli/main.ts')],
      outdir: fromRoot('dist/server'),
      external: Object.keys(manifest.dependencies),
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
    });
  },
  web() {
    execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', fromRoot('dist/web')], {
      cwd: fromRoot('frontend'),
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    });
  },
};

for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(TARGETS))
  await TARGETS[name]();
