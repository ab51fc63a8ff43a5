import { isCorrection } from './events.js';
import { checkLine, lineAfterSub } from './lines.js';
import { compareEvents } from './order.js';
import { replay } from './replay.js';

function lineRefusal(playerIds, roster, game) {
  const genders = playerIds.map((playerId) => roster.get(playerId));
  return checkLine(genders, game).refusal;
}

function subRefusal(event, roster, { game, known }) {
  const before = [...known.values()].filter((other) => compareEvents(other, event) < 0).sort(compareEvents);
  const line = replay(before, game).lines[event.teamId];
  // With no line on record, or another device's, there is nothing sure to check against.
  if (!line?.includes(event.playerIds[0])) return null;
  return lineRefusal(lineAfterSub(line, event.playerIds), roster, game);
}

function playersRefusal(event, teamId, context) {
  const playerIds = [...(event.playerIds ?? []), event.scorerId, event.assistId].filter(Boolean);
  if (playerIds.length === 0) return null;
  const roster = context.rosters.get(teamId);
  if (new Set(playerIds).size < playerIds.length) return 'repeated_player';
  if (!playerIds.every((playerId) => roster?.has(playerId))) return 'not_on_roster';
  if (event.type === 'line') return lineRefusal(playerIds, roster, context.game);
  return event.type === 'sub' ? subRefusal(event, roster, context) : null;
}

function targetRefusal(event, context) {
  const target = context.known.get(event.targetEventId);
  if (!target) return 'unknown_target';
  if (event.type === 'amend') {
    return target.type === 'goal' ? playersRefusal(event, target.teamId, context) : 'unknown_target';
  }
  if (target.type === 'undo') return 'undo_of_undo';
  return isCorrection(target) && !isCorrection(event) ? 'organizer_only' : null;
}

function resultRefusal({ scoreA, scoreB, teamId }) {
  const hasScore = scoreA != null && scoreB != null;
  const hasOnlyWinner = scoreA == null && scoreB == null && Boolean(teamId);
  return hasScore || hasOnlyWinner ? null : 'incomplete_result';
}

/**
 * Why a well-formed event cannot join a game's log, as a code, or null when it can.
 * `known` maps ids to the events so far; `rosters` maps a team id to a map of player id to gender.
 */
export function refusalOf(event, context) {
  const { teamAId, teamBId } = context.game;
  if (event.type === 'undo' || event.type === 'amend') return targetRefusal(event, context);
  if (event.type === 'cancel') return null;
  if (!teamAId || !teamBId) return 'teams_unknown';
  if (event.teamId && event.teamId !== teamAId && event.teamId !== teamBId) return 'wrong_team';
  if (event.type === 'result') return resultRefusal(event);
  return playersRefusal(event, event.teamId, context);
}

/** A bracket game cannot end level. */
export const lacksWinner = (state, game) =>
  game.stage === 'bracket' && state.outcome === 'played' && state.winnerId === null;
