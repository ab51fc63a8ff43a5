import { isCorrection, isVoiding, MAX_REVIEWS, playersNamedBy } from './events.js';
import { checkLine, lineAfterSub } from './lines.js';
import { mergeLogs } from './order.js';
import { playThrough } from './play.js';
import { AMENDABLE, amended, readLog } from './standing.js';

// Checking a substitution replays the log, which a batch of them must not do to one of any length.
const LONGEST_REAL_GAME = 1000;
const PLAYERS_NAMED = { block: [0, 1], sub: [2] };

function lineRefusal(playerIds, teamId, { game, rosters }) {
  const genders = playerIds.map((playerId) => rosters.get(teamId)?.get(playerId));
  return checkLine(genders, game).refusal;
}

function subRefusal(event, context) {
  if (context.known.size > LONGEST_REAL_GAME) return null;
  const { standing } = readLog(mergeLogs(context.known.values(), [event]));
  const place = standing.findIndex(({ id }) => id === event.id);
  const line = playThrough(standing.slice(0, Math.max(place, 0)), context.game).lines[event.teamId];
  // With no line on record, or another device's, there is nothing sure to check against.
  if (!line?.includes(event.playerIds[0])) return null;
  return lineRefusal(lineAfterSub(line, event.playerIds), event.teamId, context);
}

/** Someone who is not on the roster is no reason to refuse: the event counts, and their credit waits. */
function playRefusal(event, context) {
  const { teamAId, teamBId } = context.game;
  if (!teamAId || !teamBId) return 'teams_unknown';
  if (event.teamId && event.teamId !== teamAId && event.teamId !== teamBId) return 'wrong_team';
  const playerIds = playersNamedBy(event);
  if (new Set(playerIds).size < playerIds.length) return 'repeated_player';
  if (event.type === 'line') return lineRefusal(playerIds, event.teamId, context);
  return event.type === 'sub' ? subRefusal(event, context) : null;
}

function amendRefusal(event, target, context) {
  if (!AMENDABLE[target.type]) return 'unknown_target';
  const wanted = amended(target, event);
  const fits = PLAYERS_NAMED[target.type]?.includes(wanted.playerIds.length) ?? true;
  return fits && wanted.teamId ? playRefusal(wanted, context) : 'incomplete_amendment';
}

/** An organizer's word on an event stands until an organizer changes it. */
function overrulesOrganizer(event, target, { known }) {
  if (isCorrection(event)) return false;
  if (isCorrection(target)) return true;
  const isOrganizersAmendment = (other) =>
    other.type === 'amend' && other.targetEventId === target.id && isCorrection(other);
  return event.type === 'amend' && [...known.values()].some(isOrganizersAmendment);
}

function targetRefusal(event, context) {
  const target = context.known.get(event.targetEventId);
  if (!target || (event.type === 'redo' && target.type !== 'undo')) return 'unknown_target';
  if (event.type === 'undo' && target.type === 'undo') return 'undo_of_undo';
  if (overrulesOrganizer(event, target, context)) return 'organizer_only';
  return event.type === 'amend' ? amendRefusal(event, target, context) : null;
}

function resultRefusal({ scoreA, scoreB, teamId }) {
  const hasScore = scoreA != null && scoreB != null;
  const hasOnlyWinner = scoreA == null && scoreB == null && Boolean(teamId);
  return hasScore || hasOnlyWinner ? null : 'incomplete_result';
}

function rosterRefusal(listings, { rosters }) {
  if (!listings.every(({ teamId, playerId }) => rosters.get(teamId)?.has(playerId))) return 'not_on_roster';
  return new Set(listings.map(({ playerId }) => playerId)).size < listings.length ? 'repeated_player' : null;
}

const OWN_CHECKS = {
  review: (event, { known }) =>
    [...known.values()].filter(({ type }) => type === 'review').length >= MAX_REVIEWS
      ? 'too_many_reviews'
      : null,
  result: resultRefusal,
  boxScore: (event, context) => rosterRefusal(event.lines, context),
  link: (event, context) => rosterRefusal([event], context),
  player: ({ name, number }) => (name || number != null ? null : 'nameless_player'),
};

/**
 * Why a well-formed event cannot join a game's log, as a code, or null when it can.
 * `known` maps ids to the events so far, and `arriving` holds the ids of its own batch.
 * `rosters` maps a team id to a map of player id to gender.
 */
export function refusalOf(event, context) {
  if (isVoiding(event) || event.type === 'amend') return targetRefusal(event, context);
  if (event.type === 'cancel') return null;
  const { id, beforeEventId } = event;
  const isPlaced =
    context.known.has(beforeEventId) || (context.arriving.has(beforeEventId) && beforeEventId !== id);
  if (beforeEventId && !isPlaced) return 'unknown_target';
  return playRefusal(event, context) ?? OWN_CHECKS[event.type]?.(event, context) ?? null;
}

/** A bracket game cannot end level. */
export const lacksWinner = (state, game) =>
  state.undecided || (game.stage === 'bracket' && state.outcome === 'played' && state.winnerId === null);
