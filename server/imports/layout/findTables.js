import { range } from 'es-toolkit';
import { Refusal } from '../../http/errors.js';
import { MAX_TABLES } from '../limits.js';
import { cellsIn, filledIn, findHeaders, isFigure } from './headers.js';
import { readHeading, under } from './headings.js';
import { splitAtGaps, splitHeader } from './sideBySide.js';
import { countKnownHeaders, namesADivisionOrPool, namesAPlace } from './vocabulary.js';

const MOST_CELLS_OF_A_HEADING = 3;

/** Where the headings above a header start: they are cells with gaps between them, and no figures. */
function topOfHeadings(region, { firstIndex }, limit) {
  const isHeadings = (index) =>
    filledIn(region, index).every(
      (column) => !isFigure(region.rows[index][column]) && !region.rows[index][column + 1],
    );
  let top = firstIndex;
  while (top > limit && isHeadings(top - 1)) top -= 1;
  return top;
}

/** A region cut across above each header. */
function sectionsOf(region, headerRow) {
  const headers = findHeaders(region, headerRow);
  const tops = headers.map((header, position) =>
    position === 0 ? region.top : topOfHeadings(region, header, headers[position - 1].headerIndex + 1),
  );
  return headers.map((header, position) => ({
    header,
    section: { ...region, top: tops[position], bottom: tops[position + 1] ?? region.bottom },
  }));
}

/** The tables of one section, which may stand side by side where the rest of the sheet has no gap. */
function partsOf(section, header, isWholeBand) {
  return (isWholeBand ? [section] : splitAtGaps(section)).flatMap((band) => {
    const headers = cellsIn({ rows: [header.headers], span: band.span }, 0);
    return splitHeader(band, { ...header, headers });
  });
}

/** A heading is still one when a row number or a remark stands beside it, in a column that is not read. */
function headingBesideNotes({ headers }, cells, filled) {
  if (filled.length > MOST_CELLS_OF_A_HEADING) return null;
  const read = filled.filter((column) => countKnownHeaders([headers[column]]) > 0 && headers[column] !== '#');
  const heading = read.length === 1 && !isFigure(cells[read[0]]) && readHeading(cells[read[0]]);
  const isKnown =
    heading &&
    !heading.name &&
    (heading.division || heading.pool || (heading.season && namesAPlace(headers[read[0]])));
  return isKnown && !namesADivisionOrPool(headers[read[0]]) ? cells[read[0]] : null;
}

/**
 * The text of a row that is a heading, null for a row of data, and '' for a row that has nothing here.
 * A row's only cell is a heading for the tables to its right too.
 */
function headingTextAt(part, index, isAboveHeader) {
  const cells = part.rows[index];
  const filled = filledIn(part, index);
  const isOwn = part.own === part.span ? filled.length > 0 : part.own.some((column) => cells[column]);
  if (!isOwn) {
    const first = cells.findIndex(Boolean);
    return first < part.own[0] && first === cells.findLastIndex(Boolean) ? (cells[first] ?? '') : '';
  }
  if (isAboveHeader) return filled.map((column) => cells[column]).join(' - ');
  if (filled.length > 1) {
    // A merged cell can be saved into each of its columns.
    const isOneText = filled.every((column) => cells[column] === cells[filled[0]]);
    return isOneText && filled.length > 2 ? cells[filled[0]] : headingBesideNotes(part, cells, filled);
  }
  const text = cells[filled[0]];
  if (isFigure(text)) return null;
  // A lone name in its own column is a row that lacks the rest.
  const isFirstColumn = filled[0] === (part.span.find((column) => part.headers[column]) ?? part.span[0]);
  return isFirstColumn || !part.headers[filled[0]] || !readHeading(text).name ? text : null;
}

/** Reads down a part, and adds its rows to the table in blocks, one for each heading. Gives the last context. */
function addBlocks(table, part, header, above) {
  let context = above;
  let block = null;
  let isInherited = true;
  for (let index = part.top; index < part.bottom; index += 1) {
    if (index >= header.firstIndex && index <= header.headerIndex) continue;
    const text = headingTextAt(part, index, index < header.firstIndex);
    if (text === null) {
      if (!block) {
        block = { context: part.heading ? under(context, part.heading) : context, rows: [] };
        if (isInherited && !part.heading) block.inheritedPool = context.pool;
        table.blocks.push(block);
      }
      block.rows.push(index);
    } else if (text) {
      const heading = { ...readHeading(text), text, index };
      context = under(context, heading);
      block = null;
      isInherited &&= !heading.pool;
      if (filledIn(part, index).length > 0) table.headings.push(heading);
    }
  }
  return context;
}

/** A table after the last of several pools is not that pool's, unless the others have one too. */
function dropStrayPools(tables) {
  const poolsOf = (blocks) => new Set(blocks.flatMap(({ context }) => context.pool ?? [])).size;
  if (poolsOf(tables.flatMap(({ blocks }) => blocks)) < 2) return;
  for (const { blocks } of tables.filter((table) => poolsOf(table.blocks) === 1)) {
    for (const block of blocks)
      if (block.inheritedPool) block.context = { ...block.context, pool: undefined };
  }
}

/** A sheet with no table is still shown, with its cells as left out. */
function notesOf(sheet, width) {
  const rows = range(sheet.rows.length).filter((index) => sheet.rows[index].some(Boolean));
  const layout = { span: range(width), headers: [], headerIndex: -1, headings: [] };
  return { ...layout, key: `${sheet.index}`, sheet, blocks: [{ context: {}, rows }], isNotes: true };
}

/**
 * Every table of a sheet, as `{key, sheet, span, headers, headerIndex, blocks, headings}`. A block is the `rows`
 * under one heading, with the `context` that headings give them. Tables under each other with one header are one.
 */
export function findTables(sheet, { headerRow } = {}) {
  const { rows } = sheet;
  const width = rows.reduce((most, cells) => Math.max(most, cells.findLastIndex(Boolean) + 1), 0);
  const tab = sheet.name ? { ...readHeading(sheet.name), text: sheet.name } : {};
  const start = { ...under({}, { ...tab, name: undefined }, true), tab };
  const tables = new Map();

  for (const band of splitAtGaps({ rows, top: 0, bottom: rows.length, span: range(width) })) {
    const sections = sectionsOf(band, headerRow);
    const contexts = new Map();
    // A long sheet repeats one header thousands of times.
    const partsUnder = new Map();
    for (const { section, header } of sections) {
      const carried = new Map(contexts);
      const text = header.headers.join('\n');
      if (!partsUnder.has(text)) partsUnder.set(text, partsOf(section, header, sections.length === 1));
      for (const part of partsUnder.get(text)) {
        const { span, own, headers } = part;
        const shape = [own[0], ...headers].join('\n').trimEnd();
        if (!tables.has(shape)) {
          const key = tables.size === 0 ? `${sheet.index}` : `${sheet.index}.${tables.size}`;
          tables.set(shape, { ...header, key, sheet, span, own, headers, blocks: [], headings: [] });
        }
        if (tables.size > MAX_TABLES)
          throw new Refusal(413, 'import_too_large', `A sheet holds more than ${MAX_TABLES} tables.`);
        const above = carried.get(own[0]) ?? carried.values().next().value ?? start;
        contexts.set(own[0], addBlocks(tables.get(shape), { ...section, ...part }, header, above));
      }
    }
  }
  dropStrayPools([...tables.values()]);
  return tables.size > 0 ? [...tables.values()] : [notesOf(sheet, width)];
}
