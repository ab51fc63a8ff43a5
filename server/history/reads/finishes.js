import { MATCH_RECORD, MEDALS, sumOf } from '../figures.js';

/** The columns of `team_results` that say where a team played and how it finished. */
export const FINISH = [
  ...['entryId', 'tournamentId', 'tournamentName', 'startDate', 'season'],
  ...['divisionId', 'divisionName', 'division', 'place', 'teamId', 'name', 'logoUrl'],
];

export const latestFirst = (table) => (query) =>
  query.orderBy(`${table}.startDate`, 'desc').orderBy(`${table}.entryId`, 'desc');

/** A team that enters two divisions has been to one tournament. */
export const countTournaments = (results) => new Set(results.map(({ tournamentId }) => tournamentId)).size;

/** What some rows of `team_results` add up to. */
export function summarizeResults(results) {
  const summary = { tournaments: countTournaments(results) };
  MEDALS.forEach(
    (medal, index) => (summary[medal] = results.filter(({ place }) => place === index + 1).length),
  );
  for (const column of MATCH_RECORD) summary[column] = sumOf(results, column);
  const sheets = sumOf(results, 'spiritSheets');
  const spiritPoints = results.reduce((sum, { spirit, spiritSheets }) => sum + spirit * spiritSheets, 0);
  summary.spirit = sheets > 0 ? spiritPoints / sheets : null;
  return summary;
}
