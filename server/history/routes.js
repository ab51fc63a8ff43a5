import browseRoutes from './routes/browse.js';
import organizationHistoryRoutes from './routes/organization.js';
import playerRoutes from './routes/player.js';
import teamRoutes from './routes/team.js';
import tournamentHistoryRoutes from './routes/tournament.js';

const PARTS = [browseRoutes, organizationHistoryRoutes, teamRoutes, playerRoutes, tournamentHistoryRoutes];

export default async function historyRoutes(app) {
  for (const routes of PARTS) app.register(routes);
}
