import staticFiles from '@fastify/static';
import { fileURLToPath } from 'node:url';
import embedRoutes from './embeds.js';
import publicPageRoutes from './publicPages.js';
import sitemapRoutes from './sitemap.js';
import { followBuild } from './webBuild.js';

const WEB_BUILD = fileURLToPath(new URL('../../app/dist', import.meta.url));
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;
const POLICY = "frame-ancestors 'none'; object-src 'none'; base-uri 'self'";
const hidden = { schema: { hide: true } };

/** Serves the app's web build. Its links all live under /app, apart from the API. */
export default async function webAppRoutes(app, { webBuild = WEB_BUILD }) {
  await app.register(staticFiles, {
    root: webBuild,
    preCompressed: true,
    cacheControl: false,
    index: false,
    suppressWarning: true,
  });
  app.addHook('onSend', async (request, reply) => {
    const lasting =
      reply.statusCode < 400 && NAMED_BY_CONTENT.test(request.url) && request.routeOptions.url === '/*';
    reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    if (!reply.hasHeader('content-security-policy')) reply.header('content-security-policy', POLICY);
  });
  for (const url of ['/', '/app', '/app/*'])
    app.get(url, hidden, (request, reply) => reply.sendFile('index.html'));

  const currentBuild = followBuild(webBuild);
  for (const routes of [publicPageRoutes, embedRoutes, sitemapRoutes]) app.register(routes, { currentBuild });
}
