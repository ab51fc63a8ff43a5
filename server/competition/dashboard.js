import { organizedTournament } from '../access/rights.js';
import { selectAwaitingOrganizer } from '../scoring/refusedEvents.js';
import { prepared } from '../storage/queries.js';
import { selectGameCards, toGameCard } from '../tournaments/gameCards.js';
import { divisionsOf } from './divisions.js';
import { slotsOf } from './slots.js';
import { divisionTables } from './tables.js';
import { resolveBracket } from '@ultimate-tracker/rules/bracket';
import { spiritWindow, takesSpirit } from '@ultimate-tracker/rules/spirit';

const findGames = prepared((db, $) =>
  selectGameCards(db)
    .select('finalAt')
    .where('games.tournamentId', '=', $.tournamentId)
    .orderBy('day', (order) => order.nullsLast())
    .orderBy('time', (order) => order.nullsLast())
    .orderBy('field', (order) => order.nullsLast())
    .orderBy('games.id'),
);

const ofTournament = (db, $) => (query) =>
  query.where('gameId', 'in', db.selectFrom('games').select('id').where('tournamentId', '=', $.tournamentId));

const findScorekeepers = prepared((db, $) =>
  db
    .selectFrom('game_scorekeepers')
    .select(['gameId', 'userId'])
    .$call(ofTournament(db, $))
    .where('active', '=', 1),
);

const findSheets = prepared((db, $) =>
  db.selectFrom('spirit_scores').select(['gameId', 'fromTeamId']).$call(ofTournament(db, $)),
);

const countRefused = prepared((db, $) =>
  selectAwaitingOrganizer(db)
    .select((row) => ['gameId', row.fn.countAll().as('count')])
    .$call(ofTournament(db, $))
    .groupBy('gameId')
    .orderBy('gameId'),
);

/** All of a tournament's games, in the order of its schedule. */
export const gamesOf = async (db, tournamentId) => (await findGames(db, { tournamentId })).map(toGameCard);

async function gamesWithScorekeepers(db, tournamentId) {
  const games = new Map(
    (await gamesOf(db, tournamentId)).map((game) => [game.id, { ...game, scorekeeperIds: [] }]),
  );
  for (const { gameId, userId } of await findScorekeepers(db, { tournamentId })) {
    games.get(gameId)?.scorekeeperIds.push(userId);
  }
  return [...games.values()];
}

async function missingSpirit(db, tournamentId, games, now) {
  const sent = new Set(
    (await findSheets(db, { tournamentId })).map((row) => `${row.gameId} ${row.fromTeamId}`),
  );
  return games
    .filter((game) => takesSpirit(game) && game.finalAt)
    .flatMap((game) =>
      [game.teamAId, game.teamBId]
        .filter((teamId) => !sent.has(`${game.id} ${teamId}`))
        .map((fromTeamId) => ({ gameId: game.id, fromTeamId, ...spiritWindow(game, Date.parse(now)) })),
    );
}

async function openDecisions(db, tournamentId) {
  const flaggedSlots = [];
  const unsettledPools = [];
  for (const { id: divisionId } of await divisionsOf(db, tournamentId)) {
    const tables = await divisionTables(db, divisionId);
    for (const { id, name, complete, rows } of tables) {
      if (complete && rows.some((row) => row.shared && !row.published)) {
        unsettledPools.push({ poolId: id, name, divisionId });
      }
    }
    for (const { id, gameId, flagged } of resolveBracket(await slotsOf(db, divisionId), tables)) {
      if (flagged) flaggedSlots.push({ slotId: id, gameId, divisionId });
    }
  }
  return { flaggedSlots, unsettledPools };
}

export async function dashboardOf(db, actor, tournamentId) {
  await organizedTournament(db, actor, tournamentId);
  const games = await gamesWithScorekeepers(db, tournamentId);
  const counts = { scheduled: 0, live: 0, final: 0, cancelled: 0 };
  for (const game of games) counts[game.cancelled ? 'cancelled' : game.status] += 1;
  const idsWhere = (test) => games.filter(test).map(({ id }) => id);

  return {
    counts,
    games,
    needsReview: idsWhere((game) => game.needsReview),
    unassigned: idsWhere((game) => game.status !== 'final' && game.scorekeeperIds.length === 0),
    refusedEvents: await countRefused(db, { tournamentId }),
    missingSpirit: await missingSpirit(db, tournamentId, games, actor.now),
    ...(await openDecisions(db, tournamentId)),
  };
}
