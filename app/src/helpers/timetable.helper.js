import { isOverOn } from '@ultimate-tracker/rules/tournamentDays';
import { venueDate } from './calendar.helper';

const naturally = new Intl.Collator(undefined, { numeric: true }).compare;

export const isOver = (tournament) => isOverOn(tournament, venueDate(Date.now(), tournament.timeZone));

const isLive = ({ status }) => status === 'live';

/**
 * Splits games by `field` or `time`, after a `live` group of those in play.
 * Field 10 follows field 9, and games with no value come last.
 */
export function groupGames(games, key) {
  const live = games.filter(isLive);
  const groups = new Map();
  for (const game of games.filter((other) => !isLive(other))) {
    const value = game[key] || null;
    if (!groups.has(value)) groups.set(value, []);
    groups.get(value).push(game);
  }
  const rest = [...groups]
    .sort(([a], [b]) => (a === null) - (b === null) || naturally(a, b))
    .map(([value, data]) => ({ key: `${key} ${value}`, value, data }));
  return live.length > 0 ? [{ key: 'live', live: true, data: live }, ...rest] : rest;
}
