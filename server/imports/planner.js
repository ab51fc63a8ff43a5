import { createBirpc } from 'birpc';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { Refusal } from '../http/errors.js';
import { MAX_WORKER_HEAP_MEGABYTES, MEGABYTE } from './limits.js';
import { LOOKUPS } from './plan/lookups.js';
import { needsTooMuchMemory } from './refusals.js';

const YOUNG_HEAP_MEGABYTES = 16;
const SPARE_MS = 30_000;
/** A thread that read more than this is ended, which gives its memory back at once. */
const MOST_BYTES_FOR_REUSE = MEGABYTE / 4;

/** Previews come in bursts, and starting a thread takes longer than planning a usual file. */
let spare = null;

function valueOf({ value, refusal }) {
  if (refusal) throw new Refusal(...refusal);
  return value;
}

/**
 * A thread that reads one file and plans its import, so that none of that holds up the server.
 * It has no database of its own: it asks this thread for a page of rows at a time.
 */
class Planner {
  #worker = new Worker(new URL('./planner.worker.js', import.meta.url), {
    resourceLimits: {
      maxOldGenerationSizeMb: MAX_WORKER_HEAP_MEGABYTES,
      maxYoungGenerationSizeMb: YOUNG_HEAP_MEGABYTES,
    },
  });
  #thread = createBirpc(
    { lookUp: (name, keys, afterId) => nextTurn().then(() => LOOKUPS[name](this.#db, keys, afterId)) },
    {
      post: (message) => this.#worker.postMessage(message),
      on: (receive) => this.#worker.on('message', receive),
      timeout: -1,
    },
  );
  #db;
  #isReusable = false;
  #expiry;

  constructor() {
    this.#worker.on('error', (error) => {
      this.#isReusable = false;
      if (spare === this) spare = null;
      this.#thread.$close(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? needsTooMuchMemory() : error);
    });
  }

  start(db) {
    this.#db = db;
    clearTimeout(this.#expiry);
    this.#worker.ref();
    return this;
  }

  async read(bytes, options) {
    this.#isReusable = bytes.length <= MOST_BYTES_FOR_REUSE;
    return valueOf(await this.#thread.read(bytes, options));
  }

  async plan(organization, options, now) {
    return valueOf(await this.#thread.plan(organization, options, now));
  }

  takeSteps(count) {
    return this.#thread.takeSteps(count);
  }

  async report(id) {
    const json = await this.#thread.report(id);
    return Buffer.from(json.buffer, json.byteOffset, json.length);
  }

  async stop() {
    if (spare || !this.#isReusable) return this.#worker.terminate();
    spare = this;
    this.#worker.unref();
    this.#expiry = setTimeout(() => {
      if (spare === this) spare = null;
      this.#worker.terminate();
    }, SPARE_MS).unref();
  }
}

export function startPlanner(db) {
  const planner = spare ?? new Planner();
  spare = null;
  return planner.start(db);
}
