import { mustFind, organizedRow } from '../access/rights.js';
import { differences, recordChange } from '../audit/record.js';
import { inUse } from '../http/errors.js';
import { newId } from '../storage/ids.js';
import { insertRow, updateRow } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { enterTeam } from './entries.js';
import { refuseIfSeeded } from './slotSources.js';

/** A pool with its `division` and `tournament`, for an organizer alone. */
export async function organizedPool(db, actor, id) {
  const pool = await mustFind(db, 'pools', id);
  const division = await organizedRow(db, actor, 'divisions', pool.divisionId);
  return { ...pool, division, tournament: division.tournament };
}

export async function poolTeamIds(db, poolId) {
  const rows = await db
    .selectFrom('pool_teams')
    .select('teamId')
    .where('poolId', '=', poolId)
    .orderBy('position')
    .execute();
  return rows.map(({ teamId }) => teamId);
}

async function setPoolTeams(tx, actor, division, poolId, listedIds) {
  const teamIds = [...new Set(listedIds)];
  const games = await tx
    .selectFrom('games')
    .select(['teamAId', 'teamBId'])
    .where('poolId', '=', poolId)
    .execute();
  if (games.flatMap(Object.values).some((teamId) => teamId && !teamIds.includes(teamId))) {
    throw inUse('A team with games in this pool cannot leave it. Remove or change those games first.');
  }
  for (const teamId of await poolTeamIds(tx, poolId)) {
    if (teamIds.includes(teamId)) continue;
    await tx.deleteFrom('pool_teams').where('poolId', '=', poolId).where('teamId', '=', teamId).execute();
  }
  for (const [position, teamId] of teamIds.entries()) {
    const { withdrawn } = await enterTeam(tx, division, teamId, actor);
    await tx
      .insertInto('pool_teams')
      .values({ poolId, teamId, position, withdrawn })
      .onConflict((clash) => clash.columns(['poolId', 'teamId']).doUpdateSet({ position }))
      .execute();
  }
}

export async function createPool(tx, actor, { divisionId, name, teamIds }) {
  const division = await organizedRow(tx, actor, 'divisions', divisionId);
  const pool = await insertRow(tx, 'pools', { id: newId(), divisionId, name });
  await setPoolTeams(tx, actor, division, pool.id, teamIds);
  touch(tx, 'division', divisionId);
  const { tournament } = division;
  await recordChange(tx, actor, { action: 'pool.create', subjectId: pool.id, tournament, details: { name } });
  return { ...pool, teamIds: await poolTeamIds(tx, pool.id) };
}

export async function updatePool(tx, actor, id, { name, teamIds }) {
  const before = await organizedPool(tx, actor, id);
  const pool = await updateRow(tx, 'pools', id, { name });
  if (teamIds) await setPoolTeams(tx, actor, before.division, id, teamIds);
  touch(tx, 'division', pool.divisionId);
  const details = differences(before, pool);
  await recordChange(tx, actor, {
    action: 'pool.update',
    subjectId: id,
    tournament: before.tournament,
    details,
  });
  return { ...pool, teamIds: await poolTeamIds(tx, id) };
}

export async function deletePool(tx, actor, id) {
  const { tournament, divisionId, name } = await organizedPool(tx, actor, id);
  await refuseIfSeeded(tx, { id, divisionId });
  await tx.deleteFrom('pools').where('id', '=', id).execute();
  touch(tx, 'division', divisionId);
  await recordChange(tx, actor, { action: 'pool.delete', subjectId: id, tournament, details: { name } });
}
