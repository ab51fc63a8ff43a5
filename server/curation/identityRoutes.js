import { sendCodes } from '../accounts/sendCodes.js';
import { Refusal } from '../http/errors.js';
import { pageQuery } from '../http/paging.js';
import { described } from '../http/route.js';
import { claimProfile } from './claims.js';
import { batchesOf, mergeSurePairs, undoBatch } from './duplicates/batches.js';
import { dismissDuplicate, suggestDuplicates } from './duplicates/suggestions.js';
import { offerHandover } from './handovers.js';
import { answerRequest, inboxOf } from './inbox/inbox.js';
import { addressesToJoin, joinAccounts } from './joinAccounts.js';
import { previewSplit, splitChoices, splitPlayer, undoSplit } from './splits.js';
import { onBody, onRecord } from './writeHandlers.js';
import * as inputs from '@ultimate-tracker/rules/curation';
import { codeRequest } from '@ultimate-tracker/rules/records';

const shortPages = pageQuery.extend({ limit: pageQuery.shape.limit.unwrap().default(10) });

function inboxRoutes(app) {
  const querystring = shortPages.extend({ box: inputs.inboxBox.default('waiting') });
  app.get('/me/inbox', described('Requests to me, or from me', { querystring }), ({ actor, query }) =>
    app.read((db) => inboxOf(db, actor, query)),
  );
  app.post(
    '/me/inbox/answers',
    described('Accept, decline or withdraw a request', { body: inputs.inboxAnswer }),
    onBody(app, answerRequest),
  );
  app.post(
    '/me/claims',
    described('Ask for an unclaimed profile', { body: inputs.claimInput }),
    onBody(app, claimProfile),
  );
  app.post(
    '/admin/handovers',
    described('Offer a team or a tournament to an organization', { body: inputs.handoverInput }),
    onBody(app, offerHandover),
  );
}

function joinRoutes(app) {
  app.post(
    '/me/email/codes',
    described('Send a code to my address and to another', { body: codeRequest }),
    async (request) => {
      const { actor, body } = request;
      return sendCodes(app, request, await addressesToJoin(app.db, actor, body.email), actor.userId);
    },
  );
  app.post(
    '/me/email',
    described('Change my email, or join another account to mine', { body: inputs.joinInput }),
    async (request) => {
      const outcome = await onBody(app, joinAccounts)(request);
      if (outcome instanceof Refusal) throw outcome;
      return outcome;
    },
  );
}

function splitRoutes(app) {
  const split = { body: inputs.splitInput };
  app.get(
    '/admin/players/:id/splits',
    described('A profile’s tournaments, and its splits that can be undone'),
    ({ actor, params }) => splitChoices(app.db, actor, params.id),
  );
  app.post('/admin/splits/preview', described('What a split would give', split), ({ actor, body }) =>
    previewSplit(app.db, actor, body),
  );
  app.post(
    '/admin/splits',
    described('Pull two people apart by tournament', split),
    onBody(app, splitPlayer),
  );
  app.delete('/admin/splits/:id', described('Undo a split'), onRecord(app, undoSplit));
}

function duplicateRoutes(app) {
  const organization = '/admin/organizations/:id';
  const querystring = shortPages.extend({ kind: inputs.identityKind.default('player') });
  app.get(
    `${organization}/duplicates`,
    described('Records that may be one, with the evidence', { querystring }),
    ({ actor, params, query }) => suggestDuplicates(app, actor, params.id, query),
  );
  app.post(
    `${organization}/duplicates/dismiss`,
    described('Mark two records as different', { body: inputs.duplicateDismissal }),
    onRecord(app, dismissDuplicate),
  );
  app.post(
    `${organization}/merge-batches`,
    described('Merge every sure pair of duplicates', { body: inputs.mergeBatchInput }),
    ({ actor, params, body }) => mergeSurePairs(app, actor, params.id, body),
  );
  app.get(`${organization}/merge-batches`, described('Batches that can be undone'), ({ actor, params }) =>
    batchesOf(app.db, actor, params.id),
  );
  app.delete('/admin/merge-batches/:id', described('Undo a batch of merges'), ({ actor, params }) =>
    undoBatch(app, actor, params.id),
  );
}

export function identityRoutes(app) {
  for (const add of [inboxRoutes, joinRoutes, splitRoutes, duplicateRoutes]) add(app);
}
