import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recorder } from '../server/tests/support/fixtures.js';
import {
  assertNoScrolling,
  lineOf,
  openConsole,
  seesPossession,
  seesScore,
  startFirstPoint,
  withSafeAreas,
} from './support/console.js';
import { handsOn } from './support/forms.js';

const totalsOf = async ({ keeper }, playerId) => (await keeper.get(`/players/${playerId}`)).totals;

test('with no signal, each mend of an earlier point takes at most five taps', async (t) => {
  const match = await openConsole(t);
  const { phone, teamA, teamB } = match;
  const fan = await match.openFan();
  await startFirstPoint(phone);
  await phone.tap('Block: Ana Otters', 'Turnover');
  await phone.scoreGoal('Ana Condors', 'Hugo Condors');
  await phone.tap('Skip', 'Goal: Otters', 'Bea Otters', 'Jon Otters');
  await phone.setOffline(true);

  async function mend(...taps) {
    assert.ok(taps.length < 5);
    await phone.tap('Point by point', ...taps, 'Done');
  }
  await mend(/^Point 1/, 'Scorer: Ana Condors', 'Cleo Condors');
  await mend(/^Point 1/, 'Assist: Hugo Condors', 'Ivan Condors');
  await mend(/^Point 1/, 'Block by Ana Otters, Otters', /^Block by:/, 'Dana Otters');
  await mend(/^Point 1/, 'Change line: Condors', 'Bea Condors', 'Gia Condors');
  await mend(/^Point 1/, 'Turnover by Otters', 'Remove');
  await mend(/^Point 2/, 'Missed goal: Condors', 'Eva Condors', 'Kai Condors');
  await mend(/^First pull/);
  await mend(/^First ratio/);
  await seesScore(phone.page, '2–1');
  await seesPossession(phone.page, 'Condors');
  await phone.sees('M4: 4 men, 3 women');

  await phone.tap('Point by point');
  await phone.shot('mend-points');
  await phone.tap(/^Point 1/);
  await phone.shot('mend-point');
  await phone.tap('Block by Dana Otters, Otters');
  await phone.shot('mend-event');
  await phone.tap('Back', 'Back', 'Done');
  await phone.undo();
  await phone.sees('W4: 4 women, 3 men');
  await phone.shot('console-put-back');
  await phone.tap(/^Put back/);

  await phone.setOffline(false);
  await seesScore(fan.page, '2–1');
  await fan.sees('M4: 4 men, 3 women');
  await phone.sees('All synced');
  const [bea, cleo, gia] = await Promise.all([1, 2, 6].map((index) => totalsOf(match, teamA.women[index])));
  assert.deepEqual([bea.gamesPlayed, cleo.goals, gia.gamesPlayed], [0, 1, 1]);
  assert.equal((await totalsOf(match, teamB.women[3])).blocks, 1);
});

test('a player added by number with no signal scores, and the organizer links her afterwards', async (t) => {
  const match = await openConsole(t);
  const { phone, keeper, game, tournament, teamB } = match;
  const { type, tapRow, select, tap } = handsOn(phone);
  await phone.startGame('Otters', 'W4');
  await phone.setOffline(true);
  await phone.tap('Add a player');
  await type('Shirt number', '00');
  await phone.tap('Woman');
  await phone.shot('console-add-player');
  await phone.tap('Add to this game');
  await phone.setLine(lineOf('Condors', 3, 3));
  await phone.setOffline(false);
  await phone.sees('All synced');

  const late = { name: 'Zoe Late', gender: 'woman', number: 30 };
  await keeper.post('/admin/rosters', { tournamentId: tournament.id, teamId: teamB.id, players: [late] });
  await phone.setLine(['Zoe Late', ...lineOf('Otters', 3, 3)]);
  await phone.scoreGoal('#00', 'Hugo Condors');
  await phone.sees('All synced');

  await phone.open(`/app/games/${game.id}/corrections`);
  await phone.sees('Players to link');
  await tapRow('#00');
  await select('Who is this', 'A new player');
  await type('Name', 'Yara Nueva');
  await phone.shot('correct-link');
  await tap('Save correction');
  await phone.sees('Credit given to Yara Nueva');
  const yara = (await keeper.get(`/games/${game.id}`)).teamA.roster.find(({ name }) => name === 'Yara Nueva');
  assert.deepEqual([yara.number, (await totalsOf(match, yara.playerId)).goals], ['00', 1]);
});

