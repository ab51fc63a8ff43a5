import { foundTeam, holdEdition, registerPlayer, winThrough } from '../support/history.js';

/**
 * Plays out `[year, team, name, {goals, number, player}]` lines, each as a win with a new profile of that name
 * unless a `player` is given. Gives each line's player, with its `tournament` and `game`.
 */
export async function playSeasons(admin, organization, lines) {
  const [editions, teams, played] = [new Map(), new Map(), []];
  for (const [year, teamName, name, { goals = 1, number, player: known } = {}] of lines) {
    if (!editions.has(year)) editions.set(year, await holdEdition(admin, organization, year));
    for (const each of [teamName, 'Hosts'])
      if (!teams.has(each)) teams.set(each, await foundTeam(admin, each));
    const { tournament, division } = editions.get(year);
    const sides = [teams.get(teamName), teams.get('Hosts')];
    const player = known ?? (await registerPlayer(admin, name));
    const game = await winThrough(admin, division, sides, { scorer: player, goals });
    await admin.post('/admin/roster-entries', {
      tournamentId: tournament.id,
      teamId: sides[0].id,
      playerId: player.id,
      number,
    });
    played.push({ ...player, tournament, game });
  }
  return played;
}

export const goalsSeenBy = (fan, ...players) =>
  Promise.all(players.map(async ({ id }) => (await fan.get(`/players/${id}`)).totals.goals));
