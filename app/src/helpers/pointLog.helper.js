import { isCorrection } from '@ultimate-tracker/rules/events';

/** Whether the team that pulled won the point. */
export function isBreak({ firstPullTeamId, halfAfterPoint, points }, { number, teamId }) {
  if (!firstPullTeamId) return false;
  if (number - 1 === halfAfterPoint) return teamId !== firstPullTeamId;
  return teamId === (number === 1 ? firstPullTeamId : points[number - 2].teamId);
}

/** A team's holds, breaks, blocks and turnovers. Being blocked is a turnover too. */
export function teamTotals(state, teamId) {
  const won = state.points.filter((point) => point.teamId === teamId);
  const breaks = won.filter((point) => isBreak(state, point)).length;
  const count = (matches) => state.standing.filter(matches).length;
  return {
    holds: won.length - breaks,
    breaks,
    blocks: count((event) => event.type === 'block' && event.teamId === teamId),
    turnovers: count((event) =>
      event.teamId === teamId ? event.type === 'turnover' : event.type === 'block',
    ),
  };
}

/** An organizer's corrections, latest first, with those made together under their one reason. */
export function correctionsOf(log) {
  const groups = [];
  for (const event of log.filter(isCorrection)) {
    if (groups.at(-1)?.reason === event.reason) groups.at(-1).events.push(event);
    else groups.push({ id: event.id, reason: event.reason, events: [event] });
  }
  return groups.reverse();
}
