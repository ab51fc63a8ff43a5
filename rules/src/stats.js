function teamSheet(teamId) {
  const lines = new Map();
  function addLine(playerId) {
    const line = { teamId, playerId, goals: 0, assists: 0, blocks: 0, played: 0, assistsTo: {} };
    lines.set(playerId, line);
    return line;
  }
  return { lines, lineOf: (playerId) => lines.get(playerId) ?? addLine(playerId) };
}

const CREDITS = {
  line({ playerIds }, lineOf) {
    for (const playerId of playerIds) lineOf(playerId).played = 1;
  },
  sub({ playerIds }, lineOf) {
    lineOf(playerIds[1]).played = 1;
  },
  block({ playerIds }, lineOf) {
    if (playerIds?.[0]) lineOf(playerIds[0]).blocks += 1;
  },
  goal({ scorerId, assistId }, lineOf) {
    if (scorerId) lineOf(scorerId).goals += 1;
    if (!assistId) return;
    const thrower = lineOf(assistId);
    thrower.assists += 1;
    if (scorerId) thrower.assistsTo[scorerId] = (thrower.assistsTo[scorerId] ?? 0) + 1;
  },
};

/**
 * Each player's line in a replayed game: `{teamId, playerId, goals, assists, blocks, played, assistsTo}`.
 * `played` is 1 for anyone on a line or brought on; `assistsTo` counts assists by scorer.
 */
export function playerLines(state) {
  if (state.cancelled || state.outcome === 'forfeit') return [];

  const teams = new Map();
  for (const event of state.standing) {
    const credit = CREDITS[event.type];
    if (!credit) continue;
    if (!teams.has(event.teamId)) teams.set(event.teamId, teamSheet(event.teamId));
    credit(event, teams.get(event.teamId).lineOf);
  }
  return [...teams.values()].flatMap(({ lines }) => [...lines.values()]);
}
