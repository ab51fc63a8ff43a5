import { setImmediate as nextTurn } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { createBirpc } from 'birpc';
import { Refusal } from '../http/errors.js';
import { MAX_WORKER_HEAP_MEGABYTES } from './limits.js';
import { LOOKUPS } from './plan/lookups.js';
import { needsTooMuchMemory } from './refusals.js';

/**
 * Starts a thread that reads one file and plans its import, so that none of that holds up the server.
 * The thread has no database of its own: it asks this one for a page of rows at a time.
 */
export function startPlanner(db) {
  const worker = new Worker(new URL('./planner.worker.js', import.meta.url), {
    resourceLimits: { maxOldGenerationSizeMb: MAX_WORKER_HEAP_MEGABYTES },
  });
  async function lookUp(name, keys, afterId) {
    await nextTurn();
    return LOOKUPS[name](db, keys, afterId);
  }
  const thread = createBirpc(
    { lookUp },
    {
      post: (message) => worker.postMessage(message),
      on: (receive) => worker.on('message', receive),
      timeout: -1,
    },
  );
  const crashed = new Promise((_, reject) => {
    worker.on('error', (error) =>
      reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? needsTooMuchMemory() : error),
    );
  });
  const ask = (task, ...values) => Promise.race([thread[task](...values), crashed]);

  return {
    async read(bytes, options) {
      const refusal = await ask('read', bytes, options);
      if (refusal) throw new Refusal(...refusal);
    },
    plan: (organization, options, now) => ask('plan', organization, options, now),
    takeSteps: (count) => ask('takeSteps', count),
    async report(id) {
      const json = await ask('report', id);
      return Buffer.from(json.buffer, json.byteOffset, json.length);
    },
    stop: () => worker.terminate(),
  };
}
