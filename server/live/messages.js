import { pick } from 'es-toolkit';

export const stateMessage = ({ id, status, total, needsReview }) => ({
  type: 'state',
  gameId: id,
  status,
  total,
  needsReview: Boolean(needsReview),
});

export const eventMessage = (event, { total }) => ({ type: 'event', event, total });

export const scoreMessage = (game) => ({
  type: 'game',
  gameId: game.id,
  ...pick(game, ['tournamentId', 'status', 'scoreA', 'scoreB', 'outcome', 'winnerId']),
  needsReview: Boolean(game.needsReview),
  cancelled: Boolean(game.cancelled),
});

/** With no `parts`, anything may have changed. */
export const changedMessage = (tournamentId, parts) => ({ type: 'changed', tournamentId, parts });
