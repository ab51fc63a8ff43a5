export const teamsOf = (game) => [game.teamA, game.teamB].filter(Boolean);

export const teamOf = (game, teamId) => teamsOf(game).find((team) => team.id === teamId);

export const scoreOf = (game, state, teamId) => (teamId === game.teamAId ? state.scoreA : state.scoreB);

export const playersById = (game) =>
  new Map(teamsOf(game).flatMap((team) => team.roster.map((player) => [player.playerId, player])));

const byShirt = (a, b) => (a.number ?? Infinity) - (b.number ?? Infinity) || a.name.localeCompare(b.name);

/** A roster in shirt order, each player with a `shortName`: as little of the name as tells team-mates apart. */
export function rosterForKeys(team) {
  const forms = team.roster.map(({ name }) => {
    const [first, ...rest] = name.split(/\s+/);
    return [first, rest.length > 0 ? `${first} ${[...rest.at(-1)][0]}.` : first, name];
  });
  const isUnique = (form, length) => forms.filter((other) => other[length] === form).length === 1;
  return team.roster
    .map((player, index) => ({ ...player, shortName: forms[index].find(isUnique) ?? player.name }))
    .sort(byShirt);
}

export const gendersOf = (roster, playerIds) =>
  playerIds.map((playerId) => roster.find((player) => player.playerId === playerId)?.gender);
