import { z } from 'zod';
import { visibleTournament } from '../access/rights.js';
import { described } from '../http/route.js';
import { awardsOf, createAward, deleteAward, updateAward } from './awards.js';
import { dashboardOf } from './dashboard.js';
import { delayGames } from './delay.js';
import { perDivision } from './divisions.js';
import { writeOrPreview } from './effects.js';
import { settleSlot } from './flags.js';
import { addLateTeam } from './lateEntry.js';
import { isProvisional, placingsOf, publishPlaces } from './placings.js';
import { publishRanks } from './ranks.js';
import { scheduleRoundRobin } from './roundRobin.js';
import { seedBrackets } from './seed.js';
import { addPlacementGame, changeSources, deleteSlot } from './slotEdits.js';
import { bracketOf } from './slots.js';
import { divisionTables, poolStandings } from './tables.js';
import { reinstateTeam, withdrawTeam } from './withdrawal.js';
import { awardChangeSchema, awardSchema } from '@ultimate-tracker/rules/awards';
import {
  bracketSeedSchema,
  placementGameSchema,
  slotResolutionSchema,
  slotSourcesSchema,
} from '@ultimate-tracker/rules/bracketInput';
import { placingsSchema, poolRanksSchema } from '@ultimate-tracker/rules/placings';
import {
  delaySchema,
  lateTeamSchema,
  roundRobinSchema,
  withdrawalSchema,
} from '@ultimate-tracker/rules/timetable';

const dashboardQuery = z.object({ offset: z.coerce.number().int().min(0).max(1_000_000).optional() });

/** For a route that has a default for everything. */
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
  const previewing =
    (change) =>
    ({ actor, params, body }) =>
      writeOrPreview(app.write, body, (tx) => change(tx, actor, params.id, body));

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

  app.post(
    '/admin/pools/:id/late-team',
    described('Add a late team to a pool and schedule its games', { body: lateTeamSchema }),
    previewing(addLateTeam),
  );
  app.post(
    '/admin/entries/:id/withdrawal',
    described('Withdraw a team', { body: withdrawalSchema }, { preValidation: allowNoBody }),
    previewing(withdrawTeam),
  );
  app.delete(
    '/admin/entries/:id/withdrawal',
    described('Bring a withdrawn team back'),
    changing(reinstateTeam),
  );
  app.post(
    '/admin/tournaments/:id/delay',
    described('Move unplayed games to a later time, or another day or field', { body: delaySchema }),
    previewing(delayGames),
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

  app.get('/tournaments/:id/placings', described('Final placings'), async ({ actor, params }) => {
    const placings = await perDivision(app.db, actor, params.id, 'rows', placingsOf);
    for (const division of placings.divisions)
      division.provisional = await isProvisional(app.db, division.id);
    return placings;
  });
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
    described('Game states and what needs an organizer', { querystring: dashboardQuery }),
    ({ actor, params, query }) => app.read((snapshot) => dashboardOf(snapshot, actor, params.id, query)),
  );
}
