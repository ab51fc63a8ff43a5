import { organizedRow } from '../access/rights.js';
import { recordChange } from '../audit/record.js';
import { updateRow } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { entriesOf, placeOutOfRange, teamNotInDivision } from './divisions.js';
import { sortByName } from './tables.js';
import { sharedAmong } from '@ultimate-tracker/rules/ranking';

// An old tournament may be known by only part of its podium.
const PODIUM_SIZE = 3;
const UNPLACED = Number.MAX_SAFE_INTEGER;

export async function placingsOf(db, divisionId) {
  const rows = (await entriesOf(db, divisionId)).map(({ publishedSpirit, ...entry }) => ({
    ...entry,
    place: entry.place ?? entry.proposedPlace,
    published: entry.place !== null,
  }));
  const isShared = sharedAmong(rows.map(({ place }) => place));
  for (const row of rows) row.shared = isShared(row.place);
  return sortByName(rows).sort((a, b) => (a.place ?? UNPLACED) - (b.place ?? UNPLACED));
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
