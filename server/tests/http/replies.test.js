import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);

test('whatever is wrong with a request, the error has a code and a message', async () => {
  const post = (type, body) => ({ method: 'POST', headers: { 'content-type': type }, body });
  for (const [path, options, status] of [
    ['/nowhere', {}, 404],
    ['/nowhere', { method: 'POST' }, 404],
    ['/games/%E0%A4%A', {}, 400],
    ['/tournaments?limit=0', {}, 400],
    ['/me', { headers: { authorization: 'Bearer stale' } }, 401],
    ['/auth/code', post('application/json', '{"email":'), 400],
    ['/auth/code', post('application/json', '['.repeat(200_000) + ']'.repeat(200_000)), 400],
    ['/auth/code', post('application/xml', '<email/>'), 415],
  ]) {
    const response = await fetch(server.url + path, options);
    const { error } = await response.json();
    assert.deepEqual(
      [response.status, typeof error.code, typeof error.message],
      [status, 'string', 'string'],
      path,
    );
  }
});

test('a stale token still reads what is public', async () => {
  const response = await fetch(`${server.url}/tournaments`, { headers: { authorization: 'Bearer stale' } });
  assert.equal(response.status, 200);
});

test('the OpenAPI document describes every route, its body and whether it needs a token', async () => {
  const { paths } = await server.fan.get('/openapi.json');
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.values(methods).map(({ summary }) => [path, summary]),
  );
  assert.deepEqual(
    operations.filter(([, summary]) => !summary),
    [],
  );
  const { get, post } = paths['/games/{id}/events'];
  assert.deepEqual([get.security, post.security], [undefined, [{ token: [] }]]);
  assert.match(JSON.stringify(post.requestBody), /pullStart/);
});
