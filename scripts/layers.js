/** The server's folders from the bottom up. Each imports only from those before it, and lint holds it to that. */
export const LAYERS = {
  platform: ['storage', 'http'],
  people: ['accounts', 'access', 'audit', 'media'],
  records: ['organizations', 'tournaments'],
  scoring: ['scoring'],
  competition: ['competition', 'spirit'],
  history: ['history'],
  uses: [
    'rebuild',
    'curation',
    'privacy',
    'imports',
    'archive',
    'reports',
    'explore',
    'live',
    'pages',
    'sample',
  ],
  wiring: ['cli'],
};
