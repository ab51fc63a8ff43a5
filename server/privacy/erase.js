import { erasedColumns } from '../access/erased.js';
import { mustFind, organizedBy } from '../access/rights.js';
import { digest } from '../accounts/secrets.js';
import { conflict } from '../http/errors.js';
import { updateRow } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { rememberNames } from '../tournaments/formerNames.js';
import { touchEntriesAndTournaments } from '../tournaments/touches.js';
import { earliestToday } from '../tournaments/venueTime.js';
import { eraseMentions } from './mentions.js';

/** The rows of `table` that nobody but this user looks after, going by `link.key`. An invitation is not enough. */
const selectRunAlone = (tx, userId, table, link, key) =>
  tx
    .selectFrom(table)
    .select(['id', 'name'])
    .where('id', 'in', tx.selectFrom(link).select(key).where('userId', '=', userId))
    .where((row) =>
      row.not(
        row.exists(
          row
            .selectFrom(link)
            .innerJoin('users', 'users.id', 'userId')
            .select(key)
            .whereRef(key, '=', `${table}.id`)
            .where('userId', '!=', userId)
            .where('verifiedAt', 'is not', null),
        ),
      ),
    )
    .orderBy('name');

async function requireHandOver(tx, { userId, now }) {
  const organizations = await selectRunAlone(
    tx,
    userId,
    'organizations',
    'organization_admins',
    'organizationId',
  ).execute();
  const tournaments = await selectRunAlone(tx, userId, 'tournaments', 'tournament_organizers', 'tournamentId')
    .where('organizationId', 'is', null)
    .where('status', '=', 'live')
    .where('endDate', '>=', earliestToday(now))
    .execute();
  if (organizations.length + tournaments.length === 0) return;
  const names = [...organizations, ...tournaments].map(({ name }) => name).join(', ');
  throw conflict(
    'sole_admin',
    `Nobody else can run ${names}. Another admin or organizer must be added and sign in first.`,
    {
      organizations,
      tournaments,
    },
  );
}

/** The user's own profile and every profile merged with it. */
function profilesOf(tx, user) {
  const own = tx
    .selectFrom('players')
    .select('canonicalId')
    .where((row) => row.or({ userId: user.id, email: user.email }));
  return tx
    .selectFrom('players')
    .select(['id', 'fullName', 'email'])
    .where('canonicalId', 'in', own)
    .where((row) => row('userId', 'is', null).or('userId', '=', user.id))
    .execute();
}

/** The entries of the teams that these profiles were rostered on. */
const selectEntries = (tx, profiles) =>
  tx
    .selectFrom('roster_entries as listing')
    .innerJoin('entries', (join) =>
      join
        .onRef('entries.tournamentId', '=', 'listing.tournamentId')
        .onRef('entries.teamId', '=', 'listing.teamId'),
    )
    .where(
      'playerId',
      'in',
      profiles.map(({ id }) => id),
    );

/** The profiles stay, with nobody's name on them, so that results and team totals stand. */
async function eraseProfiles(tx, profiles, names) {
  for (const profile of profiles) {
    await rememberNames(tx, profile);
    await updateRow(tx, 'players', profile.id, erasedColumns(profile.id));
  }
  const playedIn = selectEntries(tx, profiles)
    .innerJoin('games', 'games.divisionId', 'entries.divisionId')
    .select('games.id')
    .where((row) => row('entries.teamId', 'in', [row.ref('teamAId'), row.ref('teamBId')]));
  await eraseMentions(tx, playedIn, names);

  const entries = await selectEntries(tx, profiles).select(['entries.id', 'entries.tournamentId']).execute();
  touchEntriesAndTournaments(tx, entries);
}

export async function eraseAccount(tx, actor) {
  await requireHandOver(tx, actor);
  const user = await mustFind(tx, 'users', actor.userId);
  const profiles = await profilesOf(tx, user);
  const names = [user.displayName, ...profiles.map(({ fullName }) => fullName)].filter(Boolean);
  if (profiles.length > 0) await eraseProfiles(tx, profiles, names);
  await eraseMentions(
    tx,
    tx.selectFrom('game_scorekeepers').select('gameId').where('userId', '=', user.id),
    names,
  );
  for (const { tournamentId } of await organizedBy(tx, user.id).execute()) touch(tx, 'access', tournamentId);

  await tx
    .updateTable('spirit_scores')
    .set({ comment: '', authorId: null })
    .where('authorId', '=', user.id)
    .execute();
  await tx.deleteFrom('sign_in_codes').where('emailHash', '=', digest(user.email)).execute();
  // Sessions, roles and assignments go with the row. The audit trail is left with an id that names nobody.
  await tx.deleteFrom('users').where('id', '=', user.id).execute();
}
