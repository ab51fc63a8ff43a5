import { groupBy, partition } from 'es-toolkit';
import { sql } from 'kysely';
import { WHOLE_TEAM } from '../../scoring/projection.js';
import { prepared } from '../../storage/queries.js';
import { columnsOf, isOver, isPublished, listIn, sharing } from '../../storage/sql.js';
import { GAME_FIGURES, IMPORTED_COLUMNS } from '@ultimate-tracker/rules/figures';

const ofEntries = (db, $) => db.selectFrom('entries').where('entries.id', 'in', listIn(db, $.ids));

const findEntries = prepared((db, $) =>
  ofEntries(db, $)
    .innerJoin('tournaments', 'tournaments.id', 'entries.tournamentId')
    .innerJoin('divisions', 'divisions.id', 'entries.divisionId')
    .innerJoin('teams', 'teams.id', 'entries.teamId')
    .select(['entries.id as entryId', 'entries.teamId as listedTeamId', 'teams.canonicalId as teamId'])
    .select(columnsOf('entries', ['name', 'logoUrl', 'publishedSpirit', 'confirmed', 'leagueRank']))
    .select(sql`case when entries.confirmed = 1 then entries."clubId" end`.as('clubId'))
    .select(['entries.tournamentId', 'tournaments.name as tournamentName', 'tournaments.organizationId'])
    .select(['tournaments.seriesId', 'tournaments.season', 'tournaments.startDate'])
    .select(['entries.divisionId', 'divisions.name as divisionName', 'divisions.type as division'])
    .select((row) => row.fn.coalesce('entries.place', 'entries.proposedPlace').as('place'))
    .select(sql`case when ${isOver} and entries.withdrawn = 0 then 1 else 0 end`.as('stayedToTheEnd'))
    .where(isPublished)
    .orderBy('entries.id'),
);

/** One query over an entry's games, from each side in turn. */
const overGames = (build) =>
  prepared((db, $) => {
    const from = (own, other) =>
      build(
        ofEntries(db, $)
          .innerJoin('games', (join) =>
            join
              .onRef(`games.team${own}Id`, '=', 'entries.teamId')
              .onRef('games.divisionId', '=', 'entries.divisionId'),
          )
          .select(['entries.id as entryId', 'games.id as gameId']),
        { own, other },
      );
    return from('A', 'B').unionAll(from('B', 'A'));
  });

const findStartedGames = overGames((query, { own, other }) =>
  query
    .leftJoin('spirit_scores as sheet', (join) =>
      join.onRef('sheet.gameId', '=', 'games.id').onRef('sheet.fromTeamId', '=', `games.team${other}Id`),
    )
    .select([`score${own} as pointsFor`, `score${other} as pointsAgainst`, `team${other}Id as opponentId`])
    .select(['outcome', 'winnerId', 'day', 'time', 'stage', 'sheet.total as spirit'])
    .where(sql`games.status != 'scheduled' and games.cancelled = 0`),
);

const findLines = overGames((query) =>
  query
    .innerJoin('game_lines as line', (join) =>
      join.onRef('line.gameId', '=', 'games.id').onRef('line.teamId', '=', 'entries.teamId'),
    )
    .leftJoin('players', 'players.id', 'line.playerId')
    .select(['line.playerId as listedId', 'players.canonicalId as playerId'])
    .select(columnsOf('line', ['played', 'imported', 'assistsTo', ...GAME_FIGURES]))
    .where('games.outcome', 'is not', null),
);

const findRosters = prepared((db, $) =>
  ofEntries(db, $)
    .innerJoin('roster_entries as listing', sharing('listing', 'entries', 'tournamentId', 'teamId'))
    .innerJoin('players', 'players.id', 'listing.playerId')
    .select(['entries.id as entryId', 'players.canonicalId as playerId', 'disowned', 'listing.divisionId'])
    .select(Object.entries(IMPORTED_COLUMNS).map(([stat, column]) => `${column} as ${stat}`)),
);

const IMPORTED_STATS = Object.keys(IMPORTED_COLUMNS);
export const hasTotals = (listing) => IMPORTED_STATS.some((stat) => listing[stat] !== null);

function sourceOf(entry, started = [], allLines = [], roster = []) {
  const [teamLines, lines] = partition(allLines, ({ listedId }) => listedId === WHOLE_TEAM);
  // Being entered in a tournament that is still to come is not having played it.
  const hasResult = entry.place !== null || entry.publishedSpirit !== null || roster.some(hasTotals);
  entry.played = Number(started.length > 0 || hasResult || entry.stayedToTheEnd === 1);
  return { entry, games: started.filter(({ outcome }) => outcome !== null), teamLines, lines, roster };
}

/**
 * Each published entry with its `roster`, its `games` that count, and their `lines` and `teamLines`.
 * Deleted entries and drafts are left out.
 */
export async function loadEntries(db, entryIds) {
  const values = { ids: JSON.stringify(entryIds) };
  const byEntry = async (find) => groupBy(await find(db, values), (row) => row.entryId);
  const games = await byEntry(findStartedGames);
  const rosters = await byEntry(findRosters);
  const lines = Object.keys(games).length > 0 ? await byEntry(findLines) : {};
  return (await findEntries(db, values)).map((entry) =>
    sourceOf(entry, games[entry.entryId], lines[entry.entryId], rosters[entry.entryId]),
  );
}
