const OPPOSITE_RATIO = { W4: 'M4', M4: 'W4' };

/** The ratio of a point, counted from 1, in the pattern A, B, B, A, A, B, B… */
export function ratioOfPoint(firstRatio, pointNumber) {
  if (!firstRatio) return null;
  return Math.floor(pointNumber / 2) % 2 === 0 ? firstRatio : OPPOSITE_RATIO[firstRatio];
}
