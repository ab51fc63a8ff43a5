import { mustFind, organizedRow } from '../access/rights.js';
import { differences, recordChange } from '../audit/record.js';
import { conflict, invalidInput } from '../http/errors.js';
import { newId } from '../storage/ids.js';
import { insertRow, updateRow } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { enterTeam } from './entries.js';
import { gameDetail } from './gameReads.js';
import { poolTeamIds } from './pools.js';
import { assignScorekeepers } from './scorekeepers.js';
import { pinRecastSides } from './slotSources.js';
import { touchEntriesOfGame } from './touches.js';
import { venueTime } from './venueTime.js';
import { limitsOf } from '@ultimate-tracker/rules/format';

export const teamWithdrawn = (name) =>
  conflict('team_withdrawn', `${name} has withdrawn. Bring it back first.`);

/** Checks a game's teams and pool, and enters the teams in its division. */
async function settleSides(tx, actor, division, { teamAId, teamBId, poolId }, playingIds = []) {
  if (teamAId && teamAId === teamBId) throw invalidInput({ teamBId: 'A team cannot play itself' });
  const teamIds = [teamAId, teamBId].filter(Boolean);
  for (const teamId of teamIds) {
    const { withdrawn, name } = await enterTeam(tx, division, teamId, actor);
    if (withdrawn && !playingIds.includes(teamId)) throw teamWithdrawn(name);
  }
  if (!poolId) return;

  const pool = await mustFind(tx, 'pools', poolId);
  if (pool.divisionId !== division.id) throw invalidInput({ poolId: 'This pool is in another division' });
  const members = await poolTeamIds(tx, poolId);
  if (!teamIds.every((teamId) => members.includes(teamId))) {
    throw invalidInput({ poolId: 'Both teams must be in this pool' });
  }
}

/** Adds a game to a division that `organizedRow` gave. The caller notes it in the audit trail. */
export async function scheduleGame(tx, actor, division, input) {
  const { scorekeeperIds, scorekeeperEmails, startTime, ...columns } = input;
  await settleSides(tx, actor, division, input);
  const game = await insertRow(tx, 'games', {
    id: newId(),
    stage: input.poolId ? 'pool' : null,
    ...columns,
    tournamentId: division.tournamentId,
    divisionId: division.id,
    ...limitsOf(division),
    ...venueTime(startTime, division.tournament.timeZone),
  });
  await assignScorekeepers(tx, game.id, input, actor.now);
  return game;
}

export async function createGame(tx, actor, input) {
  const division = await organizedRow(tx, actor, 'divisions', input.divisionId);
  const { id } = await scheduleGame(tx, actor, division, input);
  touch(tx, 'division', division.id);
  await recordChange(tx, actor, { action: 'game.create', subjectId: id, tournament: division.tournament });
  return () => gameDetail(tx, actor, id);
}

export async function updateGame(tx, actor, id, input) {
  const before = await organizedRow(tx, actor, 'games', id);
  const { tournament } = before;
  const { scorekeeperIds, scorekeeperEmails, startTime, ...columns } = input;
  const wanted = { ...before, ...columns };
  if (
    before.status !== 'scheduled' &&
    (wanted.teamAId !== before.teamAId || wanted.teamBId !== before.teamBId)
  ) {
    throw conflict(
      'game_started',
      'This game has started, so its teams cannot change. Void its events first.',
    );
  }
  if (before.stage === 'bracket' && wanted.poolId)
    throw invalidInput({ poolId: 'A bracket game has no pool' });
  await settleSides(tx, actor, await mustFind(tx, 'divisions', before.divisionId), wanted, [
    before.teamAId,
    before.teamBId,
  ]);

  const game = await updateRow(tx, 'games', id, {
    ...columns,
    ...(before.stage !== 'bracket' && { stage: wanted.poolId ? 'pool' : null }),
    ...(startTime !== undefined && venueTime(startTime, tournament.timeZone)),
  });
  await assignScorekeepers(tx, id, input, actor.now);
  await pinRecastSides(tx, before, game);
  touch(tx, 'division', game.divisionId);
  if (game.outcome) await touchEntriesOfGame(tx, game);
  await recordChange(tx, actor, {
    action: 'game.update',
    subjectId: id,
    tournament,
    details: differences(before, game),
  });
  return () => gameDetail(tx, actor, id);
}

export async function deleteGame(tx, actor, id) {
  const { tournament, divisionId, total } = await organizedRow(tx, actor, 'games', id);
  if (total > 0) throw conflict('game_started', 'This game has events, so it stays. Cancel it instead.');
  await tx.deleteFrom('games').where('id', '=', id).execute();
  touch(tx, 'division', divisionId);
  await recordChange(tx, actor, { action: 'game.delete', subjectId: id, tournament });
}
