export const UNDATED = 'undated';
const LONGEST_WEEKEND_DAYS = 4;

/** The day of a calendar to open on: where play is live, else today or the next with games, else the last. */
export function openingDayOf(calendar, venueToday) {
  const dated = calendar.filter(({ day }) => day !== UNDATED);
  const opening = calendar.find(({ isLive }) => isLive) ?? dated.find(({ day }) => day >= venueToday);
  return (opening ?? dated.at(-1) ?? calendar[0])?.day;
}

/** The other days worth reading ahead, so that a whole weekend opens at a field with no signal. */
export const daysAtHand = (calendar, shownDay) =>
  calendar.length > LONGEST_WEEKEND_DAYS
    ? []
    : calendar.map(({ day }) => day).filter((day) => day !== shownDay);
