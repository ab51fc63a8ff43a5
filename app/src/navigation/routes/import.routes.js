import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { memberScreen } from '../screensIn';

export default [
  {
    name: SCREEN.Import,
    path: 'organizations/:organizationId/import',
    load: memberScreen('ImportScreen'),
    needsAccount: true,
  },
  {
    name: SCREEN.ImportResult,
    path: 'imports/:importId',
    load: memberScreen('ImportResultScreen'),
    needsAccount: true,
  },
  {
    name: SCREEN.ImportedTotals,
    path: 'tournaments/:tournamentId/imported-totals',
    load: memberScreen('ImportedTotalsScreen'),
    needsAccount: true,
  },
];
