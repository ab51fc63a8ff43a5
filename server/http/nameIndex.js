import { setImmediate as letOthersRun } from 'node:timers/promises';
import { z } from 'zod';
import { preparedVariants } from '../storage/queries.js';
import { sectionsOf } from './guideWords.js';
import { pageWindow, toPage } from './paging.js';
import { label } from '@ultimate-tracker/rules/fields';

const AFTER_Z = '{';
const LAST = '\u{10FFFF}';
const NAMES_A_TURN = 2000;

// Not trimmed, since a guide word can end in a space.
const guide = z
  .string()
  .max(2500)
  .refine((text) => label(2500).safeParse(text).success, 'Not a guide word');

export const indexFilters = {
  letter: z
    .string()
    .toLowerCase()
    .regex(/^([a-z]|other)$/, 'Use a letter from a to z, or other')
    .optional(),
  from: guide.optional(),
  to: guide.optional(),
  sections: z
    .stringbool()
    .optional()
    .describe('Also cut a long list into sections, each a `from` and a `to`'),
};

/** The stretches of `sortName` to read. `other` is what comes before a and what comes after z. */
function stretchesOf({ letter, from = '', to }) {
  const ofLetter = {
    all: [['', LAST]],
    other: [
      ['', 'a'],
      [AFTER_Z, LAST],
    ],
  }[letter ?? 'all'] ?? [[letter, String.fromCharCode(letter.charCodeAt(0) + 1)]];
  return ofLetter.map(([start, end]) => [
    from > start ? from : start,
    to && (end === LAST || to < end) ? to : end,
  ]);
}

function boundsOf(query) {
  const [[from, to], [laterFrom, laterTo] = [LAST, LAST]] = stretchesOf(query);
  return { from, to, laterFrom, laterTo };
}

/**
 * Makes `(db, values, shape) => page` for an A–Z list that narrows by letter and then by section.
 * `source(db, $, shape)` selects `id`, `sortName` and whatever else `describe(page, db)` needs to give the rows.
 */
export function nameIndex(key, source, describe) {
  const within = (rows, from, to) => rows.where('sortName', '>=', from).where('sortName', '<', to);
  const findPage = preparedVariants((db, $, shape) => {
    const rows = source(db, $, shape);
    const page = within(rows, $.from, $.to)
      .unionAll(within(rows, $.laterFrom, $.laterTo))
      .orderBy('sortName')
      .orderBy('id')
      .limit($.limit)
      .offset($.offset);
    return describe(db.selectFrom(page.as('page')), db)
      .orderBy('page.sortName')
      .orderBy('page.id');
  });
  const findNames = preparedVariants((db, $, shape) =>
    within(source(db, $, shape).clearSelect().select(['sortName', 'id']), $.from, $.to)
      .where((row) => row('sortName', '>', $.from).or('id', '>', $.afterId))
      .orderBy('sortName')
      .orderBy('id')
      .limit(NAMES_A_TURN),
  );

  async function namesIn(db, values, shape) {
    const names = [];
    for (const [from, to] of stretchesOf(values)) {
      for (let last = { sortName: from, id: '' }; last; await letOthersRun()) {
        const rows = await findNames(shape)(db, { ...values, from: last.sortName, afterId: last.id, to });
        for (const { sortName } of rows) names.push(sortName);
        last = rows[NAMES_A_TURN - 1];
      }
    }
    return names;
  }

  return async (db, values, shape = {}) => {
    const rows = await findPage(shape)(db, { ...values, ...boundsOf(values), ...pageWindow(values) });
    const page = toPage(key, rows, values);
    if (!values.sections || values.offset > 0) return page;
    const names = page.nextOffset === null ? [] : await namesIn(db, values, shape);
    const sections = sectionsOf(names, values.limit);
    return {
      ...page,
      sections: sections.map((section) => ({ ...section, to: section.to ?? values.to ?? null })),
    };
  };
}
