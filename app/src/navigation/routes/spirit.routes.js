import { memberScreen } from '../screensIn';

export default [
  {
    name: 'SpiritForm',
    path: 'games/:gameId/spirit',
    load: memberScreen('SpiritFormScreen'),
    needsAccount: true,
  },
];
