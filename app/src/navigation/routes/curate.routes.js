import { memberScreen as screen } from '../screensIn';

const ORGANIZATION = 'organizations/:organizationId/curate';

const routes = [
  { name: 'NewOrganization', path: 'new-organization', load: screen('NewOrganizationScreen') },
  { name: 'CurateOrganization', path: ORGANIZATION, load: screen('CurateScreen') },
  { name: 'EditOrganization', path: `${ORGANIZATION}/details`, load: screen('EditOrganizationScreen') },
  { name: 'OrganizationAdmins', path: `${ORGANIZATION}/admins`, load: screen('AdminsScreen') },
  { name: 'Affiliations', path: `${ORGANIZATION}/affiliations`, load: screen('AffiliationsScreen') },
  { name: 'CurateTeams', path: `${ORGANIZATION}/teams`, load: screen('TeamsScreen') },
  { name: 'CuratePlayers', path: `${ORGANIZATION}/players`, load: screen('PlayersScreen') },
  { name: 'CurateSeries', path: `${ORGANIZATION}/series`, load: screen('SeriesScreen') },
  { name: 'PastTournament', path: `${ORGANIZATION}/past-tournament`, load: screen('PastTournamentScreen') },
  { name: 'Duplicates', path: `${ORGANIZATION}/duplicates`, load: screen('DuplicatesScreen') },
  { name: 'Merges', path: `${ORGANIZATION}/merges`, load: screen('MergesScreen') },
  { name: 'OrganizationAudit', path: `${ORGANIZATION}/changes`, load: screen('AuditScreen') },
  { name: 'TournamentAudit', path: 'tournaments/:tournamentId/changes', load: screen('AuditScreen') },
  { name: 'EditTeam', path: 'teams/:teamId/edit', load: screen('EditTeamScreen') },
  { name: 'EditPlayer', path: 'players/:playerId/edit', load: screen('EditPlayerScreen') },
  { name: 'Merge', path: 'merge/:kind/:keepId/:mergeId', load: screen('MergeScreen') },
  { name: 'Split', path: 'players/:playerId/split', load: screen('SplitScreen') },
  { name: 'Claim', path: 'players/:playerId/claim', load: screen('ClaimScreen') },
  { name: 'HandOver', path: 'hand-over/:kind/:id', load: screen('HandOverScreen') },
  { name: 'Inbox', path: 'inbox', load: screen('InboxScreen') },
  { name: 'CareerEntries', path: 'my-entries', load: screen('CareerEntriesScreen') },
];

export default routes.map((route) => ({ ...route, needsAccount: true }));
