import { isOrganizer, organizedBy } from '../access/rights.js';
import { notFound } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { preparedRow } from '../storage/queries.js';
import { selectGameCards, toGameCard } from './gameCards.js';
import { rosterOf } from './rosters.js';
import { scorekeeperIdsOf } from './scorekeepers.js';
import { LIMITS } from '@ultimate-tracker/rules/format';

const findDetail = preparedRow((db, $) =>
  selectGameCards(db)
    .innerJoin('tournaments', 'tournaments.id', 'games.tournamentId')
    .select([
      ...LIMITS.map((limit) => `games.${limit}`),
      'possession',
      'ratio',
      'lastSeq',
      'total',
      'finalAt',
    ])
    .select(['divisions.type as divisionType', 'tournaments.name as tournamentName', 'timeZone'])
    .select(['tournaments.status as tournamentStatus', 'tournaments.organizationId'])
    .where('games.id', '=', $.id),
);

/** All that a console or a live view needs besides the events. */
export async function gameDetail(db, actor, id) {
  const row = await findDetail(db, { id });
  const canEdit =
    row && (await isOrganizer(db, actor, { id: row.tournamentId, organizationId: row.organizationId }));
  if (!row || (row.tournamentStatus === 'draft' && !canEdit)) throw notFound('game');

  const game = toGameCard(row);
  for (const team of [game.teamA, game.teamB]) {
    if (team) team.roster = await rosterOf(db, game.tournamentId, team.id);
  }
  const scorekeeperIds = await scorekeeperIdsOf(db, id);
  return Object.assign(game, { scorekeeperIds, canScore: scorekeeperIds.includes(actor.userId), canEdit });
}

/** A scorekeeper's games: those still to finish, soonest first, then the finished, latest first. */
export async function assignedGames(db, actor, page) {
  const isFinal = (row) => row('games.status', '=', 'final');
  const query = db
    .selectFrom('game_scorekeepers')
    .innerJoin('games', 'games.id', 'gameId')
    .innerJoin('tournaments', 'tournaments.id', 'games.tournamentId')
    .select('games.id')
    .where('userId', '=', actor.userId)
    .where('active', '=', 1)
    .where('games.walkover', '=', 0)
    .where((row) =>
      row.or([
        row('tournaments.status', '!=', 'draft'),
        row('tournaments.id', 'in', organizedBy(db, actor.userId)),
      ]),
    )
    .orderBy(isFinal)
    .orderBy('finalAt', (order) => order.desc().nullsLast())
    .orderBy('startTime', (order) => order.nullsLast())
    .orderBy('games.id');
  const { games, nextOffset } = await fetchPage('games', query, page);
  return { games: await Promise.all(games.map(({ id }) => gameDetail(db, actor, id))), nextOffset };
}
