import {
  GAME_FIGURES,
  MATCH_RECORD,
  MEDALS,
  PLAYER_FIGURES,
  PLAYER_STATS,
  POINT_STATS,
} from '@ultimate-tracker/rules/figures';

const table = (name, key, values) => ({ name, key, values, columns: [...key, ...values] });

export const TEAM_RESULTS = table(
  'team_results',
  ['entryId'],
  [
    ...['teamId', 'name', 'logoUrl', 'clubId', 'organizationId', 'seriesId', 'season', 'place', 'leagueRank'],
    ...['tournamentId', 'tournamentName', 'startDate', 'divisionId', 'divisionName', 'division'],
    ...['played', 'confirmed', ...MATCH_RECORD, ...GAME_FIGURES],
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
    ...['organizationId', 'clubId', 'startDate', 'played', 'sideUnknown'],
    ...[...PLAYER_FIGURES, 'imported', 'rated', 'points'],
    ...['bestGamePoints', 'bestGameGoals', 'bestGameId', 'partners'],
  ],
);

// Each table of totals starts with these. A row goes when its `entries` fall to zero.
const ATTENDANCE = ['entries', 'tournaments'];

export const TEAM_TOTALS = table(
  'team_totals',
  ['scope', 'teamId'],
  [...ATTENDANCE, ...MEDALS, 'points', 'provisional', ...MATCH_RECORD],
);

/** The column that counts the entries in which a figure was recorded, which tells unknown from zero. */
export const knownColumnOf = (figure) => (POINT_STATS.includes(figure) ? 'pointsKnown' : `${figure}Known`);
/** One figure for each such column. */
export const SEPARATELY_KNOWN = [...PLAYER_STATS, POINT_STATS[0]];

const PLAYER_SUMS = [...ATTENDANCE, 'imported', ...PLAYER_FIGURES, ...SEPARATELY_KNOWN.map(knownColumnOf)];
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
