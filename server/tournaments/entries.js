import { canEditTeam, mustFind, mustFindSurvivor, organizedRow, teamIdsBehind } from '../access/rights.js';
import { differences, recordChange } from '../audit/record.js';
import { conflict, inUse } from '../http/errors.js';
import { newId } from '../storage/ids.js';
import { insertRow, updateRow } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { giveToOrganization } from './owners.js';
import { touchEntries } from './touches.js';

/** Whether the actor may write this team's history in this tournament without asking anyone. */
const speaksForTeam = async (tx, actor, { organizationId }, team) =>
  (organizationId !== null && [team.organizationId, team.clubId].includes(organizationId)) ||
  canEditTeam(tx, actor, team);

/** A team's entries in a tournament, under any of its ids. */
export const entriesIn = (db, tournamentId, canonicalId) =>
  db
    .selectFrom('entries')
    .selectAll()
    .where('tournamentId', '=', tournamentId)
    .where('teamId', 'in', teamIdsBehind(db, canonicalId))
    .execute();

/**
 * Enters a team in a division under its name, logo and club of today, unless it is there already.
 * An outsider's entry plays like any other, but joins the team's history only once it is confirmed.
 */
export async function enterTeam(tx, division, teamId, actor) {
  const team = await mustFindSurvivor(tx, 'teams', teamId);
  const entries = await entriesIn(tx, division.tournamentId, team.id);
  const existing = entries.find(({ divisionId }) => divisionId === division.id);
  if (existing?.teamId === teamId) return existing;
  if (existing)
    throw conflict('already_exists', `This team is in the division already, as ${existing.name}.`);
  // A roster belongs to a team in a tournament, so two sides under one team would share players and medals.
  if (entries.length > 0) {
    throw conflict(
      'in_another_division',
      `${team.name} is in another division of this tournament. Add its other side as a new team.`,
    );
  }

  const tournament = await mustFind(tx, 'tournaments', division.tournamentId);
  const confirmed = await speaksForTeam(tx, actor, tournament, team);
  if (confirmed && !team.gender) await updateRow(tx, 'teams', team.id, { gender: division.type });
  const { name, logoUrl, clubId } = team;
  const entry = await insertRow(tx, 'entries', {
    id: newId(),
    tournamentId: tournament.id,
    divisionId: division.id,
    teamId,
    name,
    logoUrl,
    clubId,
    confirmed: Number(confirmed),
  });
  await giveToOrganization(tx, actor, tournament);
  touch(tx, 'entry', entry.id);
  touch(tx, 'division', division.id);
  return entry;
}

const entryView = ({ confirmed, declined, ...entry }) => ({ ...entry, confirmed: Boolean(confirmed) });

export async function createEntry(tx, actor, { divisionId, teamId }) {
  const division = await organizedRow(tx, actor, 'divisions', divisionId);
  const entry = await enterTeam(tx, division, teamId, actor);
  const { tournament } = division;
  await recordChange(tx, actor, {
    action: 'entry.create',
    subjectId: entry.id,
    tournament,
    details: { name: entry.name },
  });
  return entryView(entry);
}

/** A name or logo that the team's manager never agreed to has to be confirmed again. */
async function needsConfirming(tx, actor, before, changes) {
  const team = await mustFindSurvivor(tx, 'teams', before.teamId);
  const isNew = ([field, value]) => value !== before[field] && value !== team[field];
  return Object.entries(changes).some(isNew) && !(await speaksForTeam(tx, actor, before.tournament, team));
}

export async function updateEntry(tx, actor, id, changes) {
  const before = await organizedRow(tx, actor, 'entries', id);
  const consent = (await needsConfirming(tx, actor, before, changes)) ? { confirmed: 0 } : {};
  const entry = await updateRow(tx, 'entries', id, { ...changes, ...consent });
  touch(tx, 'entry', id);
  touch(tx, 'division', entry.divisionId);
  const details = differences(before, entry);
  await recordChange(tx, actor, {
    action: 'entry.update',
    subjectId: id,
    tournament: before.tournament,
    details,
  });
  return entryView(entry);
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
