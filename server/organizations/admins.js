import { administeredBy } from '../access/managers.js';
import { administeredOrganization, isOrganizationAdmin } from '../access/rights.js';
import { colleagueEmail, shownName } from '../accounts/people.js';
import { ensureUser } from '../accounts/users.js';
import { recordChange } from '../audit/record.js';
import { conflict } from '../http/errors.js';
import { touch } from '../storage/touched.js';
import { addAdmin } from './organizations.js';

const MAX_ADMINS = 100;

export async function adminsOf(db, organizationId) {
  const users = await db
    .selectFrom('organization_admins')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', colleagueEmail.as('email'), shownName.as('displayName'), 'verifiedAt'])
    .where('organizationId', '=', organizationId)
    .orderBy(colleagueEmail)
    .execute();
  return users.map(({ verifiedAt, ...user }) => ({ ...user, invited: !verifiedAt }));
}

/** Whoever signs in with this email is an admin, whether or not they have an account yet. */
export async function inviteAdmin(tx, actor, organizationId, email) {
  await administeredOrganization(tx, actor, organizationId);
  const user = await ensureUser(tx, email);
  await addAdmin(tx, organizationId, user.id, email);
  const admins = await adminsOf(tx, organizationId);
  if (admins.length > MAX_ADMINS)
    throw conflict('too_many_admins', `An organization has ${MAX_ADMINS} admins at most.`);
  await recordChange(tx, actor, { action: 'admin.create', subjectId: user.id, organizationId });
  return admins;
}

/** Someone who leaves also stops organizing the organization's tournaments, those that they created included. */
async function closeTournamentsTo(tx, userId, formerlyRun) {
  const filed = tx
    .selectFrom('tournaments')
    .select('id')
    .where(
      'organizationId',
      'in',
      formerlyRun.map(({ organizationId }) => organizationId),
    )
    .where('organizationId', 'not in', administeredBy(tx, userId));
  await tx
    .deleteFrom('tournament_organizers')
    .where('userId', '=', userId)
    .where('tournamentId', 'in', filed)
    .execute();
  for (const { id } of await filed.where('status', '=', 'draft').execute()) touch(tx, 'access', id);
}

export async function removeAdmin(tx, actor, organizationId, userId) {
  await administeredOrganization(tx, actor, organizationId);
  const formerlyRun = await administeredBy(tx, userId).execute();
  const removed = await tx
    .deleteFrom('organization_admins')
    .where((row) => row.and({ organizationId, userId }))
    .returning('userId')
    .executeTakeFirst();
  const admins = await adminsOf(tx, organizationId);
  if (!removed) return admins;

  // An invitation may be to a mistyped address, so it cannot be all that is left.
  if (admins.every(({ invited }) => invited) && !(await isOrganizationAdmin(tx, actor, organizationId)))
    throw conflict('last_admin', 'Another admin must sign in first.');
  await closeTournamentsTo(tx, userId, formerlyRun);
  await recordChange(tx, actor, { action: 'admin.delete', subjectId: userId, organizationId });
  return admins;
}
