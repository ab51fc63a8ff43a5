import { openingDayOf, UNDATED } from '@ultimate-tracker/rules/scheduleDays';
import { useState } from 'react';
import { venueDate } from '../helpers/calendar.helper';

const dayOf = (game) => game.day ?? UNDATED;

/** `GameTimetable`'s props for games that are at hand already, in schedule order. */
export function useShownDay(allGames, timeZone) {
  const [chosenDay, onDay] = useState();
  const [today] = useState(() => venueDate(Date.now(), timeZone));
  const days = [...new Set(allGames.map(dayOf))];
  const calendar = days.map((day) => ({
    day,
    isLive: allGames.some((game) => game.status === 'live' && dayOf(game) === day),
  }));
  // Fixed once chosen, so that a game ending elsewhere does not turn the page.
  const day = days.includes(chosenDay) ? chosenDay : openingDayOf(calendar, today);
  if (day && day !== chosenDay) onDay(day);
  return { days, day, onDay, timeZone, games: allGames.filter((game) => dayOf(game) === day) };
}
