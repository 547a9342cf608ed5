import type { z } from 'zod';

/** The error codes with which a schema refuses some input; none if it takes it. */
export function refusals(schema: z.ZodType, input: unknown): string[] {
  return [...new Set(schema.safeParse(input).error?.issues.map(issue => issue.message))];
}
