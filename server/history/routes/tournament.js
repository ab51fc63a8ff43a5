import { z } from 'zod';
import { neighboursOf } from '../reads/editions.js';
import { tournamentPools } from '../reads/league.js';
import { openTournament } from '../reads/subjects.js';
import { tournamentLeaders, tournamentTeamStats } from '../reads/tournament.js';
import { anyId } from './filters.js';
import { describedTables, pageRoute } from './tableRoute.js';
import { PLAYER_FIGURES } from '@ultimate-tracker/rules/figures';
import { TOURNAMENT_TABLES as TABLES } from '@ultimate-tracker/rules/tables/tournament';

export default async function tournamentHistoryRoutes(app) {
  pageRoute(app, '/tournaments/:id/editions', 'The editions before and after', openTournament, neighboursOf);
  const table = describedTables(app, openTournament);

  table(TABLES.leaders, 'A tournament’s leaders, games in progress included', {
    filters: { divisionId: anyId, stat: z.enum(['points', ...PLAYER_FIGURES]).optional() },
    read: tournamentLeaders,
  });
  table(TABLES.teamStats, 'Each team’s record and figures in a tournament', {
    filters: { divisionId: anyId },
    read: tournamentTeamStats,
  });
  table(TABLES.pools, 'A tournament’s pool tables, also as one file', {
    filters: { divisionId: anyId },
    read: tournamentPools,
  });
}
