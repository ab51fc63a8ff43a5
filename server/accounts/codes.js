import { rateLimited, Refusal } from '../http/errors.js';
import { digest, later } from './secrets.js';

const MINUTE = 60_000;
const CODE_LIFETIME_MS = 10 * MINUTE;
const MAX_ATTEMPTS = 5;

// Kept in the database, so that every server process counts together.
const emailWindows = (email) => [
  { key: `quarter:${digest(email)}`, max: 5, length: 15 * MINUTE },
  { key: `day:${digest(email)}`, max: 20, length: 24 * 60 * MINUTE },
];
// A 128-team venue behind one address has about 2,500 players, of whom a quarter may sign in at once.
const addressWindow = (address) => ({ key: `address:${digest(address)}`, max: 600, length: 15 * MINUTE });

async function countUse(tx, { key, max, length }, now) {
  const { uses, expiresAt } = await tx
    .insertInto('rate_windows')
    .values({ key, uses: 1, expiresAt: later(now, length) })
    .onConflict((clash) =>
      clash.column('key').doUpdateSet((row) => ({ uses: row('rate_windows.uses', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (uses > max) throw rateLimited(Math.ceil((Date.parse(expiresAt) - Date.parse(now)) / 1000));
}

// A code for joining accounts is kept apart, so it signs nobody in and serves only whoever asked for it.
const keyOf = ({ email, joinerId }) => digest(joinerId ? `${joinerId} ${email}` : email);

/** Makes `code` the only one that works for this email. */
export async function storeCode(tx, { email, joinerId, code, address, now }) {
  await tx.deleteFrom('rate_windows').where('expiresAt', '<=', now).execute();
  await tx.deleteFrom('sign_in_codes').where('expiresAt', '<=', now).execute();
  for (const window of [...emailWindows(email), addressWindow(address)]) await countUse(tx, window, now);

  const fresh = {
    codeHash: digest(`${email} ${code}`),
    attempts: 0,
    expiresAt: later(now, CODE_LIFETIME_MS),
  };
  await tx
    .insertInto('sign_in_codes')
    .values({ emailHash: keyOf({ email, joinerId }), ...fresh })
    .onConflict((clash) => clash.column('emailHash').doUpdateSet(fresh))
    .execute();
}

/** Uses up an attempt. A refusal is returned, not thrown, so that the attempt is committed. */
export async function tryCode(tx, { email, joinerId, code, now }) {
  const stored = await tx
    .updateTable('sign_in_codes')
    .set((row) => ({ attempts: row('attempts', '+', 1) }))
    .where('emailHash', '=', keyOf({ email, joinerId }))
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
  if (!stored) return new Refusal(400, 'code_expired', 'This code has expired. Ask for a new one.');
  if (stored.attempts > MAX_ATTEMPTS) {
    return new Refusal(429, 'too_many_attempts', 'Too many attempts. Ask for a new code.');
  }
  if (stored.codeHash !== digest(`${email} ${code}`)) {
    return new Refusal(400, 'wrong_code', 'That is not the code.', {
      attemptsLeft: MAX_ATTEMPTS - stored.attempts,
    });
  }
  return null;
}

/** Ends a code that has done its work. */
export async function spendCode(tx, { email, joinerId }) {
  await tx.deleteFrom('sign_in_codes').where('emailHash', '=', keyOf({ email, joinerId })).execute();
  const provenKeys = emailWindows(email).map(({ key }) => key);
  await tx.deleteFrom('rate_windows').where('key', 'in', provenKeys).execute();
}
