import { groupBy } from 'es-toolkit';
import { prepared } from '../storage/queries.js';
import { meetingsIn } from './roundRobin.js';
import { roundRobinRounds } from '@ultimate-tracker/rules/roundRobin';

const findMembers = prepared((db, $) =>
  db
    .selectFrom('entries')
    .innerJoin('pools', 'pools.divisionId', 'entries.divisionId')
    .innerJoin('pool_teams', (join) =>
      join.onRef('pool_teams.poolId', '=', 'pools.id').onRef('pool_teams.teamId', '=', 'entries.teamId'),
    )
    .select(['poolId', 'entries.teamId'])
    .where('tournamentId', '=', $.tournamentId)
    .where('entries.withdrawn', '=', 0)
    .orderBy('poolId'),
);

const findSeeded = prepared((db, $) =>
  db
    .selectFrom('divisions')
    .innerJoin('bracket_slots', 'bracket_slots.divisionId', 'divisions.id')
    .select('divisions.id')
    .distinct()
    .where('tournamentId', '=', $.tournamentId),
);

/** Which divisions have a bracket, and how many games each pool lacks for everyone to meet once, or twice. */
export async function setupOf(db, tournamentId) {
  const pools = [];
  const membersByPool = groupBy(await findMembers(db, { tournamentId }), ({ poolId }) => poolId);
  for (const [poolId, members] of Object.entries(membersByPool)) {
    const meetings = await meetingsIn(db, poolId);
    const missingFor = (legs) =>
      roundRobinRounds(
        members.map(({ teamId }) => teamId),
        meetings,
        legs,
      ).flat().length;
    pools.push({ poolId, missing: missingFor(1), missingWithReturns: missingFor(2) });
  }
  return { pools, seededDivisionIds: (await findSeeded(db, { tournamentId })).map(({ id }) => id) };
}
