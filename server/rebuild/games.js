import { compareRows } from '../history/projection/rows.js';
import { projectGame } from '../scoring/derive.js';
import { LINE_FIGURES } from '../scoring/projection.js';

const GAME_LINES = { name: 'game_lines', key: ['gameId', 'teamId', 'playerId'], values: LINE_FIGURES };

/** How a game's derived columns and lines differ from a replay of its events. */
export async function compareGame(db, id) {
  const { game, lines, wanted } = await projectGame(db, id);
  const games = { name: 'games', key: ['id'], values: Object.keys(wanted.columns) };
  return [
    compareRows(games, [game], [{ ...wanted.columns, id }]),
    compareRows(GAME_LINES, lines, wanted.lines),
  ];
}
