import { canEditPlayer, mustFind } from '../access/rights.js';
import { claimPlayer } from '../accounts/users.js';
import { recordChange } from '../audit/record.js';
import { conflict } from '../http/errors.js';
import { updateRow } from '../storage/queries.js';
import { rememberNames } from '../tournaments/formerNames.js';
import { hideName, touchPlayer } from '../tournaments/players.js';
import { refuseSameGame } from './identities.js';
import { closeRequestsAbout, openRequest } from './inbox/openRequests.js';
import { applyMerge, openRecord, planMerge } from './merges.js';

export const profileOf = (db, userId) =>
  db.selectFrom('players').selectAll().where('userId', '=', userId).executeTakeFirst();

/** Makes a profile the user's. If they have one already the two are merged, and hidden if either was. */
export async function giveProfile(tx, actor, user, player) {
  const own = await profileOf(tx, user.id);
  await rememberNames(tx, player);
  await updateRow(tx, 'players', player.id, { email: own ? null : user.email, userId: null });
  if (own) {
    if (player.hidden) await hideName(tx, own.id);
    const pair = { kind: 'player', keepId: own.id, mergeId: player.id };
    await applyMerge(tx, actor, await planMerge(tx, actor, pair));
  } else {
    await claimPlayer(tx, user.email);
    await touchPlayer(tx, player.id);
  }
  await closeRequestsAbout(tx, player.id);
}

async function claimable(tx, userId, playerId) {
  const player = await openRecord(tx, 'players', playerId);
  if (player.userId) throw conflict('already_claimed', 'This profile belongs to an account already.');
  const own = await profileOf(tx, userId);
  const obstacle = own && (await refuseSameGame(tx, own, player));
  if (obstacle) throw obstacle;
  return player;
}

/** For a caller that has checked that the actor manages the profile. */
export async function grantClaim(tx, actor, { userId, subjectId }) {
  const player = await claimable(tx, userId, subjectId);
  await giveProfile(tx, actor, await mustFind(tx, 'users', userId), player);
  const { id, organizationId } = player;
  await recordChange(tx, actor, { action: 'player.claim', subjectId: id, organizationId });
}

/** Asks whoever looks after an unclaimed profile to give it to the actor. */
export async function claimProfile(tx, actor, { playerId, note }) {
  const player = await claimable(tx, actor.userId, playerId);
  if (await canEditPlayer(tx, actor, player)) {
    await grantClaim(tx, actor, { userId: actor.userId, subjectId: player.id });
    return { id: null, waiting: false };
  }
  if (!player.organizationId && !player.registrarId) {
    throw conflict('nobody_to_ask', 'Nobody looks after this profile, so nobody can vouch for a claim.');
  }
  return openRequest(tx, actor, { kind: 'claim', subjectId: player.id, note });
}
