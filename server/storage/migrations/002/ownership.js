import { sql } from 'kysely';
import { addColumn, COUNT, createTable, ID, mayReference, partOf, TEXT, whereSet } from '../tables.js';

async function addConsent(db) {
  // An outsider's entry waits until whoever manages the team confirms or declines it.
  await addColumn(db, 'entries', 'confirmed', 'integer not null default 1');
  await addColumn(db, 'entries', 'declined', COUNT);
  await sql`create index entries_unconfirmed on entries ("teamId") where confirmed = 0`.execute(db);

  // A claim of the profile `subjectId`, or an offer of that team or tournament to an organization.
  await createTable(
    db,
    'requests',
    {
      id: ID,
      kind: TEXT,
      subjectId: TEXT,
      organizationId: `${mayReference('organizations')} on delete cascade`,
      userId: partOf('users'),
      note: 'text',
    },
    { indexes: [{ on: ['subjectId', 'userId'], unique: true }, ['userId'], whereSet('organizationId')] },
  );
}

/** A role keeps the address that was typed for it, so that nobody learns another through it. */
async function addTypedEmails(db) {
  await addColumn(db, 'game_scorekeepers', 'typedEmail', 'text');
  for (const table of ['organization_admins', 'tournament_organizers']) {
    await addColumn(db, table, 'typedEmail', 'text');
    const email = db.selectFrom('users').select('email').whereRef('users.id', '=', `${table}.userId`);
    await db.updateTable(table).set({ typedEmail: email }).execute();
  }
}

async function addIdentityTables(db) {
  await createTable(
    db,
    'former_names',
    { playerId: partOf('players'), mark: TEXT },
    { key: ['playerId', 'mark'], indexes: [['mark']] },
  );
  // `carried` is what a merge of teams gave to a club, so that undoing it can take that back.
  await addColumn(db, 'merges', 'carried', 'text');
  await addColumn(db, 'merges', 'batchId', 'text');
  await sql`create index merges_by_batch on merges ("batchId") where "batchId" is not null`.execute(db);
  // `moves` lists the rosters that went to `newId`, each with the id that it had.
  await createTable(
    db,
    'splits',
    { id: ID, playerId: partOf('players'), newId: partOf('players'), moves: TEXT, at: TEXT },
    { indexes: [['playerId'], ['newId']] },
  );
}

// Derived: the suggestions, and the teams whose names and players have changed since they were made.
async function addDuplicateTables(db) {
  await createTable(
    db,
    'duplicate_pairs',
    { organizationId: TEXT, kind: TEXT, firstId: TEXT, secondId: TEXT, score: COUNT, sure: COUNT },
    {
      key: ['organizationId', 'firstId', 'secondId'],
      indexes: [
        ['organizationId', 'kind', 'sure', 'score', 'firstId', 'secondId'],
        ['organizationId', 'secondId'],
      ],
    },
  );
  await createTable(
    db,
    'duplicate_backlog',
    { organizationId: TEXT, kind: TEXT, teamId: TEXT },
    { key: ['organizationId', 'kind', 'teamId'] },
  );
  await sql`create index dismissed_duplicates_by_record on dismissed_duplicates ("firstId")`.execute(db);
  await sql`
    insert into duplicate_backlog ("organizationId", kind, "teamId")
    select "organizationId", kind, "teamId"
    from (
      select "organizationId", "teamId" from entries join tournaments on tournaments.id = "tournamentId"
      union select "clubId", "teamId" from entries
      union select "organizationId", id from teams
      union select "clubId", id from teams
    ) as known
    cross join (select 'player' as kind union select 'team') as kinds
    where "organizationId" is not null`.execute(db);
}

/** A record goes to the organization of the first tournament that it was in, if its creator ran that. */
const giveToFirstOrganization = (db, { table, creator, listings, listed, unless }) =>
  sql
    .raw(
      `update ${table} set "organizationId" = (
         select tournaments."organizationId" from tournaments
         where tournaments.id = (
           select "tournamentId" from ${listings} where "${listed}" = ${table}.id order by ${listings}.id limit 1
         ) and exists (
           select 1 from audit where audit."tournamentId" = tournaments.id and audit."userId" = ${table}."${creator}"
             and action in ('entry.create', 'roster.create', 'pool.create', 'game.create')
         )
       )
       where "organizationId" is null and "${creator}" is not null and ${unless} is null`,
    )
    .execute(db);

const wasAdmin = (userId, organizationId) => `(
  exists (select 1 from organization_admins as admin
          where admin."userId" = ${userId} and admin."organizationId" = ${organizationId})
  or exists (select 1 from audit where action = 'admin.delete'
             and "subjectId" = ${userId} and audit."organizationId" = ${organizationId}))`;

/** Stored records get the owner that they would have had. */
async function settleOwners(db) {
  const teams = { table: 'teams', creator: 'ownerId', listings: 'entries', listed: 'teamId' };
  const players = {
    table: 'players',
    creator: 'registrarId',
    listings: 'roster_entries',
    listed: 'playerId',
  };
  await giveToFirstOrganization(db, { ...teams, unless: '"clubId"' });
  await giveToFirstOrganization(db, { ...players, unless: '"organizationId"' });

  for (const { table, creator } of [teams, players]) {
    const madeAsAdmin = wasAdmin(`${table}."${creator}"`, `${table}."organizationId"`);
    await sql.raw(`update ${table} set "${creator}" = null where ${madeAsAdmin}`).execute(db);
  }
  await sql`update teams set "ownerId" = null where "clubId" is not null`.execute(db);

  // An admin who left stays an organizer only where they were added again afterwards.
  await sql`
    delete from tournament_organizers where exists (
      select 1 from tournaments
      join audit as removal on removal."subjectId" = tournament_organizers."userId"
        and removal."organizationId" = tournaments."organizationId" and removal.action = 'admin.delete'
      where tournaments.id = tournament_organizers."tournamentId" and not exists (
        select 1 from audit as later
        where later."subjectId" = removal."subjectId" and later.at >= removal.at and later.id > removal.id
          and (later.action = 'organizer.create' and later."tournamentId" = tournaments.id
            or later.action = 'admin.create' and later."organizationId" = tournaments."organizationId")
      )
    )`.execute(db);
}

export async function upgradeOwnership(db) {
  await addConsent(db);
  await addTypedEmails(db);
  await addIdentityTables(db);
  await settleOwners(db);
  await addDuplicateTables(db);
}
