import { administeredOrganization, organizedTournament } from '../access/rights.js';
import { differences, recordChange } from '../audit/record.js';
import { invalidInput } from '../http/errors.js';
import { newId } from '../storage/ids.js';
import { insertRow, updateRow } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { takeGamesAlong } from './gameMoves.js';
import { isPastLastDay } from './lastDay.js';
import { addOrganizer, organizerIdsOf } from './organizers.js';
import { giveToOrganization } from './owners.js';
import { touchResults } from './touches.js';
import { foldName } from '@ultimate-tracker/rules/names';
import { DATES_OUT_OF_ORDER, datesInOrder } from '@ultimate-tracker/rules/records';

/** The id of an organization's series of this name, which is made on first use. */
async function ensureSeries(tx, organizationId, name) {
  const sortName = foldName(name);
  const series = await tx
    .selectFrom('series')
    .select('id')
    .where('organizationId', '=', organizationId)
    .where('sortName', '=', sortName)
    .executeTakeFirst();
  return (series ?? (await insertRow(tx, 'series', { id: newId(), organizationId, name, sortName }))).id;
}

/** Where a tournament is filed, and taking it out again, are for that organization's admins to say. */
async function filingOf(tx, actor, before, { organizationId = before.organizationId, seriesName }) {
  const moved = organizationId !== before.organizationId;
  for (const id of moved ? [before.organizationId, organizationId].filter(Boolean) : []) {
    await administeredOrganization(tx, actor, id);
  }
  if (seriesName && !organizationId)
    throw invalidInput({ seriesName: 'A series belongs to an organization' });
  if (seriesName) return { organizationId, seriesId: await ensureSeries(tx, organizationId, seriesName) };
  return { organizationId, seriesId: seriesName === undefined && !moved ? before.seriesId : null };
}

const yearOf = (date) => date.slice(0, 4);
const withOrganizers = async (db, tournament) => ({
  ...tournament,
  organizerIds: await organizerIdsOf(db, tournament.id),
});

export async function createTournament(tx, actor, input) {
  const { name, country, startDate, endDate, status = 'live', timeZone = 'UTC', season } = input;
  const tournament = await insertRow(tx, 'tournaments', {
    id: newId(),
    name,
    country,
    startDate,
    endDate,
    status,
    timeZone,
    pastLastDay: Number(isPastLastDay({ endDate, timeZone }, actor.now)),
    season: season || yearOf(startDate),
    ...(await filingOf(tx, actor, { organizationId: null, seriesId: null }, input)),
  });
  await addOrganizer(tx, tournament.id, actor.userId);
  await recordChange(tx, actor, {
    action: 'tournament.create',
    subjectId: tournament.id,
    tournament,
    details: { name },
  });
  return withOrganizers(tx, tournament);
}

/** A season that was never named follows the start date. */
function seasonAfter(before, { season, startDate = before.startDate }) {
  const kept = season === undefined && before.season !== yearOf(before.startDate);
  return kept ? before.season : season || yearOf(startDate);
}

export async function updateTournament(tx, actor, id, input) {
  const before = await organizedTournament(tx, actor, id);
  const { seriesName, ...changes } = input;
  const tournament = await updateRow(tx, 'tournaments', id, {
    ...changes,
    pastLastDay: Number(isPastLastDay({ ...before, ...changes }, actor.now)),
    season: seasonAfter(before, input),
    ...(await filingOf(tx, actor, before, input)),
  });
  if (!datesInOrder(tournament)) throw invalidInput({ endDate: DATES_OUT_OF_ORDER });

  const { pastLastDay, ...details } = differences(before, tournament);
  if (details.organizationId && !tournament.organizationId) await addOrganizer(tx, id, actor.userId);
  if (details.organizationId) await giveToOrganization(tx, actor, tournament);
  if (details.timeZone || details.startDate || details.endDate) await takeGamesAlong(tx, before, tournament);
  if (details.status || details.organizationId) touch(tx, 'access', id);
  await touchResults(tx, id);
  const organizationId = tournament.organizationId ?? before.organizationId;
  await recordChange(tx, actor, {
    action: 'tournament.update',
    subjectId: id,
    tournament,
    organizationId,
    details,
  });
  return withOrganizers(tx, tournament);
}

export async function deleteTournament(tx, actor, id) {
  const tournament = await organizedTournament(tx, actor, id);
  await tx.deleteFrom('tournaments').where('id', '=', id).execute();
  const details = { name: tournament.name };
  await recordChange(tx, actor, { action: 'tournament.delete', subjectId: id, tournament, details });
}
