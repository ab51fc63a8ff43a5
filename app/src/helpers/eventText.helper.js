import { playersById, teamOf } from './sides.helper';

/** For each type of event, the ending of its key under `game.event`, where the wording depends on its fields. */
const VARIANTS = {
  goal: ({ scorerId, assistId }) => (assistId ? 'goalAssisted' : scorerId ? 'goalBy' : 'goal'),
  amend: ({ assistId }) => (assistId ? 'amendAssisted' : 'amend'),
  block: ({ playerIds }) => (playerIds?.length ? 'blockBy' : 'block'),
  turnover: ({ teamId }) => (teamId ? 'turnoverBy' : 'turnover'),
  timeout: ({ teamId }) => (teamId ? 'timeoutBy' : 'timeout'),
  forfeit: ({ teamId }) => (teamId ? 'forfeitBy' : 'forfeit'),
  result: ({ scoreA }) => (scoreA == null ? 'resultWinner' : 'result'),
};

/** Makes `describe(event)`, one line in the user's language. With the `log`, an undo says what it voids. */
export function eventDescriber({ game, log = [], t }) {
  const players = playersById(game);
  const nameOf = (playerId) => players.get(playerId)?.name ?? t('game.unknownPlayer');

  return function describe(event) {
    const target = event.type === 'undo' && log.find(({ id }) => id === event.targetEventId);
    if (target) return t('game.event.undoOf', { event: describe(target) });

    const names = (event.playerIds ?? []).map(nameOf);
    return t(`game.event.${VARIANTS[event.type]?.(event) ?? event.type}`, {
      team: teamOf(game, event.teamId)?.name ?? t('game.otherTeam'),
      scorer: nameOf(event.scorerId),
      thrower: nameOf(event.assistId),
      players: names.join(', '),
      leaving: names[0],
      joining: names[1],
      scoreA: event.scoreA,
      scoreB: event.scoreB,
    });
  };
}
