import { z } from 'zod';
import { indexFilters } from '../../http/nameIndex.js';
import { described } from '../../http/route.js';
import { listOrganizations, listPlayers, listTeams } from '../reads/directory.js';
import { listEditions, listSeasons } from '../reads/editions.js';
import { anyCountry as country, anyId, podiumFilters, season } from './filters.js';
import { describedTables, tablesOf } from './tableRoute.js';
import { organizationKind } from '@ultimate-tracker/rules/organizations';
import { ALL_EDITIONS } from '@ultimate-tracker/rules/tables/organization';

export default async function browseRoutes(app) {
  const table = tablesOf(app, '');
  const listing = (list) => (db, subject, query) => list(db, query, query);

  table('/organizations', 'Organizations from A to Z', {
    filters: { country, ...indexFilters, kind: organizationKind.optional() },
    read: listing(listOrganizations),
  });
  table('/teams', 'Teams from A to Z', {
    filters: { country, ...indexFilters, organizationId: anyId },
    read: listing(listTeams),
  });
  table('/players', 'Players from A to Z', {
    filters: { ...indexFilters, organizationId: anyId },
    read: listing(listPlayers),
  });
  describedTables(app)(ALL_EDITIONS, 'Tournaments with their podiums, latest season first', {
    filters: { country, season: season.optional(), ...podiumFilters },
    read: listing(listEditions),
  });

  app.get(
    '/history/seasons',
    described('Seasons that have a published tournament', { querystring: z.object({ country }) }),
    async ({ query }) => ({ seasons: (await listSeasons(app.db, query)).map((row) => row.season) }),
  );
}
