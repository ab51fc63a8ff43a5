import { choicesOf } from '../doubts.js';
import { letterOf } from '../read/cells.js';
import { readDecimal, readPlace } from '../values/numbers.js';
import { isBlank } from '../values/words.js';
import { findColumns } from './columns.js';
import { guessFromCells } from './headless.js';
import { findKind, missingFields } from './kinds.js';
import { settleColumns } from './rivalColumns.js';
import { mentionsSpirit, namesAFinalPlace } from './vocabulary.js';
import { FIELDS_BY_KIND } from '@ultimate-tracker/rules/imports';

const SAMPLE_ROWS = 600;
const FEWEST_RANKED_BY_CHANCE = 4;
const LONGEST_EXAMPLE = 60;

export const rowIndexesOf = ({ blocks }) => blocks.flatMap(({ rows }) => rows);

export const positionOf = (table, index) => ({ sheet: table.sheet.index, table: table.key, row: index + 1 });

function kindFromCells(table, sample, doubts) {
  const guess = guessFromCells(table.span, sample);
  if (!guess) return null;
  const fields = Object.entries(guess.columns).sort((a, b) => a[1] - b[1]);
  const chosen = doubts.decide({
    key: `header:${table.key}`,
    kind: 'header',
    name: fields.map(([, column]) => `${letterOf(column)}: ${sample[0][column] ?? ''}`).join(', '),
    holds: guess.kind,
    at: [positionOf(table, table.firstIndex)],
    choices: choicesOf('use', 'skip'),
    usual: 'use',
  });
  return chosen === 'use' ? guess : null;
}

/** Headings can name the team of a list of players. */
function kindFromHeaders({ headers, blocks, sheet }, sample) {
  const isNamed = blocks.filter(({ context }) => context.label?.name).length > 1 || sheet.hasNamedSiblings;
  return findKind(headers, sample, isNamed);
}

/** A rank that follows the spirit scores down the table is a spirit ranking, and gives no medals. */
function ranksBySpirit(table, { place, spirit }, sample, doubts) {
  const rows = sample
    .map((cells) => [readPlace(cells[place] ?? ''), readDecimal(cells[spirit] ?? '')])
    .filter((pair) => pair.every(Boolean));
  const isTitled = [...table.headings.map(({ text }) => text), table.sheet.name ?? ''].some(mentionsSpirit);
  // Each list starts again at 1.
  const follows = ([rank, score], [rankAbove, scoreAbove] = [0, Infinity]) =>
    rank === 1 || (rank >= rankAbove && score <= scoreAbove);
  const descends =
    rows.every((row, index) => follows(row, rows[index - 1])) && rows.some(([rank]) => rank > 1);
  const longest = Math.max(0, ...rows.map(([rank]) => rank));
  if (
    !descends ||
    longest < (isTitled ? 2 : FEWEST_RANKED_BY_CHANCE) ||
    namesAFinalPlace(table.headers[place])
  )
    return false;
  const doubt = { key: `spiritRank:${table.key}`, kind: 'spiritRank', name: table.headers[place] };
  const at = [positionOf(table, rowIndexesOf(table)[0])];
  return (
    doubts.decide({ ...doubt, at, choices: choicesOf('spirit', 'places'), usual: 'spirit' }) === 'spirit'
  );
}

function guess(table, sample, chosen, doubts) {
  if (chosen.kind === 'ignore' || table.isNotes || sample.length === 0) return null;
  if (chosen.kind && chosen.columns) return chosen;
  const found = table.isHeadless ? kindFromCells(table, sample, doubts) : kindFromHeaders(table, sample);
  const kind = chosen.kind ?? found?.kind;
  if (!kind) return null;
  if (chosen.columns) return { kind, columns: chosen.columns };
  if (table.isHeadless)
    return kind === found?.kind ? found : { kind, columns: findColumns(kind, [], sample) };
  const columns = settleColumns({ ...table, kind }, sample, doubts);
  const isBySpirit = kind === 'placings' && !chosen.kind && ranksBySpirit(table, columns, sample, doubts);
  return { kind: isBySpirit ? 'teams' : kind, columns };
}

/**
 * Gives a table its `kind` (null when unknown or left out), the column of each field, and the fields still
 * `missing`. `chosen` is what the admin changed.
 */
export function identify(table, chosen = {}, doubts) {
  const sample = rowIndexesOf(table)
    .slice(0, SAMPLE_ROWS)
    .map((index) => table.sheet.rows[index]);
  const { kind = null, columns: all = {} } = guess(table, sample, chosen, doubts) ?? {};
  const columns = Object.fromEntries(
    Object.entries(all).filter(([field]) => FIELDS_BY_KIND[kind].includes(field)),
  );
  const missing = kind ? missingFields(kind, columns, table.headers) : [];
  return Object.assign(table, { kind, columns, missing, isIgnored: chosen.kind === 'ignore' });
}

function whyLeftOut({ kind, isIgnored, headers }, column) {
  if (!kind) return isIgnored ? 'ignored' : 'unknown_table';
  return headers[column] ? 'not_kept' : 'no_header';
}

/** A table as the admin is shown it. `leftOut` has each filled column that nothing is read from. */
export function describeTable(table) {
  const { key, sheet, kind, span, headers, headerIndex, isHeadless, columns, missing, headings } = table;
  const indexes = rowIndexesOf(table);
  const shown = (text = '') => text.slice(0, LONGEST_EXAMPLE);
  const isFilled = (column) => (index) => !isBlank(sheet.rows[index][column] ?? '');
  const exampleOf = (column) => sheet.rows[indexes.find(isFilled(column))]?.[column];
  const used = Object.values(columns);
  return {
    key,
    index: sheet.index,
    name: sheet.name,
    title: shown(headings[0]?.text) || null,
    kind,
    headerRow: isHeadless ? 0 : headerIndex + 1,
    range:
      indexes.length > 0
        ? `${letterOf(span[0])}${indexes[0] + 1}:${letterOf(span.at(-1))}${indexes.at(-1) + 1}`
        : null,
    span,
    headers: headers.map(shown),
    examples: headers.map((_, column) => (span.includes(column) ? shown(exampleOf(column)) : '')),
    columns,
    missing,
    leftOut: span
      .filter((column) => !used.includes(column))
      .map((column) => ({
        column,
        header: shown(headers[column]),
        cells: indexes.filter(isFilled(column)).length,
        code: whyLeftOut(table, column),
      }))
      .filter(({ cells }) => cells > 0),
    rows: indexes.length,
  };
}
