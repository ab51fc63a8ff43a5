import { mustFind } from '../access/rights.js';
import { ensureUser } from '../accounts/users.js';
import { prepared } from '../storage/queries.js';

const findScorekeepers = prepared((db, $) =>
  db
    .selectFrom('game_scorekeepers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', 'email', 'displayName'])
    .where('gameId', '=', $.gameId)
    .where('active', '=', 1)
    .orderBy('email'),
);

/** With emails, so for organizers alone. */
export const scorekeepersOf = (db, gameId) => findScorekeepers(db, { gameId });

export const scorekeeperIdsOf = async (db, gameId) => (await scorekeepersOf(db, gameId)).map(({ id }) => id);

/** Makes exactly these people a game's scorekeepers. With neither list, nothing changes. */
export async function assignScorekeepers(tx, gameId, { scorekeeperIds, scorekeeperEmails }, now) {
  if (!scorekeeperIds && !scorekeeperEmails) return;
  const wanted = new Set();
  for (const id of scorekeeperIds ?? []) wanted.add((await mustFind(tx, 'users', id)).id);
  for (const email of scorekeeperEmails ?? []) wanted.add((await ensureUser(tx, email)).id);

  for (const userId of await scorekeeperIdsOf(tx, gameId)) {
    if (wanted.delete(userId)) continue;
    await tx
      .updateTable('game_scorekeepers')
      .set({ active: 0 })
      .where('gameId', '=', gameId)
      .where('userId', '=', userId)
      .execute();
  }
  for (const userId of wanted) {
    const assignment = { active: 1, assignedAt: now };
    await tx
      .insertInto('game_scorekeepers')
      .values({ gameId, userId, ...assignment })
      .onConflict((clash) => clash.columns(['gameId', 'userId']).doUpdateSet(assignment))
      .execute();
  }
}
