import { memberScreen } from '../screensIn';

export default [
  {
    name: 'Import',
    path: 'organizations/:organizationId/import',
    load: memberScreen('ImportScreen'),
    needsAccount: true,
  },
  {
    name: 'ImportResult',
    path: 'imports/:importId',
    load: memberScreen('ImportResultScreen'),
    needsAccount: true,
  },
  {
    name: 'ImportedTotals',
    path: 'tournaments/:tournamentId/imported-totals',
    load: memberScreen('ImportedTotalsScreen'),
    needsAccount: true,
  },
];
