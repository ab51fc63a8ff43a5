import { visibleTournament } from '../access/rights.js';
import { described } from '../http/route.js';
import { awardsOf, createAward, deleteAward, updateAward } from './awards.js';
import { dashboardOf } from './dashboard.js';
import { perDivision } from './divisions.js';
import { placingsOf, publishPlaces } from './placings.js';
import { publishRanks, scheduleRoundRobin } from './pools.js';
import { seedBrackets } from './seed.js';
import { addPlacementGame, changeSources, deleteSlot, settleSlot } from './slotEdits.js';
import { bracketOf } from './slots.js';
import { divisionTables, poolStandings } from './tables.js';
import { awardChangeSchema, awardSchema } from '@ultimate-tracker/rules/awards';
import {
  bracketSeedSchema,
  placementGameSchema,
  slotResolutionSchema,
  slotSourcesSchema,
} from '@ultimate-tracker/rules/bracketInput';
import { placingsSchema } from '@ultimate-tracker/rules/placings';
import { roundRobinSchema } from '@ultimate-tracker/rules/roundRobin';
import { poolRanksSchema } from '@ultimate-tracker/rules/standings';

/** Seeding has a default for everything, so it may come with no body. */
async function allowNoBody(request) {
  request.body ??= {};
}

export default async function competitionRoutes(app) {
  const reading =
    (read) =>
    ({ actor, params }) =>
      read(app.db, actor, params.id);
  const byDivision = (key, read) => reading((db, actor, id) => perDivision(db, actor, id, key, read));
  const creating =
    (create) =>
    ({ actor, body }) =>
      app.write((tx) => create(tx, actor, body));
  const changing =
    (change) =>
    ({ actor, params, body }) =>
      app.write((tx) => change(tx, actor, params.id, body));

  app.get('/pools/:id/standings', described('A pool’s table'), reading(poolStandings));
  app.get('/tournaments/:id/standings', described('Every pool’s table'), byDivision('pools', divisionTables));
  app.put(
    '/admin/pools/:id/ranks',
    described('Settle or override ranks', { body: poolRanksSchema }),
    changing(publishRanks),
  );
  app.post(
    '/admin/pools/:id/round-robin',
    described('Schedule the pairings that a pool lacks', { body: roundRobinSchema }),
    changing(scheduleRoundRobin),
  );

  const slotUrl = '/admin/bracket-slots/:id';
  app.get('/tournaments/:id/bracket', described('Each division’s bracket'), byDivision('slots', bracketOf));
  app.post(
    '/tournaments/:id/bracket/seed',
    described('Seed or replace a bracket', { body: bracketSeedSchema }, { preValidation: allowNoBody }),
    changing(seedBrackets),
  );
  app.post(
    '/admin/bracket-slots',
    described('Add a placement game', { body: placementGameSchema }),
    creating(addPlacementGame),
  );
  app.patch(
    slotUrl,
    described('Change where a game’s teams come from', { body: slotSourcesSchema }),
    changing(changeSources),
  );
  app.delete(slotUrl, described('Remove an unplayed bracket game'), changing(deleteSlot));
  app.post(
    `${slotUrl}/resolve`,
    described('Keep or replay a flagged game', { body: slotResolutionSchema }),
    changing(settleSlot),
  );

  app.get('/tournaments/:id/placings', described('Final placings'), byDivision('rows', placingsOf));
  app.put(
    '/admin/divisions/:id/placings',
    described('Publish places', { body: placingsSchema }),
    changing(publishPlaces),
  );

  app.get('/tournaments/:id/awards', described('A tournament’s awards'), async ({ actor, params }) => {
    await visibleTournament(app.db, actor, params.id);
    return { awards: await awardsOf(app.db, params.id) };
  });
  app.post('/admin/awards', described('Grant an award', { body: awardSchema }), creating(createAward));
  app.patch(
    '/admin/awards/:id',
    described('Change an award', { body: awardChangeSchema }),
    changing(updateAward),
  );
  app.delete('/admin/awards/:id', described('Withdraw an award'), changing(deleteAward));

  app.get(
    '/admin/tournaments/:id/dashboard',
    described('Game states and what needs an organizer'),
    reading(dashboardOf),
  );
}
