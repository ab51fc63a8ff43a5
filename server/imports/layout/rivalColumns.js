import { letterOf } from '../read/cells.js';
import { ColumnFinder } from './columns.js';
import { RIVAL_HEADER_KEYS } from './vocabulary.js';
import { FIELDS_BY_KIND } from '@ultimate-tracker/rules/imports';

/** Like `findColumns`, but where two columns could fill one field, the admin is asked which does. */
export function settleColumns({ key, kind, headers }, sample, doubts) {
  const finder = new ColumnFinder(kind, headers, sample);
  const forced = {};
  const passedOver = new Set();
  let columns = finder.claim();
  for (const field of FIELDS_BY_KIND[kind].filter((each) => each in RIVAL_HEADER_KEYS)) {
    if (!(field in columns) || (kind === 'rosters' && field !== 'team')) continue;
    const rivals = finder.rivalsOf(field, columns).filter((column) => !passedOver.has(column));
    if (rivals.length === 0) continue;
    // The second of two like columns follows the first, and is no rival to it.
    const next = columns[{ scoreA: 'scoreB', teamA: 'teamB' }[field]];
    const follows = finder.keys[next] === finder.keys[columns[field]] ? [next] : [];
    const candidates = [columns[field], ...follows, ...rivals];
    const merits = candidates.map((column) => finder.meritOf(field, column));
    const best = candidates.filter((_, index) => merits[index] > 0 && merits[index] === Math.max(...merits));
    const isClear = best.length > 0 && best.length <= 1 + follows.length;
    const chosen = doubts.decide({
      key: `column:${key}:${field}`,
      kind: 'column',
      field,
      name: candidates.map((column) => headers[column]).join(', '),
      choices: candidates.map((column) => ({
        value: String(column),
        name: `${headers[column]} (${letterOf(column)})`,
        detail: finder.cellsOf(column).slice(0, 3).join(', '),
      })),
      usual: isClear ? String(best[0]) : null,
    });
    forced[field] = Number(chosen ?? columns[field]);
    for (const column of candidates) if (column !== forced[field]) passedOver.add(column);
    const kept = Object.values(forced);
    const dropped = candidates.filter((column) => !kept.includes(column));
    const heir = follows.length > 0 ? (dropped.find((column) => column > forced[field]) ?? dropped[0]) : null;
    for (const column of dropped) if (column !== heir) finder.keys[column] = null;
    columns = finder.claim(forced);
  }
  return columns;
}
