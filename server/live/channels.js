export const gameChannel = (gameId) => `game:${gameId}`;
export const tournamentChannel = (tournamentId) => `tournament:${tournamentId}`;
/** Signals that who may see a tournament has changed. */
export const accessChannel = (tournamentId) => `access:${tournamentId}`;

export const channelOf = ({ gameId, tournamentId }) =>
  gameId ? gameChannel(gameId) : tournamentChannel(tournamentId);
