import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { playGame, recorder, scheduleGame, setUpGame } from '../support/fixtures.js';
import { enterPodium, foundOrganization } from '../support/history.js';
import { carriedBy, metaOf, startPageServer, wordsOf } from './support.js';

async function stageGame(t, fields) {
  const server = await startPageServer(t);
  const organizer = await server.signIn('organizer@example.com');
  return { server, organizer, ...(await setUpGame(organizer, fields)) };
}

test('a game’s page, its title and its picture follow the score', async (t) => {
  const { server, organizer, game, teamA } = await stageGame(t);
  const link = `/app/games/${game.id}`;
  const before = await server.open(link);
  assert.equal(metaOf(before, 'og:title'), 'Condors vs Otters');
  assert.match(wordsOf(before), /Condors .*1 Ana Condors/);
  const pictureBefore = await server.open(metaOf(before, 'og:image'));

  const [scorerId, assistId] = teamA.women;
  await organizer.post(`/games/${game.id}/events`, {
    events: [recorder()('goal', { teamId: teamA.id, scorerId, assistId })],
  });
  const after = await server.open(link);
  assert.equal(metaOf(after, 'og:title'), 'Condors 1–0 Otters');
  assert.match(metaOf(after, 'og:description'), /^Live · Harbour Open · Mixed/);
  assert.match(wordsOf(after), /Ana Condors Condors · Assist: Bea Condors 1–0/);
  assert.equal(after.text.match(/<title>|name="description"/g).length, 2);
  assert.notEqual(metaOf(after, 'og:image'), metaOf(before, 'og:image'));

  const picture = await server.open(metaOf(after, 'og:image'));
  const { format, width, height } = await sharp(picture.bytes).metadata();
  assert.deepEqual([format, width, height], ['png', 1200, 630]);
  assert.notDeepEqual(picture.bytes, pictureBefore.bytes);
});

test('a forfeit is shown with no score', async (t) => {
  const { server, organizer, game, teamB } = await stageGame(t);
  await organizer.post(`/games/${game.id}/corrections`, {
    reason: 'Missed the bus',
    events: [{ type: 'forfeit', teamId: teamB.id }],
  });
  const page = await server.open(`/app/games/${game.id}`);
  assert.equal(metaOf(page, 'og:title'), 'Condors vs Otters');
  assert.match(wordsOf(page), /Condors win: Otters forfeited/);
  assert.doesNotMatch(page.text, /Missed the bus/);
});

test('a past tournament opens on its podium, which its organization and its teams count', async (t) => {
  const server = await startPageServer(t);
  const admin = await server.signIn('admin@example.com');
  const federation = await foundOrganization(admin);
  await enterPodium(admin, federation, 2016, { Herons: 1, Otters: 2, Pumas: 3 });
  const [edition] = (await server.fan.get(`/organizations/${federation.id}/tournaments`)).tournaments;

  const tournament = await server.open(`/app/tournaments/${edition.id}`);
  assert.match(metaOf(tournament, 'og:description'), /^1st Herons · 2nd Otters · 3rd Pumas · /);
  assert.match(wordsOf(tournament), /1st HE Herons 2nd OT Otters 3rd PU Pumas/);
  const medals = await server.open(`/app/organizations/${federation.id}?tab=medals`);
  assert.match(wordsOf(medals), /1 HE Herons Open 1 0 0 2 OT Otters Open 0 1 0/);
  assert.match(
    metaOf(await server.open(`/app/teams/${edition.podium[1].teamId}`), 'og:description'),
    /place: 2nd/i,
  );

  const narrowed = await server.open(`/app/organizations/${federation.id}?tab=medals&division=women`);
  assert.match(
    narrowed.text,
    /tab=overview" aria-current/,
    'the whole table must not pass for the narrowed one',
  );
  const tracked = await server.open(`/app/organizations/${federation.id}?tab=medals&fbclid=x`);
  assert.match(tracked.text, /tab=medals" aria-current/);
});

test('a league opens on its table, its next games and its last results', async (t) => {
  const server = await startPageServer(t);
  const organizer = await server.signIn('organizer@example.com');
  const { id: organizationId } = await foundOrganization(organizer, 'league', 'City League');
  const { division, teamA, teamB } = await setUpGame(organizer, { tournament: { organizationId } });
  const teamIds = [teamA.id, teamB.id];
  const pool = await organizer.post('/admin/pools', { divisionId: division.id, name: 'Pool A', teamIds });
  await playGame(organizer, await scheduleGame(organizer, division, teamA, teamB, { poolId: pool.id }), 2, 5);

  const words = wordsOf(await server.open(`/app/organizations/${organizationId}`));
  assert.match(words, /1 OT Otters 1 1 0 0 5 2 \+3 2 CO Condors .*Condors – – Otters.*Condors 2 5 Otters/);
});

test('a page carries the API’s own replies, and speaks the visitor’s language', async (t) => {
  const { server, organizer, game, teamA } = await stageGame(t);
  await playGame(organizer, game, 3, 1);
  const link = `/app/teams/${teamA.id}`;
  const page = await server.open(link, { 'accept-language': 'fr, es-CO;q=0.8, en;q=0.5' });
  assert.match(page.text, /<html lang="es">/);
  assert.match(wordsOf(page), /1 Torneo 1–0/);
  assert.ok(carriedBy(page).length > 1);
  for (const { url, data } of carriedBy(page)) assert.deepEqual(data, await server.fan.get(url));

  for (const language of ['en-GB', 'de', '*', 'en-x-;;q=', '']) {
    assert.match(wordsOf(await server.open(link, { 'accept-language': language })), /1 Tournament 1–0/);
  }
  const again = await server.open(link, {
    'accept-language': 'es-CO',
    'if-none-match': page.headers.get('etag'),
  });
  assert.equal(again.status, 304);
});

test('a link that leads nowhere answers 404 with the app, which says so', async (t) => {
  const server = await startPageServer(t);
  for (const id of ['nosuchgame', '%00', 'x'.repeat(99)]) {
    const { status, text } = await server.open(`/app/games/${id}`);
    assert.equal(status, 404);
    assert.match(text, /<div id="root">/);
  }
  assert.equal((await server.open('/app/games/nosuchgame/console')).status, 200);
});
