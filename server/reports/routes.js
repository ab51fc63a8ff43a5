import { z } from 'zod';
import { visibleTournament } from '../access/rights.js';
import { sendCsv } from '../http/csv.js';
import { sendDownload } from '../http/download.js';
import { described } from '../http/route.js';
import { LANGUAGES } from '../http/translate.js';
import { reportFacts } from './facts.js';
import { layOutReport, reportCsvRows } from './layout.js';
import { createPrinter } from './printer.js';

const REPORTS_PER_MINUTE = 300;
const querystring = z.object({ lang: z.enum(LANGUAGES).default('en') });
const reportRoute = (summary) =>
  described(summary, { querystring }, { config: { rateLimit: { max: REPORTS_PER_MINUTE } } });

export default async function reportRoutes(app) {
  const printer = createPrinter();
  app.addHook('onClose', printer.close);

  async function reportFor({ actor, params, query }) {
    const tournament = await visibleTournament(app.db, actor, params.id);
    return layOutReport(await reportFacts(app.db, tournament), query.lang);
  }

  app.get('/tournaments/:id/report.pdf', reportRoute('The final report as a PDF'), async (request, reply) => {
    const report = await reportFor(request);
    const body = await printer.print(report);
    return sendDownload(reply, { filename: `${report.title}.pdf`, type: 'application/pdf', body });
  });

  app.get('/tournaments/:id/report.csv', reportRoute('The final report as CSV'), async (request, reply) => {
    const report = await reportFor(request);
    return sendCsv(reply, `${report.title}.csv`, reportCsvRows(report));
  });
}
