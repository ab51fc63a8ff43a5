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

/** One `page` of `rows`, which selects `id` and `sortName`, in order of name. Run it with `readAlphabetical`. */
export function alphabetical(db, $, rows) {
  const between = (from, to) => rows.where('sortName', '>=', from).where('sortName', '<', to);
  const byName = (query) => query.orderBy('sortName').orderBy('id');
  const page = between($.from, $.to).unionAll(between(AFTER_Z, $.laterTo)).$call(byName).$call(windowed($));
  return db.selectFrom(page.as('page')).orderBy('page.sortName').orderBy('page.id');
}

export const readAlphabetical = (key, find, db, query) =>
  readPage(key, find, db, { ...query, ...boundsOf(query.letter) }, query);
