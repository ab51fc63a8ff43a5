import * as SCREEN from '@ultimate-tracker/rules/screenNames';

export default [
  {
    name: SCREEN.Tournament,
    path: 'tournaments/:tournamentId',
    load: () => import('../../screens/Tournament/TournamentScreen'),
  },
];
