import { Refusal } from '../../http/errors.js';
import { findLayout } from '../layout/findLayout.js';
import { isEmptyRow } from '../read/cells.js';
import { readSheets } from '../read/readSheets.js';
import { notATable } from '../refusals.js';
import { createRowLog } from '../skips.js';
import { findDateOrder, readMoment, yearInName } from '../values/dates.js';
import { dateOrderOf, defaultsFor, momentReader } from './context.js';
import { readRecords } from './readRecords.js';

const ROWS_CHECKED_FOR_DATES = 1000;
const LONGEST_EXAMPLE = 60;
const shortened = (cells) => cells.map((cell) => cell.slice(0, LONGEST_EXAMPLE));

const describeSheet = ({ index, name, kind, headerIndex, headers, examples, columns, missing, rows }) => ({
  index,
  name,
  kind,
  headerRow: headerIndex + 1,
  headers: shortened(headers),
  examples: shortened(examples),
  columns,
  missing,
  rows: rows.filter((cells) => !isEmptyRow(cells)).length,
});

function columnProblem(sheets) {
  const incomplete = sheets.find((sheet) => sheet.missing.length > 0);
  if (incomplete) return `No column is chosen for: ${incomplete.missing.join(', ')}.`;
  if (sheets.some((sheet) => sheet.kind)) return null;
  const found = shortened(sheets.flatMap((sheet) => sheet.headers.filter(Boolean)).slice(0, 20)).join(', ');
  return `These columns do not make up games, placings, rosters, awards or spirit scores: ${found}. Say which is which in the mapping.`;
}

/** What must be asked before the file can be read, as `[name, question]`. */
function openQuestions(sheets, answers, ambiguous) {
  const anySheet = (lacks) => sheets.some((sheet) => lacks((field) => field in sheet.columns, sheet));
  const isDated = (has, { rows, columns, defaults, readMoment: read }) =>
    has('season') ||
    Boolean(defaults.date ?? defaults.year ?? yearInName(defaults.tournament)) ||
    rows
      .slice(0, ROWS_CHECKED_FOR_DATES)
      .some(
        (cells) =>
          ['date', 'time'].some((field) => read(cells[columns[field]] ?? '')?.date) ||
          yearInName(cells[columns.tournament] ?? ''),
      );
  return [
    anySheet((has) => !has('tournament') && !has('level') && !answers.tournament) && [
      'tournament',
      'The file does not name the tournament: give `tournament`.',
    ],
    anySheet((has, sheet) => !isDated(has, sheet)) && [
      'date',
      'The file gives no year: give `date`, or only a year.',
    ],
    anySheet((has, { kind, defaults }) => kind === 'rosters' && !has('team') && !defaults.team) && [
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

/** Reads a file into records. It is refused, with the questions to answer, when it cannot be read for certain. */
export async function readFile(bytes, options) {
  const sheets = (await readSheets(bytes)).map((sheet, index) => {
    const layout = findLayout(sheet.rows, options.mapping?.[index]);
    sheet.rows.splice(0, layout.headerIndex + 1);
    return { ...sheet, ...layout, index };
  });
  const described = sheets.map(describeSheet);
  if (!described.some((sheet) => sheet.headers.length > 0)) throw notATable('The file has no columns.');
  if (!described.some((sheet) => sheet.rows > 0)) throw notATable('The file has no rows under its header.');
  const problem = columnProblem(sheets);
  if (problem)
    throw new Refusal(422, 'needs_columns', problem, { sheets: described, questions: ['columns'] });

  const used = sheets.filter((sheet) => sheet.kind);
  const found = options.dateOrder ? { order: options.dateOrder } : dateOrderOf(used);
  const ambiguous =
    found.ambiguous ?? (options.dateOrder ? undefined : findDateOrder([options.date ?? '']).ambiguous);
  const answers = { ...options, date: givenDate(options.date, options.dateOrder) };
  for (const sheet of used) {
    const hasSiblings = used.some((other) => other !== sheet && other.kind === sheet.kind);
    Object.assign(sheet, {
      defaults: defaultsFor(sheet, answers, hasSiblings),
      readMoment: momentReader(found.order),
    });
  }

  const questions = openQuestions(used, answers, ambiguous);
  if (questions.length > 0) {
    const details = {
      sheets: described,
      questions: questions.map(([name]) => name),
      ambiguousDate: ambiguous,
    };
    throw new Refusal(422, 'needs_answers', questions.map(([, question]) => question).join(' '), details);
  }
  const logs = { skipped: createRowLog(), warnings: createRowLog() };
  return { sheets: described, records: used.flatMap((sheet) => readRecords(sheet, logs)), ...logs };
}
