import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recorder, setUpGame } from '../support/fixtures.js';
import { foundOrganization } from '../support/history.js';
import { download, emptyServer, HEIR, importInto } from './support.js';

const upload = (admin, game, ...events) => admin.post(`/games/${game.id}/events`, { events });
const correct = (admin, game, reason, ...events) =>
  admin.post(`/games/${game.id}/corrections`, { reason, events });

/** Odd things that the server accepts, each done to a federation with one game. */
const ODDITIES = {
  async 'deleting a player named in a voided event'({ admin, game, teamA, tournament }) {
    const { id } = await admin.post('/admin/players', { name: 'Never Played', gender: 'man' });
    const listing = { tournamentId: tournament.id, teamId: teamA.id, playerId: id };
    const entry = await admin.post('/admin/roster-entries', listing);
    const record = recorder();
    const goal = record('goal', { teamId: teamA.id, scorerId: id });
    const undo = record('undo', { targetEventId: goal.id });
    await upload(admin, game, goal, undo, record('goal', { teamId: teamA.id }), record('end'));
    await admin.delete(`/admin/roster-entries/${entry.id}`);
    await admin.delete(`/admin/players/${id}`);
    await correct(admin, game, 'Entered twice', { type: 'undo', targetEventId: goal.id });
  },
  async 'a goal by someone whom the server does not know'({ admin, game, teamA }) {
    const record = recorder();
    await upload(admin, game, record('goal', { teamId: teamA.id, scorerId: 'deleted' }), record('end'));
  },
  async 'erasing a name in a 300-character reason'({ admin, game, teamA, tournament, server }) {
    const player = { name: 'Al Bo', gender: 'man', email: 'al@example.org' };
    await admin.post('/admin/rosters', { tournamentId: tournament.id, teamId: teamA.id, players: [player] });
    await correct(admin, game, 'Al Bo,'.repeat(50), { type: 'result', scoreA: 2, scoreB: 1 });
    await (await server.signIn(player.email)).delete('/me');
  },
  async 'correcting after seq 1,000,000'({ admin, game, teamA }) {
    await upload(admin, game, { ...recorder()('goal', { teamId: teamA.id }), seq: 1_000_000 });
    await correct(admin, game, 'Missed', { type: 'goal', teamId: teamA.id }, { type: 'end' });
  },
  async 'a game at the very end of the year 9999'({ admin, game }) {
    await admin.send('PATCH', `/admin/games/${game.id}`, { startTime: '9999-12-31T23:30:00-12:00' });
  },
  async 'a game at the very start of the year 0'({ admin, game }) {
    await admin.send('PATCH', `/admin/games/${game.id}`, { startTime: '0000-01-01T00:30:00+12:00' });
  },
  async 'a name that grows when folded, or when hidden'({ admin, teamA, tournament }) {
    const players = [
      { name: 'ﷺ'.repeat(120), gender: 'man' },
      { name: 'ΐ '.repeat(60), gender: 'woman', hidden: true },
    ];
    await admin.post('/admin/rosters', { tournamentId: tournament.id, teamId: teamA.id, players });
  },
};

for (const [oddity, perform] of Object.entries(ODDITIES)) {
  test(`an archive comes back after ${oddity}`, async (t) => {
    const [server, copy] = [await emptyServer(t), await emptyServer(t)];
    const admin = await server.signIn('admin@example.org');
    const { id: organizationId } = await foundOrganization(admin);
    const scene = await setUpGame(admin, { tournament: { organizationId } });
    await perform({ ...scene, admin, server });

    const archive = await download(admin, organizationId);
    await importInto(copy, archive);
    assert.deepEqual(await download(await copy.signIn(HEIR), organizationId), archive);
    const resultOn = async ({ fan }) => {
      const { status, scoreA, scoreB, startTime } = await fan.get(`/games/${scene.game.id}`);
      return { status, scoreA, scoreB, startTime };
    };
    assert.deepEqual(await resultOn(copy), await resultOn(server));
  });
}
