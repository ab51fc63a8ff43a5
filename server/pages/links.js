import * as SCREEN from '@ultimate-tracker/rules/screenNames';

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
const PAGE_OF_SCREEN = {
  [SCREEN.Game]: ({ gameId }) => linkTo('game', gameId),
  [SCREEN.Tournament]: ({ tournamentId }) => linkTo('tournament', tournamentId),
  [SCREEN.TeamTournament]: ({ tournamentId }) => linkTo('tournament', tournamentId),
  [SCREEN.Team]: ({ teamId }) => linkTo('team', teamId),
  [SCREEN.Meetings]: ({ opponentId }) => linkTo('team', opponentId),
  [SCREEN.Player]: ({ playerId }) => linkTo('player', playerId),
  [SCREEN.Organization]: ({ organizationId }) => linkTo('organization', organizationId),
};

/** The address for a table's `{to, params}`. */
export const linkToScreen = (link) => (link ? PAGE_OF_SCREEN[link.to]?.(link.params) : undefined);
