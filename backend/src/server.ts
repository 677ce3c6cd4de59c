import swagger from '@fastify/swagger';
import { API_BASE, COMPANY_HEADER } from '@sales-dashboard/contract/protocol';
import fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { checkAccess } from './auth';
import type { Database } from './db/database';
import { FEATURES } from './features';
import { sendError } from './http/errors';
import { MAX_BODY_BYTES, secure } from './http/security';
import { serveWebApp } from './http/webApp';
import { notFound } from './refusal';
import type { Settings } from './settings';

async function serveApi(api: FastifyInstance): Promise<void> {
  api.addHook('onRequest', checkAccess);
  // Phones keep replies in a disk cache that sign-out cannot reach.
  api.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  api.setNotFoundHandler(() => {
    throw notFound('This route');
  });
  for (const feature of FEATURES) await feature(api);
}

/** The API and the web app. Closing the server leaves the database open. */
export async function buildServer(database: Database, settings: Settings): Promise<FastifyInstance> {
  const app = fastify({
    logger: { level: 'warn' },
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.trustProxy ?? false,
    routerOptions: { maxParamLength: 2400 },
  });
  app.decorate('database', database).decorate('settings', settings).decorateRequest('caller', null);
  app.setValidatorCompiler(validatorCompiler);
  // Replies are typed by the contract when they are compiled, so they are not parsed again here.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(sendError);

  await secure(app);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sales Dashboard', version: '1.0.0' },
      servers: [{ url: API_BASE }],
      components: {
        securitySchemes: {
          token: { type: 'http', scheme: 'bearer', description: "An administrator's access token" },
          company: { type: 'apiKey', in: 'header', name: COMPANY_HEADER, description: "The company's id" },
          key: { type: 'http', scheme: 'bearer', description: 'A company key' },
        },
      },
    },
  });
  await app.register(serveApi, { prefix: API_BASE });
  await serveWebApp(app);
  return app;
}
