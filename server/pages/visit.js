import { memoize } from 'es-toolkit';
import Negotiator from 'negotiator';
import { Refusal } from '../http/errors.js';
import { LANGUAGES, translatorFor } from '../http/translate.js';
import { datesIn } from '@ultimate-tracker/rules/dates';
import { compareText } from '@ultimate-tracker/rules/order';
import { figuresIn } from '@ultimate-tracker/rules/tables/cells';

const LARGEST_PAGE = 200;

/** The first language of the visitor's that we speak, in their regional variant, as the app picks it. */
function localeOf({ query, headers }) {
  const wanted = [query.lang, ...new Negotiator({ headers }).languages()];
  const isSpoken = (tag) =>
    /^[a-z]{2}(-([a-z]{2}|\d{3}))?$/i.test(tag) && LANGUAGES.includes(tag.slice(0, 2));
  return wanted.find((tag) => typeof tag === 'string' && isSpoken(tag)) ?? LANGUAGES[0];
}

/** How to word things for whoever sent `request`. */
export function wordsOf(request) {
  const locale = localeOf(request);
  const language = locale.slice(0, 2);
  const regions = new Intl.DisplayNames(language, { type: 'region' });
  const countryName = (code) => code && regions.of(code);
  return {
    language,
    t: translatorFor(language),
    dates: datesIn(locale),
    countryName,
    ...figuresIn(language),
  };
}

/**
 * What a page is drawn from. `read(path, params)` asks the public API as a visitor with no account, so a page
 * can show nothing that the API keeps from a stranger. `replies` holds what was read, for the page to carry.
 */
export function visitOf(app, request) {
  const replies = [];

  const readOnce = memoize(async (url) => {
    const reply = await app.inject(url);
    const data = reply.json();
    if (reply.statusCode !== 200) throw new Refusal(reply.statusCode, data.error.code, data.error.message);
    replies.push({ url, headers: { 'x-revision': reply.headers['x-revision'] }, data });
    // Reads finish in any order, and the same page must have the same bytes to keep its ETag.
    replies.sort((a, b) => compareText(a.url, b.url));
    return data;
  });

  function read(path, params = {}) {
    const search = new URLSearchParams(Object.entries(params).filter(([, value]) => value != null));
    return readOnce(search.size > 0 ? `${path}?${search}` : path);
  }

  async function readAll(path, field, params) {
    const rows = [];
    for (let offset = 0; offset != null;) {
      const page = await read(path, { ...params, offset, limit: LARGEST_PAGE });
      rows.push(...page[field]);
      offset = page.nextOffset;
    }
    return rows;
  }

  const { query, actor, protocol, host } = request;
  const origin = `${protocol}://${host}`;
  return { ...wordsOf(request), query, now: actor.now, origin, read, readAll, replies };
}
