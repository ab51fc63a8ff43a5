import pLimit from 'p-limit';
import { recordChange } from '../audit/record.js';
import { rateLimited } from '../http/errors.js';
import { newId } from '../storage/ids.js';
import { IMPORTS_AT_ONCE, MAX_IMPORTS_WAITING } from './limits.js';
import { startPlanner } from './planner.js';
import { abandon } from './undo.js';
import { applySteps } from './write/apply.js';
import { assertNoneRunning, Lease } from './write/lease.js';

const RETRY_SECONDS = 30;
const inTurn = pLimit(IMPORTS_AT_ONCE);

/** An import that was refused before it wrote anything is not listed. */
const forget = (lease) =>
  lease.transact(
    async (tx) => void (await tx.deleteFrom('imports').where('id', '=', lease.importId).execute()),
  );

async function write(store, planner, { organization, actor, fileName, options, onStart }) {
  const id = newId();
  const row = { id, organizationId: organization.id, userId: actor.userId, fileName, createdAt: actor.now };
  const lease = new Lease(store, id);
  await lease.take(async (tx, held) => {
    await assertNoneRunning(tx, organization.id);
    await tx
      .insertInto('imports')
      .values({ ...row, ...held, status: 'running' })
      .execute();
  });
  let planned;
  try {
    planned = await planner.plan(organization, options, actor.now);
    const { stepCount, ...summary } = planned;
    onStart?.(id);
    await lease.transact(() => ({ stepCount }));
    await applySteps(lease, planner);
    const report = await planner.report(id);
    await lease.transact(async (tx) => {
      const details = { fileName, added: summary.added };
      await recordChange(tx, actor, {
        action: 'import.create',
        subjectId: id,
        organizationId: organization.id,
        details,
      });
      return { status: 'done', runner: null, summary: JSON.stringify(summary) };
    });
    return report;
  } catch (error) {
    // If even this fails, the import is left abandoned, and recovery takes it back.
    await (planned ? abandon(store, lease, organization.id) : forget(lease)).catch(() => {});
    throw error;
  } finally {
    lease.drop();
  }
}

/**
 * Imports a file into an organization, all or nothing, and gives the report as JSON bytes.
 * `job` is `{organization, actor, bytes, fileName, options, onStart?}`. With `options.dryRun` nothing is written;
 * otherwise `onStart(id)` is called once nothing is left to ask and the import has a row to watch.
 */
export async function runImport(store, job) {
  if (inTurn.pendingCount >= MAX_IMPORTS_WAITING) throw rateLimited(RETRY_SECONDS);
  return inTurn(async () => {
    const planner = startPlanner(store.db);
    try {
      await planner.read(job.bytes, job.options);
      if (!job.options.dryRun) return await write(store, planner, job);
      await planner.plan(job.organization, job.options, job.actor.now);
      return await planner.report(null);
    } finally {
      await planner.stop();
    }
  });
}
