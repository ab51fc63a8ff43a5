import { MATCH_RECORD, MEDALS, PLAYER_STATS } from '../figures.js';

const table = (name, key, values) => ({ name, key, values, columns: [...key, ...values] });

export const TEAM_RESULTS = table(
  'team_results',
  ['entryId'],
  [
    ...['teamId', 'name', 'logoUrl', 'clubId', 'organizationId', 'seriesId', 'season', 'place'],
    ...['tournamentId', 'tournamentName', 'startDate', 'divisionId', 'divisionName', 'division'],
    ...MATCH_RECORD,
    ...['spirit', 'spiritSheets', 'openingRun', 'longestRun', 'closingRun'],
  ],
);

export const TEAM_GAMES = table(
  'team_games',
  ['entryId', 'gameId'],
  ['turn', 'opponentId', 'result', 'pointsFor', 'pointsAgainst', 'margin', 'organizationId'],
);

export const PLAYER_RESULTS = table(
  'player_results',
  ['entryId', 'playerId'],
  [
    ...['organizationId', 'clubId', 'startDate', ...PLAYER_STATS, 'imported', 'points'],
    ...['bestGamePoints', 'bestGameGoals', 'bestGameId', 'partners'],
  ],
);

// In each table of totals, `tournaments` comes first: a row goes when that falls to zero.
export const TEAM_TOTALS = table(
  'team_totals',
  ['scope', 'teamId'],
  ['tournaments', ...MEDALS, 'points', ...MATCH_RECORD],
);

const PLAYER_SUMS = [
  'tournaments',
  'imported',
  ...PLAYER_STATS,
  ...PLAYER_STATS.map((stat) => `${stat}Known`),
];
export const LEADER_TOTALS = table('leader_totals', ['scope', 'playerId'], PLAYER_SUMS);
export const SQUAD_TOTALS = table('squad_totals', ['scope', 'playerId'], PLAYER_SUMS);

export const WINNING_RUNS = table(
  'winning_runs',
  ['teamId', 'organizationId'],
  ['wins', 'firstDate', 'lastDate'],
);

export const ROLLUPS = [TEAM_RESULTS, TEAM_GAMES, PLAYER_RESULTS];
export const TOTALS = [TEAM_TOTALS, LEADER_TOTALS, SQUAD_TOTALS];
export const PROJECTIONS = [...ROLLUPS, ...TOTALS, WINNING_RUNS];
