import * as SCREEN from '@ultimate-tracker/rules/screenNames';

export default [
  {
    name: SCREEN.Share,
    path: 'players/:playerId/share',
    load: () => import('../../screens/Share/ShareScreen'),
  },
];
