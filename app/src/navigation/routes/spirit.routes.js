export default [
  {
    name: 'SpiritForm',
    path: 'games/:gameId/spirit',
    load: () => import('../../screens/Spirit/SpiritFormScreen'),
    needsAccount: true,
  },
];
