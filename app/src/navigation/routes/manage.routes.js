const admin = (name, path, load) => ({ name, path, load, needsAccount: true });
const within = (name, path, load) => admin(name, `tournaments/:tournamentId/manage${path}`, load);

// A form takes the id of the record to change as a query parameter, and creates one without it.
export default [
  admin('NewTournament', 'new-tournament', () => import('../../screens/Manage/NewTournamentScreen')),
  admin(
    'GameCorrections',
    'games/:gameId/corrections',
    () => import('../../screens/Manage/corrections/GameCorrectionsScreen'),
  ),
  within('ManageTournament', '', () => import('../../screens/Manage/hub/ManageTournamentScreen')),
  within('EditTournament', '/details', () => import('../../screens/Manage/EditTournamentScreen')),
  within('Organizers', '/organizers', () => import('../../screens/Manage/OrganizersScreen')),
  within('EditDivision', '/division', () => import('../../screens/Manage/EditDivisionScreen')),
  within('EditGame', '/game', () => import('../../screens/Manage/EditGameScreen')),
  within('EditAward', '/award', () => import('../../screens/Manage/EditAwardScreen')),
  within('SettleRanks', '/pools/:poolId/ranks', () => import('../../screens/Manage/SettleRanksScreen')),
  within('AddTeam', '/divisions/:divisionId/teams', () => import('../../screens/Manage/AddTeamScreen')),
  within('EditPool', '/divisions/:divisionId/pool', () => import('../../screens/Manage/EditPoolScreen')),
  within(
    'RoundRobin',
    '/divisions/:divisionId/round-robin',
    () => import('../../screens/Manage/RoundRobinScreen'),
  ),
  within(
    'EditPlacings',
    '/divisions/:divisionId/placings',
    () => import('../../screens/Manage/EditPlacingsScreen'),
  ),
  within(
    'ManageBracket',
    '/divisions/:divisionId/bracket',
    () => import('../../screens/Manage/bracket/ManageBracketScreen'),
  ),
  within(
    'SeedBracket',
    '/divisions/:divisionId/seed',
    () => import('../../screens/Manage/bracket/SeedBracketScreen'),
  ),
  within(
    'EditSlot',
    '/divisions/:divisionId/slot',
    () => import('../../screens/Manage/bracket/EditSlotScreen'),
  ),
  within('EditEntry', '/teams/:teamId', () => import('../../screens/Manage/EditEntryScreen')),
  within('ManageRoster', '/teams/:teamId/roster', () => import('../../screens/Manage/roster/RosterScreen')),
  within('AddPlayer', '/teams/:teamId/add', () => import('../../screens/Manage/roster/AddPlayerScreen')),
  within(
    'PastePlayers',
    '/teams/:teamId/paste',
    () => import('../../screens/Manage/roster/PastePlayersScreen'),
  ),
  within(
    'KnownPlayers',
    '/teams/:teamId/known',
    () => import('../../screens/Manage/roster/KnownPlayersScreen'),
  ),
  within(
    'EditRosterPlayer',
    '/teams/:teamId/players/:playerId',
    () => import('../../screens/Manage/roster/EditRosterPlayerScreen'),
  ),
];
