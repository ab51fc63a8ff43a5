import { administeredOrganization } from '../access/rights.js';
import { fetchPage, pageQuery } from '../http/paging.js';
import { recordRoutes } from '../http/recordRoutes.js';
import { described } from '../http/route.js';
import { adminsOf, inviteAdmin, removeAdmin } from './admins.js';
import { affiliationsOf, agreeToAffiliation, endAffiliation } from './affiliations.js';
import {
  createOrganization,
  deleteOrganization,
  organizationsRunBy,
  renameSeries,
  updateOrganization,
} from './organizations.js';
import {
  affiliationInput,
  organizationChange,
  organizationInput,
  seriesChange,
} from '@ultimate-tracker/rules/organizations';
import { codeRequest } from '@ultimate-tracker/rules/records';

function adminRoutes(app) {
  const url = '/admin/organizations/:id/admins';
  app.get(url, described('An organization’s admins'), async ({ actor, params }) => {
    await administeredOrganization(app.db, actor, params.id);
    return { admins: await adminsOf(app.db, params.id) };
  });
  app.post(
    url,
    described('Invite an admin by email', { body: codeRequest }),
    async ({ actor, params, body }) => ({
      admins: await app.write((tx) => inviteAdmin(tx, actor, params.id, body.email)),
    }),
  );
  app.delete(`${url}/:userId`, described('Remove an admin'), async ({ actor, params }) => ({
    admins: await app.write((tx) => removeAdmin(tx, actor, params.id, params.userId)),
  }));
}

function affiliationRoutes(app) {
  app.get(
    '/admin/organizations/:id/affiliations',
    described('An organization’s affiliations, agreed and pending', { querystring: pageQuery }),
    async ({ actor, params, query }) => {
      await administeredOrganization(app.db, actor, params.id);
      return affiliationsOf(app.db, params.id, query);
    },
  );
  app.post(
    '/admin/affiliations',
    described('Give my side’s consent to an affiliation', { body: affiliationInput }),
    ({ actor, body }) => app.write((tx) => agreeToAffiliation(tx, actor, body)),
  );
  app.delete(
    '/admin/affiliations/:federationId/:memberId',
    described('Decline, withdraw or end an affiliation'),
    async ({ actor, params }) => {
      await app.write((tx) => endAffiliation(tx, actor, params));
      return { deleted: true };
    },
  );
}

export default async function organizationRoutes(app) {
  recordRoutes(
    app,
    'organizations',
    'an organization',
    [organizationInput, organizationChange],
    [createOrganization, updateOrganization, deleteOrganization],
  );
  adminRoutes(app);
  affiliationRoutes(app);

  app.get(
    '/me/organizations',
    described('Organizations that I administer', { querystring: pageQuery }),
    ({ actor, query }) => fetchPage('organizations', organizationsRunBy(app.db, actor.userId), query),
  );
  app.patch(
    '/admin/series/:id',
    described('Rename a series', { body: seriesChange }),
    ({ actor, params, body }) => app.write((tx) => renameSeries(tx, actor, params.id, body)),
  );
}
