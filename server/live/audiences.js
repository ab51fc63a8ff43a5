const SPREAD_MS = { perFollower: 0.75, longest: 3000 };

/** Groups a channel's listeners, so that a message is made ready once however many hear it. */
export function createAudiences(hub) {
  // Sets, because an emitter takes linear time to drop one of thousands of listeners.
  const audiences = new Map();

  /** A tournament's messages say over how long its followers should spread the reads that they cause. */
  function encode(channel, message) {
    if (!message?.tournamentId) return Buffer.from(JSON.stringify(message));
    const followers = audiences.get(channel)?.listeners.size ?? 0;
    const spreadMs = Math.min(SPREAD_MS.longest, Math.floor(followers * SPREAD_MS.perFollower));
    return Buffer.from(JSON.stringify({ ...message, spreadMs }));
  }

  function gather(channel) {
    const listeners = new Set();
    const stop = hub.subscribe(channel, (texts) => {
      const parcel = { channel, messages: texts.map((text) => encode(channel, JSON.parse(text))) };
      for (const listener of listeners) listener(parcel);
    });
    return audiences.set(channel, { listeners, stop }).get(channel);
  }

  /** `listener` gets `{channel, messages}`. Returns the way out. */
  function join(channel, listener) {
    const { listeners, stop } = audiences.get(channel) ?? gather(channel);
    listeners.add(listener);
    return function leave() {
      if (!listeners.delete(listener) || listeners.size > 0) return;
      audiences.delete(channel);
      stop();
    };
  }

  return { join, encode };
}
