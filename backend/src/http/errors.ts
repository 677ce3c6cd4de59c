import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { invalid, Refusal } from '../refusal';

const MAX_FIELD_ERRORS = 100;

function asRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;

  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: Record<string, string> = {};
    for (const { instancePath, message } of error.validation.slice(0, MAX_FIELD_ERRORS)) {
      fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message ?? 'Not valid';
    }
    return invalid(fields);
  }

  const { statusCode = 500, message } = error;
  return statusCode < 500 ? new Refusal(statusCode, { code: 'bad_request', message }) : null;
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = asRefusal(error);
  if (refusal) return reply.code(refusal.status).headers(refusal.headers).send(refusal.problem);

  // Only the stack: a driver's error can also carry the values of the row that failed.
  request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'request failed');
  return reply.code(500).send({ code: 'server_error', message: 'The server ran into a problem' });
}
