import { MATCH_RECORD, MEDALS } from '../figures.js';
import { teamLeaders } from '../reads/leaders.js';
import { pageOf } from '../reads/paging.js';
import { openTeam } from '../reads/subjects.js';
import { teamPage, teamSeasons, teamTournaments } from '../reads/team.js';
import { gameLines, teamGames, teamOpponents } from '../reads/teamGames.js';
import { teamAtTournament } from '../reads/teamTournament.js';
import { anyId, FIGURE_COLUMNS, FINISH_COLUMNS, LEADER_COLUMNS, stat } from './filters.js';
import { pageRoute, tablesOf } from './tableRoute.js';

export default async function teamRoutes(app) {
  pageRoute(app, '/teams/:id', 'A team with its totals, seasons and placings', openTeam, teamPage);
  const table = tablesOf(app, '/teams/:id', openTeam);

  table('/seasons', 'A team’s record and spirit by season', {
    read: async (db, team, page) => pageOf('rows', await teamSeasons(db, team), page),
    columns: ['season', 'tournaments', 'bestPlace', ...MEDALS, ...MATCH_RECORD, 'spirit'],
  });
  table('/tournaments', 'A team’s tournaments', {
    read: teamTournaments,
    columns: [...FINISH_COLUMNS, ...MATCH_RECORD, 'spirit'],
  });
  table('/tournaments/:tournamentId', 'A team’s roster and games at one tournament', {
    read: teamAtTournament,
    key: 'roster',
    columns: ['number', 'name', ...FIGURE_COLUMNS],
  });
  table('/leaders', 'A team’s all-time leaders', {
    filters: { stat: stat.default('goals') },
    read: teamLeaders,
    columns: LEADER_COLUMNS,
  });
  table('/opponents', 'A team’s record against each opponent', {
    filters: { opponentId: anyId },
    read: teamOpponents,
    columns: ['name', ...MATCH_RECORD],
  });
  table('/games', 'A team’s results, or its meetings with one opponent', {
    filters: { opponentId: anyId },
    read: teamGames,
    columns: ['date', 'tournamentName', 'teamAName', 'scoreA', 'scoreB', 'teamBName', 'result'],
    linesOf: gameLines,
  });
}
