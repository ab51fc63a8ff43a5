import { selectAwaitingOrganizer } from '../scoring/refusedEvents.js';
import { selectWaitingCredits } from '../scoring/waitingCredits.js';
import { prepared } from '../storage/queries.js';
import { divisionsOf } from './divisions.js';
import { stalledAmong } from './placings.js';
import { resolvedSlots } from './slots.js';
import { divisionTables } from './tables.js';
import { clashesOf } from './timetable.js';
import { SPIRIT_WINDOW_MS, spiritWindow } from '@ultimate-tracker/rules/spirit';

// Each list holds its most pressing items, and the rest follow as those are dealt with.
const MAX_LISTED = 100;

const selectGames = (db, $) => db.selectFrom('games').where('tournamentId', '=', $.tournamentId);
const soonestIds = (query) =>
  query
    .select('id')
    .orderBy('startTime', (order) => order.nullsLast())
    .orderBy('id')
    .limit(MAX_LISTED);

const findNeedingReview = prepared((db, $) =>
  selectGames(db, $).where('needsReview', '=', 1).$call(soonestIds),
);

const findUnassigned = prepared((db, $) =>
  selectGames(db, $)
    .where('status', '!=', 'final')
    .where('walkover', '=', 0)
    .where((row) =>
      row.not(
        row.exists(
          row
            .selectFrom('game_scorekeepers')
            .select('gameId')
            .whereRef('gameId', '=', 'games.id')
            .where('active', '=', 1),
        ),
      ),
    )
    .$call(soonestIds),
);

const findWaitingCredits = prepared((db, $) =>
  selectWaitingCredits(db)
    .where('games.tournamentId', '=', $.tournamentId)
    .orderBy('games.id')
    .limit(MAX_LISTED),
);

const countRefused = prepared((db, $) =>
  selectAwaitingOrganizer(db)
    .select((row) => ['gameId', row.fn.countAll().as('count')])
    .where('gameId', 'in', selectGames(db, $).select('id'))
    .groupBy('gameId')
    .orderBy('gameId')
    .limit(MAX_LISTED),
);

const selectUnrated = (db, $, team) =>
  selectGames(db, $)
    .where((row) => row.and({ status: 'final', cancelled: 0 }))
    .where((row) => row('outcome', 'is', null).or('outcome', '!=', 'forfeit'))
    .where('finalAt', 'is not', null)
    .where((row) =>
      row.not(
        row.exists(
          row
            .selectFrom('spirit_scores')
            .select('gameId')
            .whereRef('gameId', '=', 'games.id')
            .whereRef('fromTeamId', '=', team),
        ),
      ),
    )
    .select(['id as gameId', `${team} as fromTeamId`, 'finalAt']);

const findUnrated = prepared((db, $) =>
  db
    .selectFrom(
      selectUnrated(db, $, 'teamAId')
        .unionAll(selectUnrated(db, $, 'teamBId'))
        .as('unrated'),
    )
    .select((row) => [
      'gameId',
      'fromTeamId',
      'finalAt',
      row.fn.countAll().filterWhere('finalAt', '<=', $.closedBefore).over().as('lapsed'),
    ])
    .orderBy('finalAt', 'desc')
    .orderBy('gameId')
    .orderBy('fromTeamId')
    .limit(MAX_LISTED),
);

async function spiritDue(db, tournamentId, now) {
  const closedBefore = new Date(Date.parse(now) - SPIRIT_WINDOW_MS).toISOString();
  const rows = await findUnrated(db, { tournamentId, closedBefore });
  const missingSpirit = rows.map(({ gameId, fromTeamId, finalAt }) => ({
    gameId,
    fromTeamId,
    ...spiritWindow({ status: 'final', finalAt }, Date.parse(now)),
  }));
  return { missingSpirit, lapsedSheets: rows[0]?.lapsed ?? 0 };
}

async function openDecisions(db, tournamentId) {
  const decisions = { flaggedSlots: [], stalledSlots: [], unsettledPools: [] };
  for (const { id: divisionId } of await divisionsOf(db, tournamentId)) {
    const tables = await divisionTables(db, divisionId);
    const slots = await resolvedSlots(db, divisionId, tables);
    const seats = slots.flatMap(({ sourceA, sourceB }) => [sourceA, sourceB]);
    for (const { id, name, complete, rows } of tables) {
      const holdsUp = (index) => seats.some(({ poolId, rank }) => poolId === id && rank === index + 1);
      if (complete && rows.some((row, index) => row.shared && (!row.published || holdsUp(index)))) {
        decisions.unsettledPools.push({ poolId: id, name, divisionId });
      }
    }
    const named = ({ id, gameId }) => ({ slotId: id, gameId, divisionId });
    decisions.flaggedSlots.push(...slots.filter(({ flagged }) => flagged).map(named));
    decisions.stalledSlots.push(...(await stalledAmong(db, divisionId, slots)).map(named));
  }
  return decisions;
}

/** The lists of what waits for an organizer. */
export async function attentionOf(db, tournamentId, now) {
  const idsFrom = async (find) => (await find(db, { tournamentId })).map(({ id }) => id);
  const clashes = await clashesOf(db, tournamentId);
  return {
    needsReview: await idsFrom(findNeedingReview),
    unassigned: await idsFrom(findUnassigned),
    refusedEvents: await countRefused(db, { tournamentId }),
    waitingCredits: await idsFrom(findWaitingCredits),
    clashes: clashes.slice(0, MAX_LISTED),
    clashCount: clashes.length,
    ...(await spiritDue(db, tournamentId, now)),
    ...(await openDecisions(db, tournamentId)),
  };
}

/** The games that an organizer is shown by name. */
export const gameIdsIn = ({
  needsReview,
  waitingCredits,
  refusedEvents,
  clashes,
  missingSpirit,
  flaggedSlots,
  stalledSlots,
}) => [
  ...needsReview,
  ...waitingCredits,
  ...clashes.map(({ otherGameId }) => otherGameId),
  ...[refusedEvents, clashes, missingSpirit.filter(({ open }) => open), flaggedSlots, stalledSlots]
    .flat()
    .map(({ gameId }) => gameId),
];
