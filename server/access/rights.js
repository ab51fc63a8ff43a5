import { forbidden, notFound } from '../http/errors.js';
import { preparedRow } from '../storage/queries.js';
import { administeredBy } from './managers.js';

export { canEditPlayer, canEditTeam } from './managers.js';

const NOUNS = { roster_entries: 'roster entry', entries: 'entry' };

/** The row with this id, or a 404. */
export async function mustFind(db, table, id) {
  const row = await db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound(NOUNS[table] ?? table.slice(0, -1));
  return row;
}

/** The team or player that this id stands for now: itself, or the one that it was merged into. */
export async function mustFindSurvivor(db, table, id) {
  const row = await mustFind(db, table, id);
  return row.canonicalId === id ? row : mustFind(db, table, row.canonicalId);
}

/** A subquery: the ids of a surviving team and of those merged into it. */
export const teamIdsBehind = (db, canonicalId) =>
  db.selectFrom('teams').select('id').where('canonicalId', '=', canonicalId);

const findAdmin = preparedRow((db, $) =>
  db
    .selectFrom(administeredBy(db, $.userId).as('mine'))
    .select('organizationId')
    .where('organizationId', '=', $.organizationId)
    .limit(1),
);

export const isOrganizationAdmin = async (db, { userId }, organizationId) =>
  Boolean(userId && organizationId && (await findAdmin(db, { userId, organizationId })));

export async function administeredOrganization(db, actor, organizationId) {
  const organization = await mustFind(db, 'organizations', organizationId);
  if (await isOrganizationAdmin(db, actor, organizationId)) return organization;
  throw forbidden('Only this organization’s admins can do this.');
}

const findOrganizer = preparedRow((db, $) =>
  db
    .selectFrom('tournament_organizers')
    .select('userId')
    .where('tournamentId', '=', $.tournamentId)
    .where('userId', '=', $.userId),
);

/** A tournament is run by its organizers and by the admins of the organization that it is filed under. */
export async function isOrganizer(db, actor, { id, organizationId }) {
  if (!actor.userId) return false;
  if (await findOrganizer(db, { tournamentId: id, userId: actor.userId })) return true;
  return isOrganizationAdmin(db, actor, organizationId);
}

/** A subquery: the ids of the tournaments that a user runs. */
export const organizedBy = (db, userId) =>
  db
    .selectFrom('tournament_organizers')
    .select('tournamentId')
    .where('userId', '=', userId)
    .union(
      db
        .selectFrom('tournaments as filed')
        .select('filed.id as tournamentId')
        .where('filed.organizationId', 'in', administeredBy(db, userId)),
    );

const findTournament = preparedRow((db, $) =>
  db.selectFrom('tournaments').selectAll().where('id', '=', $.id),
);

export const canSee = async (db, actor, tournament) =>
  tournament.status !== 'draft' || isOrganizer(db, actor, tournament);

/** A draft does not exist for anyone but its organizers. */
export async function visibleTournament(db, actor, id) {
  const tournament = await findTournament(db, { id });
  if (!tournament || !(await canSee(db, actor, tournament))) throw notFound('tournament');
  return tournament;
}

export async function organizedTournament(db, actor, id) {
  const tournament = await visibleTournament(db, actor, id);
  if (await isOrganizer(db, actor, tournament)) return tournament;
  throw forbidden('Only this tournament’s organizers can do this.');
}

/** A row that has a `tournamentId`, with its `tournament`, for an organizer alone. */
export async function organizedRow(db, actor, table, id) {
  const row = await mustFind(db, table, id);
  return { ...row, tournament: await organizedTournament(db, actor, row.tournamentId) };
}

const findGameRow = preparedRow((db, $) =>
  db
    .selectFrom('games')
    .innerJoin('divisions', 'divisions.id', 'games.divisionId')
    .innerJoin('tournaments', 'tournaments.id', 'games.tournamentId')
    .selectAll('games')
    .select(['divisions.type as divisionType', 'tournaments.status as tournamentStatus', 'organizationId'])
    .where('games.id', '=', $.id),
);

/** A game with all that `replay` needs, and its `tournament` as `{id, status, organizationId}`. */
export async function findGame(db, id) {
  const game = await findGameRow(db, { id });
  if (!game) throw notFound('game');
  game.tournament = {
    id: game.tournamentId,
    status: game.tournamentStatus,
    organizationId: game.organizationId,
  };
  return game;
}

export async function visibleGame(db, actor, id) {
  const game = await findGame(db, id);
  if (!(await canSee(db, actor, game.tournament))) throw notFound('game');
  return game;
}

export async function organizedGame(db, actor, id) {
  const game = await findGame(db, id);
  return { ...game, tournament: await organizedTournament(db, actor, game.tournamentId) };
}

/** Giving a team away, or choosing its club, is for its organization, else its club, else its creator. */
export async function canGiveTeam(db, actor, { organizationId, clubId, ownerId }) {
  const holderId = organizationId ?? clubId;
  return holderId ? isOrganizationAdmin(db, actor, holderId) : ownerId === actor.userId;
}
