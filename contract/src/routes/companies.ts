import { z } from 'zod';
import { amountOut, instant, role } from '../fields';
import type { RouteTable } from './define';

export const company = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  timezone: z.string(),
  scale: z.int().describe('How many decimals its amounts are stored with'),
});
export type Company = z.infer<typeof company>;

export const companyRoutes = {
  'GET /companies': {
    summary: 'The companies that the caller administers. With a range, each has its total received',
    access: 'session',
    query: z
      .object({ from: instant.optional(), to: instant.optional() })
      .refine(({ from, to }) => (from === undefined ? to === undefined : to !== undefined && from <= to), {
        path: ['to'],
        error: 'Give "from" and "to" together, in order',
      }),
    reply: z.object({ companies: z.array(company.extend({ role, total: amountOut.optional() })) }),
  },
} as const satisfies RouteTable;
