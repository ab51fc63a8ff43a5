import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import axe from 'axe-core';
import { recorder, setUpGame } from '../server/tests/support/fixtures.js';
import { holdBack, stagePublicLinks, WIDTHS } from './support/publicLinks.js';
import { openStage } from './support/stage.js';

const APP_CODE = '**/_expo/**';
const NO_WORKER = { serviceWorkers: 'block' };
// A label of the console, one of the importer, and what zod and the form library are known by.
const MEMBERS_CODE = /Leave the console|Bring in a spreadsheet|ZodError|shouldUnregister/;

const heading = (page, name) => page.getByRole('heading', { level: 1, name, exact: true });
const firstView = (page) => page.locator('#first-view');

/** Runs in the page, and counts the frames in which it shows neither the server's view nor a loaded screen. */
function countBlankFrames() {
  window.blankFrames = 0;
  (function look() {
    const hasApp = document.querySelector('#root [role=main], #root main');
    const isLoading = !hasApp || document.querySelector('[role=progressbar]');
    if (document.getElementById('root') && !document.getElementById('first-view')) {
      if (!isLoading) return;
      window.blankFrames++;
    }
    requestAnimationFrame(look);
  })();
}

for (const [width, size] of Object.entries(WIDTHS)) {
  test(`at ${width} px with JavaScript off, every public link reads and leads on`, async (t) => {
    const stage = await openStage(t);
    const links = await stagePublicLinks(stage.server);
    for (const [mode, look] of Object.entries({ en: {}, 'es-dark': { locale: 'es-CO', dark: true } })) {
      const { page, open, shot } = await stage.device({ ...size, ...look, javaScriptEnabled: false });
      for (const [kind, { link, name }] of Object.entries(links)) {
        await open(link);
        await heading(page, name).waitFor();
        await page.locator('td, .game').filter({ visible: true }).first().waitFor();
        assert.equal(await page.evaluate(() => document.documentElement.scrollWidth), Number(width), kind);
        await shot(`first-view-${kind}-${width}-${mode}`);
      }
    }

    const { page, open, shot } = await stage.device({ ...size, javaScriptEnabled: false });
    await open(links.game.link);
    await page.getByRole('link', { name: links.tournament.name }).click();
    await page.getByRole('link', { name: 'Pools' }).click();
    await shot(`first-view-pools-${width}`);
    const leader = page.getByRole('table').getByRole('link').first();
    const name = await leader.locator('span').last().innerText();
    await leader.click();
    await heading(page, name).waitFor();
    await page.getByRole('link', { name: 'Leaders' }).click();
    await page.getByRole('table').getByRole('link').first().click();
    await page.getByText('Goals', { exact: true }).first().waitFor();
    assert.match(page.url(), /\/app\/players\//);
  });

  test(`at ${width} px the app takes over with no blank, no second read and no members’ code`, async (t) => {
    const stage = await openStage(t);
    for (const [kind, { link, name }] of Object.entries(await stagePublicLinks(stage.server))) {
      const { page, context, open, settled, shot } = await stage.device({ ...size, ...NO_WORKER });
      const replies = [];
      page.on('response', (reply) => replies.push(reply));
      await page.addInitScript(countBlankFrames);
      await open(link);
      await heading(page, name).waitFor();
      await settled();
      await shot(`taken-over-${kind}-${width}`);
      assert.equal(await page.evaluate(() => window.blankFrames), 0, kind);

      const carried = JSON.parse(await page.locator('#carried-replies').textContent());
      const pathOf = (url) => new URL(url, stage.server.url).pathname;
      const read = replies.map((reply) => pathOf(reply.url()));
      assert.deepEqual(
        carried.map(({ url }) => pathOf(url)).filter((path) => read.includes(path)),
        [],
        kind,
      );
      for (const script of replies.filter((reply) => reply.url().endsWith('.js'))) {
        assert.equal(MEMBERS_CODE.exec(await script.text())?.[0], undefined, `${kind}: ${script.url()}`);
      }
      await context.close();
    }
  });
}

test('the server’s views have no serious accessibility fault', async (t) => {
  const stage = await openStage(t);
  const links = await stagePublicLinks(stage.server);
  for (const look of [{ small: true }, { laptop: true, dark: true }]) {
    const { page } = await stage.device(look);
    await page.route(APP_CODE, (route) => route.abort());
    for (const { link } of Object.values(links)) {
      await page.goto(stage.server.url + link);
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      assert.deepEqual(
        serious.map(({ id, nodes }) => `${link} ${id}: ${nodes[0].html}`),
        [],
      );
    }
  }
});

test('a finger that is down when the app gets ready still opens its link', async (t) => {
  const stage = await openStage(t);
  const { game } = await setUpGame(await stage.server.signIn('organizer@example.com'));
  const fan = await stage.device(NO_WORKER);
  const releaseApp = await holdBack(fan, APP_CODE);
  await fan.page.goto(`${stage.server.url}/app/games/${game.id}`, { waitUntil: 'commit' });
  await firstView(fan.page).getByRole('link', { name: 'Otters', exact: true }).hover();
  await fan.page.mouse.down();
  releaseApp();
  await fan.page.locator('#root').getByText('Harbour Open').waitFor({ state: 'attached' });
  await fan.page.waitForTimeout(1000);
  await fan.page.mouse.up();
  await fan.settled();
  await heading(fan.page, 'Otters').waitFor();
});

test('a link that was tapped still opens if the app gets ready before its page arrives', async (t) => {
  const stage = await openStage(t);
  const { game } = await setUpGame(await stage.server.signIn('organizer@example.com'));
  const fan = await stage.device(NO_WORKER);
  const releaseApp = await holdBack(fan, '**/GameScreen-*');
  const releaseTeam = await holdBack(fan, '**/app/teams/*');
  await fan.page.goto(`${stage.server.url}/app/games/${game.id}`, { waitUntil: 'domcontentloaded' });
  await firstView(fan.page).getByRole('link', { name: 'Otters', exact: true }).click({ noWaitAfter: true });
  const following = fan.page.waitForEvent('websocket');
  releaseApp();
  await following;
  await pause(1000);
  releaseTeam();
  await heading(fan.page, 'Otters').waitFor();
});

for (const kind of ['games', 'tournaments']) {
  test(`a goal scored while the app loads shows on the page of its ${kind.slice(0, -1)}`, async (t) => {
    const stage = await openStage(t);
    const organizer = await stage.server.signIn('organizer@example.com');
    const { game, teamA } = await setUpGame(organizer);
    const fan = await stage.device(NO_WORKER);
    const releaseApp = await holdBack(fan, APP_CODE);
    const id = kind === 'games' ? game.id : game.tournamentId;
    await fan.page.goto(`${stage.server.url}/app/${kind}/${id}`, { waitUntil: 'commit' });
    await fan.sees('Otters');
    const record = recorder();
    const events = Array.from({ length: 7 }, () => record('goal', { teamId: teamA.id }));
    await organizer.post(`/games/${game.id}/events`, { events });
    releaseApp();
    await fan.settled();
    await fan.sees(/^7$/);
  });
}

test('an organizer’s link opens what a stranger may not see, with its labels', async (t) => {
  const stage = await openStage(t);
  const account = await stage.server.signIn('organizer@example.com');
  const draft = await setUpGame(account, { tournament: { name: 'Secret Cup', status: 'draft' } });
  const { teamA } = await setUpGame(account);
  const { page, open } = await stage.device({ account, ...NO_WORKER });
  await open(`/app/tournaments/${draft.tournament.id}`);
  await heading(page, 'Secret Cup').waitFor();
  await open(`/app/teams/${teamA.id}`);
  await page.getByLabel('Edit team').waitFor();
});
