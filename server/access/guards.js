import rateLimit from '@fastify/rate-limit';
import { IncomingMessage } from 'node:http';
import { bearerToken, userIdOfToken } from '../accounts/sessions.js';
import { rateLimited, unauthorized } from '../http/errors.js';

// A whole venue shares one address, so its limit sits far above one account's.
const REQUESTS_PER_MINUTE = { account: 60_000, address: 120_000 };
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
    const db = READ_METHODS.has(request.method) ? app.db : app.urgentDb;
    request.actor = { userId: token ? await userIdOfToken(db, token, now) : null, now };
    if (request.actor.userId || request.is404) return;
    if (needsAccount(request.routeOptions)) throw unauthorized();
  });

  await app.register(rateLimit, {
    timeWindow: 60_000,
    // A page that reads the API from inside the server has been counted already.
    allowList: (request) => !(request.raw instanceof IncomingMessage),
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
