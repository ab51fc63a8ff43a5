import { groupByMeasure, rankAround } from './ranking.js';

export const SPIRIT_CATEGORIES = ['rules', 'fouls', 'fairness', 'attitude', 'communication'];
export const MAX_SPIRIT_MARK = 4;
export const SPIRIT_WINDOW_MS = 24 * 60 * 60 * 1000;

const perCategory = (valueOf) => Object.fromEntries(SPIRIT_CATEGORIES.map((name) => [name, valueOf(name)]));

export const spiritTotal = (sheet) => SPIRIT_CATEGORIES.reduce((total, name) => total + sheet[name], 0);

/** Whether the teams met on the field, so that there is something to rate. */
export const takesSpirit = (game) => game.status === 'final' && !game.cancelled && game.outcome !== 'forfeit';

/** `now` is in milliseconds. The window runs from when the server first accepted the final. */
export function spiritWindow(game, now) {
  if (!takesSpirit(game) || game.finalAt == null) return { open: false, closesAt: null };
  const closes = new Date(game.finalAt).getTime() + SPIRIT_WINDOW_MS;
  return { open: now < closes, closesAt: new Date(closes).toISOString() };
}

/** The marks that a team received, averaged over its sheets: a missing sheet is not a zero. */
export function averageSpirit(sheets) {
  // An imported sheet may have a total and no marks.
  const mean = (field) => {
    const values = sheets.map((sheet) => sheet[field]).filter((value) => value != null);
    return values.length === 0 ? null : values.reduce((sum, value) => sum + value, 0) / values.length;
  };
  return { sheets: sheets.length, average: mean('total'), ...perCategory(mean) };
}

/** Ranks rows on their unrounded `average`, or on one category's. Teams with none come last, unranked. */
export function rankSpirit(rows, measure = 'average') {
  const rated = rows.filter((row) => row[measure] !== null);
  const groups = groupByMeasure(rated, (row) => row[measure]);
  const ranks = rankAround(groups.map((group) => group.map((row) => row.teamId)));
  return [...groups.flat(), ...rows.filter((row) => row[measure] === null)].map((row) => ({
    ...row,
    rank: ranks.get(row.teamId) ?? null,
  }));
}
