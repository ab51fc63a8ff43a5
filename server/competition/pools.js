import { recordChange } from '../audit/record.js';
import { conflict, Refusal } from '../http/errors.js';
import { touch } from '../storage/touched.js';
import { selectGameCards, toGameCard } from '../tournaments/gameCards.js';
import { scheduleGame } from '../tournaments/games.js';
import { organizedPool, poolTeamIds } from '../tournaments/pools.js';
import { venueTime } from '../tournaments/venueTime.js';
import { poolStandings } from './tables.js';
import { MAX_ROUND_ROBIN_TEAMS, roundRobinRounds } from '@ultimate-tracker/rules/roundRobin';
import { layOutRounds } from '@ultimate-tracker/rules/timetable';

export async function publishRanks(tx, actor, poolId, { ranks }) {
  const { divisionId, tournament } = await organizedPool(tx, actor, poolId);
  const teamIds = await poolTeamIds(tx, poolId);
  for (const { teamId, rank } of ranks) {
    if (!teamIds.includes(teamId))
      throw new Refusal(400, 'team_not_in_pool', 'This team is not in the pool.');
    if (rank > teamIds.length) {
      throw new Refusal(400, 'rank_out_of_range', `A rank in this pool runs from 1 to ${teamIds.length}.`);
    }
    await tx
      .updateTable('pool_teams')
      .set({ publishedRank: rank })
      .where('poolId', '=', poolId)
      .where('teamId', '=', teamId)
      .execute();
  }
  touch(tx, 'division', divisionId);
  await recordChange(tx, actor, { action: 'pool.rank', subjectId: poolId, tournament, details: { ranks } });
  return poolStandings(tx, actor, poolId);
}

export async function scheduleRoundRobin(tx, actor, poolId, input) {
  const { division, tournament } = await organizedPool(tx, actor, poolId);
  const teamIds = await poolTeamIds(tx, poolId);
  if (teamIds.length > MAX_ROUND_ROBIN_TEAMS) {
    throw conflict('too_many_teams', `A round robin takes up to ${MAX_ROUND_ROBIN_TEAMS} teams.`);
  }
  const poolGames = selectGameCards(tx).where('games.poolId', '=', poolId);
  const existing = await poolGames.execute();
  const rounds = roundRobinRounds(
    teamIds,
    existing.filter(({ cancelled }) => !cancelled),
  );
  if (rounds.length === 0) throw conflict('nothing_to_schedule', 'This pool has no pairing without a game.');

  const { scorekeeperIds, scorekeeperEmails } = input;
  const { startTime } = venueTime(input.startTime, tournament.timeZone);
  const addedIds = new Set();
  for (const pairing of layOutRounds(rounds, { ...input, startTime })) {
    const game = await scheduleGame(tx, actor, division, {
      ...pairing,
      poolId,
      scorekeeperIds,
      scorekeeperEmails,
    });
    addedIds.add(game.id);
  }
  touch(tx, 'division', division.id);
  const details = { games: addedIds.size };
  await recordChange(tx, actor, { action: 'pool.schedule', subjectId: poolId, tournament, details });

  const games = await poolGames.orderBy('startTime').orderBy('field').execute();
  return { games: games.filter(({ id }) => addedIds.has(id)).map(toGameCard) };
}
