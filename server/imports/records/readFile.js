import { Refusal } from '../../http/errors.js';
import { checkChampions } from '../checks/champions.js';
import { checkDates } from '../checks/strayDates.js';
import { Doubts } from '../doubts.js';
import { findTables } from '../layout/findTables.js';
import { readHeading, ROLES } from '../layout/headings.js';
import { describeTable, identify, positionOf, rowIndexesOf } from '../layout/identify.js';
import { describeDoubts } from '../questions.js';
import { readSheets } from '../read/readSheets.js';
import { notATable } from '../refusals.js';
import { createRowLog } from '../skips.js';
import { findDateOrder, readMoment, yearInName } from '../values/dates.js';
import { dateOrderOf, momentReader } from './context.js';
import { lacksTeam, settleDefaults } from './defaults.js';
import { assertFewEnoughNames } from './nameLimits.js';
import { readRecords } from './readRecords.js';
import { settleTeamCells } from './teamCells.js';

const ROWS_CHECKED_FOR_DATES = 1000;
const MOST_HEADERS_NAMED = 20;

function columnProblem(tables) {
  const incomplete = tables.find(({ missing }) => missing.length > 0);
  if (incomplete) return `No column is chosen for: ${incomplete.missing.join(', ')}.`;
  if (tables.some(({ kind }) => kind)) return null;
  const found = tables.flatMap(({ headers }) => headers.filter(Boolean)).slice(0, MOST_HEADERS_NAMED);
  const problem =
    found.length > 0
      ? `These columns do not make up games, placings, rosters, awards or spirit scores: ${found.join(', ')}.`
      : 'The file has no header row.';
  return `${problem} Say which column is which in the mapping.`;
}

/** What must be asked before the file can be read, as `[name, question]`. */
function openQuestions(tables, ambiguous) {
  const anyBlock = (lacks) =>
    tables.some((table) =>
      table.blocks.some(
        (block) => !block.defaults.isLeftOut && lacks((field) => field in table.columns, block),
      ),
    );
  const isDated = (has, { rows, defaults, table: { sheet, columns, readMoment: read } }) =>
    has('season') ||
    Boolean(defaults.date ?? defaults.season ?? yearInName(`${defaults.tournament} | ${defaults.day}`)) ||
    rows.slice(0, ROWS_CHECKED_FOR_DATES).some((index) => {
      const cellOf = (field) => sheet.rows[index][columns[field]] ?? '';
      const givesDate = (field) => read(cellOf(field))?.date;
      return ['date', 'time'].some(givesDate) || ['tournament', 'edition'].some((f) => yearInName(cellOf(f)));
    });
  return [
    anyBlock((has, { defaults }) => !has('tournament') && !has('level') && !defaults.tournament) && [
      'tournament',
      'The file does not name the tournament: give `tournament`.',
    ],
    anyBlock((has, block) => !isDated(has, block)) && [
      'date',
      'The file gives no year: give `date`, or only a year.',
    ],
    anyBlock((has, { table, defaults }) => lacksTeam(table) && !defaults.team) && [
      'team',
      'The roster does not name its team: give `team`.',
    ],
    ambiguous && [
      'dateOrder',
      `The date “${ambiguous}” could have the day or the month first: give \`dateOrder\` as dmy or mdy.`,
    ],
  ].filter(Boolean);
}

function givenDate(text, order) {
  const date = text && readMoment(text, order ?? findDateOrder([text]).order)?.date;
  if (!text || date) return date || undefined;
  const message = 'Use YYYY-MM-DD or a year';
  throw new Refusal(400, 'invalid_input', `“${text}” is not a date. ${message}.`, {
    fields: { date: message },
  });
}

function tablesOf(sheets, { mapping = {}, team }, doubts) {
  const hasNamedTabs = sheets.filter(({ name }) => name && readHeading(name).name).length > 1;
  return sheets.flatMap((sheet) => {
    sheet.hasNamedSiblings = hasNamedTabs;
    const tables = findTables(sheet, mapping[sheet.index]).map((table) =>
      identify(table, mapping[table.key], doubts),
    );
    // A list of people with no team, beside the sheet's main table, is a leaderboard and not a roster.
    const isAside = (table) =>
      lacksTeam(table) && tables.some((other) => other.kind && other.kind !== 'rosters');
    for (const table of tables.filter(isAside)) {
      if (!team && !mapping[table.key]?.kind) Object.assign(table, { kind: null, columns: {} });
    }
    return tables;
  });
}

/** Lists the headings that say nothing of their rows, and the tables and rows that could not be read. */
function logUnread(tables, sheets, { skipped, warnings }) {
  for (const table of tables) {
    const { kind, headings, headers, isIgnored, isNotes } = table;
    const [first] = rowIndexesOf(table);
    if (!kind && !isIgnored && !isNotes && first !== undefined) {
      const title = [headings.at(-1)?.text, headers.filter(Boolean).join(', ')].filter(Boolean).join(': ');
      warnings.add(positionOf(table, first), 'unread_table', title || table.sheet.rows[first].join(', '));
    }
    for (const heading of kind ? headings : []) {
      const isUsed =
        heading.isUsed || ROLES.some((role) => heading[role]) || (heading.endsPools && !heading.name);
      if (!isUsed) skipped.add(positionOf(table, heading.index), 'not_data', heading.text);
    }
  }
  for (const { index, cutRow } of sheets) {
    if (cutRow) skipped.add({ sheet: index, table: `${index}`, row: cutRow }, 'cut_short');
  }
}

/** Reads a file into records. It is refused, with the questions to answer, when it cannot be read for certain. */
export async function readFile(bytes, options) {
  const doubts = new Doubts(options.decisions);
  const sheets = await readSheets(bytes, options, doubts);
  const tables = tablesOf(sheets, options, doubts);
  if (tables.every(({ isNotes }) => isNotes)) throw notATable('The file has no columns.');
  if (!tables.some(({ blocks, isNotes }) => blocks.length > 0 && !isNotes))
    throw notATable('The file has no rows under its header.');
  const ask = (code, message, details) =>
    new Refusal(422, code, message, {
      sheets: tables.map(describeTable),
      doubts: describeDoubts(doubts.list()),
      ...details,
    });
  const problem = columnProblem(tables);
  if (problem) throw ask('needs_columns', problem, { questions: ['columns'] });

  const used = tables.filter(({ kind }) => kind);
  assertFewEnoughNames(used);
  settleDefaults(used, { ...options, date: givenDate(options.date, options.dateOrder) }, doubts);
  const found = options.dateOrder ? { order: options.dateOrder } : dateOrderOf(used);
  const ambiguous =
    found.ambiguous ?? (options.dateOrder ? undefined : findDateOrder([options.date ?? '']).ambiguous);
  for (const table of used) table.readMoment = momentReader(found.order);

  const questions = openQuestions(used, ambiguous);
  if (questions.length > 0) {
    const details = { questions: questions.map(([name]) => name), ambiguousDate: ambiguous };
    throw ask('needs_answers', questions.map(([, question]) => question).join(' '), details);
  }
  const file = { options, doubts, skipped: createRowLog(), warnings: createRowLog() };
  logUnread(tables, sheets, file);
  const records = settleTeamCells(
    used.flatMap((table) => readRecords(table, file)),
    doubts,
  );
  return {
    ...file,
    sheets: tables.map(describeTable),
    records: checkDates(checkChampions(records, file), file),
    // Only a preview shows cells, and a large file should not be held twice while it is written.
    rows: options.dryRun ? sheets.map(({ rows }) => rows) : [],
  };
}
