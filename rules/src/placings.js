import { z } from 'zod';
import { hasStarted, sourceKey, sourcesOf } from './bracket.js';
import { id } from './fields.js';
import { groupByMeasure, rankAround } from './ranking.js';

export const placingsSchema = z.object({
  places: z.array(z.object({ teamId: id, place: z.int().min(1).nullable() })).max(1024),
});

function teamsIn({ game, sideA, sideB }) {
  return (hasStarted(game) ? [game.teamAId, game.teamBId] : [sideA.teamId, sideB.teamId]).filter(Boolean);
}

/** Each team's place comes from the last slot that it reached; null while it has more to play. */
function placesInBracket(slots) {
  const routes = new Set(slots.flatMap(sourcesOf).map(sourceKey));
  const lastRoundFor = new Map(slots.map(({ place, round }) => [place, round]));
  const places = new Map();
  for (const slot of slots) {
    const goesOn = (kind) => routes.has(sourceKey({ kind, round: slot.round, position: slot.position }));
    const decidesPlace = slot.loserPlace === slot.place + 1 && !goesOn('winner');
    // A cancelled third-place game leaves two thirds. A cancelled final is for the organizer to settle.
    const sharesPlace = decidesPlace && slot.game?.cancelled && slot.place > 1;

    for (const teamId of teamsIn(slot)) places.set(teamId, sharesPlace ? slot.place : null);
    if (slot.flagged) continue;
    if (decidesPlace && slot.winner.teamId) places.set(slot.winner.teamId, slot.place);
    // A winner whom the bracket went on without, as when a flagged game was kept, went out here.
    const wentOnWithout = !goesOn('winner') && lastRoundFor.get(slot.place) > slot.round;
    if (!decidesPlace && wentOnWithout && slot.winner.teamId) places.set(slot.winner.teamId, slot.loserPlace);
    for (const teamId of slot.beatenIds) places.set(teamId, slot.loserPlace);
  }
  return places;
}

/** Teams outside the bracket follow it by pool rank, and equal ranks of different pools share. */
function placesAfterBracket(bracketPlaces, tables) {
  const leftOut = tables.flatMap(({ rows }) => rows).filter(({ teamId }) => !bracketPlaces.has(teamId));
  // Ranks from two stages of pools say nothing about each other.
  if (new Set(leftOut.map(({ teamId }) => teamId)).size < leftOut.length) return [];
  const groups = groupByMeasure(leftOut, ({ rank }) => -rank).map((rows) => rows.map((row) => row.teamId));
  return [...rankAround(groups)].map(([teamId, rank]) => [teamId, bracketPlaces.size + rank]);
}

function placesFromResults({ slots, tables, endedWithPools }) {
  const poolsAreOver = tables.every(({ complete }) => complete);
  if (slots.length === 0) {
    const decidedByPool = endedWithPools && poolsAreOver && tables.length === 1;
    return decidedByPool ? tables[0].rows.map(({ teamId, rank }) => [teamId, rank]) : [];
  }
  const places = placesInBracket(slots);
  const isFilled = slots.every((slot) =>
    [slot.sideA, slot.sideB].every(
      (side, index) => sourcesOf(slot)[index].kind !== 'pool' || side.bye || side.teamId,
    ),
  );
  return [...places, ...(poolsAreOver && isFilled ? placesAfterBracket(places, tables) : [])];
}

/**
 * The places that a division's results give, as a Map of team id to place. `slots` are resolved.
 * `endedWithPools` says that the tournament is finished and that no game followed its pools.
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
