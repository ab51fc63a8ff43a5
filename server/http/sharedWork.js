import { LRUCache } from 'lru-cache';
import { setTimeout as sleep } from 'node:timers/promises';

// Besides its value, an entry costs its key and some objects.
const OVERHEAD_BYTES = 1000;

/**
 * Gives `share(key, {revisionNow, compute})`, which resolves with a value as current as if it had
 * been computed for this caller, though it is computed once per revision. Failures are shared but not kept.
 *
 * A computation waits out `restAfter(ms that the last one took)` and then for `turn()`, and all who ask meanwhile
 * join it, so a key costs little however fast it lapses. `compute(previous)` gets the key's last value.
 */
export function createSharedWork({ turn, restAfter = () => 0, maxBytes, sizeOf }) {
  const done = new LRUCache({
    maxSize: maxBytes,
    sizeCalculation: ({ value }, key) => sizeOf(value) + key.length + OVERHEAD_BYTES,
  });
  const queued = new Map();
  const running = new Map();

  async function computeAt(revision, key, compute) {
    const start = performance.now();
    const value = await compute(done.peek(key)?.value);
    done.set(key, { revision, value, restsUntil: start + restAfter(performance.now() - start) });
    return value;
  }

  function start(revision, key, compute) {
    const id = `${revision} ${key}`;
    running.set(
      id,
      computeAt(revision, key, compute).finally(() => running.delete(id)),
    );
    return running.get(id);
  }

  function existing(revision, key) {
    const result = done.get(key);
    return result?.revision === revision ? result.value : running.get(`${revision} ${key}`);
  }

  async function whenItsTurn(key, { revisionNow, compute }) {
    const restMs = done.peek(key)?.restsUntil - performance.now();
    if (restMs >= 1) await sleep(restMs);
    await turn().finally(() => queued.delete(key));
    const revision = await revisionNow();
    return existing(revision, key) ?? start(revision, key, compute);
  }

  return async function share(key, work) {
    const found = existing(await work.revisionNow(), key) ?? queued.get(key);
    return found ?? queued.set(key, whenItsTurn(key, work)).get(key);
  };
}
