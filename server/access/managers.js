import { preparedRow } from '../storage/queries.js';
import { isNotErased } from './erased.js';

const hasOwnAdmin = (row) =>
  row.exists(
    row
      .selectFrom('organization_admins as own')
      .innerJoin('users', 'users.id', 'own.userId')
      .select('own.userId')
      .whereRef('own.organizationId', '=', 'affiliations.memberId')
      .where('users.verifiedAt', 'is not', null),
  );

/**
 * A subquery: the ids of the organizations that a user is an admin of. A federation's admins also look after
 * a member that has none of its own yet, such as a club that an import made.
 */
export function administeredBy(db, userId) {
  const direct = db.selectFrom('organization_admins').select('organizationId').where('userId', '=', userId);
  return direct.unionAll(
    db
      .selectFrom('affiliations')
      .select('memberId as organizationId')
      .where('federationId', 'in', direct)
      .where((row) => row.and({ federationAgreed: 1, memberAgreed: 1 }))
      .where((row) => row.not(hasOwnAdmin(row))),
  );
}

const guestOrganizerIn = (db, userId) =>
  db
    .selectFrom('tournament_organizers')
    .innerJoin('tournaments as filed', 'filed.id', 'tournament_organizers.tournamentId')
    .select('filed.organizationId')
    .where('tournament_organizers.userId', '=', userId);

/**
 * An organization's record is its admins'. An organizer who made it without being an admin shares it while they
 * run one of that organization's tournaments. Any other record is its creator's.
 */
const ownedThrough = (db, userId, table, creator) => (row) =>
  row(`${table}.organizationId`, 'in', administeredBy(db, userId)).or(
    row(`${table}.${creator}`, '=', userId).and(
      row(`${table}.organizationId`, 'is', null).or(
        `${table}.organizationId`,
        'in',
        guestOrganizerIn(db, userId),
      ),
    ),
  );

/** A condition on `teams`. Entering a team gives no right over it; its club has every right. */
export const managesTeam = (db, userId) => (row) =>
  row.or([
    ownedThrough(db, userId, 'teams', 'ownerId')(row),
    row('teams.clubId', 'in', administeredBy(db, userId)),
  ]);

/** A condition on `players`. A claimed profile is the player's alone, and an erased one is nobody's. */
export const managesPlayer = (db, userId) => (row) =>
  row('players.userId', '=', userId).or(
    row.and([
      row('players.userId', 'is', null),
      isNotErased,
      ownedThrough(db, userId, 'players', 'registrarId')(row),
    ]),
  );

function checkerOf(table, manages) {
  const find = preparedRow((db, $) =>
    db.selectFrom(table).select('id').where('id', '=', $.id).where(manages(db, $.userId)),
  );
  return async (db, { userId }, { id }) => Boolean(userId && (await find(db, { id, userId })));
}

export const canEditTeam = checkerOf('teams', managesTeam);
export const canEditPlayer = checkerOf('players', managesPlayer);
