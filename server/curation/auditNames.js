import { sql } from 'kysely';
import { colleagueEmail, shownName } from '../accounts/people.js';
import { prepared } from '../storage/queries.js';
import { listIn } from '../storage/sql.js';

const NAMED_TABLES = ['teams', 'organizations', 'series', 'divisions', 'pools', 'entries', 'tournaments'];

const sideOfGame = (side) => (join) =>
  join.onRef(`${side}.divisionId`, '=', 'named.divisionId').onRef(`${side}.teamId`, '=', `named.${side}Id`);

const nameOfSide = (side) => sql`coalesce(${sql.ref(`team${side}.name`)}, ${sql.ref(`source${side}`)}, '?')`;

/** Someone with no display name goes by email, but only to those who run the same thing. */
function nameOfUser(db, $) {
  const emailIn = (table, column) =>
    db
      .selectFrom(table)
      .select(colleagueEmail.as('email'))
      .where(column, '=', $.ownerId)
      .whereRef('userId', '=', 'users.id');
  return db.fn.coalesce(
    shownName,
    emailIn('organization_admins', 'organizationId'),
    emailIn('tournament_organizers', 'tournamentId'),
  );
}

// Ids are unique across tables, so a record is whichever row has its id.
const findNames = prepared((db, $) => {
  const among = (table) =>
    db.selectFrom(`${table} as named`).select('named.id').where('named.id', 'in', listIn(db, $.ids));
  return [
    ...NAMED_TABLES.map((table) => among(table).select('named.name')),
    among('awards').select('title as name'),
    among('players')
      .innerJoin('players', 'players.id', 'named.canonicalId')
      .select(sql`case when players.hidden = 1 then players.name else named.name end`.as('name')),
    among('games')
      .leftJoin('entries as teamA', sideOfGame('teamA'))
      .leftJoin('entries as teamB', sideOfGame('teamB'))
      .select(sql`${nameOfSide('A')} || ' – ' || ${nameOfSide('B')}`.as('name')),
    db
      .selectFrom('users')
      .select(['users.id', nameOfUser(db, $).as('name')])
      .where('users.id', 'in', listIn(db, $.ids)),
  ].reduce((all, query) => all.unionAll(query));
});

/** Today's public name for each of these ids, as those who run `ownerId` may read it. */
export async function namesById(db, ownerId, ids) {
  const rows = await findNames(db, { ownerId, ids: JSON.stringify([...new Set(ids.filter(Boolean))]) });
  return new Map(rows.map(({ id, name }) => [id, name]));
}
