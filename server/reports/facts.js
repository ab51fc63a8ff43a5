import { setImmediate } from 'node:timers/promises';
import { awardsOf } from '../competition/awards.js';
import { gamesOf } from '../competition/dashboard.js';
import { divisionsOf } from '../competition/divisions.js';
import { isProvisional, placingsOf } from '../competition/placings.js';
import { resolvedSlots } from '../competition/slots.js';
import { divisionTables } from '../competition/tables.js';
import { tournamentLeaders, tournamentTeamStats } from '../history/reads/tournament.js';
import { spiritRankingOf } from '../spirit/ranking.js';
import { computeStandings } from '@ultimate-tracker/rules/standings';

const EVERY_ROW = { offset: 0, limit: 100_000 };

/** Adds each game's pool name or bracket slot. */
function placeGames(games, pools, slots) {
  const poolNames = new Map(pools.map(({ id, name }) => [id, name]));
  const slotByGame = new Map(slots.map((slot) => [slot.gameId, slot]));
  return games.map((game) => ({
    ...game,
    slot: slotByGame.get(game.id),
    poolName: poolNames.get(game.poolId),
  }));
}

/** The record comes from the games, since the history keeps none for a draft. */
async function teamFacts(db, tournament, divisionId, games) {
  const { rows } = await tournamentTeamStats(db, tournament, { divisionId, ...EVERY_ROW });
  const standings = computeStandings({ teamIds: rows.map(({ teamId }) => teamId), games });
  const records = new Map(standings.map((record) => [record.teamId, record]));
  return rows.map((team) => ({ ...team, ...records.get(team.teamId) }));
}

async function playerFacts(db, tournament, divisionId) {
  const { rows } = await tournamentLeaders(db, tournament, { divisionId, everyone: true, ...EVERY_ROW });
  return rows.map((player) => ({ ...player, playerName: player.name }));
}

async function divisionFacts(db, tournament, { id, name }, allGames) {
  const pools = await divisionTables(db, id);
  const games = allGames.filter(({ divisionId }) => divisionId === id);
  return {
    name,
    pools,
    provisional: await isProvisional(db, id),
    games: placeGames(games, pools, await resolvedSlots(db, id)),
    placings: await placingsOf(db, id),
    spirit: await spiritRankingOf(db, id),
    teams: await teamFacts(db, tournament, id, games),
    players: await playerFacts(db, tournament, id),
  };
}

/** Everything that a final report says, all of it public. */
export async function reportFacts(db, tournament) {
  const games = await gamesOf(db, tournament.id);
  const divisions = [];
  for (const division of await divisionsOf(db, tournament.id)) {
    // SQLite never yields by itself, so let waiting uploads in between divisions.
    await setImmediate();
    divisions.push(await divisionFacts(db, tournament, division, games));
  }
  return { tournament, divisions, awards: await awardsOf(db, tournament.id) };
}
