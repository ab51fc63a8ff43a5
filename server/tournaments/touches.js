import { touch } from '../storage/touched.js';

/** Touches the entries that match, such as `{divisionId}` or `{tournamentId, teamId}`, and gives how many did. */
export async function touchEntries(tx, match) {
  const entries = await tx
    .selectFrom('entries')
    .select('id')
    .where((row) => row.and(match))
    .execute();
  for (const { id } of entries) touch(tx, 'entry', id);
  return entries.length;
}

export async function touchEntriesOfGame(tx, { divisionId, teamAId, teamBId }) {
  for (const teamId of [teamAId, teamBId]) await touchEntries(tx, { divisionId, teamId });
}

/** For entries that changed from outside their tournaments, as `{id, tournamentId}`. */
export function touchEntriesAndTournaments(tx, entries) {
  for (const { id, tournamentId } of entries) {
    touch(tx, 'entry', id);
    touch(tx, 'tournament', tournamentId);
  }
}

/** For a change to a tournament that its places and its history depend on, such as its being over. */
export async function touchResults(tx, tournamentId) {
  const divisions = await tx
    .selectFrom('divisions')
    .select('id')
    .where('tournamentId', '=', tournamentId)
    .execute();
  for (const { id } of divisions) touch(tx, 'division', id);
  await touchEntries(tx, { tournamentId });
}
