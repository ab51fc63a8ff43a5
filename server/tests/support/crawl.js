import { gunzipSync } from 'node:zlib';
import { extractText } from 'unpdf';

const fillPath = (path, ids) =>
  path.replace(
    /(?<=\/([\w-]+)\/)\{(\w+)\}|\{(\w+)\}/g,
    (_, segment, name, bare) => ids[name ?? bare] ?? ids[segment],
  );

const REQUIRED_QUERIES = {
  '/organizations/{id}/season-table': (ids) => ({ season: ids.season }),
  '/admin/rosters/suggestions': (ids) => ({ tournamentId: ids.tournaments, teamId: ids.teams }),
  '/admin/merges': (ids) => ({ organizationId: ids.organizations }),
  '/admin/players': () => ({ email: 'zenobia@private.example.org' }),
};

/** A route's address. Each `{parameter}` is the id of that name or, failing that, of the segment before it. */
export function addressOf(method, path, ids, extra) {
  const query = new URLSearchParams({ ...(method === 'GET' && REQUIRED_QUERIES[path]?.(ids)), ...extra });
  return fillPath(path, ids) + (query.size > 0 ? `?${query}` : '');
}

/** Every route that the server documents, as `{method, path, hasCsv}`. */
export async function documentedRoutes(client) {
  const { paths } = await client.get('/openapi.json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [] }]) => ({
      method: method.toUpperCase(),
      path,
      hasCsv: parameters.some(({ name }) => name === 'format'),
    })),
  );
}

/** A reply as text that can be searched, whatever its type. */
export async function textOf({ headers, body }) {
  const type = headers.get('content-type');
  if (type.includes('/pdf')) return (await extractText(new Uint8Array(body), { mergePages: true })).text;
  if (type.includes('/gzip')) return gunzipSync(body).toString();
  return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
}

/** Reads every GET route, and its CSV, for each set of ids. Gives `{address: 'status text'}`. */
export async function crawl(client, idSets, isWanted = () => true) {
  const reads = (await documentedRoutes(client)).filter(
    ({ method, path }) => method === 'GET' && isWanted(path),
  );
  const addresses = idSets.flatMap((ids) =>
    reads.flatMap(({ path, hasCsv }) =>
      [{}, ...(hasCsv ? [{ format: 'csv' }] : [])].map((extra) => addressOf('GET', path, ids, extra)),
    ),
  );
  const pages = {};
  for (const address of new Set(addresses)) {
    const reply = await client.send('GET', address);
    pages[address] = `${reply.status} ${await textOf(reply)}`;
  }
  return pages;
}

/** Crawled pages with their JSON parsed, so that the order of fields does not count. */
export const parsePages = (pages, reviver) =>
  Object.entries(pages).map(([address, text]) => [
    address,
    text.startsWith('200 {') ? JSON.parse(text.slice(4), reviver) : text,
  ]);

/** The scene's ids, then the same with each other record that has pages of its own in the leading role. */
export const viewpoints = (ids) => [
  { ...ids, teamId: ids.teams, tournamentId: ids.tournaments },
  {
    ...ids,
    ...ids.earlier,
    teamId: ids.teams,
    tournamentId: ids.earlier.tournaments,
    players: ids.aliasId,
    organizations: ids.clubId,
  },
  {
    ...ids,
    teamId: ids.opponentId,
    tournamentId: ids.tournaments,
    teams: ids.opponentId,
    players: ids.captainId,
    games: ids.liveGameId,
  },
];

/** Every row of every table but the cache's stamps, as `{table: [row as JSON]}` in a fixed order. */
export async function dumpTables(db) {
  const dump = {};
  for (const { name } of await db.introspection.getTables()) {
    if (name === 'revisions') continue;
    dump[name] = (await db.selectFrom(name).selectAll().execute()).map((row) => JSON.stringify(row)).sort();
  }
  return dump;
}
