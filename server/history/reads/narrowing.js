import { sql } from 'kysely';

const yearText = (year) => String(year).padStart(4, '0');

export const hasYears = ({ fromYear, toYear }) => Boolean(fromYear || toYear);

/**
 * The values that `withinYears` needs. A tournament belongs to the year in which it started,
 * and an old one's date may be that year alone.
 */
export const daysOf = ({ fromYear = 0, toYear = 9999 }) => ({
  firstDay: yearText(fromYear),
  lastDay: `${yearText(toYear)}-12-31`,
});

export const withinYears =
  ($, { byYears }, table) =>
  (query) =>
    byYears
      ? query.where(`${table}.startDate`, '>=', $.firstDay).where(`${table}.startDate`, '<=', $.lastDay)
      : query;

/** Which of an organization's filters a view uses, as the shape of a prepared query. */
export const shapeOfView = (view) => ({
  bySeries: Boolean(view.seriesId),
  bySeason: Boolean(view.season),
  byDivision: Boolean(view.division),
  byYears: hasYears(view),
});

export function editionsInView(db, $, shape) {
  const owner = shape.bySeries ? 'seriesId' : 'organizationId';
  return db
    .selectFrom('tournaments')
    .select('tournaments.id')
    .where(`tournaments.${owner}`, '=', $[owner])
    .$if(shape.bySeason, (query) => query.where('tournaments.season', '=', $.season))
    .$call(withinYears($, shape, 'tournaments'));
}

/** The rows of `team_results` in a view, for one that has no stored totals. */
export const resultsInView = (db, $, shape) =>
  db
    .selectFrom('team_results')
    .where('team_results.tournamentId', 'in', editionsInView(db, $, shape))
    .$if(shape.byDivision, (query) => query.where('team_results.division', '=', $.division));

// An imported game has no slot in a bracket, and is known only by the name of its round.
const FINAL_NAMES = [
  'final',
  'finals',
  'finale',
  'grand final',
  'gran final',
  'championship',
  'gold medal game',
];
const BRACKET_NAMES = [
  '%final%',
  'semi%',
  'quarter%',
  'cuartos%',
  'octavos%',
  'play%off%',
  '%bracket%',
  'round of %',
  '% place%',
  'bronze%',
];

const round = sql`lower(games.label)`;
const isNamedFinal = sql`${round} in (${sql.join(FINAL_NAMES.map((name) => sql.lit(name)))})`;
const isNamedBracket = sql.join(
  BRACKET_NAMES.map((pattern) => sql`${round} like ${sql.lit(pattern)}`),
  sql` or `,
);
const decidesTitle = sql`(select place = 1 and "loserPlace" = 2 from bracket_slots where "gameId" = games.id)`;

const STAGES = {
  bracket: sql`(games.stage = 'bracket' or games."poolId" is null and (${isNamedFinal} or ${isNamedBracket}))`,
  final: sql`games."poolId" is null and coalesce(${decidesTitle}, ${isNamedFinal})`,
};

/** Keeps the rows whose `gameId` column names a game of that stage. */
export const atStage = (stage, gameId) => (query) =>
  stage
    ? query.where(sql`exists (select 1 from games where games.id = ${sql.ref(gameId)} and ${STAGES[stage]})`)
    : query;
