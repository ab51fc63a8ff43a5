import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { guardRequests, needsAccount } from './access/guards.js';
import accountRoutes from './accounts/routes.js';
import archiveRoutes from './archive/routes.js';
import competitionRoutes from './competition/routes.js';
import curationRoutes from './curation/routes.js';
import exploreRoutes from './explore/routes.js';
import historyRoutes from './history/routes.js';
import { notFound, replyWithError } from './http/errors.js';
import { watchCrowd } from './http/lane.js';
import { documentRoutes } from './http/openapi.js';
import { serveReads } from './http/reads.js';
import { checkPathIds, described } from './http/route.js';
import importRoutes from './imports/routes.js';
import liveRoutes from './live/routes.js';
import { scopeOfRoute } from './live/scopes.js';
import mediaRoutes from './media/routes.js';
import organizationRoutes from './organizations/routes.js';
import appLinkRoutes from './pages/appLinks.js';
import webAppRoutes from './pages/webApp.js';
import privacyRoutes from './privacy/routes.js';
import reportRoutes from './reports/routes.js';
import scoringRoutes from './scoring/routes.js';
import spiritRoutes from './spirit/routes.js';
import { watchLastDays } from './tournaments/lastDay.js';
import tournamentRoutes from './tournaments/routes.js';

const MAX_JSON_BYTES = 1024 * 1024;
const SUBJECTS = [
  accountRoutes,
  privacyRoutes,
  tournamentRoutes,
  scoringRoutes,
  liveRoutes,
  competitionRoutes,
  spiritRoutes,
  reportRoutes,
  mediaRoutes,
  exploreRoutes,
  organizationRoutes,
  historyRoutes,
  curationRoutes,
  importRoutes,
  archiveRoutes,
  webAppRoutes,
];

/**
 * Puts the server together from its parts, which routes reach as `app.clock` and under the store's own
 * names, such as `app.db` and `app.write`. `signIn` is `{newCode, sendCode}`. Closing the server leaves the store open.
 */
export async function buildServer({
  store,
  signIn,
  clock = () => new Date(),
  trustProxy = false,
  logger,
  webBuild,
  phoneApp = {},
}) {
  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    trustProxy,
    logger: logger ?? { level: 'error', stream: process.stderr },
    frameworkErrors: replyWithError,
  });
  app.decorate('db', store.db).decorate('write', store.write).decorate('hub', store.hub);
  app
    .decorate('urgentDb', store.urgentDb)
    .decorate('read', store.read)
    .decorate('revisions', store.revisions);
  app
    .decorate('clock', clock)
    .decorate('signIn', signIn)
    .decorate('crowd', watchCrowd(app.server, store.isWriting));

  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas document the API; checking each reply against them would only cost time.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(async () => {
    throw notFound('route');
  });
  app.addHook('onRoute', checkPathIds);
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    done();
  });

  // Tokens travel in a header, never a cookie, so any origin may call.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['x-revision'],
    maxAge: 86_400,
  });
  await guardRequests(app);
  await app.register(multipart);
  await documentRoutes(app, needsAccount);

  app.get('/health', described('Answers once the server and its database are ready'), async () => {
    await sql`select 1`.execute(app.urgentDb);
    return { ok: true };
  });
  watchLastDays(app);
  serveReads(app, { needsAccount, scopeOfRoute });
  for (const routes of SUBJECTS) app.register(routes, { webBuild });
  app.register(appLinkRoutes, phoneApp);
  return app;
}
