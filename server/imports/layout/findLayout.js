import { isEmptyRow } from '../read/cells.js';
import { findColumns } from './columns.js';
import { findKind, missingFields } from './kinds.js';
import { countKnownHeaders, HEADER_SEARCH_ROWS } from './vocabulary.js';
import { FIELDS_BY_KIND } from '@ultimate-tracker/rules/imports';

const SAMPLE_ROWS = 600;
const HEADERS_TRIED = 4;

const filledCount = (cells) => cells.filter(Boolean).length;

function sampleBelow(rows, headerIndex) {
  const sample = [];
  for (let index = headerIndex + 1; index < rows.length && sample.length < SAMPLE_ROWS; index += 1) {
    if (filledCount(rows[index]) > 1) sample.push(rows[index]);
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

/** Rows near the top that could be the header, likeliest first. */
function headerCandidates(rows) {
  const first = rows.findIndex((cells) => !isEmptyRow(cells));
  if (first === -1) return [];
  const top = rows.slice(first, first + HEADER_SEARCH_ROWS);
  const usualWidth = top.map(filledCount).sort((a, b) => a - b)[Math.floor(top.length / 2)];
  return top
    .map((cells, offset) => {
      const isSecondLine = offset > 0 && filledCount(top[offset - 1]) > 1 && countKnownHeaders(cells) > 1;
      const headers = isSecondLine ? joinHeaderRows(top[offset - 1], cells) : cells;
      const isFullWidth = filledCount(headers) >= Math.max(usualWidth, 2);
      return { headerIndex: first + offset, headers, known: countKnownHeaders(headers), isFullWidth };
    })
    .filter(({ known, isFullWidth }) => known > 1 || isFullWidth)
    .sort((a, b) => (b.known > 1 || a.known > 1 ? b.known - a.known : 0))
    .slice(0, HEADERS_TRIED);
}

function chosenHeader(rows, headerRow) {
  const width = Math.max(0, ...sampleBelow(rows, headerRow - 1).map((cells) => cells.length));
  const headers = Array.from({ length: width }, (_, column) => rows[headerRow - 1]?.[column] ?? '');
  return { headerIndex: headerRow - 1, headers };
}

function guessLayout(rows, { headerRow }) {
  const candidates = headerRow === undefined ? headerCandidates(rows) : [chosenHeader(rows, headerRow)];
  for (const candidate of candidates) {
    const found = findKind(candidate.headers, sampleBelow(rows, candidate.headerIndex));
    if (found) return { ...candidate, ...found };
  }
  return { headerIndex: -1, headers: [], ...candidates[0], kind: null, columns: {} };
}

/**
 * Where a sheet's header is, its kind (null when unknown or left out) and which column holds each field.
 * `chosen` is what the admin changed.
 */
export function findLayout(rows, chosen = {}) {
  const { headerIndex, headers, ...guess } = guessLayout(rows, chosen);
  const sample = sampleBelow(rows, headerIndex);
  const examples = headers.map((_, column) => sample.find((cells) => cells[column])?.[column] ?? '');
  const kind = chosen.kind === 'ignore' || headers.length === 0 ? null : (chosen.kind ?? guess.kind);
  if (!kind) return { headerIndex, headers, examples, kind, columns: {}, missing: [] };

  const columns = Object.fromEntries(
    Object.entries(chosen.columns ?? findColumns(kind, headers, sample)).filter(
      ([field, column]) => FIELDS_BY_KIND[kind].includes(field) && column < headers.length,
    ),
  );
  return { headerIndex, headers, examples, kind, columns, missing: missingFields(kind, columns, headers) };
}
