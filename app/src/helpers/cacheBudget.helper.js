/** Serializes the most recently fetched queries that fit in `budget` characters. */
export function serializeWithin(budget, persisted) {
  const withQueries = (queries) => JSON.stringify({ ...persisted, clientState: { mutations: [], queries } });
  const newestFirst = [...persisted.clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  let room = budget - withQueries([]).length;
  const kept = [];
  for (const { queryKey, queryHash, state } of newestFirst) {
    // A reply stays usable after a failed refresh, which is the normal case with no signal.
    const query = {
      queryKey,
      queryHash,
      state: { ...state, status: 'success', error: null, fetchFailureReason: null },
    };
    const size = JSON.stringify(query).length + 1;
    if (size > room) continue;
    room -= size;
    kept.push(query);
  }
  return withQueries(kept);
}
