import { newId } from '../../storage/ids.js';
import { ensure, groupBy } from './collections.js';
import { entryOf } from './entries.js';
import { NO_TEAM } from './players.js';
import { addKnown } from '@ultimate-tracker/rules/figures';
import { nameKey } from '@ultimate-tracker/rules/names';

const NO_TOTALS = { importedGoals: null, importedAssists: null, importedBlocks: null, importedGames: null };

/** A team's roster in a tournament, as a map from player to `{row, record}`; `record` is the row that listed it. */
export const rosterOf = ({ rosters }, tournamentId, team) =>
  ensure(
    ensure(rosters, tournamentId, () => new Map()),
    team,
    () => new Map(),
  );

/** Two people of one name in a team are told apart by their numbers. */
function pickTeammate(teammates, roster, { number = null }) {
  const numberOf = (player) => roster.get(player)?.row.number ?? null;
  const isSomeoneElse = (player) =>
    roster.get(player)?.record && number !== null && numberOf(player) !== null && numberOf(player) !== number;
  const possible = teammates.filter((player) => !isSomeoneElse(player));
  return (
    possible.find((player) => number !== null && numberOf(player) === number) ??
    possible.find((player) => roster.has(player)) ??
    possible[0]
  );
}

/** The roster place of the person in a row, planned if they have none. */
function rosterPlaceOf(plan, record) {
  const { draft, players } = plan;
  const { division, tournament } = record;
  const entry = entryOf(plan, division, record.team);
  const roster = rosterOf(plan, tournament.id, entry.team);
  if (record.club) players.joinClub(entry.team, record.club);
  const player = players.match(record, entry.team, {
    pick: (teammates) => pickTeammate(teammates, roster, record),
    isHere: (other) =>
      other.teams.some(
        (team) => division.entries.has(team.id) && rosterOf(plan, tournament.id, team).get(other)?.record,
      ),
  });
  return ensure(roster, player, () => {
    draft.added.rosterEntries += 1;
    draft.touched.add(division);
    const row = draft.insert('roster_entries', {
      id: newId(),
      tournamentId: tournament.id,
      teamId: entry.row.teamId,
      playerId: player.id,
      number: null,
      captain: Number(record.captain ?? false),
      divisionId: division.row.id,
      ...NO_TOTALS,
    });
    return { row };
  });
}

/** A sheet with a row for each player in each game becomes one row for each player, with their totals. */
function withGamesAddedUp(plan, records) {
  const personKey = ({ division, team, person, number }) =>
    `${entryOf(plan, division, team).row.id} ${nameKey(person.name)} ${number}`;
  const perPlayer = groupBy(
    records.filter(({ isOneGame }) => isOneGame),
    personKey,
  );
  const addedUp = [...perPlayer.values()].map((games) => {
    const sumOf = (stat) => games.reduce((sum, { totals }) => addKnown(sum, totals[stat]), null);
    const totals = {
      goals: sumOf('goals'),
      assists: sumOf('assists'),
      blocks: sumOf('blocks'),
      played: games.length,
    };
    return { ...games[0], totals };
  });
  return [...records.filter(({ isOneGame }) => !isOneGame), ...addedUp];
}

export function planRosters(plan, records) {
  const { draft } = plan;
  for (const record of withGamesAddedUp(plan, records)) {
    const { goals, assists, blocks, played } = record.totals;
    const totals = {
      importedGoals: goals,
      importedAssists: assists,
      importedBlocks: blocks,
      importedGames: played,
    };
    const place = rosterPlaceOf(plan, record);
    if (place.record?.sheet === record.sheet) {
      draft.skipped.add(record, 'same_player', place.record.row);
      continue;
    }
    const isFirst = !place.record && draft.isNew(place.row);
    place.record = record;
    if (draft.fill('roster_entries', place.row, { number: record.number, ...totals })) {
      draft.fill('roster_entries', place.row, { divisionId: record.division.row.id });
      draft.touched.add(record.division);
    } else if (!isFirst) draft.skipStored(record, place.row, totals);
  }
}

function winnerIdOf(plan, record) {
  if (record.team) return rosterPlaceOf(plan, record).row.playerId;
  const rosters = [...(plan.rosters.get(record.tournament.id)?.values() ?? [])];
  const tookPart = plan.players
    .named(record.person.name)
    .filter((player) => rosters.some((each) => each.has(player)));
  if (tookPart.length === 1 && !record.person.email) return tookPart[0].id;
  return plan.players.match(record, NO_TEAM, { pick: ([first]) => first, isHere: () => false }).id;
}

export const awardKey = (tournamentId, title, winner) => `${tournamentId} ${nameKey(title)} ${winner}`;

export function planAwards(plan, records) {
  const { draft, awards } = plan;
  for (const record of records) {
    const { tournament, title, medal } = record;
    const nameAsKey = awardKey(tournament.id, title, nameKey(record.person.name));
    const playerId = awards.has(nameAsKey) ? null : winnerIdOf(plan, record);
    const earlier = awards.get(nameAsKey) ?? awards.get(awardKey(tournament.id, title, playerId));
    if (earlier) {
      draft.skipped.add(record, earlier.row ? 'repeated' : 'already_there', earlier.row);
      continue;
    }
    awards.set(nameAsKey, record).set(awardKey(tournament.id, title, playerId), record);
    draft.insert('awards', { id: newId(), tournamentId: tournament.id, playerId, title, medal });
    draft.added.awards += 1;
    plan.awarded.add(tournament);
  }
}
