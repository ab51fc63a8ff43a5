import { z } from 'zod';

/** A shirt of its own, and not 0. It is the one shirt that is text outside the database. */
export const DOUBLE_ZERO = '00';
// The column holds integers, and this sorts 00 just before 0.
const STORED_DOUBLE_ZERO = -1;

export const shirt = z.union(
  [z.int().min(0).max(999), z.literal(DOUBLE_ZERO)],
  'Use a number up to 999 or 00',
);

/** The shirt that someone wrote, such as `7`, `#07` or `00`, or null for any other text. */
export function readShirt(text) {
  const digits = /^#?(\d{1,3})$/.exec(text.trim())?.[1];
  if (digits === undefined) return null;
  return digits === DOUBLE_ZERO ? DOUBLE_ZERO : Number(digits);
}

export const toStoredShirt = (number) => (number === DOUBLE_ZERO ? STORED_DOUBLE_ZERO : number);
export const fromStoredShirt = (stored) => (stored === STORED_DOUBLE_ZERO ? DOUBLE_ZERO : stored);
