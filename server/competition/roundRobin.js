import { recordChange } from '../audit/record.js';
import { conflict } from '../http/errors.js';
import { touch } from '../storage/touched.js';
import { selectGameCards, toGameCard } from '../tournaments/gameCards.js';
import { scheduleGame } from '../tournaments/games.js';
import { organizedPool, poolTeamIds } from '../tournaments/pools.js';
import { withdrawnIn } from './divisions.js';
import { timeRounds } from './timetable.js';
import { minutesOfRound } from '@ultimate-tracker/rules/bookings';
import { MAX_ROUND_ROBIN_TEAMS, roundRobinRounds } from '@ultimate-tracker/rules/roundRobin';

export const meetingsIn = (db, poolId) =>
  db
    .selectFrom('games')
    .select(({ fn }) => ['teamAId', 'teamBId', fn.countAll().as('count')])
    .where('poolId', '=', poolId)
    .groupBy(['teamAId', 'teamBId'])
    .execute();

/** The teams of a pool that a round robin takes. */
export async function playingTeamIds(db, { id, divisionId }) {
  const withdrawnIds = await withdrawnIn(db, divisionId);
  const teamIds = (await poolTeamIds(db, id)).filter((teamId) => !withdrawnIds.has(teamId));
  if (teamIds.length <= MAX_ROUND_ROBIN_TEAMS) return teamIds;
  throw conflict('too_many_teams', `A round robin takes up to ${MAX_ROUND_ROBIN_TEAMS} teams.`);
}

/** Gives the ids of the new games, and of the bracket games that moved to make way. */
export async function addPairings(tx, actor, { id: poolId, division, tournament }, pairings, input) {
  const { scorekeeperIds, scorekeeperEmails, roundMinutes } = input;
  const shared = { poolId, minutes: minutesOfRound(roundMinutes), scorekeeperIds, scorekeeperEmails };
  const rounds = [];
  for (const round of pairings) {
    rounds.push([]);
    for (const pairing of round)
      rounds.at(-1).push(await scheduleGame(tx, actor, division, { ...pairing, ...shared }));
  }
  const movedIds = await timeRounds(tx, tournament, rounds, input);
  const addedIds = new Set(rounds.flat().map(({ id }) => id));
  touch(tx, 'division', division.id);
  const details = { games: addedIds.size };
  await recordChange(tx, actor, { action: 'pool.schedule', subjectId: poolId, tournament, details });
  return { addedIds, movedIds };
}

export async function scheduleRoundRobin(tx, actor, poolId, input) {
  const pool = await organizedPool(tx, actor, poolId);
  const rounds = roundRobinRounds(await playingTeamIds(tx, pool), await meetingsIn(tx, poolId), input.legs);
  if (rounds.length === 0) throw conflict('nothing_to_schedule', 'This pool has no pairing without a game.');

  const { addedIds, movedIds } = await addPairings(tx, actor, pool, rounds, input);
  const games = await selectGameCards(tx)
    .where('games.poolId', '=', poolId)
    .orderBy('startTime')
    .orderBy('field')
    .execute();
  return { games: games.filter(({ id }) => addedIds.has(id)).map(toGameCard), movedIds };
}
