import { newId } from '../storage/ids.js';
import { insertRow, preparedRow } from '../storage/queries.js';

/** The account for an email. One is made for someone who is invited before they first sign in. */
export async function ensureUser(tx, email) {
  const user = await tx.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  return user ?? insertRow(tx, 'users', { id: newId(), email });
}

/** Gives the player registered under an email to the account that has proved it owns that email. */
export async function claimPlayer(tx, email) {
  const user = await tx
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .where('verifiedAt', 'is not', null)
    .executeTakeFirst();
  if (!user) return;
  const player = await tx
    .updateTable('players')
    .set({ userId: user.id })
    .where('email', '=', email)
    .where('userId', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!player) return;
  await tx
    .updateTable('users')
    .set({ displayName: user.displayName ?? player.fullName, gender: user.gender ?? player.gender })
    .where('id', '=', user.id)
    .execute();
}

const findAccount = preparedRow((db, $) =>
  db
    .selectFrom('users')
    .leftJoin('players', 'players.userId', 'users.id')
    .select(['users.id', 'users.email', 'displayName', 'users.gender', 'country', 'locale'])
    .select('players.canonicalId as playerId')
    .select((row) =>
      row
        .exists(row.selectFrom('tournament_organizers').select('userId').where('userId', '=', $.userId))
        .as('organizes'),
    )
    .where('users.id', '=', $.userId),
);

/** A user as they see themselves. */
export async function accountOf(db, userId) {
  const { organizes, ...user } = await findAccount(db, { userId });
  return { ...user, roles: organizes ? ['organizer'] : [] };
}
