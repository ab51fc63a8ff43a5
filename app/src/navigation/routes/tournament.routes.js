export default [
  {
    name: 'Tournament',
    path: 'tournaments/:tournamentId',
    load: () => import('../../screens/Tournament/TournamentScreen'),
  },
];
