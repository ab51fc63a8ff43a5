import { organizedTournament } from '../access/rights.js';
import { prepared, preparedRow } from '../storage/queries.js';
import { listIn } from '../storage/sql.js';
import { selectGameCards, toGameCard } from '../tournaments/gameCards.js';
import { venueTime } from '../tournaments/venueTime.js';
import { attentionOf, gameIdsIn } from './attention.js';
import { setupOf } from './setup.js';

const GAMES_AT_ONCE = 300;
const GAMES_BEFORE_TODAY = 100;

const selectCards = (db) => selectGameCards(db).select('finalAt');
const inScheduleOrder = (query) =>
  query
    .orderBy('day', (order) => order.nullsLast())
    .orderBy('time', (order) => order.nullsLast())
    .orderBy('field', (order) => order.nullsLast())
    .orderBy('games.id');

const findGames = prepared((db, $) =>
  selectCards(db).where('games.tournamentId', '=', $.tournamentId).$call(inScheduleOrder),
);

const findWindow = prepared((db, $) =>
  db
    .selectFrom('games')
    .select('id')
    .where('tournamentId', '=', $.tournamentId)
    .$call(inScheduleOrder)
    .limit(GAMES_AT_ONCE)
    .offset($.offset),
);

const findCards = prepared((db, $) =>
  selectCards(db).where('games.id', 'in', listIn(db, $.ids)).$call(inScheduleOrder),
);

const findScorekeepers = prepared((db, $) =>
  db
    .selectFrom('game_scorekeepers')
    .select(['gameId', 'userId'])
    .where('gameId', 'in', listIn(db, $.ids))
    .where('active', '=', 1),
);

const countByState = prepared((db, $) =>
  db
    .selectFrom('games')
    .select((row) => ['status', 'cancelled', 'walkover', row.fn.countAll().as('count')])
    .where('tournamentId', '=', $.tournamentId)
    .groupBy(['status', 'cancelled', 'walkover']),
);

const countBefore = preparedRow((db, $) =>
  db
    .selectFrom('games')
    .select((row) => row.fn.countAll().as('count'))
    .where('tournamentId', '=', $.tournamentId)
    .where('day', '<', $.today),
);

/** All of a tournament's games, in the order of its schedule. */
export const gamesOf = async (db, tournamentId) => (await findGames(db, { tournamentId })).map(toGameCard);

export async function cardsOf(db, gameIds) {
  const values = { ids: JSON.stringify(gameIds) };
  const cards = (await findCards(db, values)).map((row) => ({ ...toGameCard(row), scorekeeperIds: [] }));
  const byId = new Map(cards.map((card) => [card.id, card]));
  for (const { gameId, userId } of await findScorekeepers(db, values))
    byId.get(gameId)?.scorekeeperIds.push(userId);
  return cards;
}

async function countsOf(db, tournamentId) {
  const counts = { scheduled: 0, live: 0, final: 0, cancelled: 0 };
  for (const { status, cancelled, walkover, count } of await countByState(db, { tournamentId })) {
    counts[cancelled || walkover ? 'cancelled' : status] += count;
  }
  return counts;
}

async function offsetAroundToday(db, { id, timeZone }, total, now) {
  const { count } = await countBefore(db, { tournamentId: id, today: venueTime(now, timeZone).day });
  return Math.max(0, Math.min(count - GAMES_BEFORE_TODAY, total - GAMES_AT_ONCE));
}

/** `games` is a window on the schedule, around today unless `offset` says where. Any others named are in `otherGames`. */
export async function dashboardOf(db, actor, tournamentId, query = {}) {
  const tournament = await organizedTournament(db, actor, tournamentId);
  const counts = await countsOf(db, tournamentId);
  const total = Object.values(counts).reduce((sum, count) => sum + count);
  const offset = query.offset ?? (await offsetAroundToday(db, tournament, total, actor.now));
  const shownIds = new Set((await findWindow(db, { tournamentId, offset })).map(({ id }) => id));
  const attention = await attentionOf(db, tournamentId, actor.now);
  return {
    counts,
    window: { offset, size: GAMES_AT_ONCE, total },
    games: await cardsOf(db, [...shownIds]),
    otherGames: await cardsOf(
      db,
      gameIdsIn(attention).filter((id) => !shownIds.has(id)),
    ),
    ...attention,
    ...(await setupOf(db, tournamentId)),
  };
}
