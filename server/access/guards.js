import rateLimit from '@fastify/rate-limit';
import { bearerToken, userIdOfToken } from '../accounts/sessions.js';
import { rateLimited, unauthorized } from '../http/errors.js';

// A whole venue shares one address, so its limit sits far above one account's.
const REQUESTS_PER_MINUTE = { account: 60_000, address: 600_000 };
const READ_METHODS = new Set(['GET', 'HEAD', 'OPTIONS']);
const PRIVATE_PATH = /^\/(admin|me)(\/|$)/;

/** Every write, and everything under /admin and /me, needs an account unless its route sets `config.open`. */
export const needsAccount = ({ method, url, config }) =>
  !config?.open && (PRIVATE_PATH.test(url) || [method].flat().some((verb) => !READ_METHODS.has(verb)));

/** Sets `request.actor` to `{userId, now}`, then applies the sign-in and rate rules before any body is read. */
export async function guardRequests(app) {
  app.decorateRequest('actor', null);
  app.addHook('onRequest', async (request) => {
    const now = app.clock().toISOString();
    const token = bearerToken(request);
    request.actor = { userId: token ? await userIdOfToken(app.db, token, now) : null, now };
    if (request.actor.userId || request.is404) return;
    if (needsAccount(request.routeOptions)) throw unauthorized();
  });

  await app.register(rateLimit, {
    timeWindow: 60_000,
    keyGenerator: (request) => request.actor.userId ?? request.ip,
    max: (request) => REQUESTS_PER_MINUTE[request.actor.userId ? 'account' : 'address'],
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (request, { ttl }) => rateLimited(Math.ceil(ttl / 1000)),
  });
}
