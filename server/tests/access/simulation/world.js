import assert from 'node:assert/strict';
import { createRandom } from '../../../sample/random.js';
import { textOf } from '../../support/crawl.js';
import { follow } from '../../support/socket.js';
import { startTestServer } from '../../support/testServer.js';
import { leaksIn } from './model.js';

const LISTS = ['people', 'organizations', 'tournaments', 'teams', 'players', 'entries', 'listings'];
const LOGS = ['mentions', 'merges', 'splits', 'requests', 'imports', 'sockets', 'steps'];

/** A server in memory, the model's picture of it, and the ways in which people call it. */
export async function openWorld(seed, webBuild) {
  const server = await startTestServer({ database: {}, webBuild });
  const world = Object.fromEntries([...LISTS, ...LOGS].map((list) => [list, []]));
  const fan = { label: 'a fan', typed: new Set() };
  let serial = 0;

  async function send(person, method, url, payload) {
    const headers = person.token ? { authorization: `Bearer ${person.token}` } : {};
    const reply = await server.app.inject({ method, url, payload, headers });
    const isJson = reply.headers['content-type']?.includes('/json');
    const body = isJson ? reply.json() : reply.rawPayload;
    assert.ok(reply.statusCode < 500, `${method} ${url} gave ${reply.statusCode}`);
    return {
      status: reply.statusCode,
      body,
      text: await textOf({ headers: new Headers(reply.headers), body }),
    };
  }

  const assertNoLeak = (person, where, text) =>
    assert.deepEqual(leaksIn(world, person, text), [], `${person.label} can read it in ${where}`);

  async function read(person, url) {
    const reply = await send(person, 'GET', url);
    assertNoLeak(person, url, reply.text);
    return reply;
  }

  /**
   * Makes a call that the model says is `allowed` or not, and tells the model with `then` if it was done.
   * `unless` lists the conflicts with which an allowed call may still be refused.
   */
  async function attempt(person, call, body, { allowed, unless = [], then }) {
    const step = `${person.label}: ${call} ${JSON.stringify(body) ?? ''}`;
    world.steps.push(step);
    const [method, url] = call.split(' ');
    const reply = await send(person, method, url, body);
    const isDone = reply.status < 400;
    const isExcused = unless.includes(reply.body.error?.code);
    const expected = allowed ? isDone || isExcused : isExcused || [403, 404].includes(reply.status);
    assert.ok(expected, `${allowed ? 'allowed' : 'not allowed'}, but gave ${reply.status} ${reply.text}`);
    world.steps[world.steps.length - 1] = `${step} → ${reply.status} ${reply.body.id ?? ''}`;
    if (isDone) await then?.(reply.body);
    assertNoLeak(person, call, reply.text);
    return isDone;
  }

  const newEmail = () => `mail${++serial}@secret.example`;

  async function signUp(email = newEmail()) {
    const { token, user } = await server.signIn(email);
    const person = { label: email.split('@')[0], id: user.id, token, email, typed: new Set([email]) };
    world.people.push(person);
    return person;
  }

  /** Each message is judged as it is taken, so a socket is heard out before the next step changes the rules. */
  function hearSockets() {
    for (const { person, messages } of world.sockets) {
      assertNoLeak(person, 'a socket', JSON.stringify(messages.splice(0)));
    }
  }

  return Object.assign(world, {
    random: createRandom(seed),
    remarks: new Map(),
    server,
    fan,
    send,
    read,
    attempt,
    signUp,
    newEmail,
    hearSockets,
    next: () => ++serial,
    // No two names are spelt alike, so an import has nothing to ask.
    newName: () => `Player Q${[...String(++serial)].map((digit) => 'abcdefghij'[digit].repeat(4)).join('')}x`,
    async listen(person, subject) {
      world.sockets.push({ person, ...(await follow(server.url, { ...subject, token: person.token })) });
    },
    async close() {
      for (const { socket } of world.sockets) socket.terminate();
      await server.close();
    },
  });
}
