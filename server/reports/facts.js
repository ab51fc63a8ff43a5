import { setImmediate } from 'node:timers/promises';
import { awardsOf } from '../competition/awards.js';
import { gamesOf } from '../competition/dashboard.js';
import { divisionsOf } from '../competition/divisions.js';
import { placingsOf } from '../competition/placings.js';
import { resolvedSlots } from '../competition/slots.js';
import { divisionTables } from '../competition/tables.js';
import { spiritRankingOf } from '../spirit/ranking.js';

/** Adds each game's pool name or bracket slot, and whether its result is still `awaited`. */
function placeGames(games, pools, slots) {
  const poolNames = new Map(pools.map(({ id, name }) => [id, name]));
  const slotByGame = new Map(slots.map((slot) => [slot.gameId, slot]));
  return games.map((game) => {
    const slot = slotByGame.get(game.id);
    const walkover = game.status === 'scheduled' && (slot?.sideA.bye || slot?.sideB.bye);
    const awaited = game.outcome === null && !game.cancelled && !walkover;
    return { ...game, slot, poolName: poolNames.get(game.poolId), awaited };
  });
}

async function divisionFacts(db, { id, name }, games) {
  const pools = await divisionTables(db, id);
  return {
    name,
    pools,
    games: placeGames(
      games.filter(({ divisionId }) => divisionId === id),
      pools,
      await resolvedSlots(db, id),
    ),
    placings: await placingsOf(db, id),
    spirit: await spiritRankingOf(db, id),
    teams: [],
    players: [],
  };
}

/** Everything that a final report says, all of it public. */
export async function reportFacts(db, tournament) {
  const games = await gamesOf(db, tournament.id);
  const divisions = [];
  for (const division of await divisionsOf(db, tournament.id)) {
    // SQLite never yields by itself, so let waiting uploads in between divisions.
    await setImmediate();
    divisions.push(await divisionFacts(db, division, games));
  }
  return { tournament, divisions, awards: await awardsOf(db, tournament.id) };
}
