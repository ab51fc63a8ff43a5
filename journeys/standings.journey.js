import { test } from 'node:test';
import { recorder } from '../server/tests/support/fixtures.js';
import { handsOn } from './support/forms.js';
import { gameBetween, playResult, setUpTeams } from './support/pools.js';
import { openStage } from './support/stage.js';

const NAMES = ['Condors', 'Otters', 'Wolves'];

async function seesOrder(phone, rows) {
  for (const [index, row] of rows.entries()) await handsOn(phone).seesRow(`^${index + 1}[A-Z]`, ...row);
}

test('three final pool games order the standings by wins, then differential, while a fan watches', async (t) => {
  const stage = await openStage(t);
  const phone = await stage.device({ email: 'olga@example.org' });
  const { tap, tapRow, tick, tab } = handsOn(phone);
  const { tournament, teams } = await setUpTeams(phone.api, NAMES);

  await phone.open(`/app/tournaments/${tournament.id}/manage`);
  await tap('Add pool');
  for (const name of NAMES) await tick(name);
  await phone.shot('pool-1-form');
  await tap('Save');
  await tapRow('Schedule the round robin');
  await tap('I will keep score');
  await phone.shot('pool-2-round-robin');
  await tap('Schedule 3 games');
  await phone.sees('3 games scheduled');

  const fan = await stage.device();
  await fan.open(`/app/tournaments/${tournament.id}`);
  await handsOn(fan).seesRow('Condors');
  const opener = await gameBetween(phone.api, tournament, 'Condors', 'Otters');
  const record = recorder();
  const [ana, bea] = teams.Condors.women;
  const goal = (team, credit) => record('goal', { teamId: team.id, ...credit });
  const upload = (...events) => phone.api.post(`/games/${opener.id}/events`, { events });
  await upload(
    record('pullStart', { teamId: teams.Otters.id, ratio: 'W4' }),
    goal(teams.Condors, { scorerId: ana, assistId: bea }),
  );
  await fan.sees('Live now');
  await handsOn(fan).tab('Stats');
  await handsOn(fan).seesRow('Ana Condors', 'Condors1100$');
  await upload(goal(teams.Condors, { scorerId: ana }));
  await handsOn(fan).seesRow('Ana Condors', 'Condors2200$');
  await fan.shot('pool-3-stats');

  await handsOn(fan).tab('Pools');
  await upload(record('end'));
  await playResult(phone.api, tournament, { Otters: 15, Wolves: 6 });
  await seesOrder(fan, [['Condors', 'By head-to-head'], ['Otters'], ['Wolves']]);
  await playResult(phone.api, tournament, { Wolves: 15, Condors: 12 });
  await seesOrder(fan, [
    ['Otters', 'By point differential', '\\+7$'],
    ['Condors', 'By point differential', '−1$'],
    ['Wolves', 'By point differential', '−6$'],
  ]);
  await fan.shot('pool-4-standings');

  await tab('Dashboard');
  await phone.sees('Spirit sheet due from');
});

test('an organizer settles a tie that no rule can', async (t) => {
  const stage = await openStage(t);
  const phone = await stage.device({ email: 'olga@example.org' });
  const { tap, tapRow, type } = handsOn(phone);
  const { tournament, division, teams } = await setUpTeams(phone.api, NAMES);
  const teamIds = Object.values(teams).map(({ id }) => id);
  const pool = await phone.api.post('/admin/pools', { divisionId: division.id, name: 'Pool A', teamIds });
  const timetable = { startTime: new Date().toISOString(), fields: ['1'], scorekeeperIds: [phone.user.id] };
  await phone.api.post(`/admin/pools/${pool.id}/round-robin`, timetable);
  for (const [index, name] of NAMES.entries()) {
    await playResult(phone.api, tournament, { [name]: 15, [NAMES.at(index - 1)]: 10 });
  }

  await phone.open(`/app/tournaments/${tournament.id}/manage`);
  await tapRow('Pool A has a tie to settle');
  await type('Rank of Wolves', 9);
  await tap('Save');
  await phone.sees('A rank cannot be higher than the number of teams');
  await type('Rank of Wolves', 1);
  await type('Rank of Condors', 2);
  await phone.shot('pool-5-ranks');
  await tap('Save');
  await phone.page.getByText('Pool A has a tie to settle').waitFor({ state: 'detached' });
  await phone.open(`/app/tournaments/${tournament.id}?tab=pools`);
  await seesOrder(phone, [['Wolves', 'Set by the organizer'], ['Condors'], ['Otters']]);
});
