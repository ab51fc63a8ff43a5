import assert from 'node:assert/strict';
import { test } from 'node:test';
import { playGame, setUpGame } from '../support/fixtures.js';
import { foundOrganization } from '../support/history.js';
import { CAPTAIN, SECRETS, stageFederation } from '../support/scene.js';
import { carriedBy, linksOf, locationsOf, metaOf, startPageServer, wordsOf } from './support.js';

const DRAWN = /^\/app\/(games|tournaments|teams|players|organizations)\//;

async function sitemapOf({ open }) {
  const [, index] = /^Sitemap: (.+)$/m.exec((await open('/robots.txt')).text);
  const files = await Promise.all(locationsOf(await open(index)).map((file) => open(file)));
  return files.flatMap(locationsOf).map((link) => new URL(link).pathname);
}

/** Every page that the sitemap's links lead to, by its address. */
async function crawl(server, language) {
  const pages = new Map();
  const links = new Set(await sitemapOf(server));
  for (const link of links) {
    const page = await server.open(link, { 'accept-language': language });
    pages.set(link, page);
    for (const { pathname, search } of linksOf(page).map((href) => new URL(href, server.url + link))) {
      if (DRAWN.test(pathname)) links.add(pathname + search);
    }
  }
  return pages;
}

const embedsOf = (tournamentId, organizationId) => [
  `/embed/tournaments/${tournamentId}/standings`,
  `/embed/tournaments/${tournamentId}/schedule`,
  `/embed/organizations/${organizationId}/medals`,
];

test('every link works, is worded whole and shows no hidden or erased name', async (t) => {
  const server = await startPageServer(t);
  const { captain, ids } = await stageFederation(server);
  assert.match((await server.open(`/app/games/${ids.games}`)).text, RegExp(CAPTAIN.name));
  await captain.delete('/me');

  const listed = await sitemapOf(server);
  for (const id of [ids.games, ids.tournaments, ids.teams, ids.registeredId, ids.organizations]) {
    assert.equal(listed.filter((link) => link.endsWith(id)).length, 1);
  }
  for (const id of [ids.hiddenId, ids.aliasId, ids.captainId, ids.earlier.opponentId]) {
    assert.ok(!listed.join().includes(id));
  }

  const pages = await crawl(server, 'es');
  for (const link of embedsOf(ids.tournaments, ids.organizations)) pages.set(link, await server.open(link));
  assert.match(pages.get(`/app/players/${ids.hiddenId}`).text, /name="robots" content="noindex"/);
  const secrets = RegExp([...Object.values(SECRETS), 'Quillfeather', 'Thornquist', '@private'].join('|'));
  for (const [link, page] of pages) {
    assert.equal(page.status, 200, link);
    assert.doesNotMatch(page.text, secrets, link);
    assert.doesNotMatch(wordsOf(page), /undefined|\bnull\b|NaN|false|\[object|{{|\b[a-z]+\.[a-z]+/, link);
  }

  const merged = await server.open(`/app/teams/${ids.earlier.opponentId}`);
  assert.equal(metaOf(merged, 'og:url'), `${server.url}/app/teams/${ids.opponentId}`);
});

test('a tournament that goes back to draft leaves every page, picture, embed and sitemap', async (t) => {
  const server = await startPageServer(t);
  const organizer = await server.signIn('organizer@example.com');
  const { id: organizationId } = await foundOrganization(organizer);
  const { tournament, game, teamA } = await setUpGame(organizer, { tournament: { organizationId } });
  await playGame(organizer, game, 3, 1);
  const own = [`/tournaments/${tournament.id}`, `/games/${game.id}`]
    .flatMap((path) => [`/app${path}`, `/previews${path}.png`])
    .concat(embedsOf(tournament.id).slice(0, 2));
  for (const link of own) assert.equal((await server.open(link)).status, 200, link);

  await organizer.patch(`/admin/tournaments/${tournament.id}`, { status: 'draft' });
  const others = [`/app/organizations/${organizationId}`, `/app/teams/${teamA.id}`];
  for (const headers of [{}, { authorization: `Bearer ${organizer.token}` }]) {
    for (const link of [...own, ...others]) {
      const { status, text } = await server.open(link, headers);
      if (own.includes(link)) assert.equal(status, 404, link);
      assert.doesNotMatch(text, /Harbour Open|Otters/, link);
    }
  }
  assert.deepEqual(await sitemapOf(server), [`/app/organizations/${organizationId}`]);
});

test('a name stays text, whatever it holds', async (t) => {
  const server = await startPageServer(t);
  const organizer = await server.signIn('organizer@example.com');
  const name = `</script><u x="1">$& $' </head> {{t}} &amp; <!-- 東京 \u202e a${'\u0301'.repeat(20)}`;
  const { id: organizationId } = await foundOrganization(organizer, 'federation', name);
  const scene = await setUpGame(organizer, { tournament: { name, organizationId }, division: { name } });
  const { tournament, division, game, teamA, teamB } = scene;
  await organizer.patch(`/admin/teams/${teamA.id}`, { name });
  await organizer.patch(`/admin/players/${teamA.women[0]}`, { name });
  await organizer.post('/admin/pools', { divisionId: division.id, name, teamIds: [teamA.id, teamB.id] });
  await playGame(organizer, game, 1, 0);

  const pages = await crawl(server, 'en');
  for (const link of embedsOf(tournament.id, organizationId)) pages.set(link, await server.open(link));
  for (const [link, { text }] of pages) {
    assert.doesNotMatch(text, /<u |<!--/, link);
    assert.equal(text.match(/<\/script>|<\/head>/g).length, 2, link);
  }
  const page = pages.get(`/app/tournaments/${tournament.id}`);
  const stored = carriedBy(page)[0].data.name;
  assert.ok(stored.startsWith('</script><u x="1">$&'));
  assert.equal(metaOf(page, 'og:title'), stored);
  assert.ok(wordsOf(page).includes(stored));
  for (const link of [`/app/games/${game.id}`, `/app/teams/${teamA.id}`, `/app/players/${teamA.women[0]}`]) {
    assert.equal((await server.open(metaOf(pages.get(link), 'og:image'))).status, 200, link);
  }
});

test('only an embed may be framed, and it narrows to one team', async (t) => {
  const server = await startPageServer(t);
  const { ids } = await stageFederation(server);
  const policyOf = async (link) => (await server.open(link)).headers.get('content-security-policy');
  const [standings, schedule] = embedsOf(ids.tournaments);
  assert.match(await policyOf(`/app/tournaments/${ids.tournaments}`), /frame-ancestors 'none'/);
  assert.doesNotMatch(await policyOf(standings), /frame-ancestors/);

  assert.match(wordsOf(await server.open(`${schedule}?teamId=${ids.opponentId}`)), /Otters 0/);
  assert.match(
    wordsOf(await server.open(`${schedule}?teamId=stranger&lang=es`)),
    /No hay partidos|Sin partidos/,
  );
  assert.match(wordsOf(await server.open(`${standings}?teamId=${ids.teams}`)), /Pool A/);
  assert.match(wordsOf(await server.open(`${standings}?teamId=stranger`)), /No pools/);
  assert.equal((await server.open(`${standings}?theme=pink`)).status, 404);
});
