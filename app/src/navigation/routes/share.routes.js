export default [
  { name: 'Share', path: 'players/:playerId/share', load: () => import('../../screens/Share/ShareScreen') },
];
