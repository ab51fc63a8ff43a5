import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { realSignIn } from '../../accounts/mailer.js';
import { startTestServer } from '../support/testServer.js';

const MAIL = { email: 'ana@example.org', code: '123456', purpose: 'signIn' };
const mailerAt = (smtpUrl) => realSignIn({ smtpUrl, mailFrom: 'scores@example.org' });

async function startMailServer(t, options) {
  const passwords = [];
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    logger: false,
    onAuth({ password }, { secure }, done) {
      passwords.push({ password, secure });
      done(null, { user: 'scores' });
    },
    onData: (stream, session, done) => stream.resume().on('end', done),
    ...options,
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  t.after(() => new Promise((resolve) => smtp.close(resolve)));
  return { passwords, url: `smtp://scores:s3cret@127.0.0.1:${smtp.server.address().port}` };
}

test('a password is not sent to a mail server that offers no TLS, and the error says why', async (t) => {
  const { passwords, url } = await startMailServer(t, { disabledCommands: ['STARTTLS'] });
  await assert.rejects((await mailerAt(url)).sendCode(MAIL), /no TLS, so its password was not sent/);
  assert.deepEqual(passwords, []);
});

test('it is sent after STARTTLS', async (t) => {
  const { passwords, url } = await startMailServer(t);
  await (await mailerAt(`${url}?tls.rejectUnauthorized=false`)).sendCode(MAIL);
  assert.deepEqual(passwords, [{ password: 's3cret', secure: true }]);
});

test('a mail server that hangs gives a clear error', { timeout: 25_000 }, async (t) => {
  const silent = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const server = await startTestServer(await mailerAt(`smtp://127.0.0.1:${silent.address().port}`));
  t.after(() => server.close().finally(() => silent.close()));
  await assert.rejects(server.fan.post('/auth/code', MAIL), { status: 502, code: 'mail_failed' });
});
