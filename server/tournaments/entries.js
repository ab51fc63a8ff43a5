import { mustFindSurvivor, organizedRow, teamIdsBehind } from '../access/rights.js';
import { differences, recordChange } from '../audit/record.js';
import { conflict, inUse } from '../http/errors.js';
import { newId } from '../storage/ids.js';
import { insertRow, updateRow } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { touchEntries } from './touches.js';

/** Enters a team in a division under its name, logo and club of today, unless it is there already. */
export async function enterTeam(tx, division, teamId) {
  const team = await mustFindSurvivor(tx, 'teams', teamId);
  const existing = await tx
    .selectFrom('entries')
    .selectAll()
    .where('divisionId', '=', division.id)
    .where('teamId', 'in', teamIdsBehind(tx, team.id))
    .executeTakeFirst();
  if (existing?.teamId === teamId) return existing;
  if (existing)
    throw conflict('already_exists', `This team is in the division already, as ${existing.name}.`);

  if (!team.gender) await updateRow(tx, 'teams', team.id, { gender: division.type });
  const { name, logoUrl, clubId } = team;
  const entry = await insertRow(tx, 'entries', {
    id: newId(),
    tournamentId: division.tournamentId,
    divisionId: division.id,
    teamId,
    name,
    logoUrl,
    clubId,
  });
  touch(tx, 'entry', entry.id);
  touch(tx, 'division', division.id);
  return entry;
}

export async function createEntry(tx, actor, { divisionId, teamId }) {
  const division = await organizedRow(tx, actor, 'divisions', divisionId);
  const entry = await enterTeam(tx, division, teamId);
  const { tournament } = division;
  await recordChange(tx, actor, {
    action: 'entry.create',
    subjectId: entry.id,
    tournament,
    details: { name: entry.name },
  });
  return entry;
}

export async function updateEntry(tx, actor, id, changes) {
  const before = await organizedRow(tx, actor, 'entries', id);
  const entry = await updateRow(tx, 'entries', id, changes);
  touch(tx, 'entry', id);
  touch(tx, 'division', entry.divisionId);
  const details = differences(before, entry);
  await recordChange(tx, actor, {
    action: 'entry.update',
    subjectId: id,
    tournament: before.tournament,
    details,
  });
  return entry;
}

/** A roster goes with its team's last entry, unless imported totals would go with it. */
async function withdrawRoster(tx, ofTeam) {
  const removed = await tx
    .deleteFrom('roster_entries')
    .where((row) => row.and(ofTeam))
    .returning(['importedGoals', 'importedAssists', 'importedBlocks', 'importedGames'])
    .execute();
  if (removed.flatMap(Object.values).some((total) => total !== null)) {
    throw inUse('This team’s players have imported totals in the tournament. Undo that import first.');
  }
}

export async function deleteEntry(tx, actor, id) {
  const { tournament, divisionId, teamId, name } = await organizedRow(tx, actor, 'entries', id);
  const game = await tx
    .selectFrom('games')
    .select('id')
    .where('divisionId', '=', divisionId)
    .where((row) => row.or({ teamAId: teamId, teamBId: teamId }))
    .limit(1)
    .executeTakeFirst();
  if (game) throw inUse('This team has games in the division. Remove or change them first.');

  const divisionPools = tx.selectFrom('pools').select('id').where('divisionId', '=', divisionId);
  await tx
    .deleteFrom('pool_teams')
    .where('teamId', '=', teamId)
    .where('poolId', 'in', divisionPools)
    .execute();
  await tx.deleteFrom('entries').where('id', '=', id).execute();
  const ofTeam = { tournamentId: tournament.id, teamId };
  if ((await touchEntries(tx, ofTeam)) === 0) await withdrawRoster(tx, ofTeam);
  touch(tx, 'division', divisionId);
  touch(tx, 'entry', id);
  await recordChange(tx, actor, { action: 'entry.delete', subjectId: id, tournament, details: { name } });
}
