import { inChunks } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { touchResults } from './touches.js';
import { venueTime } from './venueTime.js';
import { isPastEnd } from '@ultimate-tracker/rules/tournamentDays';

// In every time zone, a day ends on a quarter of an hour.
const QUARTER_HOUR_MS = 15 * 60_000;
const TOURNAMENTS_A_WRITE = 20;

export const isPastLastDay = (tournament, now) =>
  isPastEnd(tournament, venueTime(now, tournament.timeZone).day);

async function findOverdue(db, now, ids) {
  const tournaments = await db
    .selectFrom('tournaments')
    .select(['id', 'endDate', 'timeZone'])
    .where('pastLastDay', '=', 0)
    .where('status', '!=', 'finished')
    .where('endDate', '<=', now.slice(0, 10))
    .$if(Boolean(ids), (query) => query.where('id', 'in', ids))
    .execute();
  return tournaments.filter((tournament) => isPastLastDay(tournament, now)).map(({ id }) => id);
}

async function markOverdue({ db, write }, now) {
  for (const ids of inChunks(await findOverdue(db, now), TOURNAMENTS_A_WRITE)) {
    await write(async (tx) => {
      // Their dates may have been edited while this write waited its turn.
      for (const id of await findOverdue(tx, now, ids)) {
        await tx.updateTable('tournaments').set({ pastLastDay: 1 }).where('id', '=', id).execute();
        await touchResults(tx, id);
        touch(tx, 'tournament', id);
      }
    });
  }
}

/** Before the first read of each quarter of an hour, marks the tournaments whose last day has passed. */
export function watchLastDays(app) {
  let checkedQuarter;
  let marking = null;
  app.addHook('onRequest', (request, reply, done) => {
    if (request.method !== 'GET') return done();
    const now = app.clock();
    const quarter = Math.floor(now.getTime() / QUARTER_HOUR_MS);
    if (quarter !== checkedQuarter && !marking) {
      checkedQuarter = quarter;
      marking = markOverdue(app, now.toISOString())
        .catch((error) => app.log.error(error))
        .finally(() => (marking = null));
    }
    return marking ? void marking.then(() => done()) : done();
  });
}
