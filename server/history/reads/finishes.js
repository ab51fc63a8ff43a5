import { groupBy, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { GAME_FIGURES, MATCH_RECORD, MEDALS, sumKnown, yearOf } from '@ultimate-tracker/rules/figures';
import { compareText } from '@ultimate-tracker/rules/order';

/** The columns of `team_results` that say where a team played and how it finished. */
export const FINISH = [
  ...['entryId', 'tournamentId', 'tournamentName', 'startDate', 'season', 'played', 'confirmed'],
  ...['divisionId', 'divisionName', 'division', 'place', 'teamId', 'name', 'logoUrl'],
];

const FLAGS = ['played', 'confirmed', 'imported', 'live', 'provisional'];

/** SQLite has no booleans, so a reply's flags are made here. */
export function withFlags(rows) {
  const flags = FLAGS.filter((flag) => rows.length > 0 && flag in rows[0]);
  for (const row of rows) for (const flag of flags) row[flag] = Boolean(row[flag]);
  return rows;
}

export const latestFirst = (table) => (query) =>
  query.orderBy(`${table}.startDate`, 'desc').orderBy(`${table}.entryId`, 'desc');

export const medalCounts = MEDALS.map((medal, index) =>
  sql`count(case when place = ${sql.lit(index + 1)} then 1 end)`.as(medal),
);

export const onlyPlayed = (results) => results.filter(({ played }) => played);

// Two entries in one tournament are one tournament, and one that is still to come is none.
export const countTournaments = (results) =>
  new Set(onlyPlayed(results).map(({ tournamentId }) => tournamentId)).size;
export const tournamentCount =
  sql`count(distinct case when team_results.played = 1 then team_results."tournamentId" end)`.as(
    'tournaments',
  );

/** The first and last year in which any of these results was played, or null. */
export function spanOf(results) {
  const years = onlyPlayed(results).map(({ startDate }) => yearOf(startDate));
  return years.length > 0 ? { firstYear: Math.min(...years), lastYear: Math.max(...years) } : null;
}

/** Each season that was played, earliest first, with what `summarize` makes of its results. */
export const bySeason = (results, summarize) =>
  // The prefix keeps a season's name from being read as one of an object's own keys.
  Object.values(groupBy(onlyPlayed(results), ({ season }) => `:${season}`))
    .map((ofSeason) => ({ season: ofSeason[0].season, ...summarize(ofSeason) }))
    .sort((a, b) => compareText(a.season, b.season));

/** What some rows of `team_results` add up to. */
export function summarizeResults(results) {
  const summary = { tournaments: countTournaments(results) };
  MEDALS.forEach(
    (medal, index) => (summary[medal] = results.filter(({ place }) => place === index + 1).length),
  );
  for (const column of MATCH_RECORD) summary[column] = sumBy(results, (result) => result[column]);
  const sheets = sumBy(results, ({ spiritSheets }) => spiritSheets);
  const spiritPoints = sumBy(results, ({ spirit, spiritSheets }) => spirit * spiritSheets);
  summary.spirit = sheets > 0 ? spiritPoints / sheets : null;
  return Object.assign(summary, sumKnown(results, GAME_FIGURES));
}
