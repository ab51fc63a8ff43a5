/**
 * Each player's line in a replayed game: `{teamId, playerId, goals, assists, blocks, played, assistsTo}`.
 * `played` is 1 for anyone on a line or brought on; `assistsTo` counts assists by scorer.
 */
export function playerLines(state) {
  if (state.cancelled || state.outcome === 'forfeit') return [];

  const teams = new Map();
  function lineOf(teamId, playerId) {
    if (!teams.has(teamId)) teams.set(teamId, new Map());
    const lines = teams.get(teamId);
    if (!lines.has(playerId)) {
      lines.set(playerId, { teamId, playerId, goals: 0, assists: 0, blocks: 0, played: 0, assistsTo: {} });
    }
    return lines.get(playerId);
  }

  for (const { type, teamId, playerIds, scorerId, assistId } of state.standing) {
    if (type === 'line') for (const playerId of playerIds) lineOf(teamId, playerId).played = 1;
    if (type === 'sub') lineOf(teamId, playerIds[1]).played = 1;
    if (type === 'block' && playerIds?.[0]) lineOf(teamId, playerIds[0]).blocks += 1;
    if (type !== 'goal') continue;
    if (scorerId) lineOf(teamId, scorerId).goals += 1;
    if (!assistId) continue;
    const thrower = lineOf(teamId, assistId);
    thrower.assists += 1;
    if (scorerId) thrower.assistsTo[scorerId] = (thrower.assistsTo[scorerId] ?? 0) + 1;
  }
  return [...teams.values()].flatMap((lines) => [...lines.values()]);
}
