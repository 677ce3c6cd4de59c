import { z } from 'zod';

export const CHANGES_PER_READ = 200;

export const changesQuery = z.object({
  after: z
    .string()
    .regex(/^\d{1,15}$/, 'Use the "next" of the reply before')
    .optional()
    .describe('The "next" of the reply before. Left out, the list starts at the first change'),
});

/** What the app changed, oldest first. A record appears once, as it is now, or as null if it was deleted. */
export function changesOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  changes: z.ZodArray<z.ZodObject<{ id: z.ZodString; record: z.ZodNullable<Item> }>>;
  next: z.ZodString;
  hasMore: z.ZodBoolean;
}> {
  return z.object({
    changes: z.array(z.object({ id: z.string(), record: item.nullable() })),
    next: z.string().describe('Keep this, and send it as "after" to get only later changes'),
    hasMore: z.boolean(),
  });
}
