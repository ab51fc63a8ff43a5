import { z } from 'zod';
import { MATCH_RECORD, PLAYER_STATS, SCORING_STATS } from '../figures.js';
import { neighboursOf } from '../reads/editions.js';
import { openTournament } from '../reads/subjects.js';
import { tournamentLeaders, tournamentTeamStats } from '../reads/tournament.js';
import { anyId, FIGURE_COLUMNS } from './filters.js';
import { pageRoute, tablesOf } from './tableRoute.js';

export default async function tournamentHistoryRoutes(app) {
  pageRoute(app, '/tournaments/:id/editions', 'The editions before and after', openTournament, neighboursOf);
  const table = tablesOf(app, '/tournaments/:id', openTournament);

  table('/leaders', 'A tournament’s leaders, games in progress included', {
    filters: { divisionId: anyId, stat: z.enum(['points', ...PLAYER_STATS]).optional() },
    read: tournamentLeaders,
    columns: ['rank', 'name', 'teamName', 'points', ...FIGURE_COLUMNS],
  });
  table('/team-stats', 'Each team’s record and figures in a tournament', {
    filters: { divisionId: anyId },
    read: tournamentTeamStats,
    columns: ['divisionName', 'place', 'name', ...MATCH_RECORD, 'spirit', ...SCORING_STATS],
  });
}
