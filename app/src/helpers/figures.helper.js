import { MEDALS, PLAYER_STATS } from '@ultimate-tracker/rules/figures';

export { MEDALS, PLAYER_STATS };
export { figuresIn, UNKNOWN } from '@ultimate-tracker/rules/tables/cells';
export {
  dotted,
  editionName,
  knownTotals,
  recordText,
  wasPlayed,
  yearSpan,
} from '@ultimate-tracker/rules/tables/phrases';

export const medalFor = (place) => MEDALS[place - 1];

export const medalCounts = (finishes) =>
  Object.fromEntries(
    MEDALS.map((medal) => [medal, finishes.filter(({ place }) => medalFor(place) === medal).length]),
  );

export const hasFigures = (row) => PLAYER_STATS.some((stat) => row[stat] != null);

/** Consecutive rows that share `keyOf`, as `[{key, rows}]`. */
export function runsBy(rows, keyOf) {
  const runs = [];
  for (const row of rows) {
    if (runs.length === 0 || runs.at(-1).key !== keyOf(row)) runs.push({ key: keyOf(row), rows: [] });
    runs.at(-1).rows.push(row);
  }
  return runs;
}
