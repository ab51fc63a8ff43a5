import { EventEmitter } from 'node:events';

const GAP = Symbol('gap');

/** Hands committed messages to this process's listeners, encoded once however many there are. */
export function createHub() {
  const gaps = new EventEmitter();
  // Sets, because an emitter takes linear time to drop one of thousands of listeners.
  const listenersByChannel = new Map();
  return {
    subscribe(channel, listener) {
      const listeners = listenersByChannel.get(channel) ?? new Set();
      listenersByChannel.set(channel, listeners.add(listener));
      return function unsubscribe() {
        if (listeners.delete(listener) && listeners.size === 0) listenersByChannel.delete(channel);
      };
    },
    deliver(channel, messages) {
      const listeners = listenersByChannel.get(channel);
      if (!listeners) return;
      const encoded = messages.map((message) => Buffer.from(message));
      for (const listener of listeners) listener(encoded);
    },
    /** Messages may have been missed, as when the database restarted. */
    reportGap: () => gaps.emit(GAP),
    onGap: (listener) => gaps.on(GAP, listener),
  };
}
