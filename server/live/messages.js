import { publish } from '../storage/store.js';
import { accessChannel, gameChannel, tournamentChannel } from './hub.js';

export const stateMessage = ({ id, status, total, needsReview }) => ({
  type: 'state',
  gameId: id,
  status,
  total,
  needsReview: Boolean(needsReview),
});

export const changedMessage = (tournamentId) => ({ type: 'changed', tournamentId });

/** Tells a tournament's followers to read it again. */
export const announceChange = (tx, tournamentId) =>
  publish(tx, tournamentChannel(tournamentId), changedMessage(tournamentId));

export const announceAccessChange = (tx, tournamentId) => publish(tx, accessChannel(tournamentId), null);

export function announceEvents(tx, game, events) {
  const eventMessages = events.map((event) => ({ type: 'event', event, total: game.total }));
  publish(tx, gameChannel(game.id), ...eventMessages, stateMessage(game));
}

export function announceScore(tx, { id, tournamentId, status, scoreA, scoreB, needsReview }) {
  const message = {
    type: 'game',
    tournamentId,
    gameId: id,
    status,
    scoreA,
    scoreB,
    needsReview: Boolean(needsReview),
  };
  publish(tx, tournamentChannel(tournamentId), message);
}
