import { existsSync } from 'node:fs';
import { join, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_APP_DIR } from '../paths';

/** Exported scripts and assets have their content's hash in their names. */
const HASHED_DIRS = ['_expo', 'assets'];

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  if (!existsSync(join(WEB_APP_DIR, 'index.html'))) return;

  await app.register(fastifyStatic, {
    root: WEB_APP_DIR,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const hashed = HASHED_DIRS.some((dir) => path.startsWith(join(WEB_APP_DIR, dir) + sep));
      response.setHeader('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  // Every other address is a screen, which the app's own router finds.
  app.setNotFoundHandler((request, reply) =>
    ['GET', 'HEAD'].includes(request.method) && !HASHED_DIRS.some((dir) => request.url.startsWith(`/${dir}/`))
      ? reply.sendFile('index.html')
      : reply.code(404).send('Not found'),
  );
}
