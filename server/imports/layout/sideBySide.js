import { groupBy, uniq } from 'es-toolkit';
import { filledIn, findHeaders, kindUnder, sampleBelow } from './headers.js';
import { readHeading } from './headings.js';
import { guessFromCells } from './headless.js';
import { namesAPerson, headerKey, namesAPlace, namesATeam } from './vocabulary.js';

const only = (headers, columns) => headers.map((header, column) => (columns.includes(column) ? header : ''));
const isTable = (kind) => Boolean(kind) && kind !== 'teams';

/** The runs of columns between the empty ones, each with the gap after it and the last row that it fills. */
function runsOf(region) {
  const lastRows = new Map();
  for (let index = region.bottom - 1; index >= region.top && lastRows.size < region.span.length; index -= 1) {
    const filled = filledIn(region, index);
    // A title can sit in a gap.
    if (filled.length > 1) for (const column of filled) lastRows.set(column, lastRows.get(column) ?? index);
  }
  const runs = [];
  region.span.forEach((column, position) => {
    const followsGap = !lastRows.has(region.span[position - 1]) && runs.at(-1)?.lastRow >= 0;
    if (position === 0 || (followsGap && lastRows.has(column))) runs.push({ span: [], lastRow: -1 });
    runs.at(-1).span.push(column);
    runs.at(-1).lastRow = Math.max(runs.at(-1).lastRow, lastRows.get(column) ?? -1);
  });
  return runs;
}

/** Whether the columns after a gap are a table of their own, and not the rest of the one before it. */
function standsAlone(region, run, before) {
  const part = { ...region, span: run.span };
  const header = findHeaders(part).find(({ isHeadless }) => !isHeadless);
  if (!header) return Boolean(guessFromCells(run.span, sampleBelow(part, part.top - 1)));
  if (isTable(kindUnder(part, header))) return true;
  return Boolean(before) && (run.lastRow !== before.lastRow || header.headers.some(namesAPerson));
}

/** The regions that empty columns set apart. Columns before the first table, such as a date, belong to all. */
export function splitAtGaps(region) {
  const runs = runsOf(region);
  const [shared, bands] = [[], []];
  for (const run of runs.length > 1 ? runs : []) {
    if (standsAlone(region, run, bands.at(-1))) bands.push(run);
    else (bands.at(-1)?.span ?? shared).push(...run.span);
  }
  if (bands.length < 2) return [region];
  return bands.map(({ span: own }) => ({ ...region, own, span: [...shared, ...own] }));
}

/** Ways to cut a header into equal parts, as "Home, Away, Score, Home, Away, Score" can be. */
function repetitionsOf(headers, span) {
  const keys = span.map((column) => headerKey(headers[column]));
  const first = keys.find((key, position) => key && keys.includes(key, position + 1));
  const starts = keys.flatMap((key, position) => (key === first ? [position] : []));
  return [1, 2]
    .map((stride) => starts.filter((_, count) => count % stride === 0))
    .filter((cuts) => cuts.length > 1)
    .map((cuts) => cuts.map((start, count) => ({ own: span.slice(start, cuts[count + 1]), headers })))
    .filter((parts) => {
      const shapes = parts.map(({ own }) => own.map((column) => headerKey(headers[column])).filter(Boolean));
      return shapes[0].length > 1 && uniq(shapes.map(String)).length === 1;
    });
}

/** Headers that are headings too: "Place, Open, Women", or "Year, Open champion, Women's champion". */
function labelledColumns(headers, span) {
  const labelled = span
    .map((column) => ({ column, ...readHeading(headers[column]) }))
    .filter(({ season, division, pool }) => season || division || pool);
  const groups = Object.values(groupBy(labelled, ({ season, division, pool }) => [season, division, pool]));
  const others = span.filter((column) => !labelled.some((each) => each.column === column));
  const has = (test) => others.some((column) => test(headers[column]));
  const implied = has(namesAPlace) ? 'Team' : has(namesATeam) ? 'Place' : 'Champion';
  const parts = groups.map((group) => {
    const [{ season, division, pool }] = group;
    const renamed = [...headers];
    for (const { column, rest } of group) renamed[column] = rest ?? implied;
    return { own: group.map(({ column }) => column), headers: renamed, heading: { season, division, pool } };
  });
  return parts.length > 1 ? [parts] : [];
}

/**
 * The tables that share one header row, each as `{span, own, headers, heading?}`.
 * `own` leaves out the columns that they have in common.
 */
export function splitHeader(region, header) {
  const { headers } = header;
  const whole = { span: region.span, own: region.own ?? region.span, headers };
  const wholeKind = kindUnder(region, header);
  for (const parts of [...repetitionsOf(headers, whole.own), ...labelledColumns(headers, whole.own)]) {
    const shared = region.span.filter((column) => !parts.some(({ own }) => own.includes(column)));
    const tables = parts.map((part) => {
      const span = [...shared, ...part.own].sort((a, b) => a - b);
      return { ...part, span, headers: only(part.headers, span) };
    });
    const kinds = tables.map((table) => kindUnder({ ...region, ...table }, { ...header, ...table }));
    const isUnknownButAlike = !wholeKind && !parts[0].heading && parts[0].own.length > 2;
    // "Team, Score, Team, Score" is one game.
    const fits = (kind) => isTable(kind) && (wholeKind !== 'games' || kind === 'games');
    if (kinds.every(fits) || isUnknownButAlike) return tables;
  }
  return [whole];
}
