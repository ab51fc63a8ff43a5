import { organizedBy } from '../access/rights.js';
import { countWaiting } from '../curation/inbox/inbox.js';
import { selectCaptaincies } from '../spirit/sheets.js';
import { prepared } from '../storage/queries.js';
import { selectGameCards } from '../tournaments/gameCards.js';
import { earliestToday } from '../tournaments/venueTime.js';
import { SPIRIT_WINDOW_MS, spiritWindow } from '@ultimate-tracker/rules/spirit';

const MOST_OF_A_KIND = 50;

const selectGames = (db, $) =>
  selectGameCards(db)
    .innerJoin('tournaments', 'tournaments.id', 'games.tournamentId')
    .select(['timeZone', 'finalAt'])
    .where((row) =>
      row('tournaments.status', '!=', 'draft').or('tournaments.id', 'in', organizedBy(db, $.userId)),
    )
    .orderBy('startTime', (order) => order.nullsLast())
    .orderBy('games.id')
    .limit(MOST_OF_A_KIND);

const selectAssigned = (db, $) =>
  selectGames(db, $)
    .innerJoin('game_scorekeepers as assignment', 'assignment.gameId', 'games.id')
    .where('assignment.userId', '=', $.userId)
    .where('assignment.active', '=', 1);

const findAssignments = prepared((db, $) =>
  selectAssigned(db, $)
    .select('assignedAt')
    .where('games.status', '=', 'scheduled')
    .where('tournaments.status', '!=', 'finished'),
);

const findAssignedInReview = prepared((db, $) => selectAssigned(db, $).where('needsReview', '=', 1));

const findOrganizedInReview = prepared((db, $) =>
  selectGames(db, $)
    .where('tournaments.id', 'in', organizedBy(db, $.userId))
    .where('tournaments.endDate', '>=', $.today)
    .where('needsReview', '=', 1),
);

/** Games that ended within the spirit window, once for each team (`rater`) that has sent no sheet. */
const withSheetDue = ($) => (query) =>
  query
    .innerJoin('entries as rater', (join) =>
      join
        .onRef('rater.divisionId', '=', 'games.divisionId')
        .on((row) => row('rater.teamId', 'in', [row.ref('games.teamAId'), row.ref('games.teamBId')])),
    )
    .leftJoin('spirit_scores as sheet', (join) =>
      join.onRef('sheet.gameId', '=', 'games.id').onRef('sheet.fromTeamId', '=', 'rater.teamId'),
    )
    .select('rater.teamId as fromTeamId')
    .where('finalAt', '>', $.windowStart)
    .where('sheet.id', 'is', null);

const findSheetsToCollect = prepared((db, $) => selectAssigned(db, $).$call(withSheetDue($)));

const findSheetsAsCaptain = prepared((db, $) => {
  const ownTeams = selectCaptaincies(db, $.userId).select(['captaincy.tournamentId', 'captaincy.teamId']);
  const isOwnTeam = (row) => row(row.refTuple('rater.tournamentId', 'rater.teamId'), 'in', ownTeams);
  return selectGames(db, $).$call(withSheetDue($)).where(isOwnTeam);
});

const noticeOf = (kind, occasion, game) => ({
  id: `${kind}:${game.id}:${occasion}`,
  kind,
  gameId: game.id,
  tournamentId: game.tournamentId,
  teamAName: game.nameA ?? game.sourceA,
  teamBName: game.nameB ?? game.sourceB,
  startTime: game.startTime,
  field: game.field,
  timeZone: game.timeZone,
});

/** What is waiting for a user right now. A notice keeps its id, and goes once it has been dealt with. */
export async function noticesFor(db, { userId, now }) {
  const windowStart = new Date(Date.parse(now) - SPIRIT_WINDOW_MS).toISOString();
  const values = { userId, windowStart, today: earliestToday(now) };
  const inReview = [
    ...(await findAssignedInReview(db, values)),
    ...(await findOrganizedInReview(db, values)),
  ];
  const unrated = [...(await findSheetsAsCaptain(db, values)), ...(await findSheetsToCollect(db, values))];

  const notices = [
    ...inReview.map((game) => noticeOf('needs_review', '', game)),
    ...unrated.flatMap((game) => {
      const { open, closesAt } = spiritWindow(game, Date.parse(now));
      return open
        ? [{ ...noticeOf('spirit_due', game.fromTeamId, game), fromTeamId: game.fromTeamId, closesAt }]
        : [];
    }),
    ...(await findAssignments(db, values)).map((game) => noticeOf('assignment', game.assignedAt, game)),
    ...(await countWaiting(db, { userId })).map(({ kind, count, latestId }) => ({
      id: `inbox:${kind}:${latestId}`,
      kind: 'inbox',
      requestKind: kind,
      count,
    })),
  ];
  return [...new Map(notices.map((notice) => [notice.id, notice])).values()];
}
