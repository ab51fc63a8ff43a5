import { scoreOf, teamOf, teamsOf } from './sides.helper.js';

const IN_PLAY = new Set(['block', 'turnover', 'sub']);

export const linePrompt = (state, teamId) => `line:${state.pointNumber}:${teamId}`;

export const reviewPrompt = (state) => `review:${state.overlap.fromSeq}`;

/** A scorekeeper who left a team's line out of the last point is not asked for it again. */
function teamAwaitingLine(game, state, waved) {
  // A point that was put in afterwards has no lines, which says nothing of the scorekeeper's habit.
  const lastPoint = state.points.findLast(({ goal }) => !goal.beforeEventId);
  const keepsLines = ({ id }) => !lastPoint || id in lastPoint.players;
  return teamsOf(game).find(
    (team) =>
      team.roster.length > 0 &&
      !state.lines[team.id] &&
      keepsLines(team) &&
      !waved.includes(linePrompt(state, team.id)),
  );
}

function hasJustReachedHalf(game, state) {
  const lastPoint = state.points.at(-1);
  return state.halfDue && scoreOf(game, state, lastPoint.teamId) === state.halfAt;
}

/** Another device, or the organizer, can change the game in the middle of a task. */
function stillApplies({ kind, teamId }, game, state) {
  if (teamId && !teamOf(game, teamId)) return false;
  if (kind === 'review') return state.needsReview;
  if (kind === 'half') return state.halfDue;
  if (kind === 'points') return true;
  return Boolean(teamOf(game, state.possession)) && (kind !== 'assist' || Boolean(state.lines[teamId]));
}

/** Until a game counts, its scorekeepers can mend it. */
export const canMend = ({ game, state, assigned, awaitsConfirmation }) =>
  assigned && teamsOf(game).length === 2 && (!state.closed || awaitsConfirmation);

/** What the console asks for next, as `{kind, ...}`. It comes from the log, so it is the same after a restart. */
export function consoleStep(view, { task, waved }) {
  const { game, state, assigned, awaitsConfirmation } = view;
  const final = state.status === 'final';
  const busy = canMend(view) && task && (!final || task.kind === 'points') && stillApplies(task, game, state);
  if (busy) return task;
  if (awaitsConfirmation) return { kind: 'win' };
  if (assigned && state.needsReview && (final || !waved.includes(reviewPrompt(state))))
    return { kind: 'review' };
  if (final) return { kind: 'final' };
  if (!game.teamA || !game.teamB) return { kind: 'teamsUnknown' };
  if (!assigned) return { kind: 'notAssigned' };
  if (!teamOf(game, state.possession)) return { kind: 'pregame' };
  if (state.pointEvents.some((event) => IN_PLAY.has(event.type))) return { kind: 'play' };
  if (hasJustReachedHalf(game, state) && !waved.includes('half')) return { kind: 'half' };

  const team = teamAwaitingLine(game, state, waved);
  return team ? { kind: 'line', teamId: team.id } : { kind: 'play' };
}
