export const PLAYER_STATS = ['goals', 'assists', 'blocks', 'gamesPlayed'];
export const SCORING_STATS = ['goals', 'assists', 'blocks'];
export const MEDALS = ['gold', 'silver', 'bronze'];
export const MATCH_RECORD = ['games', 'wins', 'draws', 'losses', 'pointsFor', 'pointsAgainst'];

export const pick = (row, fields) => Object.fromEntries(fields.map((field) => [field, row[field]]));

export const sumOf = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

/** Adds two counts of which either may be unknown. Only two unknowns give an unknown. */
export const addKnown = (a, b) => (a === null ? b : a + (b ?? 0));

export function groupBy(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) {
    const key = keyOf(row);
    if (groups.has(key)) groups.get(key).push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

export { compareText } from '@ultimate-tracker/rules/order';

export const yearOf = (date) => Number(date.slice(0, 4));
