import { groupBy } from 'es-toolkit';
import { prepared } from '../../storage/queries.js';
import { listIn } from '../../storage/sql.js';
import { compareRows, storedRows } from './rows.js';
import { WINNING_RUNS } from './tables.js';

/** Of a query over `team_results`, what `longestRunsIn` needs. */
export const forRuns = (results) =>
  results
    .select(['teamId', 'organizationId', 'startDate', 'games', 'openingRun', 'longestRun', 'closingRun'])
    .where((row) => row('games', '>', 0).or('place', 'is not', null))
    .orderBy('teamId')
    .orderBy('startDate')
    .orderBy('entryId');

const findResults = prepared((db, $) =>
  forRuns(db.selectFrom('team_results'))
    .where('teamId', 'in', listIn(db, $.ids))
    .where('organizationId', 'is not', null),
);

/** Joins each entry's runs across entries. A finish with no known games may hide a loss, so it ends a run. */
function longestRunIn(results) {
  let best = { wins: 0 };
  let open = { wins: 0 };
  for (const { startDate, games, openingRun, longestRun, closingRun } of results) {
    const within = (wins) => ({ wins, firstDate: startDate, lastDate: startDate });
    const carried =
      open.wins > 0 ? { ...open, wins: open.wins + openingRun, lastDate: startDate } : within(openingRun);
    for (const run of [carried, within(longestRun)]) if (run.wins > best.wins) best = run;
    open = games > 0 && openingRun === games ? carried : within(closingRun);
  }
  return best;
}

/** Each team's longest run in each organization's tournaments. */
export const longestRunsIn = (results) =>
  Object.values(groupBy(results, (result) => `${result.teamId} ${result.organizationId}`))
    .map((group) => ({
      teamId: group[0].teamId,
      organizationId: group[0].organizationId,
      ...longestRunIn(group),
    }))
    .filter(({ wins }) => wins > 0);

async function compareRuns(db, stored, teamIds) {
  const results = teamIds.length > 0 ? await findResults(db, { ids: JSON.stringify(teamIds) }) : [];
  return compareRows(WINNING_RUNS, stored, longestRunsIn(results));
}

/** How the stored runs of these teams differ from what `team_results` gives. */
export const compareRunsOfTeams = async (db, teamIds) =>
  compareRuns(db, await storedRows(db, WINNING_RUNS, teamIds), teamIds);

/** The same after these results were added or taken away. A team that never won needs no look at its past. */
export async function compareRunsAfter(db, results) {
  const filed = results.filter(({ organizationId }) => organizationId);
  const stored = await storedRows(
    db,
    WINNING_RUNS,
    filed.map(({ teamId }) => teamId),
  );
  const winners = [...stored, ...filed].filter(({ wins }) => wins > 0);
  return compareRuns(db, stored, [...new Set(winners.map(({ teamId }) => teamId))]);
}
