import { newId } from '../../storage/ids.js';
import { addTo, ensure, groupBy } from './collections.js';
import { entryOf } from './entries.js';

const NO_TOTALS = { importedGoals: null, importedAssists: null, importedBlocks: null, importedGames: null };

/** A tournament's players, each with their places on its rosters as `{team, row, record?}`. */
export const seatsIn = ({ rosters }, tournamentId) => ensure(rosters, tournamentId, () => new Map());

export function putOnRoster(plan, tournamentId, team, player, row) {
  const seat = { team, row };
  addTo(seatsIn(plan, tournamentId), player, seat);
  return seat;
}

/** What a tournament's rosters say of who the person in a row can be. Namesakes are told apart by number. */
export function seatsFor(plan, { tournament, division, number = null }, team) {
  const all = seatsIn(plan, tournament.id);
  const own = (player) => all.get(player)?.find((seat) => seat.team === team);
  const rulesOut = (seat) =>
    seat.team === team
      ? seat.record && number !== null && seat.number !== null && seat.number !== number
      : division?.entries.has(seat.team.id);
  return {
    own,
    isInTournament: (player) => all.has(player),
    isOnRoster: (player) => Boolean(own(player)),
    isListed: (player) => Boolean(own(player)?.record),
    wearsIt: (player) => number !== null && (own(player)?.number ?? own(player)?.row.number) === number,
    isFree: (player) => (own(player) ? !rulesOut(own(player)) : !all.get(player)?.some(rulesOut)),
  };
}

/** The roster place of the person in a row, planned if they have none. */
export function rosterPlaceOf(plan, record) {
  const { draft, players } = plan;
  const { division, tournament } = record;
  const entry = entryOf(plan, division, record.team);
  const seats = seatsFor(plan, record, entry.team);
  const player = players.match(record, entry.team, seats);
  if (seats.own(player)) return seats.own(player);
  draft.added.rosterEntries += 1;
  draft.touched.add(division);
  const row = draft.insert('roster_entries', {
    id: newId(),
    tournamentId: tournament.id,
    teamId: entry.row.teamId,
    playerId: player.id,
    number: record.number ?? null,
    captain: Number(record.captain ?? false),
    divisionId: division.row.id,
    ...NO_TOTALS,
  });
  return putOnRoster(plan, tournament.id, entry.team, player, row);
}

/** The records that are not pointed at nobody. */
export function withoutNobodies({ draft, players }, records, teamOf) {
  return records.filter((record) => {
    const key = players.keyFor(teamOf(record), record.person);
    const isNobody = draft.doubts.decisions.get(key) === 'nobody';
    if (isNobody) draft.skipped.add(record, 'nobody', record.person.name, { key });
    return !isNobody;
  });
}

/** Gives a roster place its totals, or compares them with those that it has. */
export function settleTotals({ draft }, seat, record, { goals, assists, blocks, played }) {
  const totals = {
    importedGoals: goals,
    importedAssists: assists,
    importedBlocks: blocks,
    importedGames: played,
  };
  const gainsNumber = draft.fill('roster_entries', seat.row, { number: record.number });
  const outcome = draft.reconcile(
    'roster_entries',
    seat.row,
    totals,
    record,
    `${record.person.name} · ${record.team}`,
  );
  if (!gainsNumber && ['same', 'kept'].includes(outcome)) return outcome;
  draft.fill('roster_entries', seat.row, { divisionId: record.division.row.id });
  draft.touched.add(record.division);
  return 'filled';
}

function planRosterRow(plan, record) {
  const { draft } = plan;
  const seat = rosterPlaceOf(plan, record);
  const earlier = seat.record;
  seat.record ??= record;
  seat.number ??= record.number;
  record.seat = seat;
  if (record.game) return;
  if (earlier?.table === record.table) return draft.skipped.add(record, 'same_player', earlier.row);
  const isFirst = !earlier && draft.isNew(seat.row);
  if (settleTotals(plan, seat, record, record.totals) === 'same' && !isFirst)
    draft.skipped.add(record, 'already_there');
}

/** Tournaments go in the order that they were played, so that a career is followed from team to team. */
export function planRosters(plan, records) {
  const teamOf = ({ division, team }) => entryOf(plan, division, team).team;
  const byTournament = [...groupBy(withoutNobodies(plan, records, teamOf), ({ tournament }) => tournament)];
  for (const [, own] of byTournament.sort(([a], [b]) => a.startDate.localeCompare(b.startDate))) {
    const bySureness = [...groupBy(own, (record) => plan.players.doubtfulness(record, teamOf(record)))];
    for (const [, group] of bySureness.sort(([a], [b]) => a - b))
      for (const record of group) planRosterRow(plan, record);
  }
}
