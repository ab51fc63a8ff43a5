import { memberScreen } from '../screensIn';

const admin = (name, path) => ({ name, path, load: memberScreen(name), needsAccount: true });
const within = (name, path) => admin(name, `tournaments/:tournamentId/manage${path}`);

// A form takes the id of the record to change as a query parameter, and creates one without it.
export default [
  admin('NewTournament', 'new-tournament'),
  admin('GameCorrections', 'games/:gameId/corrections'),
  within('ManageTournament', ''),
  within('EditTournament', '/details'),
  within('Organizers', '/organizers'),
  within('EditDivision', '/division'),
  within('EditGame', '/game'),
  within('Delay', '/delay'),
  within('EditAward', '/award'),
  within('SettleRanks', '/pools/:poolId/ranks'),
  within('AddTeam', '/divisions/:divisionId/teams'),
  within('EditPool', '/divisions/:divisionId/pool'),
  within('RoundRobin', '/divisions/:divisionId/round-robin'),
  within('LateTeam', '/divisions/:divisionId/late-team'),
  within('EditPlacings', '/divisions/:divisionId/placings'),
  within('ManageBracket', '/divisions/:divisionId/bracket'),
  within('SeedBracket', '/divisions/:divisionId/seed'),
  within('EditSlot', '/divisions/:divisionId/slot'),
  within('EditEntry', '/teams/:teamId'),
  within('WithdrawTeam', '/teams/:teamId/withdraw'),
  within('ManageRoster', '/teams/:teamId/roster'),
  within('AddPlayer', '/teams/:teamId/add'),
  within('PastePlayers', '/teams/:teamId/paste'),
  within('KnownPlayers', '/teams/:teamId/known'),
  within('EditRosterPlayer', '/teams/:teamId/players/:playerId'),
];
