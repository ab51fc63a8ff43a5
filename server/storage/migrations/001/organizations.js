import { COUNT, createTable, ID, partOf, TEXT } from '../tables.js';

export async function createOrganizationTables(db) {
  await createTable(
    db,
    'organizations',
    { id: ID, kind: TEXT, name: TEXT, sortName: TEXT, country: TEXT, logoUrl: 'text' },
    { indexes: [['country', 'sortName'], ['sortName']] },
  );
  await createTable(
    db,
    'organization_admins',
    { organizationId: partOf('organizations'), userId: partOf('users') },
    { key: ['organizationId', 'userId'], indexes: [['userId']] },
  );
  await createTable(
    db,
    'series',
    { id: ID, organizationId: partOf('organizations'), name: TEXT, sortName: TEXT },
    { indexes: [{ on: ['organizationId', 'sortName'], unique: true }] },
  );
  // It holds once both sides have agreed.
  await createTable(
    db,
    'affiliations',
    {
      federationId: partOf('organizations'),
      memberId: partOf('organizations'),
      federationAgreed: COUNT,
      memberAgreed: COUNT,
    },
    { key: ['federationId', 'memberId'], indexes: [['memberId']] },
  );
}
