import { canEditTeam } from '../../access/rights.js';
import { prepared, preparedRow } from '../../storage/queries.js';
import { sumsOf } from '../../storage/sql.js';
import { compareText, groupBy, MATCH_RECORD, pick, SCORING_STATS, yearOf } from '../figures.js';
import { FINISH, latestFirst, summarizeResults } from './finishes.js';
import { figuresOfTeam } from './leaders.js';
import { readPage, windowed } from './paging.js';
import { findOrganization } from './subjects.js';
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

export const resultsOfTeam = (db, $) => db.selectFrom('team_results').where('team_results.teamId', '=', $.id);

const findResults = prepared((db, $) =>
  resultsOfTeam(db, $)
    .select([...CHARTED, ...MATCH_RECORD, 'spirit', 'spiritSheets'])
    .orderBy('startDate')
    .orderBy('entryId'),
);

const findScoring = preparedRow((db, $) =>
  db.selectFrom(figuresOfTeam(db, $.id).as('figures')).select(sumsOf(SCORING_STATS)),
);

function seasonsIn(results) {
  const seasons = [...groupBy(results, ({ season }) => season)].map(([season, ofSeason]) => {
    const places = ofSeason.map(({ place }) => place).filter(Boolean);
    return {
      season,
      bestPlace: places.length > 0 ? Math.min(...places) : null,
      ...summarizeResults(ofSeason),
    };
  });
  return seasons.sort((a, b) => compareText(a.season, b.season));
}

/** A change of case or accents is no new name. */
function formerNamesIn(results, team) {
  const folded = new Map([...new Set(results.map(({ name }) => name))].map((name) => [name, foldName(name)]));
  const byName = groupBy(results, ({ name }) => folded.get(name));
  byName.delete(team.sortName);
  return [...byName.values()].map((named) => ({
    name: named.at(-1).name,
    firstYear: yearOf(named[0].startDate),
    lastYear: yearOf(named.at(-1).startDate),
  }));
}

const organizationOrNull = (db, id) => (id ? findOrganization(db, { id }) : null);

export async function teamPage(db, team, actor) {
  const { id, name, country, logoUrl, gender } = team;
  const results = await findResults(db, { id });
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
    totals: { ...summarizeResults(results), ...(await findScoring(db, { id })) },
    seasons: seasonsIn(results),
    placings: results
      .filter(({ place }) => place)
      .slice(-MAX_CHARTED_PLACINGS)
      .map((result) => pick(result, CHARTED)),
  };
}

export const teamSeasons = async (db, { id }) => seasonsIn(await findResults(db, { id }));
export const teamResults = (db, id) => findResults(db, { id });

export const ENTRY_SUMMARY = [...FINISH, ...MATCH_RECORD, 'spirit'];

const findTournaments = prepared((db, $) =>
  resultsOfTeam(db, $).select(ENTRY_SUMMARY).$call(latestFirst('team_results')).$call(windowed($)),
);

export const teamTournaments = (db, { id }, page) => readPage('rows', findTournaments, db, { id }, page);
