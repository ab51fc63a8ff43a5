import { Refusal } from '../http/errors.js';
import { described } from '../http/route.js';
import { updateRow } from '../storage/queries.js';
import { spendCode, tryCode } from './codes.js';
import { sendCodes } from './sendCodes.js';
import { bearerToken, endSession, startSession } from './sessions.js';
import { accountOf, claimPlayer, ensureUser } from './users.js';
import { accountChange, codeAnswer, codeRequest } from '@ultimate-tracker/rules/records';

const open = { config: { open: true } };

async function signInAs(tx, email, now) {
  await spendCode(tx, { email });
  const user = await ensureUser(tx, email);
  await updateRow(tx, 'users', user.id, { verifiedAt: user.verifiedAt ?? now });
  await claimPlayer(tx, email);
  return { token: await startSession(tx, user.id, now), user: await accountOf(tx, user.id) };
}

export default async function accountRoutes(app) {
  app.post('/auth/code', described('Send a sign-in code', { body: codeRequest }, open), (request) =>
    sendCodes(app, request, [request.body.email]),
  );

  app.post(
    '/auth/verify',
    described('Trade a code for a token', { body: codeAnswer }, open),
    async (request) => {
      const { now } = request.actor;
      const outcome = await app.write(
        async (tx) => (await tryCode(tx, { ...request.body, now })) ?? signInAs(tx, request.body.email, now),
      );
      if (outcome instanceof Refusal) throw outcome;
      return outcome;
    },
  );

  app.post('/auth/sign-out', described('End this session'), async (request) => {
    await app.write((tx) => endSession(tx, bearerToken(request)));
    return { signedOut: true };
  });

  app.get('/me', described('My account'), ({ actor }) => accountOf(app.db, actor.userId));

  app.patch('/me', described('Change my account', { body: accountChange }), ({ actor, body }) =>
    app.write(async (tx) => {
      await updateRow(tx, 'users', actor.userId, body);
      return accountOf(tx, actor.userId);
    }),
  );
}
