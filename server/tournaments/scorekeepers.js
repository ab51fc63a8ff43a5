import { mustFind } from '../access/rights.js';
import { shownName } from '../accounts/people.js';
import { ensureUser } from '../accounts/users.js';
import { prepared } from '../storage/queries.js';

const selectAssigned = (db, $) =>
  db
    .selectFrom('game_scorekeepers')
    .innerJoin('users', 'users.id', 'userId')
    .select('users.id')
    .where('gameId', '=', $.gameId)
    .where('active', '=', 1)
    .orderBy('users.id');

const findIds = prepared(selectAssigned);

// A user's id is public, so naming one must not fetch their address.
const findScorekeepers = prepared((db, $) => {
  const typedInTournament = db
    .selectFrom('game_scorekeepers as other')
    .innerJoin('games', 'games.id', 'other.gameId')
    .select('other.typedEmail')
    .whereRef('other.userId', '=', 'users.id')
    .where(
      'games.tournamentId',
      '=',
      db.selectFrom('games').select('tournamentId').where('id', '=', $.gameId),
    )
    .where('other.typedEmail', 'is not', null)
    .orderBy('other.assignedAt', 'desc')
    .limit(1);
  return selectAssigned(db, $).select([typedInTournament.as('email'), shownName.as('displayName')]);
});

/** For organizers alone. `email` is null unless one of them typed it for a game of this tournament. */
export const scorekeepersOf = (db, gameId) => findScorekeepers(db, { gameId });

export const scorekeeperIdsOf = async (db, gameId) => (await findIds(db, { gameId })).map(({ id }) => id);

/** Makes exactly these people a game's scorekeepers. With neither list, nothing changes. */
export async function assignScorekeepers(tx, gameId, { scorekeeperIds, scorekeeperEmails }, now) {
  if (!scorekeeperIds && !scorekeeperEmails) return;
  const wanted = new Map();
  for (const id of scorekeeperIds ?? []) wanted.set((await mustFind(tx, 'users', id)).id, undefined);
  for (const email of scorekeeperEmails ?? []) wanted.set((await ensureUser(tx, email)).id, email);

  const assigned = await scorekeeperIdsOf(tx, gameId);
  for (const userId of assigned.filter((id) => !wanted.has(id))) {
    await tx
      .updateTable('game_scorekeepers')
      .set({ active: 0 })
      .where((row) => row.and({ gameId, userId }))
      .execute();
  }
  for (const [userId, typedEmail] of wanted) {
    const changes = { active: 1, typedEmail, ...(!assigned.includes(userId) && { assignedAt: now }) };
    await tx
      .insertInto('game_scorekeepers')
      .values({ gameId, userId, assignedAt: now, ...changes })
      .onConflict((clash) => clash.columns(['gameId', 'userId']).doUpdateSet(changes))
      .execute();
  }
}
