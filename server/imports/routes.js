import { z } from 'zod';
import { administeredOrganization, mustFind } from '../access/rights.js';
import { fetchPage, pageQuery } from '../http/paging.js';
import { described } from '../http/route.js';
import { runImport } from './runImport.js';
import { publishedTotalsOf, setPublishedTotals } from './totals.js';
import { recoverAbandoned, undoImport } from './undo.js';
import { readUpload } from './upload.js';
import { id as recordId } from '@ultimate-tracker/rules/fields';
import { importedTotals } from '@ultimate-tracker/rules/imports';

const RECOVERY_INTERVAL_MS = 30_000;

const importView = ({
  id,
  organizationId,
  fileName,
  status,
  createdAt,
  runner,
  stepsDone,
  stepCount,
  summary,
}) => ({
  id,
  organizationId,
  fileName,
  status,
  createdAt,
  progress: runner ? Math.min(1, stepsDone / (stepCount || Infinity)) : 1,
  ...JSON.parse(summary),
});

export default async function importRoutes(app) {
  const store = { db: app.db, write: app.write };
  const underWay = new Set();

  /** Keeps the server open until the work ends. */
  function track(work) {
    const settled = work.catch(() => {}).then(() => underWay.delete(settled));
    underWay.add(settled);
    return work;
  }
  const logFailure = (error) => app.log.error(error);

  /** Gives the import's id as soon as the work has started, or its refusal if it never does. */
  const inBackground = (start) =>
    new Promise((resolve, reject) => {
      let onFailure = reject;
      const onStart = (id) => {
        onFailure = logFailure;
        resolve(id);
      };
      track(start(onStart)).catch((error) => onFailure(error));
    });

  const recover = () => track(recoverAbandoned(store)).catch(logFailure);
  let recoveryTimer;
  app.addHook('onReady', async () => {
    recover();
    recoveryTimer = setInterval(recover, RECOVERY_INTERVAL_MS).unref();
  });
  app.addHook('onClose', async () => {
    clearInterval(recoveryTimer);
    await Promise.all(underWay);
  });

  const viewOf = async (id) => importView(await mustFind(app.db, 'imports', id));
  async function administeredImport({ actor, params }) {
    const view = await viewOf(params.id);
    await administeredOrganization(app.db, actor, view.organizationId);
    return view;
  }

  app.post(
    '/admin/organizations/:id/imports',
    described('Import a CSV or .xlsx file, or preview it with `dryRun`. Multipart: the options, then `file`'),
    async (request, reply) => {
      const { actor, params } = request;
      const organization = await administeredOrganization(app.db, actor, params.id);
      const job = { organization, actor, ...(await readUpload(request)) };
      if (job.options.background && !job.options.dryRun) {
        const id = await inBackground((onStart) => runImport(store, { ...job, onStart }));
        return reply.code(202).send(await viewOf(id));
      }
      const report = await track(runImport(store, job));
      return reply.type('application/json; charset=utf-8').send(report);
    },
  );

  app.get(
    '/admin/organizations/:id/imports',
    described('An organization’s imports, latest first', { querystring: pageQuery }),
    async ({ actor, params, query }) => {
      await administeredOrganization(app.db, actor, params.id);
      const rows = app.db
        .selectFrom('imports')
        .selectAll()
        .where('organizationId', '=', params.id)
        .orderBy('id', 'desc');
      const { imports, nextOffset } = await fetchPage('imports', rows, query);
      return { imports: imports.map(importView), nextOffset };
    },
  );

  app.get(
    '/admin/imports/:id',
    described('An import’s status, progress and what it added'),
    administeredImport,
  );

  app.post(
    '/admin/imports/:id/undo',
    described('Take an import back', { querystring: z.object({ background: z.stringbool().optional() }) }),
    async (request, reply) => {
      const { id } = await administeredImport(request);
      const undo = (onStart) => undoImport(store, request.actor, id, onStart);
      await (request.query.background ? inBackground(undo) : track(undo()));
      return reply.code(request.query.background ? 202 : 200).send(await viewOf(id));
    },
  );

  app.get(
    '/admin/tournaments/:id/imported-totals',
    described('A tournament’s teams, and one team’s players with their imported totals', {
      querystring: pageQuery.extend({ teamId: recordId.optional() }),
    }),
    ({ actor, params, query }) => publishedTotalsOf(app.db, actor, params.id, query),
  );

  app.put(
    '/admin/roster-entries/:id/totals',
    described('Correct a player’s imported totals. Null is unknown', { body: importedTotals }),
    ({ actor, params, body }) => app.write((tx) => setPublishedTotals(tx, actor, params.id, body)),
  );
}
