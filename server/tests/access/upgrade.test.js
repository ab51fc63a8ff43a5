import { Migrator } from 'kysely';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createHub } from '../../storage/hub.js';
import * as released from '../../storage/migrations/001/index.js';
import { openPostgres } from '../../storage/postgres.js';
import { openSqlite } from '../../storage/sqlite.js';
import { databaseFileIn } from '../../storage/store.js';
import { scratchDatabase } from '../support/database.js';
import { startTestServer } from '../support/testServer.js';

const AT = '2024-01-01T00:00:00.000Z';
const named = (id) => ({ id, name: id, sortName: id });
const EVENT = {
  country: 'CO',
  startDate: '2020',
  endDate: '2020',
  status: 'live',
  timeZone: 'UTC',
  season: '2020',
};

/** `left` and `stayed` each made a tournament, a team and a player for the federation, and `alone` for nobody. */
function recordsOf(userId, organizationId) {
  const [tournamentId, divisionId, teamId, playerId] = ['cup', 'open', 'team', 'player'].map(
    (kind) => `${kind}-${userId}`,
  );
  const change = {
    at: AT,
    userId,
    organizationId,
    tournamentId,
    subjectType: 'roster',
    subjectId: teamId,
    details: '{}',
  };
  return {
    users: { id: userId, email: `${userId}@example.org`, verifiedAt: AT },
    tournaments: { id: tournamentId, name: tournamentId, organizationId, ...EVENT },
    tournament_organizers: { tournamentId, userId },
    divisions: { id: divisionId, tournamentId, name: 'Open', type: 'open' },
    teams: { ...named(teamId), canonicalId: teamId, country: 'CO', ownerId: userId },
    players: { ...named('ana'), id: playerId, canonicalId: playerId, fullName: 'ana', registrarId: userId },
    entries: { id: `entry-${userId}`, tournamentId, divisionId, teamId, name: teamId },
    roster_entries: { id: `listing-${userId}`, tournamentId, teamId, playerId },
    audit: { id: `a-${userId}`, action: 'roster.create', ...change },
  };
}

async function writeReleasedDatabase({ dataDir, databaseUrl }) {
  const { db, close } = await (databaseUrl
    ? openPostgres(databaseUrl, createHub())
    : openSqlite(databaseFileIn(dataDir), createHub()));
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => ({ '001': released }) },
  }).migrateToLatest();
  assert.ifError(error);
  const removal = {
    id: 'b',
    at: AT,
    action: 'admin.delete',
    subjectType: 'admin',
    subjectId: 'left',
    details: '{}',
  };
  const records = [
    { organizations: { ...named('federation'), kind: 'federation', country: 'CO' } },
    recordsOf('left', 'federation'),
    recordsOf('stayed', 'federation'),
    recordsOf('alone', null),
    {
      organization_admins: { organizationId: 'federation', userId: 'stayed' },
      audit: { ...removal, organizationId: 'federation' },
    },
  ];
  for (const [table, row] of records.flatMap(Object.entries))
    await db.insertInto(table).values(row).execute();
  await close();
}

test('stored records get the owner that they would have had, and stored entries count as confirmed', async (t) => {
  const database = await scratchDatabase();
  await writeReleasedDatabase(database);
  const server = await startTestServer({ database });
  t.after(() => server.close().finally(database.remove));

  const editable = {};
  for (const userId of ['left', 'stayed', 'alone']) {
    const client = await server.signIn(`${userId}@example.org`);
    editable[userId] = [];
    for (const maker of ['left', 'stayed', 'alone']) {
      for (const path of [`tournaments/cup-${maker}`, `teams/team-${maker}`, `players/player-${maker}`]) {
        if ((await client.send('PATCH', `/admin/${path}`, {})).status === 200) editable[userId].push(maker);
      }
    }
    assert.deepEqual((await client.get('/me/inbox')).requests, []);
  }
  assert.deepEqual(editable, {
    left: [],
    stayed: ['left', 'left', 'left', 'stayed', 'stayed', 'stayed'],
    alone: ['alone', 'alone', 'alone'],
  });
  assert.equal((await server.fan.get('/teams/team-left')).totals.tournaments, 1);
});
