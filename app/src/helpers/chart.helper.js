const YEAR_MS = 365.25 * 24 * 60 * 60 * 1000;
const PLACE_MARKS = [3, 8, 16, 32, 64, 128, 256];
// A team that stays away for longer than this gets a gap in its line.
const LONGEST_STEP_YEARS = 2;

/** Maps `[from, to]` onto `[start, end]`; a single value sits in the middle. */
export const linearScale =
  ([from, to], [start, end]) =>
  (value) =>
    from === to ? (start + end) / 2 : start + ((value - from) / (to - from)) * (end - start);

/** Places run downwards on a log scale: first against second matters more than 15th against 16th. */
export function placeAxis(places, range) {
  const worst = Math.max(PLACE_MARKS[0], ...places);
  const scale = linearScale([0, Math.log(worst)], range);
  const clearOfWorst = PLACE_MARKS.filter((mark) => mark * 1.4 <= worst);
  return { y: (place) => scale(Math.log(place)), marks: [1, ...clearOfWorst, worst] };
}

/** A date as a fractional year. A bare year counts as its middle. */
export function yearOf(date) {
  const year = Number(date.slice(0, 4));
  return date.length === 4 ? year + 0.5 : year + (Date.parse(date) - Date.UTC(year, 0)) / (YEAR_MS * 1.003);
}

/** Splits time-ordered `{year}` points wherever seasons were missed. */
export function unbrokenRuns(points) {
  const runs = [];
  for (const [index, point] of points.entries()) {
    if (index === 0 || point.year - points[index - 1].year >= LONGEST_STEP_YEARS) runs.push([]);
    runs.at(-1).push(point);
  }
  return runs;
}

/** At most `count` evenly spaced items, always ending on the last. */
export function thinTo(items, count) {
  const step = Math.ceil(items.length / Math.max(1, count));
  return items.filter((_, index) => (items.length - 1 - index) % step === 0);
}

export const indexOfNearest = (positions, x) =>
  positions.reduce((best, at, index) => (Math.abs(at - x) < Math.abs(positions[best] - x) ? index : best), 0);
