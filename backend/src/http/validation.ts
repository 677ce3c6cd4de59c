import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** A body can hold a thousand records, so its schema is compiled: on first use, to keep start-up short. */
export const compileValidator: typeof validatorCompiler = (route) => {
  if (route.httpPart !== 'body') return validatorCompiler(route);
  let validate: ReturnType<typeof validatorCompiler> | undefined;
  return (body: unknown) =>
    (validate ??= validatorCompiler({ ...route, schema: z.compile(route.schema) }))(body);
};
