import { prepared } from '../../storage/queries.js';
import { listIn } from '../../storage/sql.js';
import { groupBy } from '../figures.js';
import { compareRows, storedRows } from './rows.js';
import { WINNING_RUNS } from './tables.js';

const findResults = prepared((db, $) =>
  db
    .selectFrom('team_results')
    .select(['teamId', 'organizationId', 'startDate', 'games', 'openingRun', 'longestRun', 'closingRun'])
    .where('teamId', 'in', listIn(db, $.ids))
    .where('organizationId', 'is not', null)
    .where((row) => row('games', '>', 0).or('place', 'is not', null))
    .orderBy('teamId')
    .orderBy('startDate')
    .orderBy('entryId'),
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

async function compareRuns(db, stored, teamIds) {
  const results = teamIds.length > 0 ? await findResults(db, { ids: JSON.stringify(teamIds) }) : [];
  const wanted = [...groupBy(results, (result) => `${result.teamId} ${result.organizationId}`).values()]
    .map((group) => ({
      teamId: group[0].teamId,
      organizationId: group[0].organizationId,
      ...longestRunIn(group),
    }))
    .filter(({ wins }) => wins > 0);
  return compareRows(WINNING_RUNS, stored, wanted);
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
