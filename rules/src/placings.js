import { z } from 'zod';
import { placesInBracket } from './bracketPlaces.js';
import { id } from './fields.js';
import { groupByMeasure, rankAround } from './ranking.js';

export const poolRanksSchema = z.object({
  ranks: z.array(z.object({ teamId: id, rank: z.int().min(1).nullable() })).max(256),
});

export const placingsSchema = z.object({
  places: z.array(z.object({ teamId: id, place: z.int().min(1).nullable() })).max(1024),
});

/** In a lone pool, a team needs to have played, unless its rank was typed or imported. */
const rowsThatPlace = ({ rows }) => rows.filter((row) => !row.withdrawn && (row.published || !row.idle));

function placesFromResults({ slots, tables, endedWithPools }) {
  if (slots.length > 0) return [...placesInBracket(slots, tables)];
  const decidedByPool = endedWithPools && tables.length === 1 && tables[0].complete;
  return decidedByPool ? rowsThatPlace(tables[0]).map(({ teamId, rank }) => [teamId, rank]) : [];
}

/** Where the teams of a one-pool league stand, as a Map, for as long as it has given no place. */
export function leagueRanks({ tables, finished, anyPlaced }) {
  if (finished || anyPlaced || tables.length !== 1) return new Map();
  const ranked = rowsThatPlace(tables[0]).filter(({ played }) => played > 0);
  return new Map(ranked.map(({ teamId, rank }) => [teamId, rank]));
}

/**
 * The places that a division's results give, as a Map of team id to place. `slots` are resolved.
 * `endedWithPools` says that the tournament is over and that no game followed its pools.
 * A published place is never proposed for another team as well: the others close up around it.
 */
export function proposePlaces({ slots, tables, endedWithPools, published = new Map() }) {
  const all = placesFromResults({ slots, tables, endedWithPools });
  const earned = new Map(all.filter(([, place]) => place !== null));
  const overridden = [...published].some(([teamId, place]) => earned.get(teamId) !== place);
  if (!overridden) return earned;

  const isOpen = ([teamId]) => !published.has(teamId);
  if (all.some((entry) => entry[1] === null && isOpen(entry))) {
    const taken = new Set(published.values());
    return new Map([...earned].filter((entry) => !isOpen(entry) || !taken.has(entry[1])));
  }
  const groups = groupByMeasure([...earned.keys()], (teamId) => -earned.get(teamId));
  const closedUp = rankAround(groups, published);
  return new Map([...earned].map((entry) => (isOpen(entry) ? [entry[0], closedUp.get(entry[0])] : entry)));
}
