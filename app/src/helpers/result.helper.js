import { opponentOf } from '@ultimate-tracker/rules/play';
import { teamOf } from './sides.helper';

/** How a game ended, or would if it ended now, in one line. */
export function resultText(game, { cancelled, outcome, winnerId, scoreA, scoreB }, t) {
  const nameOf = (teamId) => teamOf(game, teamId)?.name;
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
