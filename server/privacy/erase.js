import { erasedColumns } from '../access/erased.js';
import { mustFind, organizedBy } from '../access/rights.js';
import { spendCode } from '../accounts/codes.js';
import { conflict } from '../http/errors.js';
import { updateRow } from '../storage/queries.js';
import { listIn } from '../storage/sql.js';
import { touch } from '../storage/touched.js';
import { emailMark, nameMark, rememberNames, selectFormerNames } from '../tournaments/formerNames.js';
import { touchPlayer } from '../tournaments/players.js';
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

/** Every name and email that the person has gone by, as marks. */
async function marksOf(tx, user, playerIds) {
  const former = await selectFormerNames(tx)
    .where('former_names.playerId', 'in', listIn(tx, JSON.stringify(playerIds)))
    .execute();
  const own = [emailMark(user.email), ...(user.displayName ? [nameMark(user.displayName)] : [])];
  return new Set([...own, ...former.map(({ mark }) => mark)]);
}

/** The games where others may have written about the person: those of their tournaments, and those they scored. */
function selectGamesAround(tx, user, playerIds) {
  const playedIn = tx
    .selectFrom('roster_entries')
    .select('tournamentId')
    .where('playerId', 'in', listIn(tx, JSON.stringify(playerIds)));
  const organized = tx
    .selectFrom('tournament_organizers')
    .select('tournamentId')
    .where('userId', '=', user.id);
  return tx
    .selectFrom('games')
    .select('id')
    .where('tournamentId', 'in', playedIn.union(organized))
    .union(tx.selectFrom('game_scorekeepers').select('gameId as id').where('userId', '=', user.id));
}

/** The profiles stay, with nobody's name on them, so that results and team totals stand. */
async function eraseProfiles(tx, profiles) {
  for (const profile of profiles) {
    await rememberNames(tx, profile);
    await updateRow(tx, 'players', profile.id, erasedColumns(profile.id));
    await touchPlayer(tx, profile.id);
  }
}

export async function eraseAccount(tx, actor) {
  await requireHandOver(tx, actor);
  const user = await mustFind(tx, 'users', actor.userId);
  const profiles = await profilesOf(tx, user);
  await eraseProfiles(tx, profiles);
  const playerIds = profiles.map(({ id }) => id);
  const marks = await marksOf(tx, user, playerIds);
  await eraseMentions(tx, selectGamesAround(tx, user, playerIds), { marks, playerIds });
  for (const { tournamentId } of await organizedBy(tx, user.id).execute()) touch(tx, 'access', tournamentId);

  await tx
    .updateTable('spirit_scores')
    .set({ comment: '', authorId: null })
    .where('authorId', '=', user.id)
    .execute();
  await spendCode(tx, user);
  // Sessions, roles and assignments go with the row. The audit trail is left with an id that names nobody.
  await tx.deleteFrom('users').where('id', '=', user.id).execute();
}
