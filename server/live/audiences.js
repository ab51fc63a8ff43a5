const SPREAD_MS = { perFollower: 0.75, longest: 2500 };
// A round costs a packet for each follower however much it says, so a large audience gets fewer, fuller ones.
const ROUND_GAP_MS = { perFollower: 0.06, longest: 500 };

const scaled = ({ perFollower, longest }, followers) =>
  Math.min(longest, Math.floor(followers * perFollower));

/** Groups a channel's listeners, so that a message is made ready once however many hear it. */
export function createAudiences(hub) {
  // Sets, because an emitter takes linear time to drop one of thousands of listeners.
  const audiences = new Map();

  /** A tournament's messages say over how long its followers should spread the reads that they cause. */
  function encode(channel, message) {
    if (!message?.tournamentId) return Buffer.from(JSON.stringify(message));
    const followers = audiences.get(channel)?.listeners.size ?? 0;
    return Buffer.from(JSON.stringify({ ...message, spreadMs: scaled(SPREAD_MS, followers) }));
  }

  function gather(channel, isPaced) {
    const listeners = new Set();
    const waiting = [];
    let isResting = false;

    function sendRound() {
      isResting = false;
      if (waiting.length === 0) return;
      const parcel = {
        channel,
        messages: waiting.splice(0).map((text) => encode(channel, JSON.parse(text))),
      };
      for (const listener of listeners) listener(parcel);
      const gapMs = isPaced ? scaled(ROUND_GAP_MS, listeners.size) : 0;
      isResting = gapMs > 0;
      if (isResting) setTimeout(sendRound, gapMs).unref();
    }

    const stop = hub.subscribe(channel, (texts) => {
      waiting.push(...texts);
      if (!isResting) sendRound();
    });
    return audiences.set(channel, { listeners, stop }).get(channel);
  }

  /** `listener` gets `{channel, messages}`. Returns the way out. */
  function join(channel, listener, { isPaced = true } = {}) {
    const { listeners, stop } = audiences.get(channel) ?? gather(channel, isPaced);
    listeners.add(listener);
    return function leave() {
      if (!listeners.delete(listener) || listeners.size > 0) return;
      audiences.delete(channel);
      stop();
    };
  }

  return { join, encode };
}
