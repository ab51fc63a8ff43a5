export default [
  { name: 'Home', path: '', load: () => import('../../screens/Home/HomeScreen') },
  { name: 'Tournaments', path: 'tournaments', load: () => import('../../screens/Home/TournamentsScreen') },
  {
    name: 'Notices',
    path: 'notices',
    load: () => import('../../screens/Home/NoticesScreen'),
    needsAccount: true,
  },
];
