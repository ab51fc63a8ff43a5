import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { startDemo } from '../server/sample/demo.js';
import { DEMO_EMAILS } from '../server/sample/demoPlan.js';
import { openStage } from './support/stage.js';

async function seriousFindings(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id} ×${nodes.length}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
    );
}

/** For each demo account, the screens that it opens and the button, if any, that it presses there. */
async function screensOf(server, ids) {
  const { live } = await server.fan.get('/explore');
  const scorekeeper = await server.signIn(DEMO_EMAILS.scorekeeper);
  const waiting = (await scorekeeper.get('/me/games')).games.find(({ status }) => status === 'scheduled');
  const tournament = `/app/tournaments/${ids.todayId}`;
  const fanScreens = {
    home: '/',
    countries: ['/', /^Country/],
    tournaments: '/app/tournaments?when=past',
    'sign-in': '/app/sign-in',
    game: `/app/games/${live[0].id}`,
    ...Object.fromEntries(
      ['schedule', 'pools', 'bracket', 'stats'].map((tab) => [tab, `${tournament}?tab=${tab}`]),
    ),
    history: '/app/history',
    organization: `/app/organizations/${ids.federationId}`,
    team: `/app/teams/${ids.renamedTeamId}`,
    player: `/app/players/${ids.playerId}`,
    share: `/app/players/${ids.playerId}/share?scope=tournament`,
  };
  const organizerScreens = {
    'new-tournament': '/app/new-tournament',
    manage: `${tournament}/manage`,
    curate: `/app/organizations/${ids.federationId}/curate`,
    import: `/app/organizations/${ids.federationId}/import`,
  };
  return [
    [undefined, fanScreens],
    [await server.signIn(DEMO_EMAILS.organizer), organizerScreens],
    [await server.signIn(DEMO_EMAILS.player), { account: '/app/account', notices: '/app/notices' }],
    [scorekeeper, { 'my-games': '/app/my-games', console: `/app/games/${waiting.id}/console` }],
  ];
}

const MODES = { light: {}, dark: { dark: true }, wide: { laptop: true } };

for (const [mode, options] of Object.entries(MODES)) {
  test(`the main screens have no serious accessibility fault in the ${mode} look`, async (t) => {
    const stage = await openStage(t);
    const demo = await startDemo(stage.server.store);
    await demo.stop();

    const findings = [];
    for (const [account, screens] of await screensOf(stage.server, demo.ids)) {
      const { page, open, settled, shot } = await stage.device({
        account,
        ...options,
        serviceWorkers: 'block',
        reducedMotion: 'reduce',
      });
      for (const [name, way] of Object.entries(screens)) {
        const [path, button] = [way].flat();
        await open(path);
        await settled();
        assert.equal(new URL(page.url()).pathname, path.split('?')[0]);
        if (button) await page.getByRole('button', { name: button }).click();
        await shot(`${name}-${mode}`);
        findings.push(...(await seriousFindings(page)).map((finding) => `${name}: ${finding}`));
      }
    }
    assert.deepEqual(findings, []);
  });
}
