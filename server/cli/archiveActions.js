import { open, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { isOrganizationAdmin } from '../access/rights.js';
import { exportArchive } from '../archive/exportArchive.js';
import { importArchive } from '../archive/importArchive.js';
import { moveToPostgres } from '../archive/moveToPostgres.js';
import { readSettings } from '../settings.js';
import { findOrganization } from './findOrganization.js';
import { withStore } from './withStore.js';
import { email } from '@ultimate-tracker/rules/fields';

const FILE_PROBLEMS = { EEXIST: 'exists already. Choose another name', ENOENT: 'cannot be found' };

function parseEmail(text) {
  const { data } = email.safeParse(text);
  if (!data) throw new Error('--admin must be an email address.');
  return data;
}

/** Only its owner can read a new file, as it may hold emails. */
const openFile = (path, flags) =>
  open(path, flags, 0o600).catch((error) => {
    throw FILE_PROBLEMS[error.code] ? new Error(`${path} ${FILE_PROBLEMS[error.code]}.`) : error;
  });

async function adminActor(db, organization, adminEmail) {
  const user = await db.selectFrom('users').select('id').where('email', '=', adminEmail).executeTakeFirst();
  const actor = { userId: user?.id };
  if (await isOrganizationAdmin(db, actor, organization.id)) return actor;
  throw new Error(`${adminEmail} is not an admin of ${organization.name}.`);
}

export const exportToFile = (path, { organization: wanted, admin }) =>
  withStore(async ({ db }) => {
    const organization = await findOrganization(db, wanted);
    const actor = admin ? await adminActor(db, organization, parseEmail(admin)) : { userId: null };
    const file = await openFile(path, 'wx');
    try {
      await pipeline(exportArchive(db, actor, organization.id), file.createWriteStream());
    } catch (error) {
      await rm(path);
      throw error;
    }
    console.log(`Exported ${organization.name} to ${path}`);
  });

export async function importFromFile(path, { admin }) {
  const adminEmail = parseEmail(admin);
  const file = await openFile(path, 'r');
  const { counts } = await withStore((store) =>
    importArchive(store, file.createReadStream(), { adminEmail }),
  ).finally(() => file.close());
  const { tournament = 0, game = 0, team = 0, player = 0 } = counts;
  console.log(`Imported tournaments: ${tournament}, games: ${game}, teams: ${team}, players: ${player}.`);
  console.log(`Sign in as ${adminEmail} to run them.`);
}

export async function moveDatabase() {
  const counts = Object.values(await moveToPostgres(readSettings()));
  const rows = counts.reduce((total, count) => total + count, 0);
  console.log(`Copied ${rows} rows of ${counts.length} tables. Start the server with DATABASE_URL set.`);
}
