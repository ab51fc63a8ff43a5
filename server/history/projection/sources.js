import { sql } from 'kysely';
import { prepared } from '../../storage/queries.js';
import { isPublished, listIn, sharing } from '../../storage/sql.js';
import { groupBy } from '../figures.js';

const ofEntries = (db, $) => db.selectFrom('entries').where('entries.id', 'in', listIn(db, $.ids));

// A roster serves each division that its team entered, so those entries are worked out together.
const findSiblings = prepared((db, $) =>
  ofEntries(db, $)
    .innerJoin('entries as sibling', sharing('sibling', 'entries', 'tournamentId', 'teamId'))
    .select('sibling.id')
    .whereRef('sibling.id', '!=', 'entries.id'),
);

// Where a tournament has both imported totals and scoresheets, one entry's lines can overrule another's totals.
const findEntangled = prepared((db, $) => {
  const inTournament = (table) =>
    db.selectFrom(table).select('tournamentId').whereRef('tournamentId', '=', 'tournaments.id');
  const hasTotals = sql`coalesce("importedGoals", "importedAssists", "importedBlocks", "importedGames") is not null`;
  const tournamentIds = db
    .selectFrom('tournaments')
    .select('tournaments.id')
    .where('tournaments.id', 'in', ofEntries(db, $).select('tournamentId'))
    .where((row) => row.exists(inTournament('roster_entries').where(hasTotals)))
    .where((row) => row.exists(inTournament('games').where('total', '>', 1)));
  return db.selectFrom('entries').select('id').where('tournamentId', 'in', tournamentIds);
});

/** These entries and the few others whose rollups depend on the same records. */
export async function withDependents(db, entryIds) {
  const values = { ids: JSON.stringify(entryIds) };
  const dependents = [...(await findSiblings(db, values)), ...(await findEntangled(db, values))];
  return [...new Set([...entryIds, ...dependents.map(({ id }) => id)])];
}

const findEntries = prepared((db, $) =>
  ofEntries(db, $)
    .innerJoin('tournaments', 'tournaments.id', 'entries.tournamentId')
    .innerJoin('divisions', 'divisions.id', 'entries.divisionId')
    .innerJoin('teams', 'teams.id', 'entries.teamId')
    .select(['entries.id as entryId', 'entries.teamId as listedTeamId', 'teams.canonicalId as teamId'])
    .select(['entries.name', 'entries.logoUrl', 'entries.clubId', 'entries.publishedSpirit'])
    .select(['entries.tournamentId', 'tournaments.name as tournamentName', 'tournaments.organizationId'])
    .select(['tournaments.seriesId', 'tournaments.season', 'tournaments.startDate'])
    .select(['entries.divisionId', 'divisions.name as divisionName', 'divisions.type as division'])
    .select((row) => row.fn.coalesce('entries.place', 'entries.proposedPlace').as('place'))
    .where(isPublished)
    .orderBy('entries.id'),
);

/** One query over the games that count, from each side in turn. */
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
          .select(['entries.id as entryId', 'games.id as gameId'])
          .where('games.outcome', 'is not', null),
        { own, other },
      );
    return from('A', 'B').unionAll(from('B', 'A'));
  });

const findGames = overGames((query, { own, other }) =>
  query
    .leftJoin('spirit_scores as sheet', (join) =>
      join.onRef('sheet.gameId', '=', 'games.id').onRef('sheet.fromTeamId', '=', `games.team${other}Id`),
    )
    .select([`score${own} as pointsFor`, `score${other} as pointsAgainst`, `team${other}Id as opponentId`])
    .select(['outcome', 'winnerId', 'day', 'time', 'stage', 'sheet.total as spirit']),
);

const findLines = overGames((query) =>
  query
    .innerJoin('game_lines as line', (join) =>
      join.onRef('line.gameId', '=', 'games.id').onRef('line.teamId', '=', 'entries.teamId'),
    )
    .select(['line.playerId as listedId', 'played', 'goals', 'assists', 'blocks', 'assistsTo']),
);

const findRosters = prepared((db, $) =>
  ofEntries(db, $)
    .innerJoin('roster_entries as listing', sharing('listing', 'entries', 'tournamentId', 'teamId'))
    .innerJoin('players', 'players.id', 'listing.playerId')
    .select(['entries.id as entryId', 'players.id as listedId', 'players.canonicalId as playerId'])
    .select(['disowned', 'listing.divisionId', 'importedGoals as goals', 'importedAssists as assists'])
    .select(['importedBlocks as blocks', 'importedGames as gamesPlayed']),
);

/** Each published entry with its `games`, `lines` and `roster`. Deleted entries and drafts are left out. */
export async function loadEntries(db, entryIds) {
  const values = { ids: JSON.stringify(entryIds) };
  const byEntry = async (find) => groupBy(await find(db, values), (row) => row.entryId);
  const games = await byEntry(findGames);
  const rosters = await byEntry(findRosters);
  const lines = rosters.size > 0 && games.size > 0 ? await byEntry(findLines) : new Map();
  return (await findEntries(db, values)).map((entry) => ({
    entry,
    games: games.get(entry.entryId) ?? [],
    lines: lines.get(entry.entryId) ?? [],
    roster: rosters.get(entry.entryId) ?? [],
  }));
}
