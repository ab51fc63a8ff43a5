import { findGame } from '../access/rights.js';
import { prepared } from '../storage/queries.js';
import { touch, touched } from '../storage/touched.js';
import { touchEntriesOfGame } from '../tournaments/touches.js';
import { finalAtOf } from './finalAt.js';
import { loadLog } from './log.js';
import { derivedColumns, saveDerivedColumns, saveLines } from './projection.js';
import { publicEvent } from './publicLog.js';
import { sheetOf } from './sheet.js';

const SCOREBOARD_COLUMNS = new Set(['status', 'scoreA', 'scoreB', 'needsReview']);

const findLines = prepared((db, $) => db.selectFrom('game_lines').selectAll().where('gameId', '=', $.id));

/** What is stored of a game, as `{game, lines}`, beside the `wanted` columns and lines that its log gives. */
export async function projectGame(db, id, appends = []) {
  // One upload has replayed its game already, and a goal should not pay for that twice.
  const [append] = appends.length === 1 ? appends : [];
  const { game, lines } = append?.sheet ?? {
    game: await findGame(db, id),
    lines: await findLines(db, { id }),
  };
  const next = append?.next ?? sheetOf(game, await loadLog(db, id));
  const now = appends.at(-1)?.now ?? new Date().toISOString();
  const columns = derivedColumns(next.state, next.log.length, { now });
  columns.finalAt = finalAtOf(next.state, game, now);
  return { game, lines, wanted: { columns, lines: next.lines } };
}

export async function deriveGames(tx) {
  for (const [id, appends] of touched(tx, 'game')) {
    const { game: before, lines, wanted } = await projectGame(tx, id, appends);
    const changed = await saveDerivedColumns(tx, before, wanted.columns);
    await saveLines(tx, lines, wanted.lines);

    const game = { ...before, ...wanted.columns };
    touch(tx, 'log', id, { game, events: appends.flatMap(({ next }) => next.events.map(publicEvent)) });
    if (changed.some((column) => SCOREBOARD_COLUMNS.has(column))) touch(tx, 'score', id, game);
    const bearsOnResults = before.status === 'final' || game.status === 'final';
    if (bearsOnResults || before.status !== game.status) await touchEntriesOfGame(tx, game);
    if (bearsOnResults) {
      touch(tx, 'division', game.divisionId);
      touch(tx, 'tournament', game.tournamentId);
    }
  }
}
