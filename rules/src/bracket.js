export const slotKey = ({ round, position }) => `R${round}-${position}`;

export const isFromSlot = (source) => source.kind === 'winner' || source.kind === 'loser';
export const sourcesOf = (slot) => [slot.sourceA, slot.sourceB];
export const feeds = (slot, later) =>
  sourcesOf(later).some((source) => isFromSlot(source) && slotKey(source) === slotKey(slot));
export const hasStarted = (game) => game != null && (game.status !== 'scheduled' || game.outcome != null);
/** Started and not cancelled, so that it holds its teams. */
export const isPlayed = (game) => hasStarted(game) && !game.cancelled;
export const isFinal = ({ place, loserPlace }) => place === 1 && loserPlace === 2;

/** The teams in a resolved slot: those that play its game, or else those that are due to. */
export const teamsSeatedIn = ({ game, sideA, sideB }) =>
  (isPlayed(game) ? [game.teamAId, game.teamBId] : [sideA.teamId, sideB.teamId]).filter(Boolean);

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

/** The slots that pass a test and all that feed them, in round order. */
export function withFeeders(slots, test) {
  const found = [];
  for (const slot of slots.toReversed()) {
    if (test(slot) || found.some((later) => feeds(slot, later))) found.unshift(slot);
  }
  return found;
}

/** The slots that stay when a bracket is replaced: those whose game was played, and all that fed them. */
export const playedSlots = (slots) => withFeeders(slots, ({ game }) => isPlayed(game));

export const hasFedAGame = (poolId, slots) =>
  playedSlots(slots)
    .flatMap(sourcesOf)
    .some((source) => source.poolId === poolId);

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
