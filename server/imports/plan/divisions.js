import { partition } from 'es-toolkit';
import { newId } from '../../storage/ids.js';
import { choicesOf } from '../doubts.js';
import { seriesKeyOf } from '../values/dates.js';
import { divisionKeyOf, divisionTypeOf, isShorterForm, teamClassOf } from '../values/divisions.js';
import { ensure, groupBy } from './collections.js';
import { divisionType } from '@ultimate-tracker/rules/fields';

const TYPE_NAMES = { open: 'Open', women: 'Women', mixed: 'Mixed' };
const TYPE_CHOICES = choicesOf(...divisionType.options);

export const TEAM_FIELDS = ['teamA', 'teamB', 'team', 'fromTeam'];

export const teamNamesOf = (record) =>
  [record.teamA, record.teamB, record.team, record.fromTeam].filter(Boolean);

/**
 * A division with what it holds, stored or planned. Entries are keyed by lasting team, and stored ones also by
 * their own name. A name means one team within a `scope`: the division's type, with its age group or level.
 */
export function openDivision(row, tournament) {
  const teamClass = teamClassOf(row.name) || teamClassOf(tournament.name);
  return {
    row,
    tournament,
    key: divisionKeyOf(row.name, row.type),
    // The same for this division in every edition.
    lineage: `${seriesKeyOf(tournament.name)} ${divisionKeyOf(row.name, row.type)}`,
    scope: teamClass ? `${row.type}/${teamClass}` : row.type,
    entries: new Map(),
    entriesByName: new Map(),
    spellings: new Map(),
    pools: new Map(),
    games: [],
  };
}

/** The type under which most of these teams are already known. */
function typeByTeams(teams, records) {
  const names = [...new Set(records.flatMap(teamNamesOf))];
  const known = divisionType.options.map(
    (type) => names.filter((name) => teams.named(type, name).length > 0).length,
  );
  const most = Math.max(...known);
  return most * 2 >= names.length ? divisionType.options[known.indexOf(most)] : 'open';
}

/** When neither the division nor the tournament says who plays in it, the admin is asked. */
function typeFor({ draft, teams }, tournament, records) {
  const [{ event }] = records;
  const stated = event.divisionType ?? divisionTypeOf(tournament.name);
  if (stated) return stated;
  const name = event.division || event.tournament;
  const usual = event.division ? 'open' : typeByTeams(teams, records);
  const key = `division:${draft.keyOf(name)}`;
  return draft.doubts.decide({ key, kind: 'division', name, at: [records[0]], choices: TYPE_CHOICES, usual });
}

/** A stored division of the same kind that has most of these teams may be this one under another name. */
function divisionWithSameTeams({ draft }, divisions, { name, type }, records) {
  const keys = [...new Set(records.flatMap(teamNamesOf).map(draft.keyOf))];
  const found = divisions.find(({ row, entriesByName, namedIn }) => {
    const isAlike = !namedIn && row.type === type && teamClassOf(row.name) === teamClassOf(name);
    const shared = isAlike ? keys.filter((key) => entriesByName.has(key)).length : 0;
    return shared > 1 && shared * 2 > Math.min(keys.length, entriesByName.size);
  });
  const chosen =
    found &&
    draft.doubts.decide({
      key: `sameDivision:${found.row.id}:${draft.keyOf(name)}`,
      kind: 'sameDivision',
      name,
      detail: found.row.name,
      at: [records[0]],
      choices: choicesOf('same', 'new'),
      usual: isShorterForm(name, found.row.name) ? 'same' : 'new',
    });
  return chosen === 'same' ? found : undefined;
}

const divisionNamed = ({ keyOf }, divisions, name) =>
  divisions.find(({ row }) => keyOf(row.name) === keyOf(name));

function findOrCreate(plan, tournament, divisions, records) {
  const { draft } = plan;
  const [{ event, table }] = records;
  const named = event.division && divisionNamed(draft, divisions, event.division);
  if (named) return named;

  const type = typeFor(plan, tournament, records);
  const name = event.division || TYPE_NAMES[type];
  const key = divisionKeyOf(name, type);
  // One source's "Men" is another's "Open", but a table that has both means two divisions.
  const isRespelt = ({ row }) =>
    [row.name, name].every((each) => draft.keyOf(each).includes(draft.keyOf(name).slice(0, 3)));
  const isSynonym = (other) => other.key === key && (other.namedIn !== table || isRespelt(other));
  const found = divisions.find(isSynonym) ?? divisionWithSameTeams(plan, divisions, { name, type }, records);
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
  const holds = ({ entriesByName, listed }) => keys.map((key) => entriesByName.has(key) || listed?.has(key));
  return (
    possible.find((each) => holds(each).every(Boolean)) ?? possible.find((each) => holds(each).some(Boolean))
  );
}

function placeByName(plan, tournament, divisions, records) {
  const { draft } = plan;
  const groups = [
    ...groupBy(records, ({ event }) => `${draft.keyOf(event.division)} ${event.divisionType}`).values(),
  ];
  const isStored = ([{ event }]) => Number(Boolean(divisionNamed(draft, divisions, event.division)));
  for (const group of groups.toSorted((a, b) => isStored(b) - isStored(a))) {
    const division = findOrCreate(plan, tournament, divisions, group);
    division.namedIn = group[0].table;
    for (const record of group) record.division = division;
  }
}

/** Sets each record's `tournament`, and its `division` if it names a team. */
export function placeInDivisions(plan, records, tournamentOf) {
  const { draft, divisionsOf } = plan;
  for (const record of records) record.tournament = tournamentOf.get(record.event);
  const withTeams = records.filter((record) => record.teamA || record.team);

  for (const [tournament, own] of groupBy(withTeams, (record) => record.tournament)) {
    const divisions = ensure(divisionsOf, tournament.id, () => []);
    const [named, unnamed] = partition(own, ({ event }) => event.division);
    placeByName(plan, tournament, divisions, named);
    for (const record of unnamed.length > 0 ? named : []) {
      for (const name of teamNamesOf(record)) (record.division.listed ??= new Set()).add(draft.keyOf(name));
    }
    for (const record of unnamed) record.division = divisionOfTeams(draft, divisions, record);
    placeByName(
      plan,
      tournament,
      divisions,
      unnamed.filter(({ division }) => !division),
    );
  }
}
