export { timetableSchema as roundRobinSchema } from './timetable.js';

export const MAX_ROUND_ROBIN_TEAMS = 32;

const pairKey = ({ teamAId, teamBId }) => [teamAId, teamBId].sort().join(' ');

/**
 * Every pairing once, in rounds where no team plays twice, leaving out the pairings in `existingGames`.
 * The circle method: the first team stays put while the rest turn, so the first two meet last.
 */
export function roundRobinRounds(teamIds, existingGames = []) {
  const scheduled = new Set(existingGames.map(pairKey));
  const [anchor, ...turning] = teamIds.length % 2 === 0 ? teamIds : [...teamIds, null];
  const rounds = turning.map((_, turn) => {
    const cut = turning.length - turn;
    const circle = [anchor, ...turning.slice(cut), ...turning.slice(0, cut)];
    return circle
      .slice(0, circle.length / 2)
      .map((teamAId, index) => ({ teamAId, teamBId: circle.at(-1 - index) }))
      .filter((pair) => pair.teamAId !== null && pair.teamBId !== null && !scheduled.has(pairKey(pair)));
  });
  return rounds.filter((round) => round.length > 0);
}
