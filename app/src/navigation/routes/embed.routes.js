import { screensIn } from '../screensIn';

const screen = screensIn(() => import('../../screens/Embed'));

export default [
  { name: 'EmbedTournament', path: 'tournaments/:tournamentId/embed', load: screen('EmbedTournamentScreen') },
  {
    name: 'EmbedOrganization',
    path: 'organizations/:organizationId/embed',
    load: screen('EmbedOrganizationScreen'),
  },
];
