import * as SCREEN from '@ultimate-tracker/rules/screenNames';

export default [
  { name: SCREEN.Game, path: 'games/:gameId', load: () => import('../../screens/Game/GameScreen') },
];
