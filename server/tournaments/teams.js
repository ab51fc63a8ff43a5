import { managesTeam } from '../access/managers.js';
import {
  administeredOrganization,
  canEditTeam,
  canGiveTeam,
  isOrganizationAdmin,
  mustFindSurvivor,
  organizedRow,
  teamIdsBehind,
} from '../access/rights.js';
import { differences, recordChange } from '../audit/record.js';
import { forbidden, inUse } from '../http/errors.js';
import { newId } from '../storage/ids.js';
import { insertRow, updateRow } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { createEntry } from './entries.js';
import { creatorFor } from './owners.js';
import { touchEntriesAndTournaments } from './touches.js';
import { earliestToday } from './venueTime.js';
import { foldName } from '@ultimate-tracker/rules/names';

const TOURNAMENTS_REMEMBERED = 50;

async function requireClubAdmin(tx, actor, clubId) {
  const { kind } = await administeredOrganization(tx, actor, clubId);
  if (kind !== 'club') throw forbidden('Only a club can own a team.');
}

async function editableTeam(tx, actor, id) {
  const team = await mustFindSurvivor(tx, 'teams', id);
  if (await canEditTeam(tx, actor, team)) return team;
  throw forbidden('Only this team’s owner can change it.');
}

const recordTeamChange = (tx, actor, verb, team, details) =>
  recordChange(tx, actor, {
    action: `team.${verb}`,
    subjectId: team.id,
    organizationId: team.organizationId ?? team.clubId,
    details,
  });

export async function createTeam(tx, actor, { divisionId, ...input }) {
  const division = divisionId ? await organizedRow(tx, actor, 'divisions', divisionId) : null;
  if (input.clubId) await requireClubAdmin(tx, actor, input.clubId);
  const id = newId();
  const organizationId = division?.tournament.organizationId;
  const team = await insertRow(tx, 'teams', {
    ...input,
    id,
    canonicalId: id,
    sortName: foldName(input.name),
    gender: division?.type,
    ownerId: await creatorFor(tx, actor, input.clubId ?? organizationId),
    organizationId,
  });
  touch(tx, 'team', id);
  await recordTeamChange(tx, actor, 'create', team, { name: team.name });
  if (division) await createEntry(tx, actor, { divisionId, teamId: id });
  return team;
}

/** Tournaments that are not over take the change; past ones keep the team as it was. */
async function carryIntoOpenEntries(tx, team, details, now) {
  const carried = ['name', 'logoUrl', 'clubId'].filter((field) => details[field]);
  if (carried.length === 0) return [];
  return tx
    .updateTable('entries')
    .set(Object.fromEntries(carried.map((field) => [field, team[field]])))
    .where('teamId', 'in', teamIdsBehind(tx, team.id))
    .where((row) =>
      row.exists(
        row
          .selectFrom('tournaments')
          .select('tournaments.id')
          .whereRef('tournaments.id', '=', 'entries.tournamentId')
          .where('status', '!=', 'finished')
          .where('endDate', '>=', earliestToday(now)),
      ),
    )
    .returning(['id', 'tournamentId'])
    .execute();
}

/** A team's first club takes in its past as well; a later move leaves the past with the old club. */
export async function giveFirstClubThePast(tx, team) {
  const entries = await tx
    .selectFrom('entries')
    .select('clubId')
    .where('teamId', 'in', teamIdsBehind(tx, team.id))
    .execute();
  if (entries.some(({ clubId }) => clubId !== null)) return [];
  return tx
    .updateTable('entries')
    .set({ clubId: team.clubId })
    .where('teamId', 'in', teamIdsBehind(tx, team.id))
    .returning(['id', 'tournamentId'])
    .execute();
}

/** A team in a club has no personal owner. One that would be left with nobody stays with whoever took it out. */
async function ownerAfterMove(tx, actor, before, clubId) {
  if (!(await canGiveTeam(tx, actor, before)) && !(await isOrganizationAdmin(tx, actor, before.clubId))) {
    throw forbidden('Only this team’s owner or its club can move it.');
  }
  if (clubId) await requireClubAdmin(tx, actor, clubId);
  return { ownerId: clubId || before.organizationId ? null : actor.userId };
}

export async function updateTeam(tx, actor, id, changes) {
  const before = await editableTeam(tx, actor, id);
  const moves = changes.clubId !== undefined && changes.clubId !== before.clubId;
  const owner = moves ? await ownerAfterMove(tx, actor, before, changes.clubId) : {};
  return changeTeam(tx, actor, before, { ...changes, ...owner });
}

/** For a caller that has checked the actor's rights. */
export async function changeTeam(tx, actor, before, changes) {
  const team = await updateRow(tx, 'teams', before.id, {
    ...changes,
    sortName: foldName(changes.name ?? before.name),
  });
  const { ownerId, ...details } = differences(before, team);

  const entries = [
    ...(details.clubId && !before.clubId ? await giveFirstClubThePast(tx, team) : []),
    ...(await carryIntoOpenEntries(tx, team, details, actor.now)),
  ];
  touchEntriesAndTournaments(tx, entries);
  touch(tx, 'team', team.id);
  await recordTeamChange(tx, actor, 'update', team, details);
  return team;
}

/** Deletes a team or player that nothing refers to, merges included. */
export async function deleteIdentity(tx, table, { id, canonicalId }) {
  const sharing = await tx.selectFrom(table).select('id').where('canonicalId', '=', canonicalId).execute();
  if (sharing.length > 1) throw inUse('This record is part of a merge. Undo the merge first.');
  await tx.deleteFrom(table).where('id', '=', id).execute();
  await tx
    .deleteFrom('merge_requests')
    .where((row) => row.or({ keepId: id, mergeId: id }))
    .execute();
  await tx.deleteFrom('requests').where('subjectId', '=', id).execute();
}

export async function deleteTeam(tx, actor, id) {
  const team = await editableTeam(tx, actor, id);
  await deleteIdentity(tx, 'teams', team);
  await recordTeamChange(tx, actor, 'delete', team, { name: team.name });
}

/** The teams that a user is likely to enter: their own, their organizations', and those they entered lately. */
export function teamsKnownTo(db, userId) {
  const latestRun = db
    .selectFrom('tournament_organizers')
    .select('tournamentId')
    .where('userId', '=', userId)
    .orderBy('tournamentId', 'desc')
    .limit(TOURNAMENTS_REMEMBERED);
  const enteredBefore = db.selectFrom('entries').select('teamId').where('tournamentId', 'in', latestRun);
  return db
    .selectFrom('teams')
    .select(['id', 'name', 'country', 'logoUrl', 'gender', 'clubId'])
    .where((row) => row.or([managesTeam(db, userId)(row), row('id', 'in', enteredBefore)]))
    .whereRef('id', '=', 'canonicalId')
    .orderBy('sortName')
    .orderBy('id');
}
