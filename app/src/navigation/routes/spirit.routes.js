import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { memberScreen } from '../screensIn';

export default [
  {
    name: SCREEN.SpiritForm,
    path: 'games/:gameId/spirit',
    load: memberScreen('SpiritFormScreen'),
    needsAccount: true,
  },
];
