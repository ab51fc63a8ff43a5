import { updateRow } from '../storage/queries.js';
import { clockAfter, dayAfter, daysBetween, venueTime } from './venueTime.js';

const isFullDate = (date) => date?.length === 'YYYY-MM-DD'.length;

/** The time columns of a game that moves by `{days, minutes}` on the venue's clock. */
export function movedColumns({ startTime, day }, shift, timeZone, newZone = timeZone) {
  if (startTime) return venueTime(clockAfter(startTime, timeZone, shift, newZone), newZone);
  return isFullDate(day) ? { day: dayAfter(day, shift.days) } : {};
}

/** By how many days a tournament has moved. One that only gained or lost a day leaves its games alone. */
function daysMoved(before, after, gameDays) {
  if (![before, after].every(({ startDate, endDate }) => isFullDate(startDate) && isFullDate(endDate)))
    return 0;
  const [start, end] = ['startDate', 'endDate'].map((date) => daysBetween(before[date], after[date]));
  if (start * end > 0) return start;
  // The two dates may have been changed one after the other.
  if (start > 0 && gameDays.every((day) => day < after.startDate)) return start;
  return end < 0 && gameDays.every((day) => day > after.endDate) ? end : 0;
}

/** Unplayed games follow a tournament's dates and zone at their clock times. Played ones happened when they did. */
export async function takeGamesAlong(tx, before, after) {
  const games = await tx
    .selectFrom('games')
    .select(['id', 'startTime', 'day', 'status', 'outcome', 'cancelled'])
    .where('tournamentId', '=', after.id)
    .where('day', 'is not', null)
    .execute();
  const isUnplayed = ({ status, outcome, cancelled }) =>
    status === 'scheduled' || cancelled || outcome === 'forfeit';
  const days = daysMoved(
    before,
    after,
    games.filter(isUnplayed).map(({ day }) => day),
  );
  const rezoned = before.timeZone !== after.timeZone;

  for (const game of games) {
    if (isUnplayed(game) && (days !== 0 || rezoned)) {
      await updateRow(tx, 'games', game.id, movedColumns(game, { days }, before.timeZone, after.timeZone));
    } else if (game.startTime && rezoned) {
      await updateRow(tx, 'games', game.id, venueTime(game.startTime, after.timeZone));
    }
  }
}
