import assert from 'node:assert/strict';
import { test } from 'node:test';
import { playGame, setUpGame } from '../server/tests/support/fixtures.js';
import { handsOn } from './support/forms.js';
import { openStage } from './support/stage.js';

const CATEGORIES = [
  'Rules knowledge and use',
  'Fouls and body contact',
  'Fair-mindedness',
  'Attitude and self-control',
  'Communication',
];
const DAY_MS = 24 * 60 * 60 * 1000;

async function mark({ page }, marks) {
  for (const [index, value] of marks.entries()) {
    await page
      .getByRole('radiogroup', { name: CATEGORIES[index] })
      .getByRole('radio', { name: String(value) })
      .click();
  }
}

const seesReceived = ({ page }, team, total) =>
  page.getByRole('group', { name: `${team} received ${total} of 20` }).waitFor();

test('a captain rates the opponent, who sees the total, and a second submission edits the first', async (t) => {
  const stage = await openStage(t);
  const organizer = await stage.server.signIn('olga@example.org');
  const { tournament, teamA, teamB, game } = await setUpGame(organizer);
  async function captainOf(team, email) {
    const players = [{ name: `Captain of ${team.name}`, gender: 'woman', email, captain: true }];
    await organizer.post('/admin/rosters', { tournamentId: tournament.id, teamId: team.id, players });
    return stage.device({ email });
  }
  const [condor, otter] = [
    await captainOf(teamA, 'ana@example.org'),
    await captainOf(teamB, 'eva@example.org'),
  ];
  const { tap, type, field } = handsOn(condor);

  await condor.open(`/app/games/${game.id}/spirit`);
  await condor.sees('The form opens once the game has been played');
  await playGame(organizer, game, 15, 12);
  await otter.open(`/app/games/${game.id}`);
  await otter.sees('Waiting for the sheet from Condors');

  await condor.open(`/app/games/${game.id}`);
  await tap('Rate as Condors');
  await mark(condor, [2, 2, 3, 2, 2]);
  await type('Comment (optional)', 'Calm and fair on a close call.');
  await condor.sees('11 / 20');
  await condor.shot('spirit-1-form');
  await tap('Submit');
  await seesReceived(otter, 'Otters', 11);
  await otter.sees('Calm and fair on a close call.');
  await otter.page.getByText('Calm and fair').scrollIntoViewIfNeeded();
  await otter.shot('spirit-2-card');

  await tap('Edit the sheet from Condors');
  assert.equal(await field('Comment (optional)').inputValue(), 'Calm and fair on a close call.');
  await mark(condor, [4]);
  await tap('Update');
  await seesReceived(otter, 'Otters', 13);
  const { scores } = await stage.server.fan.get(`/games/${game.id}/spirit`);
  assert.deepEqual(
    scores.map(({ fromTeamId, total }) => [fromTeamId, total]),
    [[teamA.id, 13]],
  );

  const fan = await stage.device();
  await fan.open(`/app/games/${game.id}`);
  await seesReceived(fan, 'Otters', 13);
  assert.equal(await fan.page.getByText('Calm and fair').count(), 0);
  await fan.open(`/app/tournaments/${tournament.id}?tab=spirit`);
  await handsOn(fan).seesRow('^1', 'Otters', '13.00');

  await handsOn(otter).tap('Rate as Otters');
  await mark(otter, [2, 2, 2, 2, 2]);
  stage.server.advanceClock(DAY_MS);
  await handsOn(otter).tap('Submit');
  await otter.sees('Spirit sheets close 24 hours after the game.');
});
