import { visibleGame, visibleTournament } from '../access/rights.js';
import { userIdOfToken } from '../accounts/sessions.js';
import { Refusal } from '../http/errors.js';
import { createSharedWork } from '../http/sharedWork.js';
import { channelOf } from './channels.js';
import { changedMessage, stateMessage } from './messages.js';

const CACHE_BYTES = 2 * 1024 * 1024;

async function look(db, actor, { gameId, tournamentId }) {
  if (!gameId) {
    await visibleTournament(db, actor, tournamentId);
    return { tournamentId, greeting: changedMessage(tournamentId) };
  }
  const game = await visibleGame(db, actor, gameId);
  return { tournamentId: game.tournamentId, greeting: stateMessage(game) };
}

/** Gives `greet(subscription)`, which refuses what may not be seen and otherwise has `{tournamentId, greeting}`. */
export function createGreeter({ db, clock, revisions }) {
  const share = createSharedWork({ turn: async () => {}, maxBytes: CACHE_BYTES, sizeOf: () => 0 });

  function lookAsAnyone(topic) {
    const channel = channelOf(topic);
    const compute = () => look(db, { userId: null }, topic);
    return share(channel, { revisionNow: () => revisions.of(channel), compute });
  }

  async function lookAsFollower({ token, ...topic }) {
    try {
      return await lookAsAnyone(topic);
    } catch (error) {
      if (!token || !(error instanceof Refusal)) throw error;
      return look(db, { userId: await userIdOfToken(db, token, clock().toISOString()) }, topic);
    }
  }

  return async function greet(subscription) {
    const [revision, { tournamentId, greeting }] = await Promise.all([
      revisions.of(),
      lookAsFollower(subscription),
    ]);
    return { tournamentId, greeting: subscription.gameId ? greeting : { ...greeting, revision } };
  };
}
