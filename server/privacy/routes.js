import { sql } from 'kysely';
import { described } from '../http/route.js';
import { isPostgres } from '../storage/queries.js';
import { eraseAccount } from './erase.js';

export default async function privacyRoutes(app) {
  app.delete('/me', described('Delete my account and erase my name'), async ({ actor }) => {
    await app.write((tx) => eraseAccount(tx, actor));
    // SQLite's write-ahead log would keep the old pages until they happened to be overwritten.
    if (!isPostgres(app.db)) await sql`pragma wal_checkpoint(truncate)`.execute(app.db);
    return { deleted: true };
  });
}
