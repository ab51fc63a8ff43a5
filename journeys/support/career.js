import { recorder, setUpGame } from '../../server/tests/support/fixtures.js';

export const STAR_EMAIL = 'marta@example.com';

/** Registers a player by email, who then scores three goals and throws one in a finished game. */
export async function setUpCareer(server) {
  const organizer = await server.signIn('organizer@example.com');
  const scene = await setUpGame(organizer);
  const { tournament, teamA, game } = scene;
  const player = await organizer.post('/admin/players', {
    name: 'Marta Núñez',
    gender: 'woman',
    email: STAR_EMAIL,
  });
  await organizer.post('/admin/roster-entries', {
    tournamentId: tournament.id,
    teamId: teamA.id,
    playerId: player.id,
  });

  const record = recorder();
  const goal = (scorerId, assistId) => record('goal', { teamId: teamA.id, scorerId, assistId });
  const [mate] = teamA.men;
  const events = [
    record('pullStart', { teamId: game.teamBId, ratio: 'W4' }),
    record('line', { teamId: teamA.id, playerIds: [player.id, mate] }),
    ...[1, 2, 3].map(() => goal(player.id, mate)),
    goal(mate, player.id),
    record('end'),
  ];
  await organizer.post(`/games/${game.id}/events`, { events });
  return { ...scene, organizer, player };
}
