import { groupBy } from './collections.js';
import { placeInDivisions } from './divisions.js';
import { Draft } from './draft.js';
import { matchTeamNames } from './entries.js';
import { planGames } from './games.js';
import { planEntries, planTableRows } from './placings.js';
import { Players } from './players.js';
import { planAwards, planRosters } from './rosters.js';
import { planSpiritSheets } from './spirit.js';
import { loadGames, loadPlayers, loadTeams } from './stored.js';
import { Teams } from './teams.js';
import { planTournaments } from './tournaments.js';

// Spirit sheets need their games, and awards their rosters, when one workbook holds both.
const PLANNERS = {
  entry: planEntries,
  game: planGames,
  tableRow: planTableRows,
  spiritSheet: planSpiritSheets,
  rosterEntry: planRosters,
  award: planAwards,
};

const distinct = (items, pick) => [...new Set(items.map(pick))].filter(Boolean);

/** Works out what a file's records add to an organization's archive, reading through `load` and writing nothing. */
export async function planImport({ file, organization, options }, load) {
  const { records } = file;
  const [aliases, series, tournaments] = await Promise.all(
    ['aliases', 'series', 'tournaments'].map((lookup) => load(lookup, [organization.id])),
  );
  const draft = new Draft({ organization, options, file, aliases });
  const plan = {
    draft,
    teams: new Teams(draft),
    players: new Players(draft),
    divisionsOf: new Map(),
    teamOfStoredId: new Map(),
    rosters: new Map(),
    storedSheets: new Map(),
    awards: new Map(),
    awarded: new Set(),
    hasSpiritSheets: records.some(({ type }) => type === 'spiritSheet'),
    notes: { spiritWithoutGame: 0 },
  };
  await loadTeams(plan, load, tournaments);

  const events = distinct(records, ({ event }) => event);
  placeInDivisions(plan, records, planTournaments(draft, events, { series, tournaments }));
  matchTeamNames(plan, records);

  const byType = groupBy(records, ({ type }) => type);
  const aboutPeople = records.filter(({ person }) => person);
  const aboutTeams = records.filter(({ person }) => !person);
  const storedDivisions = distinct(aboutTeams, ({ division }) => !draft.isNew(division.row) && division);
  await loadGames(plan, load, storedDivisions);
  if (aboutPeople.length > 0) await loadPlayers(plan, load, tournaments, aboutPeople);

  for (const [type, planRecords] of Object.entries(PLANNERS)) planRecords(plan, byType.get(type) ?? []);
  return plan;
}
