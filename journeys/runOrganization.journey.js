import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import {
  enterPodium,
  foundOrganization,
  foundTeam,
  holdEdition,
  registerPlayer,
  winThrough,
} from '../server/tests/support/history.js';
import { handsOn } from './support/hands.js';
import { openStage } from './support/stage.js';

async function personAt(stage, email) {
  const device = await stage.device({ email });
  return { ...device, ...handsOn(device) };
}

async function downloadBy({ page }, tap) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap()]);
  return readFile(await download.path());
}

test('a club asks to join a federation, whose newly invited admin accepts', async (t) => {
  const stage = await openStage(t);
  const [founder, captain] = [
    await personAt(stage, 'founder@example.org'),
    await personAt(stage, 'club@example.org'),
  ];
  const federation = await foundOrganization(founder.api);
  const club = await foundOrganization(captain.api, 'club', 'Harbour Club');

  await founder.open(`/app/organizations/${federation.id}/curate/admins`);
  await founder.type("New admin's email", 'deputy@example.org');
  await founder.press('Invite');
  await founder.sees('Has not signed in yet');
  await founder.shot('organization-admins');

  await captain.open(`/app/organizations/${club.id}/curate/affiliations`);
  await captain.press('Join a federation');
  await captain.press(/Andes Federation/);
  await captain.sees('Request sent');

  const deputy = await personAt(stage, 'deputy@example.org');
  await deputy.open(`/app/organizations/${federation.id}/curate/affiliations`);
  await deputy.sees('Asks to join');
  await deputy.shot('organization-affiliations');
  await deputy.press('Accept');
  await deputy.sees('End affiliation');
  assert.equal((await stage.server.fan.get(`/organizations/${club.id}`)).federation.id, federation.id);
});

test('an admin merges a misspelt team, undoes it, renames a series, deletes a team and downloads it all', async (t) => {
  const admin = await personAt(await openStage(t), 'admin@example.org');
  const { api, open, press, sees } = admin;
  const federation = await foundOrganization(api);
  await enterPodium(api, federation, 1990, { Sturmflut: 1 });
  await enterPodium(api, federation, 1991, { Sturmfult: 1 });
  const home = `/app/organizations/${federation.id}`;

  await open(`${home}/curate/duplicates?kind=team`);
  await press('Preview');
  await sees('Keeps its name');
  await admin.shot('organization-team-merge');
  await press('Merge');
  await sees('Nothing looks doubled');
  await open(`${home}?tab=medals`);
  assert.match(String(await downloadBy(admin, () => press('Download as CSV'))), /Sturmflut,Open,2,0,0/);
  await open(`${home}/curate/merges`);
  await press('Unmerge');
  await sees('Undo this merge?');
  await press('Unmerge');
  await sees('No merges yet');

  await open(`${home}/curate/series`);
  await press(/Nationals/);
  await admin.type('Name', 'Championship');
  await press('Save');
  await sees('Championship');

  const spare = await foundTeam(api, 'Spare');
  await open(`/app/teams/${spare.id}`);
  await press('Edit team');
  await press('Delete team');
  await press('Delete');
  await admin.page.waitForURL((url) => !url.pathname.includes(spare.id));
  await assert.rejects(api.get(`/teams/${spare.id}`), { status: 404 });

  await open(`${home}/curate`);
  assert.match(
    String(gunzipSync(await downloadBy(admin, () => press(/Download the archive/)))),
    /"name":"Championship"/,
  );
});

test('a player asks for an old record of hers, its owner agrees, and she takes a wrong entry off', async (t) => {
  const stage = await openStage(t);
  const admin = await personAt(stage, 'admin@example.org');
  const federation = await foundOrganization(admin.api);
  const teams = [await foundTeam(admin.api, 'Condors'), await foundTeam(admin.api, 'Otters')];
  const records = [
    await registerPlayer(admin.api, 'Ana R'),
    await registerPlayer(admin.api, 'Ana Ruiz', { email: 'ana@example.org' }),
  ];
  for (const [index, scorer] of records.entries()) {
    const { division } = await holdEdition(admin.api, federation, 2016 + index);
    await winThrough(admin.api, division, teams, { scorer, goals: 3 + index });
  }
  const goals = async () => (await stage.server.fan.get(`/players/${records[1].id}`)).totals.goals;

  const ana = await personAt(stage, 'ana@example.org');
  await ana.open(`/app/players/${records[0].id}`);
  await ana.page.getByText('Is this you?').click();
  await ana.press('Claim this profile');
  await ana.sees('Request sent');
  await admin.open('/app/inbox');
  await admin.sees('It merges into the profile that they have');
  await admin.shot('organization-merge-request');
  await admin.press('Accept');
  await admin.page.getByRole('dialog').getByRole('button', { name: 'Accept' }).click();
  await admin.sees('Nothing waits on you');
  assert.equal(await goals(), 7);

  await ana.open('/app/my-entries');
  await ana.press('Not me: Nationals 2016');
  await ana.sees('Not counted');
  await ana.shot('organization-not-me');
  assert.equal(await goals(), 4);
  await ana.press('Put back: Nationals 2016');
  await ana.sees('Back on your career');
  assert.equal(await goals(), 7);
});
