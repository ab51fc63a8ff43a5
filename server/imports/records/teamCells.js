import { memoize } from 'es-toolkit';
import { choicesOf } from '../doubts.js';
import { ensure } from '../plan/collections.js';
import { TEAM_FIELDS } from '../plan/divisions.js';
import { nameProblemOf, namesIn, withoutNotes } from '../values/teamNames.js';
import { nameKey } from '@ultimate-tracker/rules/names';

const SURELY_TWO = / \/ |; /;

/** "Otters (2)" is a team of its own after all, if it meets "Otters" or is placed beside it. */
function restoreSquadMarks(records, keyOf) {
  if (!records.some(({ noted }) => noted)) return;
  const scopeOf = ({ event }, name) =>
    [event.tournament, event.date.slice(0, 4), event.division, keyOf(name)].join('\n');
  const spellings = new Map();
  const squads = new Set();
  for (const record of records) {
    const { teamA, teamB, team, noted, place, rank, isOnPodium, table, pool } = record;
    if (teamA && noted && keyOf(teamA) === keyOf(teamB)) squads.add(scopeOf(record, teamA));
    if (!(place ?? rank) || isOnPodium) continue;
    const seen = ensure(spellings, `${table} ${pool} ${scopeOf(record, team)}`, () => new Set());
    if (seen.add(keyOf(noted?.team ?? team)).size > 1) squads.add(scopeOf(record, team));
  }
  for (const record of records.filter(({ noted }) => noted)) {
    for (const field of TEAM_FIELDS.filter((each) => record.noted[each])) {
      if (squads.has(scopeOf(record, record[field]))) record[field] = record.noted[field];
    }
  }
}

/** "Otters & Herons" can be two teams that share a place, and "Lewis & Clark" one. */
function splitSharedCells(records, keyOf, doubts) {
  const partsOf = memoize((name) => namesIn(name).map(withoutNotes));
  const isCandidate = ({ place, team }) => Boolean(place) && partsOf(team).length > 1;
  if (!records.some(isCandidate)) return records;
  // A cell is surely one team if it plays a game or takes a place that is not shared.
  const isAlone = (record) => !isCandidate(record) || (record.place < 3 && !record.isOnPodium);
  const known = new Set(
    records.filter(isAlone).flatMap((record) => TEAM_FIELDS.map((f) => keyOf(record[f] ?? ''))),
  );

  function isSeveral(record) {
    const { team, isOnPodium, place, maybeSeveral, isShared } = record;
    if (known.has(keyOf(team))) return false;
    const knownParts = partsOf(team).filter((part) => known.has(keyOf(part))).length;
    const isBronze = isOnPodium && place === 3;
    if (isBronze && (SURELY_TWO.test(team) || knownParts === partsOf(team).length)) return true;
    if (!isBronze && knownParts < partsOf(team).length && !SURELY_TWO.test(team) && !(isShared && knownParts))
      return false;
    const chosen = doubts.decide({
      key: `split:${keyOf(team)}`,
      kind: 'split',
      name: team,
      detail: partsOf(team).join(' · '),
      at: [record],
      choices: choicesOf('split', 'whole'),
      usual: maybeSeveral || isShared || knownParts > 0 ? 'split' : 'whole',
    });
    return chosen === 'split';
  }
  return records.flatMap((record) =>
    isCandidate(record) && isSeveral(record)
      ? partsOf(record.team)
          .filter((team) => !nameProblemOf(team))
          .map((team) => ({ ...record, team, isShared: true }))
      : record,
  );
}

/** Settles what only the whole file can say about the cells that name teams. */
export function settleTeamCells(records, doubts) {
  const keyOf = memoize(nameKey);
  restoreSquadMarks(records, keyOf);
  return splitSharedCells(records, keyOf, doubts);
}
