import { MINUTE_MS, needsOf, overlap } from './bookings.js';

// No change of a venue's clock moves a slot further than this from an even pace.
const CLOCK_CHANGE_MS = 120 * MINUTE_MS;

/**
 * Places games around the `bookings` that stand. A grid is `{fields, step, startOf(slot)}`: the fields to try
 * in turn, and when each of its slots starts, which is about `step` milliseconds after the one before.
 */
export function openTimetable(bookings) {
  const usersOf = new Map();
  const endOf = new Map();
  function book(booking) {
    endOf.set(booking.id, booking.end);
    for (const { key } of needsOf(booking)) {
      if (!usersOf.has(key)) usersOf.set(key, []);
      usersOf.get(key).push(booking);
    }
  }
  const isFree = (wanted) =>
    needsOf(wanted).every(({ key }) => !usersOf.get(key)?.some((other) => overlap(other, wanted)));
  bookings.filter(({ start }) => start !== null).forEach(book);

  /** Books the first slot with a field and both teams free, once the games that feed this one are over. */
  function place(game, { fields, step, startOf }, { firstSlot = 0, notBefore = -Infinity } = {}) {
    const readyAt = game.afterIds.reduce((time, id) => Math.max(time, endOf.get(id) ?? time), notBefore);
    const tooEarly = Math.floor((readyAt - startOf(0) - CLOCK_CHANGE_MS) / step);
    for (let slot = Math.max(firstSlot, tooEarly); ; slot += 1) {
      const start = startOf(slot);
      if (start < readyAt) continue;
      const when = { ...game, slot, start, end: start + game.length };
      const field = fields.findIndex((name) => isFree({ ...when, field: name }));
      if (field < 0) continue;
      const placed = { ...when, field: fields[field] };
      book(placed);
      return placed;
    }
  }

  /** A round may take several slots, and the next round waits for the last of them. */
  function placeRounds(rounds, grid) {
    let firstSlot = 0;
    return rounds.flatMap((round) => {
      const placed = round.map((game) => place(game, grid, { firstSlot }));
      firstSlot = Math.max(...placed.map(({ slot }) => slot)) + 1;
      return placed;
    });
  }
  return { place, placeRounds };
}
