import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { memberScreen as screen } from '../screensIn';

const ORGANIZATION = 'organizations/:organizationId/curate';

const routes = [
  { name: SCREEN.NewOrganization, path: 'new-organization', load: screen('NewOrganizationScreen') },
  { name: SCREEN.CurateOrganization, path: ORGANIZATION, load: screen('CurateScreen') },
  { name: SCREEN.EditOrganization, path: `${ORGANIZATION}/details`, load: screen('EditOrganizationScreen') },
  { name: SCREEN.OrganizationAdmins, path: `${ORGANIZATION}/admins`, load: screen('AdminsScreen') },
  { name: SCREEN.Affiliations, path: `${ORGANIZATION}/affiliations`, load: screen('AffiliationsScreen') },
  { name: SCREEN.CurateTeams, path: `${ORGANIZATION}/teams`, load: screen('TeamsScreen') },
  { name: SCREEN.CuratePlayers, path: `${ORGANIZATION}/players`, load: screen('PlayersScreen') },
  { name: SCREEN.CurateSeries, path: `${ORGANIZATION}/series`, load: screen('SeriesScreen') },
  {
    name: SCREEN.PastTournament,
    path: `${ORGANIZATION}/past-tournament`,
    load: screen('PastTournamentScreen'),
  },
  { name: SCREEN.Duplicates, path: `${ORGANIZATION}/duplicates`, load: screen('DuplicatesScreen') },
  { name: SCREEN.Merges, path: `${ORGANIZATION}/merges`, load: screen('MergesScreen') },
  { name: SCREEN.OrganizationAudit, path: `${ORGANIZATION}/changes`, load: screen('AuditScreen') },
  { name: SCREEN.TournamentAudit, path: 'tournaments/:tournamentId/changes', load: screen('AuditScreen') },
  { name: SCREEN.EditTeam, path: 'teams/:teamId/edit', load: screen('EditTeamScreen') },
  { name: SCREEN.EditPlayer, path: 'players/:playerId/edit', load: screen('EditPlayerScreen') },
  { name: SCREEN.Merge, path: 'merge/:kind/:keepId/:mergeId', load: screen('MergeScreen') },
  { name: SCREEN.Split, path: 'players/:playerId/split', load: screen('SplitScreen') },
  { name: SCREEN.Claim, path: 'players/:playerId/claim', load: screen('ClaimScreen') },
  { name: SCREEN.HandOver, path: 'hand-over/:kind/:id', load: screen('HandOverScreen') },
  { name: SCREEN.Inbox, path: 'inbox', load: screen('InboxScreen') },
  { name: SCREEN.CareerEntries, path: 'my-entries', load: screen('CareerEntriesScreen') },
];

export default routes.map((route) => ({ ...route, needsAccount: true }));
