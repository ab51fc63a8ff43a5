const feedersOf = ({ sideA, sideB }, slots) =>
  [sideA.source, sideB.source]
    .filter((source) => source.kind === 'winner')
    .map(({ round, position }) => slots.find((slot) => slot.round === round && slot.position === position))
    .filter(Boolean);

/** Opening games take a row each, and every later game sits midway between the games that feed it. */
function layOutTree(place, slots) {
  const rounds = [...new Set(slots.map(({ round }) => round))];
  const nodes = [];
  const links = [];
  let rowCount = 0;

  function position(slot) {
    const feeders = feedersOf(slot, slots).map(position);
    const row = feeders.length > 0 ? (feeders[0].row + feeders.at(-1).row) / 2 : rowCount++;
    const node = { slot, row, column: rounds.indexOf(slot.round) };
    nodes.push(node);
    links.push(...feeders.map((feeder) => ({ from: feeder, to: node })));
    return node;
  }

  const feeding = new Set(slots.flatMap((slot) => feedersOf(slot, slots)));
  slots.filter((slot) => !feeding.has(slot)).forEach(position);
  nodes.sort((a, b) => a.column - b.column || a.row - b.row);
  const columns = rounds.map((round) => slots.find((slot) => slot.round === round));
  return { place, nodes, links, columns, rowCount };
}

/** One tree for each place that is played for, the title first. `columns` holds a slot of each round. */
export function layOutBracket(slots) {
  const places = [...new Set(slots.map(({ place }) => place))].sort((a, b) => a - b);
  return places.map((place) =>
    layOutTree(
      place,
      slots.filter((slot) => slot.place === place),
    ),
  );
}
