import { LRUCache } from 'lru-cache';
import { createHash } from 'node:crypto';
import { rateLimited } from '../http/errors.js';

const KEPT_BYTES = 16 * 1024 * 1024;
const MAX_WAITING = 20;
const RETRY_AFTER_S = 10;

async function startWorker() {
  const { Piscina } = await import('piscina');
  const filename = new URL('pdf.worker.js', import.meta.url).href;
  return new Piscina({ filename, minThreads: 0, maxThreads: 1, idleTimeout: 30_000 });
}

/**
 * Draws PDFs on a thread that exists only while it is needed, so that a long report never delays a goal.
 * A report is drawn once for as long as its content stays the same, however many people ask.
 */
export function createPrinter() {
  let started;
  const drawn = new LRUCache({
    maxSize: KEPT_BYTES,
    sizeCalculation: (pdf) => pdf.length,
    ignoreFetchAbort: true,
    async fetchMethod(key, stale, { context: report }) {
      const worker = await (started ??= startWorker());
      if (worker.queueSize >= MAX_WAITING) throw rateLimited(RETRY_AFTER_S);
      return Buffer.from(await worker.run(report));
    },
  });

  return {
    print: (report) =>
      drawn.fetch(createHash('sha256').update(JSON.stringify(report)).digest('hex'), { context: report }),
    close: async () => (await started)?.destroy(),
  };
}
