import { PLAYER_STATS } from '../figures.js';
import { UNKNOWN } from './cells.js';
import { recordOf } from './columns.js';

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const recordText = (row) => recordOf(row) ?? UNKNOWN;

export function yearSpan({ firstYear, lastYear }) {
  if (!firstYear) return '';
  return firstYear === lastYear ? String(firstYear) : `${firstYear}–${lastYear}`;
}

/** A tournament's name with its season, unless the name already says it. */
export const editionName = ({ tournamentName, season, startDate }) => {
  const when = season ?? startDate.slice(0, 4);
  return tournamentName.includes(when) ? tournamentName : `${tournamentName} ${when}`;
};

/** The server counts a figure that was never recorded as 0, and names it in `unknown`. */
export const knownTotals = ({ totals, unknown }) =>
  Object.fromEntries(PLAYER_STATS.map((stat) => [stat, unknown.includes(stat) ? null : totals[stat]]));

/** An entry in a tournament that is still to come has nothing to show. */
export const wasPlayed = ({ played }) => played;
