import { claimPlayer, ensureUser } from '../accounts/users.js';
import { recordChange } from '../audit/record.js';
import { isUniqueViolation } from '../http/errors.js';
import { storeLogo } from '../media/logos.js';
import { rowsOfGame } from '../scoring/bulk.js';
import { reviewKeepingResult } from '../scoring/releasedResults.js';
import { insertMany } from '../storage/queries.js';
import { touchAll } from '../storage/touched.js';
import { earliestToday } from '../tournaments/venueTime.js';
import { KINDS } from './format.js';
import { ArchiveError, readArchive } from './readArchive.js';
import { logoIdOf } from './references.js';
import { completeEvent } from '@ultimate-tracker/rules/events';
import { foldName } from '@ultimate-tracker/rules/names';
import { compareEvents } from '@ultimate-tracker/rules/order';

const ROWS_PER_FLUSH = 5000;
const TABLES = [
  ...[...KINDS.values()].map(({ table }) => table),
  'organization_admins',
  'tournament_organizers',
  'events',
  'game_lines',
];

/** An import holds the write lock from start to end, which would keep a scorekeeper's uploads waiting. */
async function refuseDuringPlay(db, now) {
  const playing = await db
    .selectFrom('games')
    .innerJoin('tournaments', 'tournaments.id', 'games.tournamentId')
    .select('tournaments.name')
    .where('games.status', '=', 'live')
    .where('endDate', '>=', earliestToday(now))
    .executeTakeFirst();
  if (playing)
    throw new ArchiveError(`Games of ${playing.name} are being scored. Import when they are over.`);
}

/** Takes records and writes their rows, with `actor` as the keeper of all that they hold. */
function createLoader(tx, actor) {
  const { userId, now } = actor;
  const pending = new Map(TABLES.map((table) => [table, []]));
  const loaded = { counts: {}, divisionTypes: new Map(), entryIds: [], emails: [] };
  let pendingCount = 0;
  function add(table, rows) {
    pending.get(table).push(...rows);
    pendingCount += rows.length;
  }
  const sorted = (row) => ({ ...row, sortName: foldName(row.name) });

  // Each gives the row for the record's own table, and notes or adds whatever else follows from it.
  const completions = {
    organization(row) {
      add('organization_admins', [{ organizationId: row.id, userId }]);
      return sorted(row);
    },
    series: sorted,
    team: (row) => ({ ...sorted(row), ownerId: row.organizationId || row.clubId ? null : userId }),
    player(row) {
      if (row.email) loaded.emails.push(row.email);
      return { ...row, fullName: row.name, registrarId: row.organizationId ? null : userId };
    },
    tournament(row) {
      if (!row.organizationId) add('tournament_organizers', [{ tournamentId: row.id, userId }]);
      return row;
    },
    division(row) {
      loaded.divisionTypes.set(row.id, row.type);
      return row;
    },
    entry(row) {
      loaded.entryIds.push(row.id);
      return row;
    },
    game({ events, ...row }, version) {
      const divisionType = loaded.divisionTypes.get(row.divisionId);
      const game = { ...row, divisionType };
      const log = events.map(completeEvent).sort(compareEvents);
      if (version === 1) log.push(...reviewKeepingResult(log, game, now));
      const rows = rowsOfGame(game, log, now);
      if (rows.game.winnerId && ![row.teamAId, row.teamBId].includes(rows.game.winnerId)) {
        throw new ArchiveError(`Game ${row.id} is won by a team that is not in it.`);
      }
      add('events', rows.events);
      add('game_lines', rows.lines);
      return rows.game;
    },
  };

  async function flush() {
    for (const [table, rows] of pending) await insertMany(tx, table, rows.splice(0));
    pendingCount = 0;
  }

  async function take(kind, record, version) {
    loaded.counts[kind] = (loaded.counts[kind] ?? 0) + 1;
    const { table, rowOf } = KINDS.get(kind);
    const row = rowOf(record);
    if (kind !== 'logo') add(table, [completions[kind]?.(row, version) ?? row]);
    else if (logoIdOf(await storeLogo(tx, row.bytes)) !== row.id)
      throw new ArchiveError(`Logo ${row.id} is damaged.`);
    if (pendingCount >= ROWS_PER_FLUSH) await flush();
  }
  return { take, flush, loaded };
}

async function load(tx, stream, { adminEmail, now, limits }) {
  await refuseDuringPlay(tx, now);
  const actor = { userId: (await ensureUser(tx, adminEmail)).id, now };
  const { take, flush, loaded } = createLoader(tx, actor);
  const organizationId = await readArchive(stream, take, limits);
  await flush();

  for (const email of loaded.emails) await claimPlayer(tx, email);
  touchAll(tx, 'division', loaded.divisionTypes.keys());
  touchAll(tx, 'entry', loaded.entryIds);
  const change = {
    action: 'organization.restore',
    subjectId: organizationId,
    organizationId,
    details: loaded.counts,
  };
  await recordChange(tx, { userId: null, now }, change);
  return { organizationId, counts: loaded.counts };
}

/**
 * Adds all of an archive or none of it, under its own ids, and changes nothing that was there before.
 * The account at `adminEmail` runs what it brings. Gives `{organizationId, counts}`.
 */
export async function importArchive(store, stream, { adminEmail, limits }) {
  try {
    return await store.write((tx) => load(tx, stream, { adminEmail, limits, now: new Date().toISOString() }));
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new ArchiveError(
      'This archive holds a record or a player’s email that is already on this server, or holds it twice. Import it into an empty server.',
      { cause: error },
    );
  }
}