test('win by two, a time cap, timeouts and a half put off, finished with no signal', async (t) => {
  const match = await openConsole(t, { division: { pointCap: 2, halfAt: 1 } });
  const { phone } = match;
  const fan = await match.openFan();
  const goal = (key) => phone.tap(key, 'Not sure', 'Not sure');
  await phone.startGame('Otters', 'W4');
  await phone.tap('Skip');
  await goal('Goal: Condors');
  await phone.tap('Not now', 'More', 'Timeout: Otters');
  await phone.page.getByRole('img', { name: 'Otters: 1 timeout used' }).waitFor();
  await fan.sees('Timeouts used: Condors 0, Otters 1');
  await phone.shot('console-half-offer');
  await goal('Goal: Otters');
  await phone.tap('Half time is due', 'Start second half');
  await goal('Goal: Otters');
  await phone.sees(/or in 2\d seconds/);
  await phone.tap('Play to 3');
  await seesScore(fan.page, '1–2');
  await fan.sees('Game to 3');
  await phone.tap('More', 'Time cap');
  await phone.shot('console-cap');
  await phone.tap('Play to 4');
  await fan.sees('Game to 4');

  await phone.readyForOffline();
  await phone.setOffline(true);
  await goal('Goal for: Otters');
  await goal('Goal for: Otters');
  await phone.tap('Confirm final score', 'See the scoresheet');
  await phone.sees('only on this phone so far');
  await seesScore(phone.page, '1–4');
  await phone.shot('game-on-this-phone');
});

test('My games follows a game that is moved, and then cancelled', async (t) => {
  const { phone, keeper, game } = await openConsole(t);
  await phone.open('/app/my-games');
  await phone.sees('Score this game');
  await keeper.patch(`/admin/games/${game.id}`, { field: 'Stadium' });
  await phone.sees('Stadium');
  await keeper.post(`/games/${game.id}/corrections`, { reason: 'Lightning', events: [{ type: 'cancel' }] });
  await phone.key('Score this game').waitFor({ state: 'detached' });
});

test('a roster of 19 and a full line fit a small phone with its safe areas, in Spanish too', async (t) => {
  const match = await openConsole(t);
  const { phone, keeper, game, tournament, teamA, teamB } = match;
  const players = [
    ...['Alexandra Martínez', 'Alexandra Moreno', 'Valentina Ruiz'].map((name) => ({
      name,
      gender: 'woman',
    })),
    ...['Maximiliano Paz', 'Maximiliano Rey'].map((name) => ({ name, gender: 'man' })),
  ].map((player, index) => ({ ...player, number: 20 + index }));
  await keeper.post('/admin/rosters', { tournamentId: tournament.id, teamId: teamA.id, players });
  await keeper.post(`/games/${game.id}/events`, {
    events: [recorder()('pullStart', { teamId: teamB.id, ratio: 'W4' })],
  });
  const spanish = await match.openPhone({ locale: 'es-CO' });
  const both = [phone, spanish];
  await Promise.all(both.map(withSafeAreas));

  async function fits(name) {
    await phone.shot(`fit-${name}`);
    await spanish.shot(`fit-${name}-es`);
    for (const { page } of both) await assertNoScrolling(page);
  }
  await phone.sees('A. Moreno');
  await spanish.sees('A. Moreno');
  await fits('line');
  await phone.setLine(lineOf('Condors', 4, 3));
  await phone.setLine(lineOf('Otters', 4, 3));
  await spanish
    .key(/Ana Otters/)
    .and(spanish.page.getByRole('button'))
    .waitFor();
  await fits('point');
  await phone.tap('More');
  await spanish.tap('Más');
  await fits('more');
  await phone.tap('Callahan: Condors');
  await spanish.tap('Callahan: Condors');
  await fits('question');
});
