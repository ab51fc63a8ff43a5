import { playGame, setUpDivision, setUpTeam } from '../../server/tests/support/fixtures.js';

/** A division with rostered teams, which come back under their names. */
export async function setUpTeams(organizer, names) {
  const { tournament, division } = await setUpDivision(organizer);
  const teams = {};
  for (const name of names) teams[name] = await setUpTeam(organizer, division, name);
  return { tournament, division, teams };
}

/** The latest game between two teams, as the schedule lists it. */
export async function gameBetween(api, tournament, ...names) {
  const { games } = await api.get(`/tournaments/${tournament.id}/games`);
  return games.findLast(({ teamA, teamB }) => names.includes(teamA?.name) && names.includes(teamB?.name));
}

/** Scores a scheduled game through the upload route. `scores` is such as `{Condors: 15, Otters: 9}`. */
export async function playResult(scorekeeper, tournament, scores) {
  const game = await gameBetween(scorekeeper, tournament, ...Object.keys(scores));
  await playGame(scorekeeper, game, scores[game.teamA.name], scores[game.teamB.name]);
  return game;
}
