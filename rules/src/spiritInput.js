import { z } from 'zod';
import { id } from './fields.js';
import { MAX_SPIRIT_MARK, SPIRIT_CATEGORIES } from './spirit.js';

/** A sheet with no `comment` keeps the one that it has. */
export const spiritSheetSchema = z.object({
  fromTeamId: id,
  ...Object.fromEntries(SPIRIT_CATEGORIES.map((name) => [name, z.int().min(0).max(MAX_SPIRIT_MARK)])),
  comment: z
    .string()
    .trim()
    .max(2000)
    .refine((text) => !text.includes('\0'), 'Cannot contain a NUL character')
    .nullish(),
});
