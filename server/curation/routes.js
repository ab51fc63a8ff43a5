import { administeredOrganization, organizedTournament } from '../access/rights.js';
import { tablesOf } from '../history/routes/tableRoute.js';
import { indexFilters } from '../http/nameIndex.js';
import { pageQuery } from '../http/paging.js';
import { described } from '../http/route.js';
import { auditLines, auditTrailBy } from './auditTrail.js';
import { careerEntriesOf, setDisowned } from './careerEntries.js';
import { identityRoutes } from './identityRoutes.js';
import { listMerges } from './mergeLists.js';
import { acceptRequest, dropRequest, requestMerge, requestsOf } from './mergeRequests.js';
import { mergeRecords, previewMerge, unmerge } from './merges.js';
import { ownPlayers, ownTeams } from './ownRecords.js';
import { enterPastTournament } from './pastTournaments.js';
import { onBody, onRecord } from './writeHandlers.js';
import { entryOwnership, mergeInput, pastTournamentInput } from '@ultimate-tracker/rules/curation';
import { id } from '@ultimate-tracker/rules/fields';

const ORGANIZATION = '/admin/organizations/:id';
const paged = { querystring: pageQuery };
const mergesQuery = pageQuery
  .extend({ organizationId: id.optional(), subjectId: id.optional() })
  .refine((query) => query.organizationId || query.subjectId, 'Give organizationId or subjectId');

const auditTable = (owner) => ({
  read: auditTrailBy(owner),
  columns: ['at', 'userName', 'action', 'subjectName', 'tournamentName', 'details'],
  linesOf: auditLines,
});

export default async function curationRoutes(app) {
  const { db } = app;
  identityRoutes(app);

  const pair = { body: mergeInput };
  app.post(
    '/admin/merges/preview',
    described('What a merge would give, or why it cannot be', pair),
    ({ actor, body }) => previewMerge(db, actor, body),
  );
  app.post('/admin/merges', described('Merge two players or two teams', pair), onBody(app, mergeRecords));
  app.delete('/admin/merges/:id', described('Undo a merge'), onRecord(app, unmerge));
  app.get(
    '/admin/merges',
    described('Merges that can be undone', { querystring: mergesQuery }),
    ({ actor, query }) => listMerges(db, actor, query),
  );

  app.post(
    '/admin/merge-requests',
    described('Ask another owner to agree to a merge', pair),
    onBody(app, requestMerge),
  );
  app.post('/admin/merge-requests/:id/accept', described('Agree to a merge'), onRecord(app, acceptRequest));
  app.delete(
    '/admin/merge-requests/:id',
    described('Decline or withdraw a merge request'),
    onRecord(app, dropRequest),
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
    onRecord(app, setDisowned),
  );

  app.post(
    `${ORGANIZATION}/past-tournaments`,
    described('Enter an old tournament by its placings', { body: pastTournamentInput }),
    onRecord(app, enterPastTournament),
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
