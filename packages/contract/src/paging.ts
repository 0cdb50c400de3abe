import { z } from 'zod';

/** Rows on a page of any list but People and visitors. */
export const PAGE_SIZE = 50;

/** A number in a query string. */
export function wholeNumberSchema(min: number, max: number): z.ZodCoercedNumber<number> {
  const problem = `Choose a whole number from ${min} to ${max}`;
  return z.coerce.number<number>(problem).int(problem).min(min, problem).max(max, problem);
}

export const offsetQuerySchema = z.object({ offset: wholeNumberSchema(0, 1_000_000).default(0) });

/** The `offset` of the next page, or null on the last. */
export const nextOffsetSchema = z.number().int().nullable();
