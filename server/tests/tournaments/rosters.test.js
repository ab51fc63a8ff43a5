import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverWithOrganizer, setUpEntrants } from '../competition/support.js';
import { gameInHand } from '../support/scoring.js';
import { parseRosterText } from '@ultimate-tracker/rules/rosterText';

const { organizer, fan } = await serverWithOrganizer();

async function emptyRoster() {
  const { tournament, ids } = await setUpEntrants(organizer, ['A']);
  return {
    add: (players) =>
      organizer.post('/admin/rosters', { tournamentId: tournament.id, teamId: ids.A, players }),
    listed: async () =>
      (await fan.get(`/tournaments/${tournament.id}/teams/${ids.A}/roster`)).players.map(
        ({ number, name }) => [number, name],
      ),
  };
}

for (const hidden of [false, true]) {
  test(`a paste that is sent twice adds its ${hidden ? 'hidden ' : ''}players once, namesakes included`, async () => {
    const { add, listed } = await emptyRoster();
    const pasted = parseRosterText(
      `0 Ana Ruiz W\n00 Ana Ruiz W\nJo Kim M\nJo Kim M\n4 Bea Toro W bea${hidden}@example.org`,
    );
    const players = pasted.players.map((player) => ({ ...player, hidden }));
    await add(players);
    const { entries } = await add(players);
    assert.ok(entries.every(({ alreadyListed }) => alreadyListed));
    assert.deepEqual(
      (await listed()).map(([number]) => number),
      ['00', 0, 4, null, null],
    );
  });
}

test('two children with one parent’s email are refused with a reason, and nothing is saved', async () => {
  const { add, listed } = await emptyRoster();
  const child = (number, name) => ({ number, name, gender: 'woman', email: 'mum@example.org' });
  await assert.rejects(add([child(7, 'Ana Ruiz'), child(9, 'Eva Ruiz')]), { code: 'shared_email' });
  assert.deepEqual(await listed(), []);
});

test('a player can leave the roster during a game, and her goals still count for the team', async () => {
  const { game, teamA, teamB, record, upload, goals, standing } = await gameInHand(organizer);
  const [leaver, stayer] = game.teamA.roster;
  const goalBy = ({ playerId }) => record('goal', { teamId: teamA.id, scorerId: playerId });
  await upload([goalBy(leaver)]);
  await organizer.delete(`/admin/roster-entries/${leaver.rosterEntryId}`);
  await upload([goalBy(leaver), goalBy(stayer), ...goals(teamB, 2), record('end')]);
  assert.equal(await standing(), 'final 3–2');
  assert.deepEqual(
    (await organizer.get(`/admin/tournaments/${game.tournamentId}/dashboard`)).waitingCredits,
    [game.id],
  );
  await assert.rejects(organizer.delete(`/admin/roster-entries/${stayer.rosterEntryId}`), { code: 'in_use' });
});
