import { pageWindow, toPage } from '../../http/paging.js';

export const windowed = ($) => (query) => query.limit($.limit).offset($.offset);

/** Runs a prepared query that ends in `windowed` and gives `{[key]: rows, nextOffset}`. */
export const readPage = async (key, find, db, values, page) =>
  toPage(key, await find(db, { ...values, ...pageWindow(page) }), page);

/** The same from a list that is already in memory. */
export const pageOf = (key, rows, page) =>
  toPage(key, rows.slice(page.offset, page.offset + page.limit + 1), page);
