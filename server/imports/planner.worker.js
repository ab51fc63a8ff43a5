import { createBirpc } from 'birpc';
import { parentPort } from 'node:worker_threads';
import { Refusal } from '../http/errors.js';
import { loaderThrough } from './plan/lookups.js';
import { planImport } from './plan/planImport.js';
import { reportOf, summaryOf } from './plan/report.js';
import { stepsOf } from './plan/steps.js';
import { describeChoices } from './questions.js';
import { readFile } from './records/readFile.js';

let file, report, steps;

const MOST_QUESTIONS_SPELT_OUT = 5;

/** Gives `{value}`, or `{refusal}` as plain data, since an error loses its fields between threads. */
const mayRefuse =
  (task) =>
  async (...args) => {
    try {
      return { value: await task(...args) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { refusal: [error.status, error.code, error.message, error.extra] };
    }
  };

function needsDecisions({ doubts, sheets }) {
  const open = doubts.filter(({ chosen }) => chosen === null).slice(0, MOST_QUESTIONS_SPELT_OUT);
  const asked = open.map((doubt) => `${doubt.question} ${describeChoices(doubt)}`).join(' ');
  const details = { questions: ['decisions'], doubts, sheets };
  return new Refusal(422, 'needs_answers', `${asked} Answer in \`decisions\`.`, details);
}

const tasks = {
  read: mayRefuse(async (bytes, options) => {
    file = await readFile(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), options);
  }),

  plan: mayRefuse(async (organization, options, now) => {
    const plan = await planImport({ file, organization, options }, loaderThrough(server.lookUp));
    report = reportOf(plan, file);
    file = null;
    if (report.openCount > 0 && !options.dryRun) throw needsDecisions(report);
    steps = options.dryRun ? [] : stepsOf(plan, now);
    return { stepCount: steps.length, ...summaryOf(report) };
  }),

  takeSteps: (count) => steps.splice(0, count).map((build) => build()),

  /** As JSON already, since it can list a hundred thousand rows. */
  report: (id) => new TextEncoder().encode(JSON.stringify({ id, ...report })),
};

const server = createBirpc(tasks, {
  post: (message) => parentPort.postMessage(message),
  on: (receive) => parentPort.on('message', receive),
  timeout: -1,
});
