const FOLDERS = {
  game: 'games',
  tournament: 'tournaments',
  team: 'teams',
  player: 'players',
  organization: 'organizations',
};

/** A record's path in the API. Its page is the same path under /app, and its picture under /previews. */
export const pathOf = (kind, id) => `/${FOLDERS[kind]}/${id}`;

export const linkTo = (kind, id) => (id ? `/app${pathOf(kind, id)}` : undefined);

// A screen that only the app can draw leads here to the page of the name that was tapped.
const SCREENS = {
  Game: ({ gameId }) => linkTo('game', gameId),
  Tournament: ({ tournamentId }) => linkTo('tournament', tournamentId),
  TeamTournament: ({ tournamentId }) => linkTo('tournament', tournamentId),
  Team: ({ teamId }) => linkTo('team', teamId),
  Meetings: ({ opponentId }) => linkTo('team', opponentId),
  Player: ({ playerId }) => linkTo('player', playerId),
  Organization: ({ organizationId }) => linkTo('organization', organizationId),
};

/** The address for a table's `{to, params}`. */
export const linkToScreen = (link) => (link ? SCREENS[link.to]?.(link.params) : undefined);
