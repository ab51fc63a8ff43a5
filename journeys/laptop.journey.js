import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractText } from 'unpdf';
import { startDemo } from '../server/sample/demo.js';
import { DEMO_EMAILS } from '../server/sample/demoPlan.js';
import { openStage } from './support/stage.js';

const shownTable = (page) => page.getByRole('table').first();
const pathOf = (page) => new URL(page.url()).pathname;

/** Waits until scrolling has stopped with the top edge of an element where it `passes`. */
async function waitForTop(element, passes) {
  const deadline = Date.now() + 10_000;
  let [before, top] = [];
  while (before === undefined || top !== before || !passes(top)) {
    assert.ok(Date.now() < deadline, `the page came to rest with it at ${top}`);
    await element.page().waitForTimeout(150);
    [before, top] = [top, (await element.boundingBox()).y];
  }
}

async function copyOf(page, table) {
  await table.evaluate((node) => getSelection().selectAllChildren(node));
  await page.keyboard.press('Control+c');
  const text = await page.evaluate(() => navigator.clipboard.readText());
  return text.split('\n').map((line) => line.split('\t'));
}

async function tabTo(page, control) {
  for (let presses = 0; presses < 40; presses++) {
    if (await control.evaluate((node) => node === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  assert.fail('Tab never reached the control');
}

test('a laptop is a first-class screen', async (t) => {
  const stage = await openStage(t);
  const demo = await startDemo(stage.server.store);
  await demo.stop();
  const { todayId, federationId } = demo.ids;
  const { fan } = stage.server;
  const tournament = `/app/tournaments/${todayId}`;
  const { context, page, open, settled, sees, shot } = await stage.device({
    laptop: true,
    email: DEMO_EMAILS.organizer,
    serviceWorkers: 'block',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const leaders = async () => (await fan.get(`/tournaments/${todayId}/leaders?stat=points`)).rows;
  async function openLeaders() {
    await open(`${tournament}?tab=stats`);
    await shownTable(page).waitFor();
    await settled();
  }

  await t.test('the menu and every column are in view', async () => {
    await openLeaders();
    const menu = page.getByRole('navigation', { name: 'Main menu' });
    const addresses = await menu.getByRole('link').evaluateAll((links) => links.map((link) => link.pathname));
    assert.deepEqual(addresses, ['/', '/app/history', '/app/my-games', '/app/account']);
    const { x, width } = await shownTable(page).boundingBox();
    assert.ok(width > 1000 && x + width <= 1366, `the table runs from ${x} for ${width}`);
    await shot('laptop-leaders');
  });

  await t.test('a name is a link that opens in a new tab too', async () => {
    await openLeaders();
    const [{ name, playerId }] = await leaders();
    const opening = context.waitForEvent('page');
    await shownTable(page)
      .getByRole('link', { name })
      .first()
      .click({ modifiers: ['Control'] });
    const other = await opening;
    await other.waitForURL(`**/app/players/${playerId}`);
    await other.close();
    assert.equal(pathOf(page), tournament);
  });

  await t.test('Back and Forward retrace each step, to the same place on the page', async () => {
    await openLeaders();
    const link = shownTable(page).getByRole('row').last().getByRole('link').first();
    await link.scrollIntoViewIfNeeded();
    const [{ y }, player] = await Promise.all([link.boundingBox(), link.getAttribute('href')]);
    await link.click();
    await page.waitForURL(`**${player}`);
    const steps = [
      [tournament],
      [player],
      ['/app/history', 'History'],
      ['/app/account', 'Account'],
      ['/', 'Home'],
    ];
    const arrive = (path) => page.waitForURL(({ pathname }) => pathname === path).then(settled);
    for (const [path, name] of steps.slice(2)) {
      await page.getByRole('navigation').getByRole('link', { name }).click();
      await arrive(path);
    }
    for (const [path] of steps.slice(0, -1).reverse()) await page.goBack().then(() => arrive(path));
    await waitForTop(link, (top) => top === y);
    for (const [path] of steps.slice(1)) await page.goForward().then(() => arrive(path));
    await page.getByRole('heading', { name: 'Explore' }).waitFor();
  });

  await t.test('the wheel and the keys scroll from anywhere, and the keys work the tabs', async () => {
    for (const tab of ['stats', 'schedule']) {
      await open(`${tournament}?tab=${tab}`);
      await settled();
      const mark = page.getByRole('radio').first();
      const { y } = await mark.boundingBox();
      await page.keyboard.press('PageDown');
      await waitForTop(mark, (top) => top < y - 300);
      await page.keyboard.press('Home');
      await waitForTop(mark, (top) => top === y);
      await page.mouse.move(700, 30);
      await page.mouse.wheel(0, 200);
      await waitForTop(mark, (top) => top === y - 200);
    }
    await page.getByRole('tab', { name: 'Schedule' }).focus();
    await page.keyboard.press('ArrowRight');
    await page.keyboard.press('Space');
    await page.waitForURL(/tab=pools/);
  });

  await t.test('a table copies as cells', async () => {
    await openLeaders();
    const [headings, ...rows] = await copyOf(page, shownTable(page));
    const valuesOf = (cells, ...names) => names.map((name) => cells[headings.indexOf(name)]);
    assert.equal(rows.length, (await shownTable(page).getByRole('row').count()) - 1);
    assert.deepEqual(
      rows.slice(0, 10).map((cells) => valuesOf(cells, 'Name', 'G', 'A')),
      (await leaders()).slice(0, 10).map(({ name, goals, assists }) => [name, `${goals}`, `${assists}`]),
    );
  });

  await t.test(
    'a table prints whole, with its headings on each sheet and nothing of other screens',
    async () => {
      await open('/');
      await page.getByRole('link', { name: /Copa Cafetera.*On now/ }).click();
      await page.getByRole('tab', { name: 'Stats' }).click();
      await page.getByRole('button', { name: 'Show all' }).click();
      await settled();
      assert.equal(await page.getByRole('button', { name: 'Show more' }).count(), 0);
      const names = (await copyOf(page, shownTable(page))).slice(1).map(([, name]) => name);
      const { text: sheets } = await extractText(new Uint8Array(await page.pdf({ format: 'A4' })));
      const printed = sheets.join(' ').replace(/\s+/g, ' ');
      assert.ok(sheets.length > 1);
      assert.deepEqual(
        names.filter((name) => !printed.includes(name)),
        [],
      );
      assert.match(sheets[1], /NAME/);
      assert.doesNotMatch(printed, /My games|Explore/);
    },
  );

  await t.test('a past tournament is typed in without the mouse', async () => {
    await open(`/app/organizations/${federationId}/curate/past-tournament`);
    const { keyboard } = page;
    const field = (name) => page.getByRole('textbox', { name, exact: true });
    await tabTo(page, field('Name'));
    await keyboard.type('Open Andino');
    await keyboard.press('Tab');
    await keyboard.type('1998');
    await tabTo(page, page.getByRole('button', { name: /^Country/ }));
    await keyboard.press('Enter');
    await page.getByRole('dialog').waitFor();
    await keyboard.type('guinea\n');
    await page
      .getByRole('button', { name: 'Country: Guinea', exact: true })
      .and(page.locator(':focus'))
      .waitFor();
    await tabTo(page, page.getByRole('radio', { name: 'Mixed' }));
    await keyboard.press('Space');
    await tabTo(page, page.getByTestId('division-results').getByRole('textbox').nth(2));
    const teams = ['Cotopaxi', '=1+1', 'Chimborazo', 'Cayambe', 'Antisana'];
    await keyboard.type(teams.map((team) => `${team}\n`).join(''), { delay: 20 });
    await shot('laptop-past-tournament');
    await tabTo(page, page.getByRole('button', { name: 'Save' }));
    await keyboard.press('Enter');

    await page.waitForURL(/\/app\/tournaments\/[^/]+$/);
    await sees('Antisana');
    const saved = await fan.get(pathOf(page).replace('/app', ''));
    assert.deepEqual([saved.name, saved.country, saved.divisions[0].type], ['Open Andino', 'GN', 'mixed']);
    const copied = (await copyOf(page, shownTable(page))).slice(1).map(([, name]) => name);
    assert.deepEqual(copied, teams.with(1, "'=1+1"));
  });
});
