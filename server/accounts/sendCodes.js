import { Refusal } from '../http/errors.js';
import { storeCode } from './codes.js';

/** Mails a new code to each address. With `joinerId`, the codes serve only that user's joining of accounts. */
export async function sendCodes(app, request, emails, joinerId) {
  const codes = emails.map((email) => ({ email, code: app.signIn.newCode() }));
  await app.write(async (tx) => {
    for (const code of codes) {
      await storeCode(tx, { ...code, joinerId, address: request.ip, now: request.actor.now });
    }
  });
  const language = request.headers['accept-language']?.slice(0, 2);
  const purpose = joinerId ? 'join' : 'signIn';
  try {
    await Promise.all(codes.map((code) => app.signIn.sendCode({ ...code, language, purpose })));
  } catch (error) {
    request.log.error(`Could not send a sign-in code: ${error.message}`);
    throw new Refusal(502, 'mail_failed', 'The code could not be sent. Try again.');
  }
  return { sent: true };
}
