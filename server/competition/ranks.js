import { recordChange } from '../audit/record.js';
import { Refusal } from '../http/errors.js';
import { touch } from '../storage/touched.js';
import { organizedPool } from '../tournaments/pools.js';
import { poolResults, poolStandings } from './tables.js';
import { computeStandings, findSettledTies } from '@ultimate-tracker/rules/standings';

export async function publishRanks(tx, actor, poolId, { ranks }) {
  const { divisionId, division, tournament } = await organizedPool(tx, actor, poolId);
  const results = await poolResults(tx, { id: poolId, divisionId, tiebreak: division.tiebreak });
  const { teamIds, withdrawnIds } = results;
  const inForce = computeStandings(results).filter(({ published }) => published);
  const typed = new Map(inForce.map(({ teamId, rank }) => [teamId, rank]));
  const changed = ranks.filter(
    ({ teamId, rank }) => rank === null || rank !== typed.get(teamId) || results.settledTies.has(teamId),
  );

  for (const { teamId, rank } of changed) {
    if (!teamIds.includes(teamId))
      throw new Refusal(400, 'team_not_in_pool', 'This team is not in the pool.');
    if (rank > teamIds.length) {
      throw new Refusal(400, 'rank_out_of_range', `A rank in this pool runs from 1 to ${teamIds.length}.`);
    }
    if (rank === null || withdrawnIds.has(teamId)) typed.delete(teamId);
    else typed.set(teamId, rank);
  }
  const ties = findSettledTies(results, typed);
  for (const { teamId } of changed) {
    const settledTie = ties.has(teamId) ? JSON.stringify(ties.get(teamId)) : null;
    await tx
      .updateTable('pool_teams')
      .set({ publishedRank: typed.get(teamId) ?? null, settledTie })
      .where((row) => row.and({ poolId, teamId }))
      .execute();
  }
  touch(tx, 'division', divisionId);
  await recordChange(tx, actor, { action: 'pool.rank', subjectId: poolId, tournament, details: { ranks } });
  return poolStandings(tx, actor, poolId);
}
