/** Whether the venue's date has passed a tournament's last day, or its year where only that is known. */
export const isPastEnd = ({ endDate }, venueToday) => endDate < venueToday.slice(0, endDate.length);

export const isOverOn = (tournament, venueToday) =>
  tournament.status === 'finished' || isPastEnd(tournament, venueToday);
