import { preparedRow } from '../storage/queries.js';
import { digest, later, newToken } from './secrets.js';

const SESSION_MS = 365 * 24 * 3600_000;

const findSession = preparedRow((db, $) =>
  db
    .selectFrom('sessions')
    .select('userId')
    .where('tokenHash', '=', $.tokenHash)
    .where('expiresAt', '>', $.now),
);

export const bearerToken = (request) => /^Bearer (.+)$/i.exec(request.headers.authorization)?.[1];

export async function userIdOfToken(db, token, now) {
  return (await findSession(db, { tokenHash: digest(token), now }))?.userId ?? null;
}

export async function startSession(tx, userId, now) {
  const token = newToken();
  await tx.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  await tx
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userId, expiresAt: later(now, SESSION_MS) })
    .execute();
  return token;
}

export const endSession = (tx, token) =>
  tx.deleteFrom('sessions').where('tokenHash', '=', digest(token)).execute();
