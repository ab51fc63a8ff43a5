import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { screensIn } from '../screensIn';

const screen = screensIn(() => import('../../screens/Embed'));

export default [
  {
    name: SCREEN.EmbedTournament,
    path: 'tournaments/:tournamentId/embed',
    load: screen('EmbedTournamentScreen'),
  },
  {
    name: SCREEN.EmbedOrganization,
    path: 'organizations/:organizationId/embed',
    load: screen('EmbedOrganizationScreen'),
  },
];
