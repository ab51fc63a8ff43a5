import { orderBy } from 'es-toolkit';
import { sql } from 'kysely';
import { prepared, preparedVariants } from '../../storage/queries.js';
import { aboveZero, columnsOf, listIn } from '../../storage/sql.js';
import { forRuns, longestRunsIn } from '../projection/winningRuns.js';
import { withFlags } from './finishes.js';
import { daysOf, resultsInView, shapeOfView, withinYears } from './narrowing.js';
import { medalTable } from './teamTables.js';

const MAX_PLACES = 25;
const TEAMS_A_TRY = 8;
const WHERE_IT_HAPPENED = columnsOf('team_results', ['tournamentId', 'tournamentName', 'startDate']);

/** The head of an index. `ties` are the rest of its columns, so that equal rows come in one order. */
const best = (db, $, table, measure, ties) =>
  [measure, ...ties]
    .reduce((query, column) => query.orderBy(`${table}.${column}`, 'desc'), db.selectFrom(table))
    .select(`${table}.${measure} as value`)
    .where(`${table}.organizationId`, '=', $.organizationId)
    .where(aboveZero(`${table}.${measure}`))
    .limit($.limit);

const bestOfPlayers = (db, $, shape, measure) =>
  best(db, $, 'player_results', measure, ['entryId', 'playerId'])
    .$call(withinYears($, shape, 'player_results'))
    .innerJoin('team_results', 'team_results.entryId', 'player_results.entryId')
    .innerJoin('players', 'players.id', 'playerId')
    .select(['playerId', 'players.name', ...WHERE_IT_HAPPENED]);

const findBiggestWins = preparedVariants((db, $, shape) =>
  best(db, $, 'team_games', 'margin', ['entryId', 'gameId'])
    .innerJoin('team_results', 'team_results.entryId', 'team_games.entryId')
    .$call(withinYears($, shape, 'team_results'))
    .innerJoin('entries as opponent', (join) =>
      join
        .onRef('opponent.divisionId', '=', 'team_results.divisionId')
        .onRef('opponent.teamId', '=', 'opponentId'),
    )
    .select([...columnsOf('team_results', ['teamId', 'name', 'logoUrl']), ...WHERE_IT_HAPPENED])
    .select(columnsOf('team_games', ['gameId', 'opponentId', 'pointsFor', 'pointsAgainst']))
    .select('opponent.name as opponentName'),
);

const findBestGames = preparedVariants((db, $, shape) =>
  bestOfPlayers(db, $, shape, 'bestGamePoints')
    .select(['bestGameId as gameId', 'bestGameGoals as goals'])
    .select(sql`"bestGamePoints" - "bestGameGoals"`.as('assists')),
);

const findBestTournaments = preparedVariants((db, $, shape) =>
  bestOfPlayers(db, $, shape, 'points').select(columnsOf('player_results', ['goals', 'assists', 'imported'])),
);

const findStoredRuns = prepared((db, $) =>
  best(db, $, 'winning_runs', 'wins', ['teamId'])
    .select(['teamId', 'firstDate', 'lastDate'])
    .offset($.offset),
);
const findRunResults = prepared((db, $) =>
  forRuns(db.selectFrom('team_results'))
    .where('teamId', 'in', listIn(db, $.ids))
    .where('organizationId', '=', $.organizationId)
    .$call(withinYears($, { byYears: true }, 'team_results')),
);
const findTeams = prepared((db, $) =>
  db.selectFrom('teams').select(['id as teamId', 'name', 'logoUrl']).where('id', 'in', listIn(db, $.ids)),
);

/** A team's run in some years is at most its best ever, so teams are tried in that order until none can matter. */
async function runsWithinYears(db, values) {
  let longest = [];
  for (let offset = 0; ; offset += TEAMS_A_TRY) {
    const ever = await findStoredRuns(db, { ...values, offset, limit: TEAMS_A_TRY });
    const able = ever.filter(({ value }) => value >= (longest[values.limit - 1]?.wins ?? 1));
    if (able.length === 0) return longest.map((run) => ({ ...run, value: run.wins }));

    const ids = JSON.stringify(able.map(({ teamId }) => teamId));
    const runs = longestRunsIn(await findRunResults(db, { ...values, ids }));
    longest = orderBy([...longest, ...runs], ['wins', 'teamId'], ['desc', 'desc']).slice(0, values.limit);
  }
}

async function longestRuns(db, shape, values) {
  const runs = shape.byYears ? await runsWithinYears(db, values) : await findStoredRuns(db, values);
  const teams = await findTeams(db, { ids: JSON.stringify(runs.map(({ teamId }) => teamId)) });
  return runs.map(({ value, teamId, firstDate, lastDate }) => ({
    value,
    ...teams.find((team) => team.teamId === teamId),
    from: firstDate,
    to: lastDate,
  }));
}

async function mostTitles(db, view, limit) {
  const { rows } = await medalTable(db, view, { offset: 0, limit });
  return rows
    .filter(({ gold }) => gold > 0)
    .map(({ gold, teamId, name, logoUrl }) => ({ value: gold, teamId, name, logoUrl }));
}

const findAnyResult = preparedVariants((db, $, shape) =>
  resultsInView(db, $, shape).select('entryId').limit(1),
);

export async function recordsOf(db, view, page) {
  const shape = shapeOfView(view);
  const values = { ...view, ...daysOf(view), offset: 0, limit: Math.min(page.limit, MAX_PLACES) };
  // In years with nothing to find, each index would be walked to its end.
  if (shape.byYears && (await findAnyResult(shape)(db, values)).length === 0) {
    return { mostTitles: [], longestRuns: [], biggestWins: [], bestGames: [], bestTournaments: [] };
  }
  return {
    mostTitles: await mostTitles(db, view, values.limit),
    longestRuns: await longestRuns(db, shape, values),
    biggestWins: await findBiggestWins(shape)(db, values),
    bestGames: await findBestGames(shape)(db, values),
    bestTournaments: withFlags(await findBestTournaments(shape)(db, values)),
  };
}
