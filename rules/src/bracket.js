// A side of a slot is `{teamId, bye}`: a known team, nobody at all (a bye), or not known yet.
const UNKNOWN = Object.freeze({ teamId: null, bye: false });
const NOBODY = Object.freeze({ teamId: null, bye: true });
const sideOf = (teamId) => (teamId ? { teamId, bye: false } : UNKNOWN);

const slotKey = ({ round, position }) => `R${round}-${position}`;

export const isFromSlot = (source) => source.kind === 'winner' || source.kind === 'loser';
export const sourcesOf = (slot) => [slot.sourceA, slot.sourceB];
export const feeds = (slot, later) =>
  sourcesOf(later).some((source) => isFromSlot(source) && slotKey(source) === slotKey(slot));
export const hasStarted = (game) => game != null && (game.status !== 'scheduled' || game.outcome != null);

/** Equal for two sources that would always bring the same team. */
export function sourceKey(source) {
  if (isFromSlot(source)) return `${source.kind} ${slotKey(source)}`;
  return source.kind === 'pool' ? `pool ${source.poolId} ${source.rank}` : `${source.kind} ${source.teamId}`;
}

/** "Pool A #1", "Winner R1-2", "Bye" or a team's name. */
export function describeSource(source, teamName) {
  if (source.kind === 'pool') return `${source.poolName} #${source.rank}`;
  if (isFromSlot(source)) return `${source.kind === 'winner' ? 'Winner' : 'Loser'} ${slotKey(source)}`;
  return source.kind === 'team' ? teamName : 'Bye';
}

function poolSide({ poolId, rank }, tables) {
  const table = tables.find(({ id }) => id === poolId);
  const row = table?.rows[rank - 1];
  // A team that has left the pool since the seeding leaves a bye.
  if (!row) return table?.complete ? NOBODY : UNKNOWN;
  return (table.complete || row.published) && !row.shared ? sideOf(row.teamId) : UNKNOWN;
}

function decide(game, sideA, sideB) {
  if (game?.outcome === 'forfeit' && game.winnerId == null) {
    return { winner: NOBODY, loser: NOBODY, beatenIds: [game.teamAId, game.teamBId] };
  }
  if (game?.outcome != null && game.winnerId != null) {
    const loserId = game.winnerId === game.teamAId ? game.teamBId : game.teamAId;
    return { winner: sideOf(game.winnerId), loser: sideOf(loserId), beatenIds: [loserId] };
  }
  if (!hasStarted(game) && (sideA.bye || sideB.bye)) {
    return { winner: sideA.bye ? sideB : sideA, loser: NOBODY, beatenIds: [] };
  }
  return { winner: UNKNOWN, loser: UNKNOWN, beatenIds: [] };
}

/** A started game keeps its teams, so it is flagged when another team has since earned the spot. */
function isMiscast(game, sides) {
  if (!hasStarted(game) || game.cancelled) return false;
  const playing = [game.teamAId, game.teamBId];
  return sides.some((side) => side.bye || (side.teamId !== null && !playing.includes(side.teamId)));
}

/**
 * Follows pool tables and results through a bracket. `slots` come in round order, each with its `game`
 * or null, and return with `sideA`, `sideB`, `winner`, `loser`, `beatenIds` and `flagged`.
 */
export function resolveBracket(slots, tables) {
  const resolved = new Map();
  const follow = (source) => {
    if (source.kind === 'pool') return poolSide(source, tables);
    if (isFromSlot(source)) return resolved.get(slotKey(source))?.[source.kind] ?? UNKNOWN;
    return source.kind === 'team' ? sideOf(source.teamId) : NOBODY;
  };

  for (const slot of slots) {
    const [sideA, rival] = sourcesOf(slot).map(follow);
    // Until a flagged game is settled, one team can arrive by both routes.
    const sideB = rival.teamId !== null && rival.teamId === sideA.teamId ? UNKNOWN : rival;
    resolved.set(slotKey(slot), {
      ...slot,
      sideA,
      sideB,
      ...decide(slot.game, sideA, sideB),
      flagged: isMiscast(slot.game, [sideA, sideB]),
    });
  }
  return [...resolved.values()];
}

/** The unstarted games whose teams differ from those that the results now give them. */
export function pendingMoves(resolvedSlots) {
  return resolvedSlots
    .filter(({ game }) => game && !hasStarted(game))
    .map(({ game, sideA, sideB }) => ({ game, teamAId: sideA.teamId, teamBId: sideB.teamId }))
    .filter(({ game, teamAId, teamBId }) => game.teamAId !== teamAId || game.teamBId !== teamBId);
}

/** The slots that stay when a bracket is replaced: those whose game has started, and all that fed them. */
export function playedSlots(slots) {
  const kept = [];
  for (const slot of slots.toReversed()) {
    if (hasStarted(slot.game) || kept.some((later) => feeds(slot, later))) kept.unshift(slot);
  }
  return kept;
}

/** Why hand-edited slots would not form a bracket, as an error code, or null when they do. */
export function findBracketFault(slots) {
  const keys = new Set(slots.map(slotKey));
  const used = new Set();
  for (const slot of slots) {
    for (const source of sourcesOf(slot).filter(({ kind }) => kind !== 'bye')) {
      if (isFromSlot(source) && (source.round >= slot.round || !keys.has(slotKey(source)))) {
        return 'invalid_source';
      }
      const use = source.kind === 'team' ? `${sourceKey(source)} in ${slot.round}` : sourceKey(source);
      if (used.has(use)) return 'source_taken';
      used.add(use);
    }
  }
  return null;
}
