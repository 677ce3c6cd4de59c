import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

export const MAX_BODY_BYTES = 8 * 1024 * 1024;

export async function secure(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // The server may be reached over plain HTTP on a local network.
      directives: { upgradeInsecureRequests: null },
    },
  });
}
