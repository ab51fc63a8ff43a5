import { sql } from 'kysely';

/** For a query on `users`: the name that others may read, which is initials while the profile's name is hidden. */
export const shownName = sql`coalesce(
  (select name from players as own where own."userId" = users.id and own.hidden = 1), users."displayName")`;

/** For a query on `users` and a table of roles: the address typed for the role, or else that of its founder. */
export const colleagueEmail = sql`coalesce("typedEmail", users.email)`;

export async function shownNameOf(db, userId) {
  const user = await db.selectFrom('users').select(shownName.as('name')).where('id', '=', userId).execute();
  return user[0]?.name ?? null;
}

/** Gives a role in `organization_admins` or `tournament_organizers`. Typing the address again renews it. */
export const addRole = (tx, table, role, typedEmail) =>
  tx
    .insertInto(table)
    .values({ ...role, typedEmail })
    .onConflict((clash) =>
      typedEmail ? clash.columns(Object.keys(role)).doUpdateSet({ typedEmail }) : clash.doNothing(),
    )
    .execute();
