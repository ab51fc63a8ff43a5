const WITHIN_MS = 400;
const WITHIN_PX = 28;

const isNear = (a, b) => Boolean(a.x && b.x) && Math.hypot(a.x - b.x, a.y - b.y) < WITHIN_PX;

/**
 * Makes `isRepeat({key, x, y, at})`, true for the second half of a double tap. It goes by the place as well as
 * the key, because the first tap may have put another key under the finger. A keyboard gives no place.
 */
export function createDoubleTapFilter() {
  let last = null;
  return function isRepeat(tap) {
    const soon = last !== null && Math.abs(tap.at - last.at) < WITHIN_MS;
    if (soon && (tap.key === last.key || isNear(tap, last))) return true;
    last = tap;
    return false;
  };
}
