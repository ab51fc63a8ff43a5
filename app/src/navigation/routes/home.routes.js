import * as SCREEN from '@ultimate-tracker/rules/screenNames';

export default [
  { name: SCREEN.Home, path: '', load: () => import('../../screens/Home/HomeScreen') },
  {
    name: SCREEN.Tournaments,
    path: 'tournaments',
    load: () => import('../../screens/Home/TournamentsScreen'),
  },
  {
    name: SCREEN.Notices,
    path: 'notices',
    load: () => import('../../screens/Home/NoticesScreen'),
    needsAccount: true,
  },
];
