import { scoreOf, teamOf, teamsOf } from './sides.helper';

const IN_PLAY = new Set(['block', 'turnover', 'sub']);

export const linePrompt = (state, teamId) => `line:${state.pointNumber}:${teamId}`;

/** A scorekeeper who left a team's line out of the last point is not asked for it again. */
function teamAwaitingLine(game, state, waved) {
  const lastPoint = state.points.at(-1);
  const keepsLines = ({ id }) =>
    !lastPoint || lastPoint.events.some((event) => event.type === 'line' && event.teamId === id);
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
  return Boolean(teamOf(game, state.possession)) && (kind !== 'assist' || Boolean(state.lines[teamId]));
}

/** What the console asks for next, as `{kind, ...}`. It comes from the log, so it is the same after a restart. */
export function consoleStep({ game, state, assigned, awaitsConfirmation }, { task, waved }) {
  const final = state.status === 'final';
  if (awaitsConfirmation) return { kind: 'win' };
  if (assigned && state.needsReview && (final || !waved.includes('review'))) return { kind: 'review' };
  if (final) return { kind: 'final' };
  if (!game.teamA || !game.teamB) return { kind: 'teamsUnknown' };
  if (!assigned) return { kind: 'notAssigned' };
  if (task && stillApplies(task, game, state)) return task;
  if (!teamOf(game, state.possession)) return { kind: 'pregame' };
  if (state.pointEvents.some((event) => IN_PLAY.has(event.type))) return { kind: 'play' };
  if (hasJustReachedHalf(game, state) && !waved.includes('half')) return { kind: 'half' };

  const team = teamAwaitingLine(game, state, waved);
  return team ? { kind: 'line', teamId: team.id } : { kind: 'play' };
}
