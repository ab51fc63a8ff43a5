import { createBirpc } from 'birpc';
import { parentPort } from 'node:worker_threads';
import { Refusal } from '../http/errors.js';
import { loaderThrough } from './plan/lookups.js';
import { planImport } from './plan/planImport.js';
import { reportOf, summaryOf } from './plan/report.js';
import { stepsOf } from './plan/steps.js';
import { readFile } from './records/readFile.js';

let file, report, steps;

const tasks = {
  /** Gives the refusal, if any, as plain data, since an error loses its fields between threads. */
  async read(bytes, options) {
    try {
      file = await readFile(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), options);
      return null;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return [error.status, error.code, error.message, error.extra];
    }
  },

  async plan(organization, options, now) {
    const plan = await planImport({ file, organization, options }, loaderThrough(server.lookUp));
    report = reportOf(plan, file);
    steps = options.dryRun ? [] : stepsOf(plan, now);
    file = null;
    return { stepCount: steps.length, ...summaryOf(report) };
  },

  takeSteps: (count) => steps.splice(0, count).map((build) => build()),

  /** As JSON already, since it can list a hundred thousand rows. */
  report: (id) => new TextEncoder().encode(JSON.stringify({ id, ...report })),
};

const server = createBirpc(tasks, {
  post: (message) => parentPort.postMessage(message),
  on: (receive) => parentPort.on('message', receive),
  timeout: -1,
});
