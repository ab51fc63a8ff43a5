import { settleFinals } from '../checks/finals.js';
import { recordsOfNobody } from '../checks/notTeams.js';
import { planAwards } from './awards.js';
import { planClubs } from './clubs.js';
import { groupBy } from './collections.js';
import { placeInDivisions } from './divisions.js';
import { Draft } from './draft.js';
import { planGameLines } from './gameLines.js';
import { planGames } from './games.js';
import { unifyOtherNames } from './otherNames.js';
import { planEntries, planTableRows } from './placings.js';
import { Players } from './players.js';
import { planRosters } from './rosters.js';
import { slotReader } from './slots.js';
import { gatherSpellings, matchSpellings } from './spellings.js';
import { planSpiritSheets } from './spirit.js';
import { loadClubs, loadGames, loadPlayers, loadTeams } from './stored.js';
import { Teams } from './teams.js';
import { planTournaments } from './tournaments.js';

// Spirit sheets and players' lines need their games, and awards their rosters, when one workbook holds both.
const PLANNERS = [
  ['entry', planEntries],
  ['game', planGames],
  ['tableRow', planTableRows],
  ['spiritSheet', planSpiritSheets],
  ['rosterEntry', planRosters],
  ['rosterEntry', planGameLines],
  ['award', planAwards],
];

const distinct = (items, pick) => [...new Set(items.map(pick))].filter(Boolean);

const startPlan = (draft, records) => ({
  draft,
  teams: new Teams(draft),
  players: new Players(draft),
  clubs: new Map(),
  divisionsOf: new Map(),
  teamOfStoredId: new Map(),
  rosters: new Map(),
  storedSheets: new Map(),
  awards: new Map(),
  awarded: new Set(),
  slotOf: slotReader(),
  keptRows: new Set(draft.options.keepRows),
  hasSpiritSheets: records.some(({ type }) => type === 'spiritSheet'),
  hasLines: records.some(({ game }) => game),
  notes: { spiritWithoutGame: 0 },
});

/** Works out what a file's records add to an organization's archive, reading through `load` and writing nothing. */
export async function planImport({ file, organization, options }, load) {
  const { records } = file;
  const [aliases, series, tournaments] = await Promise.all(
    ['aliases', 'series', 'tournaments'].map((lookup) => load(lookup, [organization.id])),
  );
  const draft = new Draft({ organization, options, file, aliases });
  const plan = startPlan(draft, records);
  await loadTeams(plan, load, tournaments);

  const events = distinct(records, ({ event }) => event);
  placeInDivisions(plan, records, planTournaments(draft, events, { series, tournaments }));
  const divisions = distinct(records, ({ division }) => division);
  await loadGames(
    plan,
    load,
    divisions.filter(({ row }) => !draft.isNew(row)),
  );
  unifyOtherNames(plan, records);
  gatherSpellings(plan, records);

  const dropped = await recordsOfNobody(plan, load, records);
  if (dropped.size > 0) {
    // Starting again leaves no tournament or division that only those rows would have made.
    file.records = records.filter((record) => !dropped.has(record));
    return planImport({ file, organization, options }, load);
  }
  matchSpellings(plan);

  if (records.some(({ club }) => club)) await loadClubs(plan, load);
  planClubs(plan, records);
  const aboutPeople = records.filter(({ person }) => person);
  if (aboutPeople.length > 0) await loadPlayers(plan, load, tournaments, aboutPeople);

  const byType = groupBy(records, ({ type }) => type);
  for (const [type, planRecords] of PLANNERS) planRecords(plan, byType.get(type) ?? []);
  settleFinals(plan, divisions);
  return plan;
}
