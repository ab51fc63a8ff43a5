const key = (...parts) => parts.map((part) => part ?? null);

/** Every query's key: its subject first, then ids and filters, so that any prefix can be invalidated. */
export const cacheKeys = {
  me: (...userId) => key('me', ...userId),
  myTournaments: () => key('account', 'tournaments'),
  myOrganizations: () => key('account', 'organizations'),
  ownPlayer: (playerId) => key('account', 'player', playerId),
  myGames: (userId) => key('myGames', userId),
  notices: (userId) => key('notices', userId),

  feed: (country) => key('explore', 'feed', country),
  countries: () => key('explore', 'countries'),
  tournaments: (country, when) => key('explore', 'tournaments', country, when),
  tournament: (tournamentId, ...read) => key('tournament', tournamentId, ...read),
  manage: (read, ...ids) => key('manage', read, ...ids),

  game: (gameId) => key('game', gameId),
  gameLog: (gameId) => key('game', gameId, 'log'),
  gameSpirit: (gameId, userId) => key('game', gameId, 'spirit', userId),
  gameReasons: (gameId, count) => key('game', gameId, 'reasons', count),

  history: (...source) => key('history', ...source),
  mergePreview: (pair) => key('merge-preview', pair),
  splitPreview: (split) => key('split-preview', split),

  storyCareer: (playerId) => key('story', playerId, 'career'),
  storyChoices: (playerId, scope) => key('story', playerId, scope, 'choices'),
  storySubject: (playerId, scope, subjectId) => key('story', playerId, scope, 'subject', subjectId),

  imports: (organizationId) => key('organization', organizationId, 'imports'),
  importResult: (importId) => key('import', importId),
  importPreview: (formId, settings) => key('importPreview', formId, settings),
  importedTotals: (tournamentId, teamId) => key('importedTotals', tournamentId, teamId),
};
