import { isCorrection } from '@ultimate-tracker/rules/events';

/** Whether the team that pulled won the point. */
export const isBreak = ({ offenceId, teamId }) => Boolean(offenceId) && offenceId !== teamId;

/** A team's holds, breaks, blocks and turnovers. Being blocked is a turnover too. */
export function teamTotals(state, teamId) {
  const won = state.points.filter((point) => point.teamId === teamId);
  const breaks = won.filter(isBreak).length;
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

/** An organizer's corrections, latest first, with those made together as one. */
export function correctionsOf(log) {
  const groups = [];
  for (const event of log.filter(isCorrection)) {
    const { id, createdAt } = event;
    if (groups.at(-1)?.createdAt === createdAt) groups.at(-1).events.push(event);
    else groups.push({ id, createdAt, events: [event] });
  }
  return groups.reverse();
}
