import { administeredBy } from '../access/managers.js';
import { administeredOrganization, mustFind } from '../access/rights.js';
import { addRole } from '../accounts/people.js';
import { differences, recordChange } from '../audit/record.js';
import { newId } from '../storage/ids.js';
import { insertRow, updateRow } from '../storage/queries.js';
import { foldName } from '@ultimate-tracker/rules/names';

export const ORGANIZATION_COLUMNS = ['id', 'kind', 'name', 'country', 'logoUrl'].map(
  (column) => `organizations.${column}`,
);

export const organizationView = ({ sortName, ...organization }) => organization;

export const addAdmin = (tx, organizationId, userId, typedEmail) =>
  addRole(tx, 'organization_admins', { organizationId, userId }, typedEmail);

const recordOrganizationChange = (tx, actor, verb, id, details) =>
  recordChange(tx, actor, { action: `organization.${verb}`, subjectId: id, organizationId: id, details });

export async function createOrganization(tx, actor, input) {
  const organization = await insertRow(tx, 'organizations', {
    id: newId(),
    ...input,
    sortName: foldName(input.name),
  });
  await addAdmin(tx, organization.id, actor.userId);
  await recordOrganizationChange(tx, actor, 'create', organization.id, { name: input.name });
  return organizationView(organization);
}

export async function updateOrganization(tx, actor, id, changes) {
  const before = await administeredOrganization(tx, actor, id);
  const sortName = foldName(changes.name ?? before.name);
  const organization = await updateRow(tx, 'organizations', id, { ...changes, sortName });
  await recordOrganizationChange(tx, actor, 'update', id, differences(before, organization));
  return organizationView(organization);
}

/** The database refuses while a tournament, team, entry or player refers to it. */
export async function deleteOrganization(tx, actor, id) {
  const { name } = await administeredOrganization(tx, actor, id);
  await tx.deleteFrom('organizations').where('id', '=', id).execute();
  await recordOrganizationChange(tx, actor, 'delete', id, { name });
}

export async function renameSeries(tx, actor, id, { name }) {
  const before = await mustFind(tx, 'series', id);
  const { organizationId } = before;
  await administeredOrganization(tx, actor, organizationId);
  const series = await updateRow(tx, 'series', id, { name, sortName: foldName(name) });
  const details = differences(before, series);
  await recordChange(tx, actor, { action: 'series.update', subjectId: id, organizationId, details });
  return { id, organizationId, name };
}

export const organizationsRunBy = (db, userId) =>
  db
    .selectFrom('organizations')
    .select(ORGANIZATION_COLUMNS)
    .where('id', 'in', administeredBy(db, userId))
    // Its own come before the members that it only looks after.
    .orderBy(
      (row) =>
        row.exists(
          row
            .selectFrom('organization_admins')
            .select('userId')
            .whereRef('organizationId', '=', 'organizations.id')
            .where('userId', '=', userId),
        ),
      'desc',
    )
    .orderBy('sortName')
    .orderBy('organizations.id');
