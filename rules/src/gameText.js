import { opponentOf } from './play.js';

/** The tag that a game carries in a list; a game still to be played has none. */
export function gameState({ status, cancelled, needsReview, outcome, walkover }) {
  if (walkover) return { tone: 'neutral', label: 'tournament.walkover' };
  if (cancelled) return { tone: 'neutral', label: 'enums.gameStatus.cancelled' };
  if (needsReview) return { tone: 'warning', label: 'enums.gameStatus.needsReview' };
  if (outcome === 'forfeit') return { tone: 'neutral', label: 'enums.gameStatus.forfeit' };
  if (status === 'live') return { tone: 'live', label: 'enums.gameStatus.live' };
  if (status === 'final') return { tone: 'neutral', label: 'enums.gameStatus.final' };
  return null;
}

export function scoreText(game, side, t) {
  if (game.status === 'scheduled' || game.cancelled) return '';
  if (game.outcome !== 'forfeit') return String(game[`score${side}`] ?? '–');
  return t(game.winnerId === game[`team${side}Id`] ? 'gameCard.won' : 'gameCard.lost');
}

/** "3" reads as "Field 3"; a field with a real name keeps it. */
export const describeField = (field, t) =>
  /^\w{1,2}$/.test(field ?? '') ? t('gameCard.field', { field }) : field;

/** Where a team not yet known will come from, such as "Winner R1-2" or "Pool A #1". */
export function describeSource(source, t) {
  const [, kind, slot] = /^(Winner|Loser) (.+)$/.exec(source ?? '') ?? [];
  if (kind) return t(kind === 'Winner' ? 'gameCard.winnerOf' : 'gameCard.loserOf', { slot });
  if (source === 'Bye') return t('tournament.source.bye');
  return source ?? t('gameCard.undecided');
}

/** How a game ended, or would if it ended now, in one line. */
export function resultText(game, { cancelled, outcome, winnerId, scoreA, scoreB }, t) {
  const nameOf = (teamId) => (teamId === game.teamAId ? game.teamA : game.teamB)?.name;
  if (cancelled) return t('game.result.cancelled');
  if (outcome === 'unscored') return t('game.result.unscored', { team: nameOf(winnerId) });
  if (outcome === 'forfeit') {
    if (!winnerId) return t('game.result.doubleForfeit');
    return t('game.result.forfeit', { team: nameOf(winnerId), other: nameOf(opponentOf(game, winnerId)) });
  }
  const score = { high: Math.max(scoreA, scoreB), low: Math.min(scoreA, scoreB) };
  if (scoreA === scoreB) return t('game.result.draw', score);
  return t('game.result.win', { team: nameOf(scoreA > scoreB ? game.teamAId : game.teamBId), ...score });
}
