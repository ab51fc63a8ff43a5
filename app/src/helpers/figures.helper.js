export const UNKNOWN = '–';
export const PLAYER_STATS = ['goals', 'assists', 'blocks', 'gamesPlayed'];
export const MEDALS = ['gold', 'silver', 'bronze'];

export const medalFor = (place) => MEDALS[place - 1];

export const medalCounts = (finishes) =>
  Object.fromEntries(
    MEDALS.map((medal) => [medal, finishes.filter(({ place }) => medalFor(place) === medal).length]),
  );

/** Wins–losses, with draws only when there are any. A team with no games on file has no record. */
export function recordText({ games, wins, losses, draws }) {
  if (!games) return UNKNOWN;
  return [wins, losses, ...(draws ? [draws] : [])].join('–');
}

export const winShare = ({ games, wins }) => (games ? wins / games : null);

export const differentialOf = ({ games, pointsFor, pointsAgainst }) =>
  games ? pointsFor - pointsAgainst : null;

export function yearSpan({ firstYear, lastYear }) {
  if (!firstYear) return '';
  return firstYear === lastYear ? String(firstYear) : `${firstYear}–${lastYear}`;
}

/** The server counts a figure that was never recorded as 0, and names it in `unknown`. */
export const knownTotals = ({ totals, unknown }) =>
  Object.fromEntries(PLAYER_STATS.map((stat) => [stat, unknown.includes(stat) ? null : totals[stat]]));

export const hasFigures = (row) => PLAYER_STATS.some((stat) => row[stat] != null);

/** Whether a tournament has begun by `day`; an entry in one still to come has nothing to show. */
export const hasBegun =
  (day) =>
  ({ startDate }) =>
    startDate <= day;

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Consecutive rows that share `keyOf`, as `[{key, rows}]`. */
export function runsBy(rows, keyOf) {
  const runs = [];
  for (const row of rows) {
    if (runs.length === 0 || runs.at(-1).key !== keyOf(row)) runs.push({ key: keyOf(row), rows: [] });
    runs.at(-1).rows.push(row);
  }
  return runs;
}

/** Number formatters for a language. Each shows a missing value as unknown, never as zero. */
export function figuresIn(language) {
  const formatter = (options) => {
    const { format } = new Intl.NumberFormat(language, options);
    return (value) => (value == null ? UNKNOWN : format(value));
  };
  const whole = formatter();
  return {
    whole,
    signed: (value) => (value ? `${value > 0 ? '+' : '−'}${whole(Math.abs(value))}` : whole(value)),
    decimal: formatter({ minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    percent: formatter({ style: 'percent' }),
  };
}
