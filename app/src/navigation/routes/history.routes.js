import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { screensIn } from '../screensIn';

const screen = screensIn(() => import('../../screens/History'));

export default [
  { name: SCREEN.History, path: 'history', load: screen('HistoryScreen') },
  { name: SCREEN.Organization, path: 'organizations/:organizationId', load: screen('OrganizationScreen') },
  {
    name: SCREEN.Season,
    path: 'organizations/:organizationId/seasons/:season',
    load: screen('SeasonScreen'),
  },
  {
    name: SCREEN.Series,
    path: 'organizations/:organizationId/series/:seriesId',
    load: screen('SeriesScreen'),
  },
  { name: SCREEN.Team, path: 'teams/:teamId', load: screen('TeamScreen') },
  {
    name: SCREEN.TeamTournament,
    path: 'teams/:teamId/tournaments/:tournamentId',
    load: screen('TeamTournamentScreen'),
  },
  { name: SCREEN.Meetings, path: 'teams/:teamId/against/:opponentId', load: screen('MeetingsScreen') },
  { name: SCREEN.Player, path: 'players/:playerId', load: screen('PlayerScreen') },
];
