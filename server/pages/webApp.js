import staticFiles from '@fastify/static';
import { fileURLToPath } from 'node:url';

const WEB_BUILD = fileURLToPath(new URL('../../app/dist', import.meta.url));
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;
const hidden = { schema: { hide: true } };

/** Serves the app's web build. Its links all live under /app, apart from the API. */
export default async function webAppRoutes(app) {
  await app.register(staticFiles, {
    root: WEB_BUILD,
    preCompressed: true,
    cacheControl: false,
    index: false,
    suppressWarning: true,
  });
  app.addHook('onSend', async (request, reply) => {
    const lasting =
      reply.statusCode < 400 && NAMED_BY_CONTENT.test(request.url) && !request.url.startsWith('/app');
    reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    reply.header('content-security-policy', "frame-ancestors 'none'; object-src 'none'; base-uri 'self'");
  });
  for (const url of ['/', '/app', '/app/*'])
    app.get(url, hidden, (request, reply) => reply.sendFile('index.html'));
}
