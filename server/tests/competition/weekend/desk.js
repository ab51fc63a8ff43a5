import assert from 'node:assert/strict';

/** An organizer's calls, made without a socket. `attempt` gives null for one of the refusals that it allows. */
export function deskOf({ app }, { token }) {
  async function attempt(method, url, payload, ...allowedCodes) {
    const reply = await app.inject({ method, url, payload, headers: { authorization: `Bearer ${token}` } });
    const body = reply.headers['content-type'].includes('json') ? reply.json() : reply.body;
    if (allowedCodes.includes(body.error?.code)) return null;
    assert.ok(reply.statusCode < 400, `${method} ${url} gave ${reply.body}`);
    return body;
  }
  const get = (url) => attempt('GET', url);

  async function everyPage(url, key) {
    const items = [];
    for (let offset = 0; offset != null;) {
      const page = await get(`${url}?limit=200&offset=${offset}`);
      items.push(...page[key]);
      offset = page.nextOffset;
    }
    return items;
  }

  /** Previews a change and then makes it, as the screens do. */
  async function confirm(url, input, ...allowedCodes) {
    const preview = await attempt('POST', url, { ...input, preview: true }, ...allowedCodes);
    return preview && attempt('POST', url, { ...input, basis: preview.basis });
  }
  return { attempt, get, everyPage, confirm, post: (url, body) => attempt('POST', url, body) };
}

/** All that the product says about a weekend at this moment. */
export async function look({ desk, tournament, division, federation }) {
  const part = async (name) =>
    (await desk.get(`/tournaments/${tournament.id}/${name}`)).divisions.find(({ id }) => id === division.id);
  return {
    games: await desk.everyPage(`/tournaments/${tournament.id}/games`, 'games'),
    pools: (await part('standings')).pools,
    slots: (await part('bracket')).slots,
    placings: await part('placings'),
    dashboard: await desk.get(`/admin/tournaments/${tournament.id}/dashboard`),
    report: await desk.get(`/tournaments/${tournament.id}/report.csv`),
    medals: await desk.everyPage(`/organizations/${federation.id}/medals`, 'rows'),
  };
}
