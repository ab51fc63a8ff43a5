import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { playGame, scheduleGame, setUpGame } from '../server/tests/support/fixtures.js';
import { foundOrganization } from '../server/tests/support/history.js';
import { handsOn } from './support/forms.js';
import { WIDTHS } from './support/publicLinks.js';
import { openStage } from './support/stage.js';

/** A club's own site, on another origin, with `lines` pasted into it. */
async function serveClubSite(t, lines) {
  const page = `<!doctype html><meta charset="utf-8"><title>Club</title><h1>Our club</h1>${lines.join('')}`;
  const site = createServer((request, reply) => reply.setHeader('content-type', 'text/html').end(page));
  await once(site.listen(0, '127.0.0.1'), 'listening');
  t.after(() => site.close());
  return `http://127.0.0.1:${site.address().port}`;
}

for (const [width, size] of Object.entries(WIDTHS)) {
  test(`at ${width} px a club copies three lines into its site, and they follow the results`, async (t) => {
    const stage = await openStage(t);
    const organizer = await stage.server.signIn('organizer@example.com');
    const { id: organizationId } = await foundOrganization(organizer);
    const scene = await setUpGame(organizer, { tournament: { name: 'Harbour "Open" <2>', organizationId } });
    const { tournament, division, teamA, teamB, game: friendly } = scene;
    const teamIds = [teamA.id, teamB.id];
    const pool = await organizer.post('/admin/pools', { divisionId: division.id, name: 'Pool A', teamIds });
    const game = await scheduleGame(organizer, division, teamA, teamB, { poolId: pool.id, field: '2' });
    await playGame(organizer, friendly, 2, 1);

    const webmaster = await stage.device({ ...size, permissions: ['clipboard-read', 'clipboard-write'] });
    const { page, open, sees, shot } = webmaster;
    const { tap, choose } = handsOn(webmaster);
    const lines = [];
    async function copy() {
      await tap('Copy this line');
      await sees('Line copied');
      lines.push(await page.evaluate(() => navigator.clipboard.readText()));
    }
    await open(`/app/tournaments/${tournament.id}`);
    await tap('Embed in your site');
    await copy();
    await choose('Schedule');
    await choose('Otters');
    await shot(`embed-line-${width}`);
    await copy();
    await open(`/app/organizations/${organizationId}`);
    await tap('Embed in your site');
    await copy();

    await page.goto(await serveClubSite(t, lines));
    const [standings, schedule, medals] = [0, 1, 2].map((index) => page.frameLocator('iframe').nth(index));
    await standings.getByRole('heading', { name: 'Harbour "Open" <2>' }).waitFor();
    await medals.getByText('Nothing on record yet').waitFor();

    await playGame(organizer, game, 4, 9);
    await organizer.put(`/admin/divisions/${division.id}/placings`, {
      places: [{ teamId: teamB.id, place: 1 }],
    });
    await standings.getByRole('row', { name: /^1 Otters.*\+5/ }).waitFor();
    await schedule.getByRole('link', { name: /Condors 4 Otters 9/ }).waitFor();
    await medals.getByRole('row', { name: /^1 Otters.* 1 0 0/ }).waitFor();
    await shot(`embed-in-site-${width}`);

    const opened = webmaster.context.waitForEvent('page');
    await standings.getByRole('link', { name: 'Otters' }).click();
    await (await opened).getByRole('heading', { level: 1, name: 'Otters' }).waitFor();

    await page.bringToFront();
    await organizer.patch(`/admin/tournaments/${tournament.id}`, { status: 'draft' });
    await standings.getByRole('table').waitFor({ state: 'detached' });
  });
}
