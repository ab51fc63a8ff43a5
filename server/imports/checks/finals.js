import { memoize } from 'es-toolkit';
import { choicesOf } from '../doubts.js';
import { groupBy } from '../plan/collections.js';
import { setPlace } from '../plan/placings.js';
import { rowKey } from '../skips.js';
import { describeGame } from '../values/results.js';
import { placeAtStake } from '../values/rounds.js';

const LOWER_BRACKET = /\d{2}|[2-9] ?[-–]|consol|lower|bottom|plate|trost|relegation/i;

/** The games that decide a place, by that place. A pool called "Final" is one only if it has a single game. */
function decidingGames({ games, pools }, stakeOf) {
  const poolNames = new Map([...pools.values()].map(({ row }) => [row.id, row.name]));
  const inPool = groupBy(games, ({ row }) => row.poolId);
  const stakeIn = ({ row: { label, poolId } }) => {
    const pool = poolNames.get(poolId) ?? '';
    const stake = label
      ? stakeOf(label)
      : pool.length > 1 && inPool.get(poolId).length === 1 && stakeOf(pool);
    return (stake === 1 && label && LOWER_BRACKET.test(pool) ? null : stake) || null;
  };
  const deciding = groupBy(
    games.filter(({ row }) => row.winnerId),
    stakeIn,
  );
  deciding.delete(null);
  return deciding;
}

function theOneThatCounts({ draft }, games) {
  const listed = games.filter(({ record }) => record);
  if (games.length === 1) return games[0];
  if (!games.some(({ isChanged }) => isChanged)) return undefined;
  const chosen = draft.doubts.decide({
    key: `finals:${rowKey(listed[0].record)}`,
    kind: 'finals',
    name: listed[0].record.round || listed[0].record.pool,
    at: listed.map(({ record }) => record),
    choices: [
      ...listed.map(({ record }) => ({ value: rowKey(record), name: describeGame(record) })),
      { value: 'none' },
    ],
    usual: 'none',
  });
  return listed.find(({ record }) => rowKey(record) === chosen);
}

/** Whether the final overrules a champion that did not win it. */
function finalOverrules({ draft }, game, champion, [winner, loser]) {
  const at = [champion.placedBy, game.record].filter(Boolean);
  if (!champion.placedBy && !game.isChanged) return false;
  const chosen = draft.doubts.decide({
    key: `final:${rowKey(at[0])}`,
    kind: 'final',
    name: champion.row.name,
    detail: game.record ? describeGame(game.record) : `${winner.row.name} W–L ${loser.row.name}`,
    at,
    choices: choicesOf('places', 'final'),
    usual: null,
  });
  return chosen === 'final';
}

function settlePlace(plan, division, place, game) {
  const { teamAId, teamBId, winnerId } = game.row;
  const entries = [...division.entries.values()];
  const sides = [winnerId, winnerId === teamAId ? teamBId : teamAId].map((id) =>
    entries.find(({ row }) => row.teamId === id),
  );
  if (!sides.every(Boolean)) return;
  const holders = entries.filter(({ row }) => row.place === place || row.place === place + 1);
  const isOutOfPlace = (entry) =>
    entry.row.place !== null && entry.row.place !== place + sides.indexOf(entry);
  const others = holders.filter((entry) => !sides.includes(entry));
  const champion = place === 1 && sides[0].row.place !== 1 && holders.find(({ row }) => row.place === 1);

  if (champion && !finalOverrules(plan, game, champion, sides)) return;
  // Published places stand, and a game fills only what they leave open.
  if (!champion && (!game.isChanged || others.length > 0 || sides.some(isOutOfPlace))) return;
  for (const entry of others) setPlace(plan, division, entry, null);
  sides.forEach((entry, index) => {
    setPlace(plan, division, entry, place + index, game.record);
    entry.source = game.record ?? entry.source;
  });
}

/** A final gives its two teams their places, as does a game for third or fifth. A champion must have won it. */
export function settleFinals(plan, divisions) {
  const stakeOf = memoize(placeAtStake);
  for (const division of divisions) {
    for (const [place, games] of decidingGames(division, stakeOf)) {
      const game = theOneThatCounts(plan, games);
      if (game) settlePlace(plan, division, place, game);
    }
  }
}
