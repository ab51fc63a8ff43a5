import { screensIn } from '../screensIn';

const screen = screensIn(() => import('../../screens/History'));

export default [
  { name: 'History', path: 'history', load: screen('HistoryScreen') },
  { name: 'Organization', path: 'organizations/:organizationId', load: screen('OrganizationScreen') },
  { name: 'Season', path: 'organizations/:organizationId/seasons/:season', load: screen('SeasonScreen') },
  { name: 'Series', path: 'organizations/:organizationId/series/:seriesId', load: screen('SeriesScreen') },
  { name: 'Team', path: 'teams/:teamId', load: screen('TeamScreen') },
  {
    name: 'TeamTournament',
    path: 'teams/:teamId/tournaments/:tournamentId',
    load: screen('TeamTournamentScreen'),
  },
  { name: 'Meetings', path: 'teams/:teamId/against/:opponentId', load: screen('MeetingsScreen') },
  { name: 'Player', path: 'players/:playerId', load: screen('PlayerScreen') },
];
