/** Whether the venue's date has passed a tournament's last day, or its year where only that is known. */
export const isPastEnd = ({ endDate }, venueToday) => endDate < venueToday.slice(0, endDate.length);

export const isOverOn = (tournament, venueToday) =>
  tournament.status === 'finished' || isPastEnd(tournament, venueToday);

/** The game whose day a schedule opens on: one in play, else the first from today on, else the last. */
export function openingGame(games, venueToday) {
  const dated = games.filter(({ day }) => day);
  return (
    games.find(({ status }) => status === 'live') ??
    dated.find(({ day }) => day >= venueToday) ??
    dated.at(-1)
  );
}
