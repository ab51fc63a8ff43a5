import { z } from 'zod';
import { Refusal } from '../http/errors.js';
import { accessChannel, channelOf } from './channels.js';
import { id } from '@ultimate-tracker/rules/fields';

const MAX_SUBSCRIPTIONS = 50;
const INTERNAL_ERROR = 1011;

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

/** One socket and what it follows. `stage` is what all followers share: `{audiences, greet, log}`. */
export class Follower {
  #subscriptions = new Map();
  #turn = Promise.resolve();

  constructor(stage, outbox) {
    Object.assign(this, { stage, outbox });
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
      this.stage.log.error(error);
      this.outbox.socket.close(INTERNAL_ERROR);
    });
  }

  #send(message) {
    this.outbox.add({ messages: [JSON.stringify(message)] });
  }

  async #subscribe(message) {
    if (this.#subscriptions.size >= MAX_SUBSCRIPTIONS) {
      throw new Refusal(
        400,
        'too_many_subscriptions',
        `A socket follows at most ${MAX_SUBSCRIPTIONS} things.`,
      );
    }
    const { audiences, greet } = this.stage;
    const { tournamentId } = await greet(message);
    const channel = channelOf(message);
    const checkAgain = () => {
      const release = this.outbox.hold();
      this.#inTurn(() => this.#greet(channel, message).finally(release));
    };
    this.#subscriptions.set(channel, [
      audiences.join(channel, this.outbox.add),
      audiences.join(accessChannel(tournamentId), checkAgain, { isPaced: false }),
    ]);
    // Read after subscribing, so that nothing falls between the greeting and the first message.
    await this.#greet(channel, message).finally(this.outbox.hold());
  }

  /** The outbox is held meanwhile, so that nothing reaches one who turns out not to be allowed. */
  async #greet(channel, message) {
    if (!this.#subscriptions.has(channel)) return;
    try {
      const { greeting } = await this.stage.greet(message);
      this.outbox.addFirst({ channel, messages: [this.stage.audiences.encode(channel, greeting)] });
    } catch (error) {
      this.#unsubscribe(channel);
      this.outbox.discard(channel);
      throw error;
    }
  }

  #unsubscribe(channel) {
    for (const stop of this.#subscriptions.get(channel) ?? []) stop();
    this.#subscriptions.delete(channel);
  }
}
