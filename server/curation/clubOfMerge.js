import { updateRow } from '../storage/queries.js';
import { aliasesOf, listIn } from '../storage/sql.js';
import { giveFirstClubThePast } from '../tournaments/teams.js';
import { touchEntriesAndTournaments } from '../tournaments/touches.js';

/** A club's team and its duplicate in no club are both the club's, whichever is kept. Gives what that changed. */
export async function shareClub(tx, keep, merge) {
  if (Boolean(keep.clubId) === Boolean(merge.clubId)) return null;
  const clubId = keep.clubId ?? merge.clubId;
  const joining = keep.clubId ? merge : keep;
  const entries = await giveFirstClubThePast(tx, { id: joining.id, clubId });
  if (joining === keep) await updateRow(tx, 'teams', keep.id, { clubId });
  return { clubId, entryIds: entries.map(({ id }) => id), teamId: joining === keep ? keep.id : null };
}

async function revert(tx, { clubId, entryIds, teamId }) {
  const leaveClub = (table, ids) =>
    tx
      .updateTable(table)
      .set({ clubId: null })
      .where('id', 'in', listIn(tx, JSON.stringify(ids)))
      .where('clubId', '=', clubId);
  touchEntriesAndTournaments(tx, await leaveClub('entries', entryIds).returningAll().execute());
  if (teamId) await leaveClub('teams', [teamId]).execute();
}

export async function takeClubBack(tx, survivor, edge) {
  if (!edge.carried) return;
  const carried = JSON.parse(edge.carried);
  await revert(tx, carried);
  if (!carried.teamId) return;

  // The club came with the team that has now left, so later merges lose what they had of it too.
  const later = await tx
    .selectFrom('merges')
    .select(['id', 'carried'])
    .where('keptId', 'in', aliasesOf(tx, 'teams', survivor.id))
    .where('id', '>', edge.id)
    .where('carried', 'like', `%"${carried.clubId}"%`)
    .execute();
  for (const other of later) {
    await revert(tx, JSON.parse(other.carried));
    await updateRow(tx, 'merges', other.id, { carried: null });
  }
}
