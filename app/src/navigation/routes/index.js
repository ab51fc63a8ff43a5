import accountRoutes from './account.routes';
import curateRoutes from './curate.routes';
import embedRoutes from './embed.routes';
import gameRoutes from './game.routes';
import historyRoutes from './history.routes';
import homeRoutes from './home.routes';
import importRoutes from './import.routes';
import manageRoutes from './manage.routes';
import scoringRoutes from './scoring.routes';
import shareRoutes from './share.routes';
import spiritRoutes from './spirit.routes';
import tournamentRoutes from './tournament.routes';

const fanRoutes = [...homeRoutes, ...gameRoutes, ...tournamentRoutes, ...historyRoutes, ...embedRoutes];

export const routes = [
  ...fanRoutes.map((route) => ({ ...route, readOnly: true })),
  ...accountRoutes,
  ...shareRoutes,
  ...scoringRoutes,
  ...manageRoutes,
  ...spiritRoutes,
  ...curateRoutes,
  ...importRoutes,
];
