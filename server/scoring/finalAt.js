/**
 * When a game first became final, which starts its 24 hours for spirit. `before` is the game as stored.
 * A cancellation, or a forfeit that is later lifted, leaves no such moment: the game is still to be played.
 */
export function finalAtOf(state, before, now) {
  if (state.cancelled) return null;
  const forfeitLifted = before.outcome === 'forfeit' && state.outcome !== 'forfeit';
  const earlier = forfeitLifted ? null : before.finalAt;
  return earlier ?? (state.status === 'final' ? now : null);
}
