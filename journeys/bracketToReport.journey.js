import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { handsOn } from './support/forms.js';
import { gameBetween, playResult, setUpTeams } from './support/pools.js';
import { openStage } from './support/stage.js';

const SEEDS = ['Condors', 'Otters', 'Wolves', 'Ñandúes'];

async function download(phone, label) {
  const started = phone.page.waitForEvent('download');
  await handsOn(phone).tapRow(label);
  return readFile(await (await started).path());
}

test('an organizer seeds a bracket, corrects a semifinal, grants an award and saves the report', async (t) => {
  const stage = await openStage(t);
  const phone = await stage.device({ email: 'olga@example.org' });
  const { tap, tapRow, tab, tick, type, choose, select, seesRow } = handsOn(phone);
  const { tournament } = await setUpTeams(phone.api, SEEDS);
  const adminPage = `/app/tournaments/${tournament.id}/manage`;

  async function correct(names, action, fillIn) {
    await phone.open(`/app/games/${(await gameBetween(phone.api, tournament, ...names)).id}/corrections`);
    await tapRow(action);
    await fillIn();
    await tap('Save correction');
    await phone.sees('Correction saved');
  }

  await phone.open(`${adminPage}?tab=results`);
  await tapRow('Seed the bracket');
  for (const name of SEEDS) await tick(name);
  await tap('I will keep score');
  await phone.shot('bracket-1-seed');
  await tap('Create bracket');
  await seesRow('R1-1', 'Condors', 'Ñandúes');

  const fan = await stage.device();
  const fanSees = handsOn(fan).seesRow;
  await fan.open(`/app/tournaments/${tournament.id}?tab=bracket`);
  await fanSees('Winner R1-1', 'Winner R1-2');
  await playResult(phone.api, tournament, { Condors: 15, Ñandúes: 7 });
  await playResult(phone.api, tournament, { Otters: 13, Wolves: 12 });
  await fanSees('R2-1', 'Condors', 'Otters');

  await correct(['Otters', 'Wolves'], 'Enter a result from paper', async () => {
    await type('Otters', 13);
    await type('Wolves', 13);
    await tap('Save correction');
    await phone.sees('A bracket game needs a winner');
    await type('Wolves', 14);
    await phone.sees('Otters 13–14 Wolves, final');
    await phone.shot('bracket-2-paper');
  });
  await fanSees('R2-1', 'Condors', 'Wolves');
  await correct(['Otters', 'Ñandúes'], 'Record a forfeit', async () => {
    await choose('Otters');
    await type('Reason', 'Left for the airport');
  });
  await playResult(phone.api, tournament, { Condors: 11, Wolves: 15 });
  await fanSees('R2-1', 'Condors11', 'Wolves15');
  await fan.shot('bracket-3-tree');

  await phone.open(`${adminPage}?tab=results`);
  await tapRow('Final placings');
  await type('Place of Otters', 3);
  await type('Place of Ñandúes', 3);
  await tap('Save');
  await tap('Grant an award');
  await type('Award name', 'MVP');
  await select('Team', 'Wolves');
  await select('Player', 'Eva Wolves');
  await tap('Save');
  await seesRow('Eva Wolves', 'MVP');

  assert.equal((await download(phone, 'Save or share as PDF')).subarray(0, 5).toString(), '%PDF-');
  const csv = (await download(phone, 'Save or share as CSV')).toString();
  for (const text of ['Ñandúes', 'MVP', 'Eva Wolves']) assert.ok(csv.includes(text), text);
  await tap('Finish the tournament');
  await tap('Confirm');
  await phone.sees('Tournament finished');
  await tab('Dashboard');

  await fan.open(`/app/tournaments/${tournament.id}`);
  for (const name of ['1. Wolves', '2. Condors', '3. Otters', '3. Ñandúes']) {
    await fan.page.getByRole('link', { name }).waitFor();
  }
  await fan.shot('bracket-4-podium');
});

test('a correction after the next round began flags that game, and the organizer has it played again', async (t) => {
  const stage = await openStage(t);
  const phone = await stage.device({ email: 'olga@example.org' });
  const { tap, tapRow, type, select, seesRow } = handsOn(phone);
  const { tournament, division, teams } = await setUpTeams(phone.api, SEEDS);
  const teamIds = SEEDS.map((name) => teams[name].id);
  await phone.api.post(`/tournaments/${tournament.id}/bracket/seed`, {
    divisionId: division.id,
    teamIds,
    scorekeeperIds: [phone.user.id],
  });

  await phone.open(`/app/tournaments/${tournament.id}/manage/divisions/${division.id}/bracket`);
  await tapRow('Ñandúes');
  await tapRow('Change who plays');
  await select('Second team', 'Wolves');
  await tap('Save');
  await seesRow('R1-2', 'Otters', 'Ñandúes');
  await tapRow('Add a placement game');
  await select('First team', 'Loser R1-1');
  await select('Second team', 'Loser R1-2');
  await type('Place that the winner takes', 3);
  await tap('Save');
  await phone.sees('Third-place game');

  const semifinal = await playResult(phone.api, tournament, { Condors: 15, Wolves: 7 });
  await playResult(phone.api, tournament, { Otters: 15, Ñandúes: 12 });
  await playResult(phone.api, tournament, { Condors: 15, Otters: 9 });
  const events = [{ type: 'forfeit', teamId: teams.Condors.id }];
  await phone.api.post(`/games/${semifinal.id}/corrections`, { reason: 'Ineligible player', events });

  await phone.open(`/app/tournaments/${tournament.id}/manage`);
  await tapRow('A correction changed who should be playing');
  await phone.sees('It would now be Wolves vs Otters');
  await phone.shot('bracket-5-flagged');
  await tap('Schedule a new game');
  await tap('Confirm');
  await seesRow('R2-1', 'Wolves', 'Otters');
});
