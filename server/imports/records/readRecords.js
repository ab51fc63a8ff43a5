import { memoize, uniq } from 'es-toolkit';
import { choicesOf } from '../doubts.js';
import { positionOf, rowIndexesOf } from '../layout/identify.js';
import { rowKey, Skip } from '../skips.js';
import { namesARound } from '../values/rounds.js';
import { contextOf } from './context.js';
import { fillerFor } from './fillDown.js';
import { gameConventions } from './gameRow.js';
import { holdsSpiritSums, READERS } from './readers.js';
import { Row } from './row.js';

function assertIsData({ cells, position }, { sheet, headers, span, width, leftOut }) {
  if (leftOut.size > 0 && leftOut.has(rowKey(position))) throw new Skip('by_admin');
  if (sheet.isText && cells.length > width && cells.findLastIndex(Boolean) >= width)
    throw new Skip('extra_cells');
  if (span.every((column) => (cells[column] ?? '') === headers[column])) throw new Skip('not_data');
}

function rememberingReaders() {
  const readers = new Map();
  return (read) => readers.get(read) ?? readers.set(read, memoize(read)).get(read);
}

/** A table with all that its rows are read by. */
function prepared(table, { options, doubts, warnings }) {
  const { sheet, columns, kind, headerIndex, isHeadless, span } = table;
  const indexes = rowIndexesOf(table);
  const cellAt = (index, field) => sheet.rows[index][columns[field]] ?? '';
  const cellsOf = (field) => (field in columns ? uniq(indexes.map((index) => cellAt(index, field))) : []);
  const positionsWhere = (field, test) =>
    indexes.filter((index) => test(cellAt(index, field))).map((index) => positionOf(table, index));
  // Only the last table of a row can have run over, and only past a header.
  const width = isHeadless ? Infinity : sheet.rows[headerIndex].length;
  return {
    ...table,
    width: span.at(-1) >= width ? width : Infinity,
    doubts,
    warnings,
    kept: new Set(options.keepRows),
    leftOut: new Set(options.skipRows),
    spiritIsSummed: holdsSpiritSums(columns, cellsOf),
    games: kind === 'games' && gameConventions(table, cellsOf, positionsWhere, doubts),
    remembered: rememberingReaders(),
  };
}

/** A table of games in which hardly any has a score has probably had its scores missed. */
function keepsScoreless(table, records, doubts) {
  const scoreless = records.filter(({ result }) => result.winner);
  if (scoreless.length * 2 <= records.length) return true;
  const doubt = {
    key: `noScores:${table.key}`,
    kind: 'noScores',
    name: table.headers.filter(Boolean).join(', '),
  };
  return (
    doubts.decide({ ...doubt, at: scoreless, choices: choicesOf('keep', 'skip'), usual: 'keep' }) === 'keep'
  );
}

/** Players' lines that give the score tell of their games too, each once. */
function gamesOfLines(records) {
  const games = new Map();
  for (const { game, team, event, day, time, sheet, table, row } of records) {
    if (!game?.result) continue;
    const sides = [`${team} ${game.result.scoreA}`, `${game.opponent} ${game.result.scoreB}`].sort();
    const key = [event.tournament, event.date, event.division, time, ...sides].join('\n');
    const played = {
      type: 'game',
      teamA: team,
      teamB: game.opponent,
      result: game.result,
      pool: '',
      field: '',
    };
    const round = namesARound(game.label ?? '') ? game.label : '';
    if (!games.has(key)) games.set(key, { ...played, round, event, day, time, sheet, table, row });
  }
  return [...games.values()];
}

/** Turns a table's rows into records, and logs the rest in `file.skipped`. */
export function readRecords(source, file) {
  const table = prepared(source, file);
  const filled = fillerFor(source, file.doubts);
  const records = [];
  for (const { rows, defaults } of table.blocks) {
    const block = { defaults, events: new Map() };
    let above;
    for (const index of rows) {
      above = filled(table.sheet.rows[index], above);
      const row = new Row(table, block, above, positionOf(table, index));
      try {
        if (defaults.isLeftOut) throw new Skip('by_admin');
        assertIsData(row, table);
        const found = READERS[table.kind](row);
        const context = contextOf(row);
        if (row.noted) context.noted = row.noted;
        if (row.renames) context.renames = row.renames;
        for (const record of Array.isArray(found) ? found : [found])
          records.push(Object.assign(record, context));
      } catch (problem) {
        if (!(problem instanceof Skip)) throw problem;
        file.skipped.add(row.position, problem.code, problem.value, problem.more);
      }
    }
  }
  if (table.kind === 'rosters') return [...gamesOfLines(records), ...records];
  if (table.kind !== 'games' || keepsScoreless(table, records, file.doubts)) return records;
  for (const record of records) if (record.result.winner) file.skipped.add(record, 'by_admin');
  return records.filter(({ result }) => !result.winner);
}
