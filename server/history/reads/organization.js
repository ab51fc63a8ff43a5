import { sumBy } from 'es-toolkit';
import { isOrganizationAdmin } from '../../access/rights.js';
import { notFound } from '../../http/errors.js';
import { findFederation, isActive } from '../../organizations/affiliations.js';
import { ORGANIZATION_COLUMNS } from '../../organizations/organizations.js';
import { prepared, preparedRow } from '../../storage/queries.js';
import { isPublished, onPodium } from '../../storage/sql.js';
import { scopeOf } from '../projection/scopes.js';
import { findSeries, findSpan, listSeasons } from './editions.js';
import { FINISH, latestFirst, medalCounts, tournamentCount, withFlags } from './finishes.js';
import { readPage, windowed } from './paging.js';
import { divisionType } from '@ultimate-tracker/rules/fields';
import { yearOf } from '@ultimate-tracker/rules/figures';

const counted = (query) => query.select((row) => row.fn.countAll().as('count'));

const memberships = (db, $) => db.selectFrom('affiliations').where('federationId', '=', $.id).where(isActive);

const teamsOfClub = (db, $) =>
  db.selectFrom('teams').where('teams.clubId', '=', $.id).whereRef('teams.id', '=', 'teams.canonicalId');

const findCounts = preparedRow((db, $) =>
  db.selectNoFrom((row) => [
    counted(memberships(db, $)).as('members'),
    counted(teamsOfClub(db, $)).as('teams'),
    ...divisionType.options.map((division) =>
      row.exists(db.selectFrom('team_totals').select('scope').where('scope', '=', $[division])).as(division),
    ),
  ]),
);

const findSeriesList = prepared((db, $) =>
  db
    .selectFrom('series')
    .select(['id', 'name'])
    .select(
      counted(db.selectFrom('tournaments').whereRef('seriesId', '=', 'series.id').where(isPublished)).as(
        'editions',
      ),
    )
    .where('organizationId', '=', $.id)
    .orderBy('sortName'),
);

export async function organizationPage(db, organization, actor) {
  const { id } = organization;
  const scopes = divisionType.options.map((division) => [
    division,
    scopeOf({ organizationId: id, division }),
  ]);
  const { members, teams, ...played } = await findCounts(db, { id, ...Object.fromEntries(scopes) });
  const seasons = await listSeasons(db, { organizationId: id });
  const { first, last } = await findSpan(db, { organizationId: id });
  return {
    ...organization,
    canEdit: await isOrganizationAdmin(db, actor, id),
    federation: (await findFederation(db, { id })) ?? null,
    seasons,
    span: first && { firstYear: yearOf(first), lastYear: yearOf(last) },
    series: (await findSeriesList(db, { id })).filter(({ editions }) => editions > 0),
    divisions: divisionType.options.filter((division) => played[division]),
    counts: { tournaments: sumBy(seasons, (season) => season.tournaments), members, teams },
  };
}

/** The filters on an organization's tables. Another organization's series is refused. */
export async function viewOf(db, organization, { division, season, seriesId, fromYear, toYear }) {
  if (seriesId && (await findSeries(db, { seriesId }))?.organizationId !== organization.id)
    throw notFound('series');
  return { organizationId: organization.id, division, season, seriesId, fromYear, toYear };
}

const findMembers = prepared((db, $) =>
  memberships(db, $)
    .innerJoin('organizations', 'organizations.id', 'memberId')
    .select(ORGANIZATION_COLUMNS)
    .orderBy('sortName')
    .orderBy('organizations.id')
    .$call(windowed($)),
);

export const membersOf = (db, { id }, page) => readPage('members', findMembers, db, { id }, page);

const findClubTeams = prepared((db, $) =>
  teamsOfClub(db, $)
    .leftJoin('team_results', (join) =>
      join.onRef('team_results.teamId', '=', 'teams.id').on('confirmed', '=', 1),
    )
    .select(['teams.id as teamId', 'teams.name', 'teams.logoUrl', 'gender as division', ...medalCounts])
    .select(tournamentCount)
    .groupBy('teams.id')
    .orderBy('sortName')
    .orderBy('teams.id')
    .$call(windowed($)),
);

export const clubTeams = (db, { id }, page) => readPage('teams', findClubTeams, db, { id }, page);

// A trophy stays with the club that the team belonged to on the day.
const trophies = (db, $) =>
  db.selectFrom('team_results').where('clubId', '=', $.id).where(onPodium('team_results'));
const findTrophyCounts = preparedRow((db, $) => trophies(db, $).select(medalCounts));
const findTrophies = prepared((db, $) =>
  trophies(db, $).select(FINISH).$call(latestFirst('team_results')).$call(windowed($)),
);

export async function trophyCabinet(db, { id }, page) {
  const { rows, nextOffset } = await readPage('rows', findTrophies, db, { id }, page);
  return { medals: await findTrophyCounts(db, { id }), rows: withFlags(rows), nextOffset };
}
