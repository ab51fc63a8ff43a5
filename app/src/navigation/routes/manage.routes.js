import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { memberScreen } from '../screensIn';

const admin = (name, path) => ({ name, path, load: memberScreen(name), needsAccount: true });
const within = (name, path) => admin(name, `tournaments/:tournamentId/manage${path}`);

// A form takes the id of the record to change as a query parameter, and creates one without it.
export default [
  admin(SCREEN.NewTournament, 'new-tournament'),
  admin(SCREEN.GameCorrections, 'games/:gameId/corrections'),
  within(SCREEN.ManageTournament, ''),
  within(SCREEN.EditTournament, '/details'),
  within(SCREEN.Organizers, '/organizers'),
  within(SCREEN.EditDivision, '/division'),
  within(SCREEN.EditGame, '/game'),
  within(SCREEN.Delay, '/delay'),
  within(SCREEN.EditAward, '/award'),
  within(SCREEN.SettleRanks, '/pools/:poolId/ranks'),
  within(SCREEN.AddTeam, '/divisions/:divisionId/teams'),
  within(SCREEN.EditPool, '/divisions/:divisionId/pool'),
  within(SCREEN.RoundRobin, '/divisions/:divisionId/round-robin'),
  within(SCREEN.LateTeam, '/divisions/:divisionId/late-team'),
  within(SCREEN.EditPlacings, '/divisions/:divisionId/placings'),
  within(SCREEN.ManageBracket, '/divisions/:divisionId/bracket'),
  within(SCREEN.SeedBracket, '/divisions/:divisionId/seed'),
  within(SCREEN.EditSlot, '/divisions/:divisionId/slot'),
  within(SCREEN.EditEntry, '/teams/:teamId'),
  within(SCREEN.WithdrawTeam, '/teams/:teamId/withdraw'),
  within(SCREEN.ManageRoster, '/teams/:teamId/roster'),
  within(SCREEN.AddPlayer, '/teams/:teamId/add'),
  within(SCREEN.PastePlayers, '/teams/:teamId/paste'),
  within(SCREEN.KnownPlayers, '/teams/:teamId/known'),
  within(SCREEN.EditRosterPlayer, '/teams/:teamId/players/:playerId'),
];
