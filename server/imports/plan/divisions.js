import { newId } from '../../storage/ids.js';
import { divisionTypeOf } from '../values/words.js';
import { ensure, groupBy } from './collections.js';
import { divisionType } from '@ultimate-tracker/rules/fields';
import { wordsOf } from '@ultimate-tracker/rules/names';

const TYPE_NAMES = { open: 'Open', women: 'Women', mixed: 'Mixed' };
const TYPE_CHOICES = divisionType.options.map((value) => ({ value }));

export const teamNamesOf = (record) =>
  [record.teamA, record.teamB, record.team, record.fromTeam].filter(Boolean);

/** A division with what it holds, stored or planned. Entries are keyed by lasting team, and by their own name. */
export const openDivision = (row, tournament) => ({
  row,
  tournament,
  entries: new Map(),
  entriesByName: new Map(),
  pools: new Map(),
  games: [],
  newGameCount: 0,
});

/** The type under which most of these teams are already known. */
function typeByTeams(teams, records) {
  const names = [...new Set(records.flatMap(teamNamesOf))];
  const known = divisionType.options.map((type) => names.filter((name) => teams.isKnown(type, name)).length);
  const most = Math.max(...known);
  return most * 2 >= names.length ? divisionType.options[known.indexOf(most)] : 'open';
}

/** When neither the division nor the tournament says who plays in it, the admin is asked. */
function typeFor({ draft, teams }, tournament, records) {
  const [{ event, row }] = records;
  const stated = event.divisionType ?? divisionTypeOf(tournament.name);
  if (stated) return stated;
  const name = event.division || event.tournament;
  const usual = event.division ? 'open' : typeByTeams(teams, records);
  const key = `division:${draft.keyOf(name)}`;
  const chosen = draft.decide({ key, kind: 'division', name, row, choices: TYPE_CHOICES, usual });
  return chosen in TYPE_NAMES ? chosen : usual;
}

const isOnlyAGender = (name) => wordsOf(name).length === 1 && Boolean(divisionTypeOf(name));

function findOrCreate(plan, tournament, divisions, records) {
  const { draft } = plan;
  const named = (name) => divisions.find(({ row }) => draft.keyOf(row.name) === draft.keyOf(name));
  const { division: listed } = records[0].event;
  if (listed && named(listed)) return named(listed);

  const type = typeFor(plan, tournament, records);
  const name = listed || TYPE_NAMES[type];
  // One file's "Men" is another's "Open".
  const isSynonym = ({ row }) => !draft.isNew(row) && row.type === type && isOnlyAGender(row.name);
  const found = named(name) ?? (isOnlyAGender(name) && divisions.find(isSynonym));
  if (found) return found;
  const row = draft.insert('divisions', { id: newId(), tournamentId: tournament.id, name, type });
  divisions.push(openDivision(row, tournament));
  return divisions.at(-1);
}

/** A row that names no division belongs to the one where its teams already play, or else to the only one. */
function divisionOfTeams(draft, divisions, record) {
  const { divisionType: type } = record.event;
  const possible = divisions.filter(({ row }) => !type || row.type === type);
  if (possible.length === 1) return possible[0];
  const keys = teamNamesOf(record).map(draft.keyOf);
  const holds = ({ entriesByName }) => keys.map((key) => entriesByName.has(key));
  return (
    possible.find((each) => holds(each).every(Boolean)) ?? possible.find((each) => holds(each).some(Boolean))
  );
}

/** Sets each record's `tournament`, and its `division` if it names a team. */
export function placeInDivisions(plan, records, tournamentOf) {
  const { draft, divisionsOf } = plan;
  for (const record of records) record.tournament = tournamentOf.get(record.event);
  const withTeams = records.filter((record) => record.teamA || record.team);

  for (const [tournament, own] of groupBy(withTeams, (record) => record.tournament)) {
    const divisions = ensure(divisionsOf, tournament.id, () => []);
    for (const record of own)
      if (!record.event.division) record.division = divisionOfTeams(draft, divisions, record);
    const unplaced = own.filter((record) => !record.division);
    const keyOf = ({ event }) => `${draft.keyOf(event.division)} ${event.divisionType}`;
    for (const group of groupBy(unplaced, keyOf).values()) {
      const division = findOrCreate(plan, tournament, divisions, group);
      for (const record of group) record.division = division;
    }
  }
}
