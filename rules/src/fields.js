import { z } from 'zod';

// Control characters have no place in a label, and PostgreSQL cannot store NUL.
const printable = /^\P{Cc}*$/u;

export const id = z.string().regex(/^[\w-]{1,64}$/, 'Not a valid id');

export const label = (maxLength) =>
  z.string().trim().max(maxLength).regex(printable, 'Cannot contain control characters');

export const name = label(120).min(1);

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const country = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'Use a two-letter country code');

export const gender = z.enum(['woman', 'man']);

export const divisionType = z.enum(['open', 'women', 'mixed']);

export const pointCount = z.int().min(1).max(999);

/** Old records often know only the year. */
export const dayOrYear = z.union([z.iso.date(), z.string().regex(/^\d{4}$/)], 'Use YYYY-MM-DD or a year');

/** Logos come from this server's media store alone, so a page never calls a stranger's host. */
export const logoUrl = z.string().regex(/^\/media\/[\w-]{1,80}(\.\w{1,5})?$/, 'Upload the logo first');

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const timeZone = z.string().max(64).refine(isTimeZone, 'Use an IANA time zone, such as Europe/Berlin');
