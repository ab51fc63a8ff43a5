export const MAX_ROUND_ROBIN_TEAMS = 32;

const pairKey = ({ teamAId, teamBId }) => [teamAId, teamBId].sort().join(' ');
const returnGame = ({ teamAId, teamBId }) => ({ teamAId: teamBId, teamBId: teamAId });

/** The circle method: the first team stays put while the rest turn, so the first two meet last. */
function everyPairing(teamIds) {
  const [anchor, ...turning] = teamIds.length % 2 === 0 ? teamIds : [...teamIds, null];
  return turning.map((_, turn) => {
    const cut = turning.length - turn;
    const circle = [anchor, ...turning.slice(cut), ...turning.slice(0, cut)];
    return circle
      .slice(0, circle.length / 2)
      .map((teamAId, index) => ({ teamAId, teamBId: circle.at(-1 - index) }))
      .filter((pair) => pair.teamAId !== null && pair.teamBId !== null);
  });
}

/** A game can stand for `count` meetings. */
function countMeetings(games) {
  const meetings = new Map();
  for (const game of games)
    meetings.set(pairKey(game), (meetings.get(pairKey(game)) ?? 0) + (game.count ?? 1));
  return meetings;
}

/** How often a pool's teams meet, going by the pairing that meets least. */
export const legsOf = (games) => (games.length === 0 ? 1 : Math.min(...countMeetings(games).values()));

/**
 * Every pairing `legs` times, in rounds where no team plays twice, less the meetings in `existingGames`.
 * A cancelled game is among those, since someone called it off on purpose.
 */
export function roundRobinRounds(teamIds, existingGames = [], legs = 1) {
  const meetings = countMeetings(existingGames);
  const leg = (_, index) =>
    everyPairing(teamIds).map((round) =>
      round
        .filter((pair) => (meetings.get(pairKey(pair)) ?? 0) <= index)
        .map((pair) => (index % 2 === 0 ? pair : returnGame(pair))),
    );
  return Array.from({ length: legs }, leg)
    .flat()
    .filter((round) => round.length > 0);
}
