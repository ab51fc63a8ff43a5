import { administeredOrganization, organizedTournament } from '../access/rights.js';
import { tablesOf } from '../history/routes/tableRoute.js';
import { indexFilters } from '../http/nameIndex.js';
import { pageQuery } from '../http/paging.js';
import { described } from '../http/route.js';
import { auditLines, auditTrailBy } from './auditTrail.js';
import { careerEntriesOf, setDisowned } from './careerEntries.js';
import { dismissDuplicate, suggestDuplicates } from './duplicates.js';
import { acceptRequest, dropRequest, requestMerge, requestsOf } from './mergeRequests.js';
import { listMerges, mergeRecords, previewMerge, unmerge } from './merges.js';
import { ownPlayers, ownTeams } from './ownRecords.js';
import { enterPastTournament } from './pastTournaments.js';
import {
  duplicateDismissal,
  entryOwnership,
  identityKind,
  mergeInput,
  pastTournamentInput,
} from '@ultimate-tracker/rules/curation';
import { id } from '@ultimate-tracker/rules/fields';

const ORGANIZATION = '/admin/organizations/:id';
const paged = { querystring: pageQuery };
const mergesQuery = pageQuery
  .extend({ organizationId: id.optional(), subjectId: id.optional() })
  .refine((query) => query.organizationId || query.subjectId, 'Give organizationId or subjectId');
const duplicatesQuery = pageQuery.extend({
  kind: identityKind.default('player'),
  limit: pageQuery.shape.limit.unwrap().default(10),
});

const auditTable = (owner) => ({
  read: auditTrailBy(owner),
  columns: ['at', 'userName', 'action', 'subjectName', 'tournamentName', 'details'],
  linesOf: auditLines,
});

export default async function curationRoutes(app) {
  const { db } = app;
  const onBody =
    (change) =>
    ({ actor, body }) =>
      app.write((tx) => change(tx, actor, body));
  const onRecord =
    (change) =>
    async ({ actor, params, body }) =>
      (await app.write((tx) => change(tx, actor, params.id, body))) ?? { deleted: true };

  const pair = { body: mergeInput };
  app.post(
    '/admin/merges/preview',
    described('What a merge would give, or why it cannot be', pair),
    ({ actor, body }) => previewMerge(db, actor, body),
  );
  app.post('/admin/merges', described('Merge two players or two teams', pair), onBody(mergeRecords));
  app.delete('/admin/merges/:id', described('Undo a merge'), onRecord(unmerge));
  app.get(
    '/admin/merges',
    described('Merges that can be undone', { querystring: mergesQuery }),
    ({ actor, query }) => listMerges(db, actor, query),
  );

  app.post(
    '/admin/merge-requests',
    described('Ask another owner to agree to a merge', pair),
    onBody(requestMerge),
  );
  app.post('/admin/merge-requests/:id/accept', described('Agree to a merge'), onRecord(acceptRequest));
  app.delete(
    '/admin/merge-requests/:id',
    described('Decline or withdraw a merge request'),
    onRecord(dropRequest),
  );
  app.get('/me/merge-requests', described('Merge requests from me and to me', paged), ({ actor, query }) =>
    requestsOf(db, actor, query),
  );

  app.get('/me/entries', described('The rosters that list me', paged), ({ actor, query }) =>
    careerEntriesOf(db, actor.userId, query),
  );
  app.put(
    '/me/entries/:id',
    described('Take an entry off my career, or put it back', { body: entryOwnership }),
    onRecord(setDisowned),
  );

  app.get(
    `${ORGANIZATION}/duplicates`,
    described('Records that may be one', { querystring: duplicatesQuery }),
    ({ actor, params, query }) => suggestDuplicates(db, actor, params.id, query),
  );
  app.post(
    `${ORGANIZATION}/duplicates/dismiss`,
    described('Mark two records as different', { body: duplicateDismissal }),
    onRecord(dismissDuplicate),
  );
  app.post(
    `${ORGANIZATION}/past-tournaments`,
    described('Enter an old tournament by its placings', { body: pastTournamentInput }),
    onRecord(enterPastTournament),
  );

  const organizationTable = tablesOf(app, ORGANIZATION, (db, id, actor) =>
    administeredOrganization(db, actor, id),
  );
  organizationTable('/teams', 'The teams that its admins may edit', {
    read: ownTeams,
    filters: indexFilters,
  });
  organizationTable('/players', 'Its players that I may edit', { read: ownPlayers, filters: indexFilters });
  organizationTable('/audit', 'Who changed what in an organization', auditTable('organizationId'));
  const tournamentTable = tablesOf(app, '/admin/tournaments/:id', (db, id, actor) =>
    organizedTournament(db, actor, id),
  );
  tournamentTable('/audit', 'Who changed what in a tournament', auditTable('tournamentId'));
}
