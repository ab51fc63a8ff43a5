import { sql } from 'kysely';
import { prepared } from '../../storage/queries.js';
import { aboveZero, columnsOf, hasMedals } from '../../storage/sql.js';
import { scopeOf } from '../projection/scopes.js';

const WHERE_IT_HAPPENED = columnsOf('team_results', ['tournamentId', 'tournamentName', 'startDate']);

/** The head of an index. `ties` are the rest of its columns, so that equal rows come in one order. */
const best = (db, $, table, measure, ties) =>
  [measure, ...ties]
    .reduce((query, column) => query.orderBy(`${table}.${column}`, 'desc'), db.selectFrom(table))
    .select(`${table}.${measure} as value`)
    .where(aboveZero(`${table}.${measure}`))
    .limit($.limit);

const bestOfOrganization = (db, $, table, ...order) =>
  best(db, $, table, ...order).where(`${table}.organizationId`, '=', $.id);

const withTeam = (query) =>
  query.innerJoin('teams', 'teams.id', 'teamId').select(['teamId', 'teams.name', 'teams.logoUrl']);

const bestOfPlayers = (db, $, measure) =>
  bestOfOrganization(db, $, 'player_results', measure, ['entryId', 'playerId'])
    .innerJoin('team_results', 'team_results.entryId', 'player_results.entryId')
    .innerJoin('players', 'players.id', 'playerId')
    .select(['playerId', 'players.name', ...WHERE_IT_HAPPENED]);

const RECORDS = {
  mostTitles: prepared((db, $) =>
    best(db, $, 'team_totals', 'gold', ['silver', 'bronze', 'teamId'])
      .$call(withTeam)
      .where('scope', '=', $.scope)
      .where(hasMedals),
  ),
  longestRuns: prepared((db, $) =>
    bestOfOrganization(db, $, 'winning_runs', 'wins', ['teamId'])
      .$call(withTeam)
      .select(['firstDate as from', 'lastDate as to']),
  ),
  biggestWins: prepared((db, $) =>
    bestOfOrganization(db, $, 'team_games', 'margin', ['entryId', 'gameId'])
      .innerJoin('team_results', 'team_results.entryId', 'team_games.entryId')
      .innerJoin('entries as opponent', (join) =>
        join
          .onRef('opponent.divisionId', '=', 'team_results.divisionId')
          .onRef('opponent.teamId', '=', 'opponentId'),
      )
      .select([...columnsOf('team_results', ['teamId', 'name', 'logoUrl']), ...WHERE_IT_HAPPENED])
      .select(columnsOf('team_games', ['gameId', 'opponentId', 'pointsFor', 'pointsAgainst']))
      .select('opponent.name as opponentName'),
  ),
  bestGames: prepared((db, $) =>
    bestOfPlayers(db, $, 'bestGamePoints')
      .select(['bestGameId as gameId', 'bestGameGoals as goals'])
      .select(sql`"bestGamePoints" - "bestGameGoals"`.as('assists')),
  ),
  bestTournaments: prepared((db, $) =>
    bestOfPlayers(db, $, 'points').select(['goals', 'assists', 'imported']),
  ),
};

const MAX_PLACES = 25;

export async function recordsOf(db, { id }, { limit }) {
  const values = { id, scope: scopeOf({ organizationId: id }), limit: Math.min(limit, MAX_PLACES) };
  const records = {};
  for (const [name, find] of Object.entries(RECORDS)) records[name] = await find(db, values);
  for (const row of records.bestTournaments) row.imported = Boolean(row.imported);
  return records;
}
