import { isFinal, isPlayed, sourceKey, sourcesOf } from './bracket.js';
import { groupByMeasure, rankAround } from './ranking.js';

// Places come from counting exits: the ways out of a bracket, each at a `level`, which is the place that it
// was planned to give. So whatever was replaced, replayed or called off, the places form a ranking.

// An unbeaten team that the bracket went on without ranks just above the losers of its round.
const ABOVE_LOSERS = 0.5;

const sidesOf = ({ sideA, sideB }) => [sideA, sideB];
const earnedTeamIds = (slot) =>
  sidesOf(slot).flatMap(({ teamId, doubtful }) => (teamId && !doubtful ? [teamId] : []));

/** Every way out, with the team that took it, or null while that is not known or rests on a flag. */
function exitsOf(slots) {
  const routes = new Set(slots.flatMap(sourcesOf).map(sourceKey));
  const standing = slots.filter(({ calledOff }) => !calledOff);
  const lastRoundFor = new Map(standing.map(({ place, round }) => [place, round]));

  return slots.flatMap((slot) => {
    const { place, loserPlace, winner, loser, forfeitedIds } = slot;
    const goesOn = (kind) => routes.has(sourceKey({ ...slot, kind }));
    const overtaken = lastRoundFor.get(place) > slot.round;
    const hasTwoSides = !sidesOf(slot).some(({ bye }) => bye);
    const decides =
      loserPlace === place + 1 && hasTwoSides && !goesOn('winner') && !overtaken && !slot.calledOff;
    const exit = ({ teamId, bye, moot, doubtful }, level, unbeaten) => {
      const forfeited = !doubtful && forfeitedIds.includes(teamId);
      return bye || moot
        ? []
        : [{ slot, teamId: doubtful ? null : teamId, level, unbeaten, decides, forfeited }];
    };

    if (slot.calledOff) return sidesOf(slot).flatMap((side) => exit(side, loserPlace - ABOVE_LOSERS, true));
    if (winner.bye)
      return forfeitedIds.flatMap((teamId) => exit({ ...winner, teamId, bye: false }, loserPlace));
    return [
      ...(goesOn('winner') ? [] : exit(winner, overtaken ? loserPlace - ABOVE_LOSERS : place, true)),
      ...(goesOn('loser') ? [] : exit(loser, loserPlace)),
    ];
  });
}

/** One exit for each team: none that it came back from, and of two, the better. */
function lastExits(slots, isTitle) {
  const lastSeat = new Map(
    slots.flatMap((slot) => earnedTeamIds(slot).map((teamId) => [teamId, slot.round])),
  );
  const gone = new Set();
  return exitsOf(slots)
    .filter((exit) => isTitle(exit) || !(lastSeat.get(exit.teamId) > exit.slot.round))
    .sort((a, b) => a.level - b.level)
    .filter(({ teamId }) => teamId === null || (!gone.has(teamId) && gone.add(teamId)));
}

/** Teams outside the bracket follow it by pool rank, and equal ranks of different pools share. */
function poolExits(slots, tables, seatedIds) {
  const contenders = new Set(slots.filter(({ place }) => place === 1).flatMap(earnedTeamIds));
  const rows = tables
    .flatMap((table) => table.rows)
    .filter((row) => !contenders.has(row.teamId) && !row.withdrawn);
  const ranks = rankAround(
    groupByMeasure(rows, ({ rank }) => -rank).map((level) => level.map((row) => row.teamId)),
  );
  // Ranks from two stages of pools say nothing about each other.
  const settled = ranks.size === rows.length && tables.every(({ complete }) => complete);
  return [...ranks]
    .filter(([teamId]) => !seatedIds.has(teamId))
    .map(([teamId, rank]) => ({ teamId, level: contenders.size + rank, open: !settled }));
}

/** Best first, in groups. A game for a place gives that place and the next, so the rest make way for it. */
function rankExits(exits) {
  const playedFor = [...new Set(exits.filter(({ decides }) => decides).map(({ slot }) => slot.place))].sort(
    (a, b) => a - b,
  );
  const madeWay = ({ level, decides }) =>
    decides
      ? level
      : playedFor.reduce((at, place) => (at >= place && at <= place + 1 ? place + 2 : at), level);
  return [madeWay, ({ level }) => level, ({ forfeited }) => Number(Boolean(forfeited))].reduce(
    (groups, measure) => groups.flatMap((group) => groupByMeasure(group, (exit) => -measure(exit))),
    [exits],
  );
}

function findIdle(slots, tables) {
  const games = slots.map(({ game }) => game).filter((game) => game?.outcome && game.outcome !== 'forfeit');
  const fielded = new Set([
    ...games.flatMap(({ teamAId, teamBId }) => [teamAId, teamBId]),
    ...tables.flatMap(({ rows }) => rows.filter(({ idle }) => !idle).map(({ teamId }) => teamId)),
  ]);
  return (teamId) => teamId !== null && !fielded.has(teamId);
}

/** A Map of team id to place, which is null for a team whose place cannot be given yet. `slots` are resolved. */
export function placesInBracket(slots, tables) {
  const final = slots.findLast((slot) => isFinal(slot) && !slot.calledOff);
  const isTitle = ({ slot, unbeaten }) => Boolean(final && slot === final && unbeaten);
  const exits = lastExits(slots, isTitle);
  const seatedIds = new Set(slots.flatMap(earnedTeamIds));
  const flaggedGames = slots.filter(({ flagged, game }) => flagged && isPlayed(game)).map(({ game }) => game);
  const questionedIds = new Set(flaggedGames.flatMap(({ teamAId, teamBId }) => [teamAId, teamBId]));
  const isIdle = findIdle(slots, tables);
  // With seats unfilled, or a team due in two games, nobody knows how many teams the open exits stand for.
  const addsUp = exits.length === seatedIds.size;

  const places = new Map([...seatedIds].map((teamId) => [teamId, null]));
  const ranked = [...exits, ...poolExits(slots, tables, seatedIds)].filter(
    // A team that played no game has no place. If it won by forfeits, the place waits for the organizer.
    ({ teamId, unbeaten, decides }) => !isIdle(teamId) || (unbeaten && decides),
  );
  let place = 1;
  for (const group of rankExits(ranked)) {
    for (const exit of group.filter(({ teamId }) => teamId !== null)) {
      const needsFinal = place === 1 ? !isTitle(exit) : !final && exit.unbeaten && exit.slot.place === 1;
      const waits = needsFinal || exit.open || questionedIds.has(exit.teamId) || isIdle(exit.teamId);
      places.set(exit.teamId, waits ? null : place);
    }
    if (!addsUp && group.some(({ teamId }) => teamId === null)) break;
    place += group.length;
  }
  const rankedIds = new Set(ranked.map(({ teamId }) => teamId));
  for (const { teamId } of exits) if (!rankedIds.has(teamId)) places.delete(teamId);
  return places;
}
