import { after } from 'node:test';
import { setUpDivision } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

/** A server for one test file, with someone signed in to organize on it. */
export async function serverWithOrganizer() {
  const server = await startTestServer();
  after(() => server.close());
  return { server, fan: server.fan, organizer: await server.signIn('organizer@example.org') };
}

/** A division of teams with no rosters. `ids` maps each name to its team's id. */
export async function setUpEntrants(organizer, names, fields) {
  const { tournament, division } = await setUpDivision(organizer, fields);
  const ids = {};
  for (const name of names) {
    ids[name] = (await organizer.post('/admin/teams', { name, country: 'CO', divisionId: division.id })).id;
  }
  return { tournament, division, ids };
}

export async function setUpPool(organizer, division, name, teamIds) {
  const pool = await organizer.post('/admin/pools', { divisionId: division.id, name, teamIds });
  const { games } = await organizer.post(`/admin/pools/${pool.id}/round-robin`, {
    startTime: '2026-06-06T09:00',
    fields: [`${name} 1`, `${name} 2`],
    scorekeeperIds: [organizer.user.id],
  });
  return { ...pool, games };
}

export const correct = (organizer, game, ...events) =>
  organizer.post(`/games/${game.id}/corrections`, { reason: 'From the paper sheet', events });

export const enterResult = (organizer, game, scoreA, scoreB) =>
  correct(organizer, game, { type: 'result', scoreA, scoreB });

/** Enters each `[name, score, score, name]` on that pairing's game, whichever way round it is scheduled. */
export async function enterResults(organizer, games, results) {
  for (const [first, firstScore, secondScore, second] of results) {
    const between = (a, b) => games.find(({ teamA, teamB }) => teamA.name === a && teamB.name === b);
    if (between(first, second)) await enterResult(organizer, between(first, second), firstScore, secondScore);
    else await enterResult(organizer, between(second, first), secondScore, firstScore);
  }
}

export const slotsOf = async (client, tournament) =>
  (await client.get(`/tournaments/${tournament.id}/bracket`)).divisions[0].slots;

export const pairing = ({ game }) =>
  `${game.teamA?.name ?? game.sourceA} v ${game.teamB?.name ?? game.sourceB}`;

export async function placesOf(client, tournament) {
  const { divisions } = await client.get(`/tournaments/${tournament.id}/placings`);
  return divisions[0].rows.filter(({ place }) => place !== null).map(({ place, name }) => `${place} ${name}`);
}

/** Signs in as a new player on a team's roster. */
export async function joinRoster(
  server,
  organizer,
  { tournamentId, teamId, email, name = 'Sam Reyes', captain },
) {
  const player = await organizer.post('/admin/players', { name, gender: 'woman', email });
  await organizer.post('/admin/roster-entries', { tournamentId, teamId, playerId: player.id, captain });
  return server.signIn(email);
}

export const dashboardOf = (organizer, tournament) =>
  organizer.get(`/admin/tournaments/${tournament.id}/dashboard`);

export const scheduleOf = async (client, tournament) =>
  (await client.get(`/tournaments/${tournament.id}/games?limit=200`)).games;

export const entryIdOf = async (client, tournament, name) =>
  (await client.get(`/tournaments/${tournament.id}`)).divisions[0].teams.find((team) => team.name === name)
    .entryId;

/** Enters a result on every game that is ready, until none is. The team that comes first from A to Z wins. */
export async function playOut(organizer, tournament, isWanted = () => true) {
  const isReady = (game) => game.status === 'scheduled' && game.teamA && game.teamB && isWanted(game);
  for (let ready; (ready = (await scheduleOf(organizer, tournament)).filter(isReady)).length > 0;) {
    for (const game of ready)
      await enterResult(organizer, game, ...(game.teamA.name < game.teamB.name ? [15, 10] : [10, 15]));
  }
}
