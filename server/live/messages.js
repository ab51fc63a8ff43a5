export const stateMessage = ({ id, status, total, needsReview }) => ({
  type: 'state',
  gameId: id,
  status,
  total,
  needsReview: Boolean(needsReview),
});

export const eventMessage = (event, { total }) => ({ type: 'event', event, total });

export const scoreMessage = ({ id, tournamentId, status, scoreA, scoreB, needsReview }) => ({
  type: 'game',
  tournamentId,
  gameId: id,
  status,
  scoreA,
  scoreB,
  needsReview: Boolean(needsReview),
});

export const changedMessage = (tournamentId) => ({ type: 'changed', tournamentId });
