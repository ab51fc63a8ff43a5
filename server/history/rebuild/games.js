import { replay } from '@ultimate-tracker/rules/replay';
import { refreshDivision } from '../../competition/afterResult.js';
import { loadLog } from '../../scoring/log.js';
import { derivedColumns, lineRows, saveDerivedColumns, saveLines } from '../../scoring/projection.js';
import { prepared } from '../../storage/queries.js';
import { findGame } from '../../tournaments/access.js';
import { compareRows } from '../projection/rows.js';

const GAME_LINES = {
  name: 'game_lines',
  key: ['gameId', 'teamId', 'playerId'],
  values: ['live', 'played', 'goals', 'assists', 'blocks', 'assistsTo'],
};

const findLines = prepared((db, $) => db.selectFrom('game_lines').selectAll().where('gameId', '=', $.id));

/** How a game's derived columns and lines differ from a replay of its events. */
export async function checkGame(tx, id, repair) {
  const game = await findGame(tx, id);
  const log = await loadLog(tx, id);
  const state = replay(log, game);
  const derived = derivedColumns(state, log.length, { finalAt: game.finalAt, now: new Date().toISOString() });
  const lines = { stored: await findLines(tx, { id }), wanted: lineRows(id, state) };
  const games = { name: 'games', key: ['id'], values: Object.keys(derived) };

  if (repair) {
    await saveLines(tx, lines.stored, lines.wanted);
    if ((await saveDerivedColumns(tx, game, derived)).length > 0) await refreshDivision(tx, game.divisionId);
  }
  return [
    compareRows(games, [game], [{ ...derived, id }]),
    compareRows(GAME_LINES, lines.stored, lines.wanted),
  ];
}
