import { COUNT, createTable, ID, partOf, TEXT } from '../tables.js';

export async function createAccountTables(db) {
  // Someone invited by email has a row before they first sign in, with no `verifiedAt`.
  await createTable(db, 'users', {
    id: ID,
    email: 'text not null unique',
    displayName: 'text',
    gender: 'text',
    country: 'text',
    locale: 'text',
    verifiedAt: 'text',
  });
  await createTable(
    db,
    'sessions',
    { tokenHash: ID, userId: partOf('users'), expiresAt: TEXT },
    { indexes: [['userId'], ['expiresAt']] },
  );
  await createTable(
    db,
    'sign_in_codes',
    { emailHash: ID, codeHash: TEXT, attempts: COUNT, expiresAt: TEXT },
    { indexes: [['expiresAt']] },
  );
  await createTable(
    db,
    'rate_windows',
    { key: ID, uses: COUNT, expiresAt: TEXT },
    { indexes: [['expiresAt']] },
  );
}
