import { addedPlayers } from '@ultimate-tracker/rules/addedPlayers';

// About as many letters as a key shows.
const KEY_LETTERS = 8;

export const teamsOf = (game) => [game.teamA, game.teamB].filter(Boolean);

export const teamOf = (game, teamId) => teamsOf(game).find((team) => team.id === teamId);

export const scoreOf = (game, state, teamId) => (teamId === game.teamAId ? state.scoreA : state.scoreB);

export const playersById = (game) =>
  new Map(teamsOf(game).flatMap((team) => team.roster.map((player) => [player.playerId, player])));

/** The game with the players whom a scorekeeper added on its rosters, marked `added`. */
export function withAddedPlayers(game, state) {
  if (!state.standing.some((event) => event.type === 'player')) return game;
  const named = (player) => ({ ...player, name: player.name ?? `#${player.number ?? '?'}` });
  const extend = (team) =>
    team && {
      ...team,
      roster: [...team.roster.filter(({ added }) => !added), ...addedPlayers(state, team.id).map(named)],
    };
  return { ...game, teamA: extend(game.teamA), teamB: extend(game.teamB) };
}

const byShirt = (a, b) => (a.number ?? Infinity) - (b.number ?? Infinity) || a.name.localeCompare(b.name);

function shortFormsOf(name) {
  const [first, ...rest] = name.split(/\s+/);
  if (rest.length === 0) return [first];
  const [initial] = [...first];
  const [lastInitial] = [...rest.at(-1)];
  return [first, `${first} ${lastInitial}.`, `${initial}. ${rest.at(-1)}`, rest.at(-1), ...rest.slice(0, -1)];
}

/** A roster in shirt order, each player with a `shortName` whose first letters tell team-mates apart. */
export function rosterForKeys(team) {
  const visible = (form) => form.slice(0, KEY_LETTERS);
  const forms = team.roster.map(({ name }) => shortFormsOf(name));
  const isUnique = (form) => forms.filter((other) => other.map(visible).includes(visible(form))).length === 1;
  return team.roster
    .map((player, index) => ({ ...player, shortName: forms[index].find(isUnique) ?? player.name }))
    .sort(byShirt);
}

export const gendersOf = (roster, playerIds) =>
  playerIds.map((playerId) => roster.find((player) => player.playerId === playerId)?.gender);
