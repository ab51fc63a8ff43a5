import { conflict } from '../http/errors.js';
import { teamWithdrawn } from '../tournaments/games.js';
import { organizedPool, poolTeamIds, updatePool } from '../tournaments/pools.js';
import { createTeam } from '../tournaments/teams.js';
import { entriesOf } from './divisions.js';
import { watchEffects } from './effects.js';
import { addPairings, meetingsIn, playingTeamIds } from './roundRobin.js';
import { resolvedSlots } from './slots.js';
import { hasFedAGame } from '@ultimate-tracker/rules/bracket';
import { foldName } from '@ultimate-tracker/rules/names';
import { legsOf, roundRobinRounds } from '@ultimate-tracker/rules/roundRobin';

/** A name that the division has already is that team, so a request that is sent twice makes one. */
async function teamIdFor(
  tx,
  actor,
  { divisionId, tournament },
  { teamId, name, country = tournament.country },
) {
  if (teamId) return teamId;
  const entered = (await entriesOf(tx, divisionId)).find((entry) => foldName(entry.name) === foldName(name));
  return entered?.teamId ?? (await createTeam(tx, actor, { divisionId, name, country })).id;
}

/** Enters a team, puts it in a pool and fits its games into the timetable. */
export async function addLateTeam(tx, actor, poolId, input) {
  const pool = await organizedPool(tx, actor, poolId);
  if (hasFedAGame(poolId, await resolvedSlots(tx, pool.divisionId))) {
    throw conflict(
      'pool_has_fed_bracket',
      'Bracket games from this pool have started, so no team can join it.',
    );
  }
  const readEffects = await watchEffects(tx, pool.tournament.id, pool.divisionId);
  const teamId = await teamIdFor(tx, actor, pool, input);
  await updatePool(tx, actor, poolId, { teamIds: [...(await poolTeamIds(tx, poolId)), teamId] });
  const teamIds = await playingTeamIds(tx, pool);
  if (!teamIds.includes(teamId)) throw teamWithdrawn(input.name ?? 'This team');

  const meetings = await meetingsIn(tx, poolId);
  const rounds = roundRobinRounds(teamIds, meetings, input.legs ?? legsOf(meetings))
    .map((round) => round.filter(({ teamAId, teamBId }) => [teamAId, teamBId].includes(teamId)))
    .filter((round) => round.length > 0);
  if (rounds.length > 0) await addPairings(tx, actor, pool, rounds, input);
  return async () => ({ ...(await readEffects()), teamId });
}
