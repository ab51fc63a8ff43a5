import { prepared, preparedRow, updateRow } from '../storage/queries.js';
import { clockAfter, venueTime } from '../tournaments/venueTime.js';
import { divisionsOf } from './divisions.js';
import { resolvedSlots } from './slots.js';
import {
  bookingOf,
  feedersOf,
  findClashes,
  holdsSlot,
  LONGEST_GAME_MINUTES,
  MINUTE_MS,
  usualMinutes,
} from '@ultimate-tracker/rules/bookings';
import { teamsSeatedIn } from '@ultimate-tracker/rules/bracket';
import { openTimetable } from '@ultimate-tracker/rules/layOut';

const findGames = prepared((db, $) =>
  db
    .selectFrom('games')
    .select(['id', 'divisionId', 'poolId', 'teamAId', 'teamBId', 'field', 'startTime', 'minutes'])
    .select(['status', 'outcome', 'cancelled'])
    .where('tournamentId', '=', $.tournamentId)
    .where((row) => row('status', '!=', 'final').or('startTime', '>=', $.since))
    .orderBy('id'),
);

const findBounds = preparedRow((db, $) =>
  db
    .selectFrom('games')
    .select(({ fn }) => [
      fn.min('minutes').as('minutes'),
      fn.min('startTime').filterWhere('status', '!=', 'final').as('firstUnfinished'),
    ])
    .where('tournamentId', '=', $.tournamentId),
);

const instantOf = (milliseconds) => new Date(milliseconds).toISOString();

/**
 * The games that hold a slot, across pools and divisions, less those that were over before `since`.
 * Bracket games come last, in round order.
 */
async function bookingsOf(db, tournamentId, assumed, since = '') {
  const games = await findGames(db, { tournamentId, since });
  const bookings = new Map(games.filter(holdsSlot).map((game) => [game.id, bookingOf(game, assumed)]));
  for (const { id } of await divisionsOf(db, tournamentId)) {
    const slots = await resolvedSlots(db, id);
    if (slots.length === 0) continue;
    const feeders = feedersOf(
      slots,
      games.filter(({ divisionId }) => divisionId === id),
    );
    for (const slot of slots.filter(({ gameId }) => bookings.delete(gameId))) {
      const needs = { teamIds: teamsSeatedIn(slot), afterIds: feeders.get(slot.gameId) };
      bookings.set(slot.gameId, { ...bookingOf(slot.game, assumed, needs), walkover: slot.walkover });
    }
  }
  return [...bookings.values()];
}

export async function clashesOf(db, tournamentId) {
  const bounds = await findBounds(db, { tournamentId });
  if (!bounds.firstUnfinished) return [];
  const since = instantOf(Date.parse(bounds.firstUnfinished) - LONGEST_GAME_MINUTES * MINUTE_MS);
  const bookings = await bookingsOf(db, tournamentId, usualMinutes([bounds]), since);
  return findClashes(bookings.filter(({ walkover }) => !walkover));
}

/** Slots step along the venue's clock, so a round a day keeps its hour across a clock change. */
const gridFrom = (startTime, timeZone, fields, minutes) => ({
  fields,
  step: minutes * MINUTE_MS,
  startOf: (slot) => Date.parse(clockAfter(startTime, timeZone, { minutes: slot * minutes })),
});

const ownGrid = ({ start, field, length }, timeZone) =>
  gridFrom(instantOf(start), timeZone, [field], length / MINUTE_MS);

/**
 * Has `placeAll(timetable, bookingFor)` place these games around the rest. Unstarted bracket games that they
 * feed then move later on their own fields, as far as they must. Gives the ids of those that moved.
 */
async function fitIn(tx, { id, timeZone }, gameIds, placeAll, { atLeastMinutes = 0, freedId }) {
  const assumed = Math.max(usualMinutes([await findBounds(tx, { tournamentId: id })]), atLeastMinutes);
  const bookings = new Map((await bookingsOf(tx, id, assumed)).map((booking) => [booking.id, booking]));
  bookings.delete(freedId);
  const placing = new Set(gameIds);
  const mayMove = ({ id: gameId, start, started, afterIds }) =>
    start !== null && !started && !placing.has(gameId) && afterIds.some((feederId) => placing.has(feederId));
  const following = new Set([...bookings.values()].filter(mayMove));
  const timetable = openTimetable(
    [...bookings.values()].filter((game) => !placing.has(game.id) && !following.has(game)),
  );

  const placed = placeAll(timetable, (gameId) => bookings.get(gameId));
  const moved = [...following]
    .map((game) => timetable.place(game, ownGrid(game, timeZone)))
    .filter(({ slot }) => slot > 0);
  for (const { id: gameId, start, field } of [...placed, ...moved]) {
    await updateRow(tx, 'games', gameId, { field, ...venueTime(instantOf(start), timeZone) });
  }
  return moved.map((game) => game.id);
}

/** Gives a field and a time to new games, which come as rounds of `{id, minutes}`. */
export function timeRounds(tx, tournament, rounds, { startTime, fields = [null], roundMinutes }) {
  const grid = gridFrom(startTime, tournament.timeZone, fields, roundMinutes);
  const placeAll = (timetable, bookingFor) =>
    timetable.placeRounds(
      rounds.map((round) => round.map(({ id }) => bookingFor(id))),
      grid,
    );
  const games = rounds.flat();
  return fitIn(
    tx,
    tournament,
    games.map(({ id }) => id),
    placeAll,
    { atLeastMinutes: games[0].minutes },
  );
}

/** Moves a game to the first free slot on its field, from its own start or `notBefore`. It may take `freedId`'s. */
export function retimeGame(tx, tournament, gameId, { notBefore, freedId }) {
  const placeAll = (timetable, bookingFor) => [
    timetable.place(bookingFor(gameId), ownGrid(bookingFor(gameId), tournament.timeZone), { notBefore }),
  ];
  return fitIn(tx, tournament, [gameId], placeAll, { freedId });
}
