/** The limits that a division sets and each of its games keeps. Both tables have these columns. */
export const LIMITS = ['pointCap', 'halfAt'];

const DEFAULT_POINT_CAP = 15;

/** The limits of a division, a game or an input. One that is not given takes its usual value. */
export function limitsOf(record = {}) {
  const pointCap = record.pointCap ?? DEFAULT_POINT_CAP;
  return { pointCap, halfAt: record.halfAt ?? Math.ceil(pointCap / 2) };
}

/** All that the rules of play need to know of a game besides its log. */
export const formatOf = (game) => ({
  teamAId: game.teamAId,
  teamBId: game.teamBId,
  divisionType: game.divisionType,
  stage: game.stage ?? null,
  ...limitsOf(game),
});
