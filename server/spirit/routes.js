import { perDivision } from '../competition/divisions.js';
import { described } from '../http/route.js';
import { spiritRankingOf } from './ranking.js';
import { spiritOfGame, submitSheet } from './sheets.js';
import { spiritSheetSchema } from '@ultimate-tracker/rules/spiritInput';

export default async function spiritRoutes(app) {
  app.get('/games/:id/spirit', described('A game’s spirit sheets'), ({ actor, params }) =>
    spiritOfGame(app.db, actor, params.id),
  );

  app.post(
    '/games/:id/spirit',
    described('Send or edit a team’s spirit sheet', { body: spiritSheetSchema }),
    ({ actor, params, body }) => app.write((tx) => submitSheet(tx, actor, params.id, body)),
  );

  app.get('/tournaments/:id/spirit', described('Each division’s spirit ranking'), ({ actor, params }) =>
    perDivision(app.db, actor, params.id, 'rows', spiritRankingOf),
  );
}
