import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { linkTo, pathOf } from './links.js';
import { HTML, sharedLike, statusOf } from './sharedRoute.js';
import { Standings } from './subjects/divisionTables.js';
import { readTable } from './subjects/readTable.js';
import { Games, readSchedule, VenueTime } from './subjects/schedule.js';
import { SITE_NAME } from './view/frame.js';
import { html, render, verbatim } from './view/html.js';
import { Empty } from './view/parts.js';
import { styleOf } from './view/style.js';
import { visitOf, wordsOf } from './visit.js';
import { id } from '@ultimate-tracker/rules/fields';
import { ORGANIZATION_TABLES } from '@ultimate-tracker/rules/tables/organization';

const REFRESH = readFileSync(new URL('view/refresh.browser.js', import.meta.url), 'utf8');
// Any site may frame an embed, so it runs one script and holds nothing of the app or its session.
const POLICY = [
  "default-src 'none'; img-src 'self'; font-src 'self'; connect-src 'self'; style-src 'unsafe-inline'",
  `script-src 'sha256-${hash('sha256', REFRESH, 'base64')}'`,
].join('; ');

const querystring = z.object({
  divisionId: id.optional(),
  teamId: id.optional(),
  lang: z.string().optional(),
  theme: z.enum(['light', 'dark']).optional(),
});

const isAnyOr = (wanted, ...ids) => !wanted || ids.includes(wanted);

async function standings({ read, query: { divisionId, teamId } }, path) {
  const hasTeam = ({ rows }) => isAnyOr(teamId, ...rows.map((row) => row.teamId));
  const divisions = (await read(`${path}/standings`)).divisions
    .filter((division) => isAnyOr(divisionId, division.id))
    .map((division) => ({ ...division, pools: division.pools.filter(hasTeam) }));
  return html`<${Standings} divisions=${divisions} />`;
}

async function schedule(visit, path, tournament) {
  const { divisionId, teamId } = visit.query;
  if (!teamId) return readSchedule(visit, { path, tournament, divisionId });
  const all = await visit.readAll(`${path}/games`, 'games', { divisionId });
  const games = all.filter(({ teamAId, teamBId }) => [teamAId, teamBId].includes(teamId));
  return html`<${Games} tournament=${tournament} games=${games} showDate /><${VenueTime} of=${tournament} />`;
}

const medals = (visit, path, { id }) => readTable(visit, ORGANIZATION_TABLES.medals, id);

const EMBEDS = [
  { kind: 'tournament', name: 'standings', draw: standings },
  { kind: 'tournament', name: 'schedule', draw: schedule },
  { kind: 'organization', name: 'medals', draw: medals },
];

const Embed = ({ title, language, style, children }) =>
  html`<html lang=${language}>
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="robots" content="noindex" />
      <title>${title}</title>
      <base target="_blank" />
      <noscript><meta http-equiv="refresh" content="60" /></noscript>
      <style ...${verbatim(`${style}body{margin:0;padding-top:4px;background:var(--ground)}`)}></style>
    </head>
    <body class="view">
      <main>${children}</main>
      <script type="module" ...${verbatim(REFRESH)}></script>
    </body>
  </html>`;

export default async function embedRoutes(app, { currentBuild }) {
  async function send(reply, setting, { title, body }) {
    const { look } = await currentBuild();
    const theme = querystring.shape.theme.catch().parse(setting.query.theme);
    const style = look.fontFaces + styleOf(look, theme);
    const page = html`<${Embed} title=${title} language=${setting.language} style=${style}>${body}<//>`;
    const markup = `<!doctype html>${render(page, { ...setting, look })}`;
    return reply.type(HTML).header('content-security-policy', POLICY).send(markup);
  }

  function errorHandler(error, request, reply) {
    const status = statusOf(error, request);
    const words = wordsOf(request);
    const title = words.t(status === 404 ? 'states.missingTitle' : 'states.failedTitle');
    const body = html`<${Empty}>${title}<//>`;
    return send(reply.code(status), { ...words, query: request.query }, { title, body });
  }

  for (const { kind, name, draw } of EMBEDS) {
    const route = pathOf(kind, ':id');
    const options = sharedLike(route, { schema: { querystring }, errorHandler });
    app.get(`/embed${route}/${name}`, options, async (request, reply) => {
      const visit = visitOf(app, request);
      const path = pathOf(kind, request.params.id);
      const subject = await visit.read(path);
      const body = html`<div class="heading">
          <h1>${subject.name}</h1>
          <a href=${linkTo(kind, subject.id)}>${SITE_NAME}</a>
        </div>
        ${await draw(visit, path, subject)}`;
      return send(reply, visit, { title: `${subject.name} · ${visit.t(`embed.kind.${name}`)}`, body });
    });
  }
}
