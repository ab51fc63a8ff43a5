export default [{ name: 'Game', path: 'games/:gameId', load: () => import('../../screens/Game/GameScreen') }];
