import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { venueDate } from '../helpers/calendar.helper';
import { daysAtHand, openingDayOf } from '@ultimate-tracker/rules/scheduleDays';
import { tournamentRead, useTournamentQuery } from './useTournamentQuery';

const AT_HAND_FOR_MS = 15 * 60 * 1000;

/**
 * A tournament's schedule, one venue day at a time, so that a league of thousands of games opens as fast as a
 * weekend. `query` is for `Loadable` and has the day's games. With a `divisionId`, all is narrowed to it.
 */
export function useScheduleDay({ id, timeZone }, divisionId) {
  const client = useQueryClient();
  const [chosenDay, setDay] = useState();
  const [today] = useState(() => venueDate(Date.now(), timeZone).slice(0, 'YYYY-MM-DD'.length));
  const calendarQuery = useTournamentQuery(id, 'calendar');
  const calendar = calendarQuery.data;
  const offered =
    calendar?.filter(({ divisionIds }) => !divisionId || divisionIds.includes(divisionId)) ?? [];
  const days = offered.map(({ day }) => day);
  // Fixed once chosen, so that a game ending elsewhere does not turn the page.
  const day = days.includes(chosenDay) ? chosenDay : openingDayOf(offered, today);
  if (day && day !== chosenDay) setDay(day);

  const dayQuery = useQuery({
    ...tournamentRead(id, 'schedule', day),
    enabled: Boolean(day),
    select: (games) => (divisionId ? games.filter((game) => game.divisionId === divisionId) : games),
  });

  const hasLoaded = dayQuery.isSuccess;
  useEffect(() => {
    if (!hasLoaded) return;
    for (const other of daysAtHand(calendar, day)) {
      client.prefetchQuery({ ...tournamentRead(id, 'schedule', other), staleTime: AT_HAND_FOR_MS });
    }
  }, [calendar, client, day, hasLoaded, id]);

  const query = day ? dayQuery : { ...calendarQuery, data: calendar && [] };
  return { query, days, day, setDay };
}
