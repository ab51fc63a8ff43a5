import { rowsOfGame } from '../../scoring/bulk.js';
import { eventRow } from '../../scoring/log.js';
import { importedEvent } from '../write/events.js';
import { ensure } from './collections.js';

const STAND_INS = { id: '', teamAId: 'A', teamBId: 'B', finalAt: null };

/**
 * Gives `rowsOf(game)`: a planned game as `{game, events, lines}`, ready to be written.
 * Games with the same score replay alike, so each score is replayed once, which is most of the cost of a large file.
 */
export function gameRowMaker(now) {
  const replayed = new Map();
  const columnsFor = (event) =>
    ensure(replayed, `${event.scoreA}-${event.scoreB}`, () => {
      const {
        id: _id,
        teamAId: _a,
        teamBId: _b,
        finalAt: _finalAt,
        ...derived
      } = rowsOfGame(STAND_INS, [event], now).game;
      return derived;
    });

  return ({ row, verdict, boxScore }) => {
    const log = [verdict, boxScore]
      .filter(Boolean)
      .map((fields, index) => importedEvent(fields, row.id, index + 1, now));
    if (boxScore || !('scoreA' in verdict)) return rowsOfGame(row, log, now);
    const game = Object.assign({}, row, columnsFor(log[0]));
    game.winnerId = row.winnerId;
    return { game, events: [eventRow(log[0])], lines: [] };
  };
}
