import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startDemo } from '../server/sample/demo.js';
import { openStage } from './support/stage.js';

test('a fan goes from a federation down to one game, and reads it again offline', async (t) => {
  const stage = await openStage(t);
  const { fan } = stage.server;
  const { ids, stop } = await startDemo(stage.server.store);
  await stop();
  const federation = await fan.get(`/organizations/${ids.federationId}`);
  const { season } = federation.seasons[2];
  const [edition] = (await fan.get(`/organizations/${federation.id}/tournaments?season=${season}`))
    .tournaments;
  const [division] = (await fan.get(`/tournaments/${edition.id}`)).divisions;
  const champion = edition.podium.find(({ place, divisionId }) => place === 1 && divisionId === division.id);
  const team = await fan.get(`/teams/${champion.teamId}`);
  const [scorer] = (await fan.get(`/teams/${team.id}/leaders?stat=goals`)).rows;
  const [line] = (await fan.get(`/players/${scorer.playerId}/games`)).rows;

  const phone = await stage.device();
  const { page, sees } = phone;
  const follow = (name) => page.getByRole('link', { name }).first().click();
  const openTab = (name) => page.getByRole('tab', { name, exact: true }).click();
  const isTitled = (name) => page.getByRole('heading', { level: 1, name }).waitFor();

  await phone.open();
  await openTab('History');
  await follow(federation.name);
  await follow(new RegExp(`^${season}$`));
  await isTitled(`${season} season`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download as CSV' }).click(),
  ]);
  assert.ok((await readFile(await download.path(), 'utf8')).includes(edition.name));

  await follow(edition.name);
  await isTitled(edition.name);
  await page.getByText(champion.name, { exact: true }).filter({ visible: true }).first().click();
  await isTitled(team.name);
  if (page.url().includes('/tournaments/')) await follow("The team's whole history");
  await page.getByRole('img', { name: /^Chart of \d+ final places/ }).waitFor();

  await openTab('Leaders');
  await follow(scorer.name);
  const { totals } = await fan.get(`/players/${scorer.playerId}`);
  const careerGoals = new RegExp(`^${totals.goals}\\s*Goals`);
  await sees(careerGoals);
  await openTab('Games');
  await follow(line.opponentName);
  await page.waitForURL(`**/app/games/${line.gameId}`);
  await sees(line.opponentName);

  await phone.readyForOffline();
  await page.waitForFunction((id) => localStorage.getItem('cache.queries').includes(id), line.gameId);
  await phone.setOffline(true);
  await phone.open(`/app/players/${scorer.playerId}`);
  await sees(careerGoals);
});
