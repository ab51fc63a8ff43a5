import { uniq } from 'es-toolkit';
import { eventOfRow } from '../../scoring/log.js';
import { emailMark, nameMark } from '../../tournaments/formerNames.js';
import { poolKeyOf } from '../values/rounds.js';
import { awardKey } from './awards.js';
import { addTo, byId, idsOf } from './collections.js';
import { openDivision } from './divisions.js';
import { NO_TEAM } from './players.js';
import { putOnRoster } from './rosters.js';
import { nameKey } from '@ultimate-tracker/rules/names';

const KEYS_AT_ONCE = 400;

/** The ids that the admin has pointed names of this kind at. */
const pointedAt = ({ doubts }, kind) =>
  uniq([...doubts.decisions].filter(([key]) => key.startsWith(`${kind}:`)).map(([, value]) => value));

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
    const { id, teamId, name, place, publishedSpirit, clubId } = found;
    const division = divisions.get(found.divisionId);
    const entry = {
      row: { id, teamId, name, place, publishedSpirit, clubId },
      team: teams.know(found, division),
    };
    division.entries.set(entry.team.id, entry);
    division.entriesByName.set(draft.keyOf(name), entry);
    plan.teamOfStoredId.set(teamId, entry.team);
  }
  for (const lookup of ['organizationTeams', 'clubTeams']) {
    for (const row of await load(lookup, [draft.organization.id])) teams.know(row);
  }
  for (const row of await load('teamsById', pointedAt(draft, 'team'), KEYS_AT_ONCE)) teams.admit(row);
}

/** The organization's member clubs, and those that its teams belong to. */
export async function loadClubs({ draft, teams, clubs }, load) {
  const { id } = draft.organization;
  const members = (await load('members', [id])).map(({ memberId }) => memberId);
  for (const row of await load('organizations', uniq([id, ...members, ...teams.clubIds()]), KEYS_AT_ONCE)) {
    if (row.kind === 'club') clubs.set(draft.keyOf(row.name), row.id);
  }
}

/** The pools and games of the stored divisions that the file adds to. */
export async function loadGames(plan, load, divisionList) {
  const divisions = new Map(divisionList.map((division) => [division.row.id, division]));
  const pools = new Map();
  for (const row of await load('pools', [...divisions.keys()])) {
    pools.set(row.id, { row, members: new Map() });
    divisions.get(row.divisionId).pools.set(poolKeyOf(row.name), pools.get(row.id));
  }
  for (const row of await load('poolTeams', [...pools.keys()], 100))
    pools.get(row.poolId).members.set(row.teamId, row);

  const games = await load('games', [...divisions.keys()], 15);
  for (const row of games) {
    const slot = plan.slotOf({
      day: row.day,
      time: row.time,
      pool: pools.get(row.poolId)?.row.name,
      round: row.label,
    });
    divisions.get(row.divisionId).games.push({ row, ...slot, log: [] });
  }
  for (const row of plan.hasSpiritSheets ? await load('spiritSheets', idsOf(games), KEYS_AT_ONCE) : []) {
    plan.storedSheets.set(`${row.gameId} ${row.fromTeamId}`, row);
  }
  if (!plan.hasLines) return;
  const logged = divisionList
    .flatMap(({ games: own }) => own)
    .filter(({ row }) => row.total > 1 && !row.isScoredInApp);
  const logs = new Map(logged.map(({ row, log }) => [row.id, log]));
  for (const row of await load('events', [...logs.keys()], 100))
    logs.get(row.gameId).push(eventOfRow(row.gameId, row));
}

/** A player who was renamed, hidden or erased is still found by the name or email that a file has for them. */
async function loadFormerNames({ players }, load, people) {
  const marks = new Map();
  for (const name of uniq(people.map((person) => person.name))) marks.set(nameMark(name), { name });
  for (const { email } of people) if (email) marks.set(emailMark(email), { email });
  for (const { mark, playerId } of await load('formerNames', [...marks.keys()], KEYS_AT_ONCE)) {
    players.knowFormerly(playerId, marks.get(mark));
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
      if (inFile.has(tournament.id)) putOnRoster(plan, tournament.id, team, player, row);
    }
  }
  for (const row of await load('organizationPlayers', [draft.organization.id])) {
    if (players.know(row).teams.length === 0) players.know(row, NO_TEAM);
  }
  const emails = [...new Set(records.map(({ person }) => person.email).filter(Boolean))];
  for (const row of await load('playersByEmail', emails, KEYS_AT_ONCE)) players.know(row);
  if (players.knowsAnyone)
    await loadFormerNames(
      plan,
      load,
      records.map(({ person }) => person),
    );
  for (const row of await load('playersById', pointedAt(draft, 'player'), KEYS_AT_ONCE)) players.know(row);

  for (const row of await load('awards', [...inFile])) {
    for (const winner of [row.playerId, row.player_id, nameKey(row.fullName)]) {
      plan.awards.set(awardKey(row.tournamentId, row.title, winner), {});
    }
  }
}
