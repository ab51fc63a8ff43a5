export default [
  { name: 'MyGames', path: 'my-games', load: () => import('../../screens/Scoring/MyGamesScreen') },
  {
    name: 'Console',
    path: 'games/:gameId/console',
    load: () => import('../../screens/Scoring/ConsoleScreen'),
    // A thumb that slides off a key at the edge must not leave the game.
    options: { gestureEnabled: false },
  },
];
