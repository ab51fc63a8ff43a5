import { pointCount } from './fields.js';
import { LIMITS } from './format.js';

/** A game's limits as a zod shape. `refine` can change each, as `(limit) => limit.optional()` does. */
export const limitFields = (refine = (limit) => limit) =>
  Object.fromEntries(LIMITS.map((limit) => [limit, refine(pointCount)]));
