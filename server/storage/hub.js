import { EventEmitter } from 'node:events';

const GAP = Symbol('gap');

/** Hands committed messages, as a list of JSON texts, to this process's listeners. */
export function createHub() {
  const channels = new EventEmitter();
  return {
    subscribe(channel, listener) {
      channels.on(channel, listener);
      return () => channels.off(channel, listener);
    },
    deliver: (channel, messages) => channels.emit(channel, messages),
    /** Messages may have been missed, as when the database restarted. */
    reportGap: () => channels.emit(GAP),
    onGap: (listener) => channels.on(GAP, listener),
  };
}
