import { z } from 'zod';
import { publicButForOfficials, publicButForOrganizers } from '../access/insiders.js';
import { visibleTournament } from '../access/rights.js';
import { pageQuery } from '../http/paging.js';
import { described } from '../http/route.js';
import { RECORDS } from '../storage/revisions.js';
import adminRoutes from './adminRoutes.js';
import { assignedGames, gameDetail } from './gameReads.js';
import organizerRoutes from './organizers.js';
import { rosterOf } from './rosters.js';
import { calendarOf, listTournaments, scheduleOf, tournamentDetail } from './tournamentReads.js';
import { country, id } from '@ultimate-tracker/rules/fields';
import { UNDATED } from '@ultimate-tracker/rules/scheduleDays';

const SHOWS_NO_PLAY = { scope: () => RECORDS };
const listQuery = pageQuery.extend({
  country: country.optional(),
  when: z.enum(['upcoming', 'past']).optional(),
});
const scheduleQuery = pageQuery.extend({
  divisionId: id.optional(),
  day: z.iso.date().or(z.literal(UNDATED)).optional(),
});

export default async function tournamentRoutes(app) {
  const { db } = app;
  app.register(adminRoutes).register(organizerRoutes);

  app.get(
    '/tournaments',
    described('Published tournaments', { querystring: listQuery }),
    ({ actor, query }) => listTournaments(db, actor, query),
  );

  app.get(
    '/me/tournaments',
    described('Tournaments that I run', { querystring: listQuery }),
    ({ actor, query }) => listTournaments(db, actor, { ...query, mine: true }),
  );

  app.get(
    '/tournaments/:id',
    described('A tournament with its divisions, teams and pools', {}, publicButForOrganizers(SHOWS_NO_PLAY)),
    ({ actor, params }) => tournamentDetail(db, actor, params.id),
  );

  app.get(
    '/tournaments/:id/games',
    described('The schedule, by venue day, time and field', { querystring: scheduleQuery }),
    ({ actor, params, query }) => scheduleOf(db, actor, params.id, query),
  );

  app.get('/tournaments/:id/calendar', described('The days that have games'), ({ actor, params }) =>
    calendarOf(db, actor, params.id),
  );

  app.get('/tournaments/:id/teams/:teamId/roster', described('A roster'), async ({ actor, params }) => {
    await visibleTournament(db, actor, params.id);
    return { players: await rosterOf(db, params.id, params.teamId) };
  });

  app.get(
    '/games/:id',
    described('A game with its state and rosters', {}, publicButForOfficials()),
    ({ actor, params }) => gameDetail(db, actor, params.id),
  );

  app.get('/me/games', described('Games that I score', { querystring: pageQuery }), ({ actor, query }) =>
    assignedGames(db, actor, query),
  );
}
