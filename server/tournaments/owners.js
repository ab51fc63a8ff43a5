import { isOrganizationAdmin } from '../access/rights.js';

const TEAMS = { table: 'teams', creator: 'ownerId', listings: 'entries', listed: 'teamId' };
const PLAYERS = { table: 'players', creator: 'registrarId', listings: 'roster_entries', listed: 'playerId' };

/** The creator to note on a record. An admin's is the organization's outright, so nothing stays when they leave. */
export const creatorFor = async (db, actor, organizationId) =>
  (await isOrganizationAdmin(db, actor, organizationId)) ? null : actor.userId;

/** The actor's own teams and players whose first tournament is this one, and so were made for it. */
export function madeFor(db, { userId }, tournamentId) {
  const select = ({ table, creator, listings, listed }) => {
    const firstTournament = db
      .selectFrom(listings)
      .select('tournamentId')
      .whereRef(listed, '=', `${table}.id`)
      .orderBy(`${listings}.id`)
      .limit(1);
    return db
      .selectFrom(table)
      .select('id')
      .where('id', 'in', db.selectFrom(listings).select(listed).where('tournamentId', '=', tournamentId))
      .where(creator, '=', userId)
      .where('organizationId', 'is', null)
      .where(firstTournament, '=', tournamentId);
  };
  return { teams: select(TEAMS), players: select(PLAYERS) };
}

/** What the actor made for an organization's tournament belongs to that organization. */
export async function giveToOrganization(tx, actor, { id, organizationId }) {
  if (!organizationId) return;
  const made = madeFor(tx, actor, id);
  const creatorId = await creatorFor(tx, actor, organizationId);
  for (const { table, creator } of [TEAMS, PLAYERS]) {
    await tx
      .updateTable(table)
      .set({ organizationId, [creator]: creatorId })
      .where('id', 'in', made[table])
      .execute();
  }
}
