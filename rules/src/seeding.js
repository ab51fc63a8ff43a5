export const BYE = Object.freeze({ kind: 'bye' });

const treeSize = (teamCount) => 2 ** Math.ceil(Math.log2(teamCount));

/** Seeds from the top of a tree to its bottom: 1, 8, 4, 5, 2, 7, 3, 6. */
function seedOrder(size) {
  return size === 1 ? [1] : seedOrder(size / 2).flatMap((seed) => [seed, size + 1 - seed]);
}

/**
 * Seeds pool winners first, then the runners-up, and so on. Within each rank the pools take the
 * turn that keeps teams of one pool apart for longest. `pools` are `{id, size}`.
 */
export function seedsFromPools(pools, advancePerPool = Infinity) {
  const advancing = (pool) => Math.min(pool.size, advancePerPool);
  const teamCount = pools.reduce((total, pool) => total + advancing(pool), 0);
  if (teamCount === 0) return [];
  const order = seedOrder(treeSize(teamCount));
  // Two lines of a tree meet in the round given by the highest bit in which their numbers differ.
  const meetingRound = (a, b) => 32 - Math.clz32(order.indexOf(a + 1) ^ order.indexOf(b + 1));

  const seeds = [];
  const rematchCost = (tier) =>
    tier
      .flatMap((source, offset) =>
        seeds.map((seeded, index) =>
          seeded.poolId === source.poolId ? teamCount ** -meetingRound(index, seeds.length + offset) : 0,
        ),
      )
      .reduce((total, cost) => total + cost, 0);

  for (let rank = 1; seeds.length < teamCount; rank += 1) {
    const tier = pools
      .filter((pool) => advancing(pool) >= rank)
      .map((pool) => ({ kind: 'pool', poolId: pool.id, rank }));
    const turns = tier.map((_, cut) => [...tier.slice(cut), ...tier.slice(0, cut)]);
    seeds.push(...turns.reduce((best, turn) => (rematchCost(turn) < rematchCost(best) ? turn : best)));
  }
  return seeds;
}

/**
 * The slots of a knockout between `seeds`, best first, with byes for the top ones.
 * A slot's `place` is the best place at stake, and `loserPlace` the best left to its loser.
 * `placement` is 'none', 'third' (a third-place game) or 'all' (every place is played out).
 */
export function planBracket(seeds, { placement = 'none', firstRound = 1 } = {}) {
  const slots = [];
  const slotsInRound = new Map();

  function addRound(sources, place, round) {
    if (sources.length < 2) return;
    const size = treeSize(sources.length);
    const loserPlace = place + size / 2;
    const winners = [];
    const losers = [];
    for (const seed of seedOrder(size / 2)) {
      const position = (slotsInRound.get(round) ?? 0) + 1;
      slotsInRound.set(round, position);
      const opponent = sources[size - seed];
      slots.push({
        round,
        position,
        place,
        loserPlace,
        sourceA: sources[seed - 1],
        sourceB: opponent ?? BYE,
      });
      winners[seed - 1] = { kind: 'winner', round, position };
      // The loser takes over the weaker seed of the pair.
      if (opponent) losers[size / 2 - seed] = { kind: 'loser', round, position };
    }
    addRound(winners, place, round + 1);
    if (placement === 'all' || (placement === 'third' && loserPlace === 3)) {
      addRound(losers, loserPlace, round + 1);
    }
  }

  addRound(seeds, 1, firstRound);
  return slots.sort((a, b) => a.round - b.round || a.position - b.position);
}
