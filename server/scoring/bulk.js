import { asCorrection } from './corrections.js';
import { finalAtOf } from './finalAt.js';
import { eventRow } from './log.js';
import { derivedColumns, lineRows } from './projection.js';
import { replay } from '@ultimate-tracker/rules/replay';

/**
 * The rows of a new game whose whole log is known, for `insertMany` into `games`, `events` and `game_lines`.
 * `game` holds its own columns and `divisionType`; `log` is in order and trusted. Touch its entries too.
 */
export function rowsOfGame({ divisionType, ...game }, log, now) {
  const state = replay(log, { ...game, divisionType });
  return {
    game: { ...game, ...derivedColumns(state, log.length, { now }), finalAt: finalAtOf(state, game, now) },
    events: log.map((event) => eventRow({ ...event, gameId: game.id })),
    lines: lineRows(game.id, state),
  };
}

/** Likewise for a game known only by a `result` or `forfeit`, such as `{type: 'result', scoreA, scoreB}`. */
export const rowsOfResult = (game, verdict, { reason, now }) =>
  rowsOfGame(game, [asCorrection(verdict, { gameId: game.id, seq: 1, reason, now })], now);
