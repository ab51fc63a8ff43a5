import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDatabase } from '../../database.js';
import { buildServer } from '../../server.js';
import { readSettings } from '../../settings.js';
import { scratchDatabase } from '../support/database.js';

const FINGERPRINT = Array(32).fill('ab').join(':');

async function wellKnownUnder(t, variables) {
  const database = await scratchDatabase();
  const store = await openDatabase(database);
  const app = await buildServer({ store, phoneApp: readSettings(variables).phoneApp });
  t.after(async () => {
    await app.close();
    await store.close();
    await database.remove();
  });
  return (name) => app.inject(`/.well-known/${name}`);
}

test('with no phone app named, no app may claim the links', async (t) => {
  const read = await wellKnownUnder(t, {});
  assert.equal((await read('apple-app-site-association')).statusCode, 404);
  assert.equal((await read('assetlinks.json')).statusCode, 404);
});

test('the apps that the settings name may open links under /app', async (t) => {
  const read = await wellKnownUnder(t, {
    IOS_APP_ID: 'ABCDE12345.org.example.scores',
    ANDROID_PACKAGE: 'org.example.scores',
    ANDROID_CERT_SHA256: `${FINGERPRINT}, ${FINGERPRINT}`,
  });
  const apple = await read('apple-app-site-association');
  assert.match(apple.headers['content-type'], /^application\/json/);
  assert.deepEqual(apple.json().applinks.details, [
    { appIDs: ['ABCDE12345.org.example.scores'], components: [{ '/': '/app/*' }] },
  ]);
  assert.deepEqual((await read('assetlinks.json')).json()[0].target, {
    namespace: 'android_app',
    package_name: 'org.example.scores',
    sha256_cert_fingerprints: Array(2).fill(FINGERPRINT.toUpperCase()),
  });
});
