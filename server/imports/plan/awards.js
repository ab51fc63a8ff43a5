import { newId } from '../../storage/ids.js';
import { entryOf } from './entries.js';
import { NO_TEAM } from './players.js';
import { rosterPlaceOf, seatsFor, seatsIn, withoutNobodies } from './rosters.js';
import { nameKey } from '@ultimate-tracker/rules/names';

function winnerIdOf(plan, record) {
  const { players, draft } = plan;
  if (record.team) return rosterPlaceOf(plan, record).row.playerId;
  const tookPart = players
    .named(record.person.name)
    .filter((player) => seatsIn(plan, record.tournament.id).has(player));
  const isPointed = draft.doubts.decisions.has(players.keyFor(NO_TEAM, record.person));
  if (tookPart.length === 1 && !record.person.email && !isPointed) return tookPart[0].id;
  return players.match(record, NO_TEAM, seatsFor(plan, record, NO_TEAM)).id;
}

export const awardKey = (tournamentId, title, winner) => `${tournamentId} ${nameKey(title)} ${winner}`;

export function planAwards(plan, records) {
  const { draft, awards } = plan;
  const teamOf = ({ division, team }) => (team ? entryOf(plan, division, team).team : NO_TEAM);
  for (const record of withoutNobodies(plan, records, teamOf)) {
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
