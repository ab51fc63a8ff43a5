import { z } from 'zod';
import { readPage, windowed } from './paging.js';

export const letterFilter = z
  .string()
  .toLowerCase()
  .regex(/^([a-z]|other)$/, 'Use a letter from a to z, or other')
  .optional();

const AFTER_Z = '{';
const LAST = '\u{10FFFF}';

/** Two stretches of `sortName`, since `other` is what comes before a and what comes after z. */
function boundsOf(letter) {
  if (!letter || letter === 'other') return { from: '', to: letter ? 'a' : AFTER_Z, laterTo: LAST };
  return { from: letter, to: String.fromCharCode(letter.charCodeAt(0) + 1), laterTo: AFTER_Z };
}

/**
 * One `page` of the `sources` together, in order of name. Each selects `id` and `sortName`, and is walked along
 * its own index. Run it with `readAlphabetical`.
 */
export function alphabetical(db, $, ...sources) {
  const between = (from, to) =>
    sources.map((rows) => rows.where('sortName', '>=', from).where('sortName', '<', to));
  const [first, ...others] = [...between($.from, $.to), ...between(AFTER_Z, $.laterTo)];
  const page = first.unionAll(others).orderBy('sortName').orderBy('id').$call(windowed($));
  return db.selectFrom(page.as('page')).orderBy('page.sortName').orderBy('page.id');
}

export const readAlphabetical = (key, find, db, query) =>
  readPage(key, find, db, { ...query, ...boundsOf(query.letter) }, query);
