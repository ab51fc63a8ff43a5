import { sql } from 'kysely';
import { readPage, windowed } from '../history/reads/paging.js';
import { preparedVariants } from '../storage/queries.js';

const NAMED_TABLES = ['teams', 'organizations', 'series', 'divisions', 'pools', 'entries'];

// Ids are unique across tables, so the subject is whichever row has its id.
const subjectIn = (db, table) =>
  db.selectFrom(`${table} as subject`).whereRef('subject.id', '=', 'audit.subjectId');

const sideOfGame = (side) => (join) =>
  join
    .onRef(`${side}.divisionId`, '=', 'subject.divisionId')
    .onRef(`${side}.teamId`, '=', `subject.${side}Id`);

/** Someone with no display name goes by email, but only to those who run the same thing. */
function nameOfUser(db, idColumn) {
  const holds = (table, column) =>
    db
      .selectFrom(table)
      .select('userId')
      .whereRef(`${table}.${column}`, '=', `audit.${column}`)
      .whereRef(`${table}.userId`, '=', 'users.id');
  const isColleague = sql`exists ${holds('organization_admins', 'organizationId')} or exists ${holds('tournament_organizers', 'tournamentId')}`;
  return db
    .selectFrom('users')
    .select(sql`coalesce("displayName", case when ${isColleague} then email end)`.as('name'))
    .whereRef('users.id', '=', idColumn);
}

const subjectName = (db) =>
  db.fn.coalesce(
    ...[...NAMED_TABLES, 'tournaments'].map((table) => subjectIn(db, table).select('subject.name')),
    subjectIn(db, 'players').innerJoin('players', 'players.id', 'subject.canonicalId').select('players.name'),
    subjectIn(db, 'games')
      .innerJoin('entries as teamA', sideOfGame('teamA'))
      .innerJoin('entries as teamB', sideOfGame('teamB'))
      .select(sql`"teamA".name || ' – ' || "teamB".name`.as('name')),
    nameOfUser(db, 'audit.subjectId'),
  );

const findChanges = preparedVariants((db, $, owner) =>
  db
    .selectFrom('audit')
    .leftJoin('tournaments', 'tournaments.id', 'audit.tournamentId')
    .select([
      'audit.id',
      'at',
      'action',
      'subjectType',
      'subjectId',
      'details',
      'audit.userId',
      'audit.tournamentId',
    ])
    .select(['tournaments.name as tournamentName', subjectName(db).as('subjectName')])
    .select(nameOfUser(db, 'audit.userId').as('userName'))
    .where(`audit.${owner}`, '=', $.id)
    .orderBy('at', 'desc')
    .orderBy('audit.id', 'desc')
    .$call(windowed($)),
);

/** Reads the trail of an organization or a tournament, latest first, under today's names. */
export const auditTrailBy =
  (owner) =>
  async (db, { id }, page) => {
    const { rows, nextOffset } = await readPage('rows', findChanges(owner), db, { id }, page);
    const changes = rows.map(({ userId, userName, details, ...change }) => ({
      ...change,
      user: userName ? { id: userId, name: userName } : null,
      details: JSON.parse(details),
    }));
    return { changes, nextOffset };
  };

export const auditLines = ({ changes }) =>
  changes.map((change) => ({
    ...change,
    userName: change.user?.name,
    details: JSON.stringify(change.details),
  }));
