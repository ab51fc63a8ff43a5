import { z } from 'zod';
import { visibleGame, visibleTournament } from '../access/rights.js';
import { userIdOfToken } from '../accounts/sessions.js';
import { Refusal } from '../http/errors.js';
import { accessChannel, gameChannel, tournamentChannel } from './channels.js';
import { changedMessage, stateMessage } from './messages.js';
import { id } from '@ultimate-tracker/rules/fields';

const MAX_SUBSCRIPTIONS = 50;
const MAX_UNSENT_BYTES = 1024 * 1024;
const AS_TEXT = { binary: false };

const verb = { type: z.enum(['sub', 'unsub']), token: z.string().max(200).nullish() };
const request = z.union([
  z.object({ ...verb, gameId: id }),
  z.object({ ...verb, tournamentId: id }),
  z.object({ type: z.literal('ping') }),
]);

function parseRequest(data) {
  try {
    return request.parse(JSON.parse(data));
  } catch {
    throw new Refusal(400, 'invalid_input', 'Send {"type":"sub"} with a gameId or a tournamentId.');
  }
}

const channelOf = ({ gameId, tournamentId }) =>
  gameId ? gameChannel(gameId) : tournamentChannel(tournamentId);

/** One socket and what it follows. `stream` is the connection beneath it. */
export class Follower {
  #subscriptions = new Map();
  #turn = Promise.resolve();

  constructor(app, socket, stream) {
    Object.assign(this, { app, socket, stream });
  }

  receive(data) {
    this.#inTurn(async () => {
      const message = parseRequest(data);
      if (message.type === 'ping') return this.#send({ type: 'pong' });
      this.#unsubscribe(channelOf(message));
      if (message.type === 'sub') await this.#subscribe(message);
    });
  }

  leave() {
    this.#inTurn(() => [...this.#subscriptions.keys()].forEach((channel) => this.#unsubscribe(channel)));
  }

  #inTurn(step) {
    this.#turn = this.#turn.then(step).catch((error) => {
      if (error instanceof Refusal) {
        return this.#send({ type: 'error', error: { code: error.code, message: error.message } });
      }
      this.app.log.error(error);
      this.socket.close(1011);
    });
  }

  #forward = (messages) => {
    // One that stops reading is dropped before its backlog costs the others memory.
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) return this.socket.terminate();
    // Corked, a goal and the state after it leave in one packet.
    this.stream.cork();
    for (const message of messages) this.socket.send(message, AS_TEXT);
    this.stream.uncork();
  };

  #send(message) {
    this.#forward([JSON.stringify(message)]);
  }

  /** Refuses what this follower may not see, and otherwise gives its current state. */
  async #look({ gameId, tournamentId, token }) {
    const { db, clock } = this.app;
    const actor = { userId: token ? await userIdOfToken(db, token, clock().toISOString()) : null };
    if (!gameId) {
      await visibleTournament(db, actor, tournamentId);
      return { tournamentId, greeting: changedMessage(tournamentId) };
    }
    const game = await visibleGame(db, actor, gameId);
    return { tournamentId: game.tournamentId, greeting: stateMessage(game) };
  }

  async #subscribe(message) {
    if (this.#subscriptions.size >= MAX_SUBSCRIPTIONS) {
      throw new Refusal(
        400,
        'too_many_subscriptions',
        `A socket follows at most ${MAX_SUBSCRIPTIONS} things.`,
      );
    }
    const { tournamentId } = await this.#look(message);
    const channel = channelOf(message);
    const checkAgain = () =>
      this.#inTurn(() => this.#subscriptions.has(channel) && this.#greet(channel, message));
    this.#subscriptions.set(channel, [
      this.app.hub.subscribe(channel, this.#forward),
      this.app.hub.subscribe(accessChannel(tournamentId), checkAgain),
    ]);
    // Read after subscribing, so that nothing falls between the greeting and the first message.
    await this.#greet(channel, message);
  }

  async #greet(channel, message) {
    try {
      this.#send((await this.#look(message)).greeting);
    } catch (error) {
      this.#unsubscribe(channel);
      throw error;
    }
  }

  #unsubscribe(channel) {
    for (const stop of this.#subscriptions.get(channel) ?? []) stop();
    this.#subscriptions.delete(channel);
  }
}
