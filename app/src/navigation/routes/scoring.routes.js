import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { memberScreen } from '../screensIn';

export default [
  { name: SCREEN.MyGames, path: 'my-games', load: memberScreen('MyGamesScreen') },
  {
    name: SCREEN.Console,
    path: 'games/:gameId/console',
    load: memberScreen('ConsoleScreen'),
    // A thumb that slides off a key at the edge must not leave the game.
    options: { gestureEnabled: false },
  },
];
