import { addTo, byId, idsOf } from './collections.js';
import { openDivision } from './divisions.js';
import { NO_TEAM } from './players.js';
import { awardKey, rosterOf } from './rosters.js';
import { slotOf } from './slots.js';
import { nameKey } from '@ultimate-tracker/rules/names';

const KEYS_AT_ONCE = 400;

/** Every division and team of the organization, since any of their past names may come up. */
export async function loadTeams(plan, load, tournaments) {
  const { draft, teams, divisionsOf } = plan;
  const tournamentsById = byId(tournaments);
  const divisions = new Map();
  for (const row of await load('divisions', idsOf(tournaments), KEYS_AT_ONCE)) {
    divisions.set(row.id, openDivision(row, tournamentsById.get(row.tournamentId)));
    addTo(divisionsOf, row.tournamentId, divisions.get(row.id));
  }
  for (const found of await load('entries', idsOf(tournaments))) {
    const { id, teamId, name, place, publishedSpirit } = found;
    const division = divisions.get(found.divisionId);
    const entry = { row: { id, teamId, place, publishedSpirit }, team: teams.know(found, division.row.type) };
    division.entries.set(entry.team.id, entry);
    division.entriesByName.set(draft.keyOf(name), entry);
    plan.teamOfStoredId.set(teamId, entry.team);
  }
  for (const lookup of ['organizationTeams', 'clubTeams']) {
    for (const row of await load(lookup, [draft.organization.id])) teams.know(row);
  }
}

/** The pools and games of the stored divisions that the file adds to. */
export async function loadGames(plan, load, divisionList) {
  const { draft } = plan;
  const divisions = new Map(divisionList.map((division) => [division.row.id, division]));
  const pools = new Map();
  for (const row of await load('pools', [...divisions.keys()])) {
    pools.set(row.id, { row, members: new Map() });
    divisions.get(row.divisionId).pools.set(draft.keyOf(row.name), pools.get(row.id));
  }
  for (const row of await load('poolTeams', [...pools.keys()], 100))
    pools.get(row.poolId).members.set(row.teamId, row);

  const games = await load('games', [...divisions.keys()], 15);
  for (const row of games) {
    const slot = slotOf(draft, { ...row, pool: pools.get(row.poolId)?.row.name, round: row.label });
    divisions.get(row.divisionId).games.push({ row, ...slot });
  }
  for (const row of plan.hasSpiritSheets ? await load('spiritSheets', idsOf(games), KEYS_AT_ONCE) : []) {
    plan.storedSheets.set(`${row.gameId} ${row.fromTeamId}`, { total: row.total });
  }
}

/** Everyone who has played in the organization's tournaments, and whoever has one of the file's emails. */
export async function loadPlayers(plan, load, tournaments, records) {
  const { draft, players } = plan;
  const inFile = new Set(records.map(({ tournament }) => tournament.id));
  for (const tournament of tournaments) {
    for (const row of await load('rosterEntries', [tournament.id])) {
      const team = plan.teamOfStoredId.get(row.teamId) ?? NO_TEAM;
      const player = players.know(row, team);
      if (inFile.has(tournament.id)) rosterOf(plan, tournament.id, team).set(player, { row });
    }
  }
  for (const row of await load('organizationPlayers', [draft.organization.id])) {
    if (players.know(row).teams.length === 0) players.know(row, NO_TEAM);
  }
  const emails = [...new Set(records.map(({ person }) => person.email).filter(Boolean))];
  for (const row of await load('playersByEmail', emails, KEYS_AT_ONCE)) players.know(row);

  for (const row of await load('awards', [...inFile])) {
    for (const winner of [row.playerId, row.player_id, nameKey(row.fullName)]) {
      plan.awards.set(awardKey(row.tournamentId, row.title, winner), {});
    }
  }
}
