import { administeredOrganization } from '../access/rights.js';
import { sendDownload } from '../http/download.js';
import { described } from '../http/route.js';
import { exportArchive } from './exportArchive.js';
import { personalData } from './personalData.js';

const EXPORTS_PER_MINUTE = 20;

export default async function archiveRoutes(app) {
  app.get(
    '/admin/organizations/:id/export',
    described(
      'Download an organization’s whole archive',
      {},
      // A HEAD request would make the whole archive only to drop it.
      { exposeHeadRoute: false, config: { rateLimit: { max: EXPORTS_PER_MINUTE } } },
    ),
    async ({ actor, params }, reply) => {
      const { id, name } = await administeredOrganization(app.db, actor, params.id);
      const body = exportArchive(app.db, actor, id);
      return sendDownload(reply, { filename: `${name}.archive.jsonl.gz`, type: 'application/gzip', body });
    },
  );

  app.get('/me/export', described('Download my own data'), async ({ actor }, reply) => {
    const body = JSON.stringify(await personalData(app.db, actor), null, 2);
    return sendDownload(reply, { filename: 'my-data.json', type: 'application/json', body });
  });
}
