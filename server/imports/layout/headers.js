import { readPlace } from '../values/numbers.js';
import { splitScore } from '../values/results.js';
import { verdictOf } from '../values/words.js';
import { findKind } from './kinds.js';
import { countKnownHeaders, HEADER_SEARCH_ROWS } from './vocabulary.js';

const SAMPLE_ROWS = 600;
const GLANCE_ROWS = 30;
const NUMERIC = /^\d[\d .,:/–-]*$/;
const YEAR = /^(?:19|20)\d\d(?:[-–/]\d+)?$/;

export const isNumeric = (cell) => NUMERIC.test(cell);
export const isFigure = (cell) => NUMERIC.test(cell) && !YEAR.test(cell);

/** A region is `{rows, top, bottom, span}`: a sheet's rows, and the rows and columns of it that are meant. */
export const filledIn = ({ rows, span }, index) => span.filter((column) => rows[index][column]);

/** A row as wide as the sheet, with only the region's cells. */
export function cellsIn({ rows, span }, index) {
  const cells = Array(Math.max(0, ...span.map((column) => column + 1))).fill('');
  for (const column of span) cells[column] = rows[index]?.[column] ?? '';
  return cells;
}

export function sampleBelow(region, headerIndex, size = SAMPLE_ROWS) {
  const sample = [];
  for (let index = headerIndex + 1; index < region.bottom && sample.length < size; index += 1) {
    if (filledIn(region, index).length > 1) sample.push(region.rows[index]);
  }
  return sample;
}

/** "Home" and "Away" above "Team, Score, Team, Score", where a merged cell fills only its first column. */
function joinHeaderRows(upper, lower) {
  let group = '';
  return lower.map((cell, column) => {
    group = upper[column] || group;
    const joined = `${cell ? group : (upper[column] ?? '')} ${cell}`.trim();
    return countKnownHeaders([joined]) ? joined : cell;
  });
}

/** `{headerIndex, headers, firstIndex}`, where `firstIndex` is above `headerIndex` for a header of two lines. */
function headerAt(region, headerIndex) {
  const cells = cellsIn(region, headerIndex);
  const hasUpper = headerIndex > region.top && filledIn(region, headerIndex - 1).length > 1;
  const upper = hasUpper ? cellsIn(region, headerIndex - 1) : [];
  const headers = hasUpper && !upper.some(isNumeric) ? joinHeaderRows(upper, cells) : cells;
  const isJoined = headers.some((header, column) => header !== cells[column]);
  return { headerIndex, headers, firstIndex: headerIndex - Number(isJoined) };
}

/** The kind of table that a header starts, going by its rows down to whatever looks like the next header. */
export function kindUnder(region, { headers, headerIndex }) {
  const rows = sampleBelow(region, headerIndex, GLANCE_ROWS);
  const end = rows.findIndex((cells) => {
    const words = region.span.map((column) => cells[column] ?? '').filter((cell) => cell.length > 1);
    return !words.some(isNumeric) && countKnownHeaders(words) > 1;
  });
  return findKind(headers, end > 0 ? rows.slice(0, end) : rows)?.kind;
}

/** The first header may be mostly unknown words. A later one must prove that it is no row of data. */
function isHeader(region, index, isFirst) {
  const cells = region.rows[index];
  if (!isFirst && region.span.some((column) => NUMERIC.test(cells[column]))) return false;
  const filled = filledIn(region, index).map((column) => cells[column]);
  const words = filled.filter((cell) => cell.length > 1);
  const known = countKnownHeaders(isFirst && countKnownHeaders(words) > 0 ? filled : words);
  if (known < 2) return false;
  return known === filled.length || Boolean(kindUnder(region, headerAt(region, index)));
}

const isValue = (cell) => isFigure(cell) || readPlace(cell) || splitScore(cell);

/** Where no known header starts a table, its first full row is its header, unless that row holds results. */
function unknownHeader(region, bottom) {
  const indexes = [];
  for (let index = region.top; index < bottom && indexes.length < HEADER_SEARCH_ROWS; index += 1) {
    if (filledIn(region, index).length > 1) indexes.push(index);
  }
  const widths = indexes.map((index) => filledIn(region, index).length);
  const usualWidth = widths.toSorted((a, b) => a - b)[Math.floor((widths.length - 1) / 2)];
  const index = indexes.find((_, position) => widths[position] >= usualWidth);
  if (index === undefined) return undefined;
  const cells = cellsIn(region, index).filter(Boolean);
  const known = countKnownHeaders(cells.filter((cell) => cell.length > 1));
  const isData =
    known < 2 &&
    (cells.some(isValue) || (known === 0 && cells.some((cell) => isNumeric(cell) || verdictOf(cell))));
  return isData ? noHeader(region, indexes[0]) : headerAt(region, index);
}

const noHeader = (region, firstIndex) => ({
  headerIndex: firstIndex - 1,
  firstIndex,
  headers: cellsIn(region, -1),
  isHeadless: true,
});

const hasDataBetween = (region, top, bottom) =>
  sampleBelow({ ...region, bottom }, top - 1, GLANCE_ROWS).filter((cells) =>
    region.span.some((column) => isFigure(cells[column] ?? '')),
  ).length > 1;

/** The header of each table in a region, from the top. `headerRow` is the first one's, if the admin gave it. */
export function findHeaders(region, headerRow) {
  if (headerRow === 0) return [noHeader(region, region.top)];
  const isGiven = headerRow <= region.bottom;
  const found = isGiven ? [headerAt(region, headerRow - 1)] : [];
  for (let index = isGiven ? headerRow : region.top; index < region.bottom; index += 1) {
    if (!isHeader(region, index, found.length === 0 && index < region.top + HEADER_SEARCH_ROWS)) continue;
    if (found.at(-1)?.headerIndex === index - 1 && !(isGiven && found.length === 1)) found.pop();
    found.push(headerAt(region, index));
  }
  const firstKnown = found[0]?.firstIndex ?? region.bottom;
  const startsUnknown = !isGiven && (found.length === 0 || hasDataBetween(region, region.top, firstKnown));
  const first = startsUnknown && unknownHeader(region, firstKnown);
  return first ? [first, ...found] : found;
}
