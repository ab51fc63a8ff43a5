import { organizedRow } from '../access/rights.js';
import { recordChange } from '../audit/record.js';
import { preparedRow, updateRow } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { entriesOf, placeOutOfRange, teamNotInDivision } from './divisions.js';
import { resolvedSlots } from './slots.js';
import { sortByName } from './tables.js';
import { isFinal } from '@ultimate-tracker/rules/bracket';
import { sharedAmong } from '@ultimate-tracker/rules/ranking';

// An old tournament may be known by only part of its podium.
const PODIUM_SIZE = 3;
const UNPLACED = Number.MAX_SAFE_INTEGER;

export async function placingsOf(db, divisionId) {
  const rows = (await entriesOf(db, divisionId)).map(({ publishedSpirit, leagueRank, ...entry }) => ({
    ...entry,
    place: entry.place ?? entry.proposedPlace,
    published: entry.place !== null,
    withdrawn: Boolean(entry.withdrawn),
  }));
  const isShared = sharedAmong(rows.map(({ place }) => place));
  for (const row of rows) row.shared = isShared(row.place);
  return sortByName(rows).sort((a, b) => (a.place ?? UNPLACED) - (b.place ?? UNPLACED));
}

const findAwaitedGame = preparedRow((db, $) =>
  db
    .selectFrom('games')
    .select('id')
    .where((row) => row.and({ divisionId: $.divisionId, cancelled: 0, walkover: 0 }))
    .where('outcome', 'is', null)
    .limit(1),
);

function awaitsReplay({ game, calledOff, sideA, sideB }) {
  return game?.cancelled && !calledOff && ![sideA, sideB].some(({ bye, withdrawn }) => bye || withdrawn);
}

/** The slots that cannot go on without an organizer. A cancelled final is one until places are typed. */
export async function stalledAmong(db, divisionId, slots) {
  const stalled = slots.filter((slot) => awaitsReplay(slot) || slot.meetsItself);
  const finals = slots.filter(isFinal);
  if (finals.length === 0 || !finals.every(({ calledOff }) => calledOff)) return stalled;
  const named = (await entriesOf(db, divisionId)).some(({ place }) => place !== null);
  return named ? stalled : [...stalled, finals.at(-1)];
}

/** Whether a division's places may still change: a game awaits its result, or the bracket its organizer. */
export async function isProvisional(db, divisionId) {
  if (await findAwaitedGame(db, { divisionId })) return true;
  const slots = await resolvedSlots(db, divisionId);
  return slots.some(({ flagged }) => flagged) || (await stalledAmong(db, divisionId, slots)).length > 0;
}

export async function publishPlaces(tx, actor, divisionId, { places }) {
  const { name, tournament } = await organizedRow(tx, actor, 'divisions', divisionId);
  const entries = new Map((await entriesOf(tx, divisionId)).map((entry) => [entry.teamId, entry]));
  const lastPlace = Math.max(entries.size, PODIUM_SIZE);

  const changes = [];
  for (const [teamId, place] of new Map(places.map((row) => [row.teamId, row.place]))) {
    const entry = entries.get(teamId);
    if (!entry) throw teamNotInDivision();
    if (place === entry.place) continue;
    if (place > lastPlace) throw placeOutOfRange(lastPlace);
    await updateRow(tx, 'entries', entry.entryId, { place });
    touch(tx, 'entry', entry.entryId);
    changes.push({ teamId, from: entry.place, to: place });
  }
  if (changes.length > 0) {
    touch(tx, 'division', divisionId);
    const details = { name, places: changes };
    await recordChange(tx, actor, { action: 'placings.update', subjectId: divisionId, tournament, details });
  }
  return async () => ({ id: divisionId, name, rows: await placingsOf(tx, divisionId) });
}
