import { mustFind } from '../access/rights.js';
import { spendCode, tryCode } from '../accounts/codes.js';
import { accountOf } from '../accounts/users.js';
import { conflict, invalidInput, Refusal } from '../http/errors.js';
import { updateRow } from '../storage/queries.js';
import { rememberNames } from '../tournaments/formerNames.js';
import { earliestToday } from '../tournaments/venueTime.js';
import { giveProfile, profileOf } from './claims.js';

const ROLES = {
  organization_admins: 'organizationId',
  tournament_organizers: 'tournamentId',
  game_scorekeepers: 'gameId',
};

const MENTIONS = [
  ['teams', 'ownerId'],
  ['players', 'registrarId'],
  ['spirit_scores', 'authorId'],
  ['refused_events', 'authorId'],
  ['imports', 'userId'],
  ['merge_requests', 'userId'],
  ['audit', 'userId'],
  ['audit', 'subjectId'],
];

/** The two addresses that have to be proved: the account's own, and the other. */
export async function addressesToJoin(db, { userId }, email) {
  const user = await mustFind(db, 'users', userId);
  if (user.email === email) throw invalidInput({ email: 'This is your email already' });
  return [user.email, email];
}

// A phone keeps unsent events under its account, and could never send them once that account is gone.
async function refuseWhileScoring(tx, { id }, now) {
  const game = await tx
    .selectFrom('game_scorekeepers')
    .innerJoin('games', 'games.id', 'gameId')
    .innerJoin('tournaments', 'tournaments.id', 'games.tournamentId')
    .select('games.id')
    .where('userId', '=', id)
    .where('active', '=', 1)
    .where('games.status', '!=', 'final')
    .where('startDate', '<=', now.slice(0, 10))
    .where('endDate', '>=', earliestToday(now))
    .executeTakeFirst();
  if (game) throw conflict('still_scoring', 'The other account has games to score now. Join from that one.');
}

async function moveRoles(tx, from, to) {
  for (const [table, key] of Object.entries(ROLES)) {
    const heldBy = ({ id }) => tx.selectFrom(table).select(key).where('userId', '=', id);
    if (table === 'game_scorekeepers') {
      const active = heldBy(from).where('active', '=', 1);
      await tx
        .updateTable(table)
        .set({ active: 1 })
        .where('userId', '=', to.id)
        .where(key, 'in', active)
        .execute();
    }
    await tx
      .updateTable(table)
      .set({ userId: to.id })
      .where('userId', '=', from.id)
      .where(key, 'not in', heldBy(to))
      .execute();
  }
}

async function moveAuthorship(tx, from, to) {
  const games = tx
    .selectFrom('game_scorekeepers')
    .select('gameId')
    .where('userId', '=', from.id)
    .union(tx.selectFrom('audit').select('subjectId as gameId').where('userId', '=', from.id));
  const repoint = (table, column) =>
    tx
      .updateTable(table)
      .set({ [column]: to.id })
      .where(column, '=', from.id);
  await repoint('events', 'authorId').where('gameId', 'in', games).execute();
  for (const [table, column] of MENTIONS) await repoint(table, column).execute();
  const asked = tx.selectFrom('requests').select('subjectId').where('userId', '=', to.id);
  await repoint('requests', 'userId').where('subjectId', 'not in', asked).execute();
}

/** Colleagues go on seeing the address that they knew. */
async function keepKnownAddress(tx, { id, email }) {
  for (const table of ['organization_admins', 'tournament_organizers']) {
    await tx
      .updateTable(table)
      .set({ typedEmail: email })
      .where('userId', '=', id)
      .where('typedEmail', 'is', null)
      .execute();
  }
}

async function absorb(tx, actor, user, other) {
  if (other.verifiedAt) await refuseWhileScoring(tx, other, actor.now);
  await keepKnownAddress(tx, other);
  await moveAuthorship(tx, other, user);
  await moveRoles(tx, other, user);
  await tx.deleteFrom('users').where('id', '=', other.id).execute();
  const details = ['displayName', 'gender', 'country'].map((field) => [field, user[field] ?? other[field]]);
  await updateRow(tx, 'users', user.id, Object.fromEntries(details));
}

async function changeEmail(tx, user, email) {
  await keepKnownAddress(tx, user);
  await updateRow(tx, 'users', user.id, { email });
  const profile = await profileOf(tx, user.id);
  if (!profile) return;
  await rememberNames(tx, profile);
  await updateRow(tx, 'players', profile.id, { email });
}

/**
 * With a code to each address, whatever belongs to the other one becomes the actor's: its account, if it has
 * one, and its profile. So changing an email is joining an address that has neither.
 * A wrong code's refusal is returned, not thrown, so that the attempt is committed.
 */
export async function joinAccounts(tx, actor, { email, code, ownCode, keep }) {
  const user = await mustFind(tx, 'users', actor.userId);
  await addressesToJoin(tx, actor, email);
  const proofs = Object.entries({ ownCode: { email: user.email, code: ownCode }, code: { email, code } });
  for (const [field, proof] of proofs) {
    const refusal = await tryCode(tx, { ...proof, joinerId: user.id, now: actor.now });
    if (refusal)
      return new Refusal(refusal.status, refusal.code, refusal.message, {
        ...refusal.extra,
        fields: { [field]: refusal.code },
      });
  }
  for (const [, proof] of proofs) await spendCode(tx, { ...proof, joinerId: user.id });

  const withEmail = (table) => tx.selectFrom(table).selectAll().where('email', '=', email).executeTakeFirst();
  const [other, profile] = [await withEmail('users'), await withEmail('players')];
  if (other) await absorb(tx, actor, user, other);
  if (profile) await giveProfile(tx, actor, user, profile);
  if (keep === 'other') await changeEmail(tx, user, email);
  return accountOf(tx, user.id);
}
