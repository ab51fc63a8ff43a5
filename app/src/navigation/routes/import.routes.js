export default [
  {
    name: 'Import',
    path: 'organizations/:organizationId/import',
    load: () => import('../../screens/Import/ImportScreen'),
    needsAccount: true,
  },
  {
    name: 'ImportResult',
    path: 'imports/:importId',
    load: () => import('../../screens/Import/ImportResultScreen'),
    needsAccount: true,
  },
];
