import { prepared, preparedRow, preparedVariants } from '../../storage/queries.js';
import { isPublished, listIn, onPodium } from '../../storage/sql.js';
import { readPage, windowed } from './paging.js';

const EDITION = [
  'id',
  'name',
  'country',
  'startDate',
  'endDate',
  'status',
  'season',
  'organizationId',
  'seriesId',
];
export const PODIUM_SIZE = 3;
const FILTERS = ['organizationId', 'seriesId', 'country', 'season'];

const published = (db, $, filters) =>
  filters.reduce(
    (query, column) => query.where(column, '=', $[column]),
    db.selectFrom('tournaments').where(isPublished),
  );

const filtersIn = (values) => FILTERS.filter((column) => values[column]);

const findEditions = preparedVariants((db, $, filters) => {
  const bySeasonFirst = !filters.includes('organizationId') && !filters.includes('seriesId');
  return published(db, $, filters)
    .select(EDITION)
    .$if(bySeasonFirst, (query) => query.orderBy('season', 'desc'))
    .orderBy('startDate', 'desc')
    .orderBy('id', 'desc')
    .$call(windowed($));
});

const findPodiums = prepared((db, $) =>
  db
    .selectFrom('team_results')
    .select(['tournamentId', 'divisionId', 'divisionName', 'division', 'place', 'teamId', 'name', 'logoUrl'])
    .where('tournamentId', 'in', listIn(db, $.ids))
    .where(onPodium('team_results'))
    .orderBy('divisionName')
    .orderBy('divisionId')
    .orderBy('place')
    .orderBy('name'),
);

/** Published tournaments, latest first, each with its podiums: of one `division` type, or the `top` places only. */
export async function listEditions(db, values, { division, top = PODIUM_SIZE, ...page }) {
  const editions = await readPage('tournaments', findEditions(filtersIn(values)), db, values, page);
  const podiums = new Map(editions.tournaments.map((edition) => [edition.id, (edition.podium = [])]));
  for (const { tournamentId, ...finish } of await findPodiums(db, {
    ids: JSON.stringify([...podiums.keys()]),
  })) {
    if (finish.place <= top && (!division || finish.division === division))
      podiums.get(tournamentId).push(finish);
  }
  return editions;
}

const findSeasons = preparedVariants((db, $, filters) =>
  published(db, $, filters)
    .select(['season', (row) => row.fn.countAll().as('tournaments')])
    .groupBy('season')
    .orderBy('season', 'desc'),
);

export const listSeasons = (db, values) => findSeasons(filtersIn(values))(db, values);

const findEdge = (db, $, direction) =>
  published(db, $, ['organizationId']).select('startDate').orderBy('startDate', direction).limit(1);

/** The `first` and `last` start dates of an organization's tournaments. */
export const findSpan = preparedRow((db, $) =>
  db.selectNoFrom([findEdge(db, $, 'asc').as('first'), findEdge(db, $, 'desc').as('last')]),
);

const findNeighbour = (comparison, direction) =>
  preparedRow((db, $) =>
    published(db, $, ['seriesId'])
      .select(['id', 'name', 'startDate'])
      .where((row) => row(row.refTuple('startDate', 'id'), comparison, row.tuple($.startDate, $.id)))
      .orderBy('startDate', direction)
      .orderBy('id', direction)
      .limit(1),
  );
const findPrevious = findNeighbour('<', 'desc');
const findNext = findNeighbour('>', 'asc');

export const findSeries = preparedRow((db, $) =>
  db.selectFrom('series').select(['id', 'name', 'organizationId']).where('id', '=', $.seriesId),
);

export async function neighboursOf(db, tournament) {
  if (!tournament.seriesId) return { series: null, previous: null, next: null };
  return {
    series: await findSeries(db, tournament),
    previous: (await findPrevious(db, tournament)) ?? null,
    next: (await findNext(db, tournament)) ?? null,
  };
}
