import { z } from 'zod';

// What the server stored may have outgrown the limits on what people type: a folded name, an erased reason, a
// date moved across a time zone. So an archive's values are checked for their kind, and loosely for their size.

export const text = z
  .string()
  .max(20_000)
  .regex(/^[^\0]*$/, 'Cannot contain NUL');
export const name = text.min(1);
export const count = z.int32().min(0);
export const ordinal = count.min(1);
export const flag = z.boolean();
export const day = z.string().regex(/^([+-]\d\d)?\d{4}(-\d\d-\d\d)?$/, 'Use YYYY-MM-DD or a year');
export const instant = z.string().regex(/^([+-]\d\d)?\d{4}-\d\d-\d\dT[\d:.]{5,18}Z$/, 'Use ISO 8601 in UTC');
