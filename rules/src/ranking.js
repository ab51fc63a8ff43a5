/** Splits items into groups of equal measure, highest first. Each group keeps the given order. */
export function groupByMeasure(items, measure) {
  const groups = new Map();
  for (const item of items) {
    const value = measure(item);
    if (groups.has(value)) groups.get(value).push(item);
    else groups.set(value, [item]);
  }
  return [...groups].sort(([a], [b]) => b - a).map(([, group]) => group);
}

/**
 * Numbers groups of level teams, best group first, around the ranks that someone has published.
 * Teams that share a rank use up the ranks after it: two thirds leave no fourth.
 * Returns a Map of team id to rank, the published ones included.
 */
export function rankAround(groups, published = new Map()) {
  const ranks = new Map(published);
  const taken = new Set();
  const takeFrom = (rank) => {
    let free = rank;
    while (taken.has(free)) free += 1;
    taken.add(free);
    return free;
  };
  for (const rank of published.values()) takeFrom(rank);

  let next = 1;
  for (const group of groups) {
    let groupRank = null;
    for (const teamId of group.filter((id) => !published.has(id))) {
      next = takeFrom(next);
      groupRank ??= next;
      ranks.set(teamId, groupRank);
    }
  }
  return ranks;
}

/** Returns a test of whether more than one of these ranks has a given value. */
export function sharedAmong(ranks) {
  const seen = new Set();
  const shared = new Set();
  for (const rank of ranks) (seen.has(rank) ? shared : seen).add(rank);
  return (rank) => rank != null && shared.has(rank);
}
