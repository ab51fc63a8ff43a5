import { teamLeaders } from '../reads/leaders.js';
import { pageOf } from '../reads/paging.js';
import { openTeam } from '../reads/subjects.js';
import { teamPage, teamSeasons, teamTournaments } from '../reads/team.js';
import { teamGames, teamOpponents } from '../reads/teamGames.js';
import { teamAtTournament } from '../reads/teamTournament.js';
import { anyId, gameFilters, stat, yearFilters } from './filters.js';
import { describedTables, pageRoute } from './tableRoute.js';
import { TEAM_TABLES as TABLES } from '@ultimate-tracker/rules/tables/team';

export default async function teamRoutes(app) {
  pageRoute(app, '/teams/:id', 'A team with its totals, seasons and placings', openTeam, teamPage);
  const table = describedTables(app, openTeam);
  const meetings = { opponentId: anyId, ...gameFilters };

  table(TABLES.seasons, 'A team’s record and spirit by season', {
    read: async (db, team, page) => pageOf('rows', await teamSeasons(db, team), page),
  });
  table(TABLES.tournaments, 'A team’s tournaments', { read: teamTournaments });
  table(TABLES.roster, 'A team’s roster and games at one tournament', { read: teamAtTournament });
  table(TABLES.leaders, 'A team’s all-time leaders', {
    filters: { stat: stat.default('goals'), ...yearFilters },
    read: teamLeaders,
  });
  table(TABLES.opponents, 'A team’s record against each opponent', {
    filters: meetings,
    read: teamOpponents,
  });
  table(TABLES.games, 'A team’s results, or its meetings with one opponent', {
    filters: meetings,
    read: teamGames,
  });
}
