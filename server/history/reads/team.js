import { groupBy, memoize, pick } from 'es-toolkit';
import { canEditTeam } from '../../access/rights.js';
import { prepared } from '../../storage/queries.js';
import {
  bySeason,
  FINISH,
  latestFirst,
  onlyPlayed,
  spanOf,
  summarizeResults,
  withFlags,
} from './finishes.js';
import { readPage, windowed } from './paging.js';
import { findOrganization } from './subjects.js';
import { resultsOfTeam, withLiveGames } from './teamResults.js';
import { GAME_FIGURES, MATCH_RECORD } from '@ultimate-tracker/rules/figures';
import { foldName } from '@ultimate-tracker/rules/names';

const MAX_CHARTED_PLACINGS = 200;
const CHARTED = [
  'entryId',
  'tournamentId',
  'tournamentName',
  'startDate',
  'season',
  'divisionName',
  'name',
  'place',
];

const findResults = prepared((db, $) =>
  resultsOfTeam(db, $)
    .select([...CHARTED, 'played', ...MATCH_RECORD, ...GAME_FIGURES, 'spirit', 'spiritSheets'])
    .orderBy('startDate')
    .orderBy('entryId'),
);

export const teamResults = async (db, id) => withLiveGames(db, id, await findResults(db, { id }));

const seasonsIn = (results) =>
  bySeason(results, (ofSeason) => {
    const places = ofSeason.map(({ place }) => place).filter(Boolean);
    return { bestPlace: places.length > 0 ? Math.min(...places) : null, ...summarizeResults(ofSeason) };
  });

/** A change of case or accents is no new name. */
function formerNamesIn(results, team) {
  const keyOf = memoize((name) => `:${foldName(name)}`);
  const former = onlyPlayed(results).filter(({ name }) => keyOf(name) !== keyOf(team.name));
  return Object.values(groupBy(former, ({ name }) => keyOf(name))).map((named) => ({
    name: named.at(-1).name,
    ...spanOf(named),
  }));
}

const organizationOrNull = (db, id) => (id ? findOrganization(db, { id }) : null);

export async function teamPage(db, team, actor) {
  const { id, name, country, logoUrl, gender } = team;
  const results = await teamResults(db, id);
  return {
    id,
    name,
    country,
    logoUrl,
    division: gender,
    club: await organizationOrNull(db, team.clubId),
    organization: await organizationOrNull(db, team.organizationId),
    canEdit: await canEditTeam(db, actor, team),
    formerNames: formerNamesIn(results, team),
    totals: summarizeResults(results),
    span: spanOf(results),
    seasons: seasonsIn(results),
    placings: results
      .filter(({ place }) => place)
      .slice(-MAX_CHARTED_PLACINGS)
      .map((result) => pick(result, CHARTED)),
  };
}

export const teamSeasons = async (db, { id }) => seasonsIn(await teamResults(db, id));

export const ENTRY_SUMMARY = [...FINISH, ...MATCH_RECORD, 'spirit', ...GAME_FIGURES];

const findTournaments = prepared((db, $) =>
  resultsOfTeam(db, $).select(ENTRY_SUMMARY).$call(latestFirst('team_results')).$call(windowed($)),
);

export async function teamTournaments(db, { id }, page) {
  const table = await readPage('rows', findTournaments, db, { id }, page);
  withFlags(await withLiveGames(db, id, table.rows));
  return table;
}
