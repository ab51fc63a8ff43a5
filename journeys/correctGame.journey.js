import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recorder, setUpGame } from '../server/tests/support/fixtures.js';
import { thumbOn } from './support/console.js';
import { handsOn } from './support/forms.js';
import { openStage } from './support/stage.js';

async function openGameToThree(t) {
  const stage = await openStage(t);
  const phone = await stage.device({ email: 'olga@example.org' });
  const setUp = await setUpGame(phone.api, { division: { pointCap: 3, halfAt: 2 } });
  const { game, teamA } = setUp;
  const { tap, type } = handsOn(phone);

  return {
    ...setUp,
    stage,
    phone,
    /** A device's opening pull and its goals for the first team. */
    opening: (record, goals) => [
      record('pullStart', { teamId: teamA.id, ratio: 'W4' }),
      ...Array.from({ length: goals }, () => record('goal', { teamId: teamA.id, scorerId: teamA.women[0] })),
    ],
    upload: (events) => phone.api.send('POST', `/games/${game.id}/events`, { events }),
    /** Saves the open correction, and gives the game as the server then has it. */
    async saveWith(reason) {
      await type('Reason', reason);
      await tap('Save correction');
      await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
      const { status, scoreA, scoreB, cancelled } = await phone.api.get(`/games/${game.id}`);
      return `${cancelled ? 'cancelled' : status} ${scoreA}–${scoreB}`;
    },
  };
}

test('a corrected final game stays final until the organizer reopens it', async (t) => {
  const { stage, phone, game, teamA, opening, upload, saveWith } = await openGameToThree(t);
  const { tap, tapRow, tab } = handsOn(phone);
  await upload(opening(recorder(), 3));

  await phone.open(`/app/games/${game.id}/corrections`);
  const thumb = thumbOn(phone.page);
  await tab('Point by point');
  await thumb.tap(/^Point 3/, 'Goal by Ana Condors, Condors', 'Remove');
  await tap('Save correction');
  await phone.sees('This is required.');
  await phone.shot('correct-1-void');
  assert.equal(await saveWith('Out of bounds'), 'final 2–0');

  await thumb.tap(/^Point 1/, /^Scorer/, 'Cleo Condors');
  await saveWith('Wrong shirt number');
  assert.equal((await phone.api.get(`/players/${teamA.women[2]}`)).totals.goals, 1);

  await thumb.tap(/^Point 2/, 'Missed goal: Otters', 'Not sure', 'Not sure');
  assert.equal(await saveWith('Missed by the scorekeeper'), 'final 2–1');
  await phone.sees('Point 2: 1–1, Otters');
  await phone.shot('correct-2-goal');

  const fan = await stage.device();
  await fan.open(`/app/games/${game.id}`);
  await fan.sees('Changed to: Goal by Cleo Condors');
  assert.doesNotMatch(await fan.page.content(), /Wrong shirt number/);
  await tab('Result');
  await phone.sees('Wrong shirt number');
  await phone.shot('correct-3-desk');
  await tapRow('Reopen the game');
  assert.equal(await saveWith('Play goes on'), 'live 2–1');
  await tapRow('Cancel the game');
  assert.equal(await saveWith('Lightning'), 'cancelled 0–0');

  const stranger = await stage.device({ email: 'stranger@example.org' });
  await stranger.open(`/app/games/${game.id}/corrections`);
  await stranger.sees('No access');
});

test('the dashboard leads to a two-phone review, and to refused events to adopt', async (t) => {
  const { phone, tournament, teamB, opening, upload, saveWith } = await openGameToThree(t);
  const { tap, tapRow, tick, tab } = handsOn(phone);
  await phone.open(`/app/tournaments/${tournament.id}/manage`);
  await phone.sees('To play');

  await upload(opening(recorder('first'), 1));
  await upload(opening(recorder('second'), 1));
  await phone.sees('Two phones scored the same points');
  await phone.shot('correct-4-dashboard');
  await tapRow('Two phones scored the same points');
  await phone.shot('correct-5-review');
  await tap('Accept 1–0');
  assert.equal(await saveWith('Scored twice'), 'live 1–0');
  await tab('Result');
  await tapRow('End the game at this score');
  assert.equal(await saveWith('Time cap'), 'final 1–0');
  await tap('Back');

  const late = recorder('third', 50);
  await upload([late('goal', { teamId: teamB.id }), late('timeout', { teamId: teamB.id })]);
  await tapRow('2 refused events to adopt');
  await tick(/Timeout/);
  await phone.shot('correct-6-refused');
  await tap('Adopt 1 event');
  assert.equal(await saveWith('The phone had no signal'), 'final 1–1');
  await tick(/Timeout/);
  await tap('Set 1 event aside');
  await tap('Confirm');
  await phone.page.getByText('Refused events', { exact: true }).waitFor({ state: 'detached' });
});
