import { amended } from '@ultimate-tracker/rules/standing';
import { playersById, teamOf } from './sides.helper';

/** For each type of event, the ending of its key under `game.event`, where the wording depends on its fields. */
const VARIANTS = {
  goal: ({ scorerId, assistId }) => (assistId ? 'goalAssisted' : scorerId ? 'goalBy' : 'goal'),
  block: ({ playerIds }) => (playerIds?.length ? 'blockBy' : 'block'),
  turnover: ({ teamId }) => (teamId ? 'turnoverBy' : 'turnover'),
  timeout: ({ teamId }) => (teamId ? 'timeoutBy' : 'timeout'),
  forfeit: ({ teamId }) => (teamId ? 'forfeitBy' : 'forfeit'),
  result: ({ scoreA }) => (scoreA == null ? 'resultWinner' : 'result'),
};

/** Makes `describe(event)`, one line in the user's language. With the `log`, a mend says what it changes. */
export function eventDescriber({ game, log = [], t }) {
  const players = playersById(game);
  const nameOf = (playerId) => players.get(playerId)?.name ?? t('game.unknownPlayer');
  const targetOf = (event) => event.targetEventId && log.find(({ id }) => id === event.targetEventId);

  return function describe(event) {
    const target = targetOf(event);
    if (target && event.type === 'amend')
      return t('game.event.amendOf', { event: describe(amended(target, event)) });
    // A redo names an undo, and is told by what that undo took back.
    const restored = target && (event.type === 'redo' || target.type === 'redo') && targetOf(target);
    if (restored?.type === 'undo') return describe(restored);
    if (restored) return t('game.event.redoOf', { event: describe(restored) });
    if (target) return t('game.event.undoOf', { event: describe(target) });

    const names = (event.playerIds ?? []).map(nameOf);
    return t(`game.event.${VARIANTS[event.type]?.(event) ?? event.type}`, {
      team: teamOf(game, event.teamId)?.name ?? t('game.otherTeam'),
      scorer: nameOf(event.scorerId),
      thrower: nameOf(event.assistId),
      players: names.join(', '),
      leaving: names[0],
      joining: names[1],
      player: event.name ?? nameOf(event.playerId),
      cap: event.pointCap,
      scoreA: event.scoreA,
      scoreB: event.scoreB,
    });
  };
}
