// Every screen of the app, which tables and server-sent pages link to as well. Import it whole, as `SCREEN`:
// lint then refuses a name that is not here.

export const Tabs = 'Tabs';
export const Home = 'Home';
export const Tournaments = 'Tournaments';
export const Notices = 'Notices';

export const Account = 'Account';
export const SignIn = 'SignIn';
export const MyDetails = 'MyDetails';
export const MyTournaments = 'MyTournaments';
export const MyOrganizations = 'MyOrganizations';
export const ChangeEmail = 'ChangeEmail';
export const DeleteAccount = 'DeleteAccount';

export const Game = 'Game';

export const Tournament = 'Tournament';

export const History = 'History';
export const Organization = 'Organization';
export const Season = 'Season';
export const Series = 'Series';
export const Team = 'Team';
export const TeamTournament = 'TeamTournament';
export const Meetings = 'Meetings';
export const Player = 'Player';

export const EmbedTournament = 'EmbedTournament';
export const EmbedOrganization = 'EmbedOrganization';

export const Share = 'Share';

export const MyGames = 'MyGames';
export const Console = 'Console';

export const SpiritForm = 'SpiritForm';

export const NewTournament = 'NewTournament';
export const GameCorrections = 'GameCorrections';
export const ManageTournament = 'ManageTournament';
export const EditTournament = 'EditTournament';
export const Organizers = 'Organizers';
export const EditDivision = 'EditDivision';
export const EditGame = 'EditGame';
export const Delay = 'Delay';
export const EditAward = 'EditAward';
export const SettleRanks = 'SettleRanks';
export const AddTeam = 'AddTeam';
export const EditPool = 'EditPool';
export const RoundRobin = 'RoundRobin';
export const LateTeam = 'LateTeam';
export const EditPlacings = 'EditPlacings';
export const ManageBracket = 'ManageBracket';
export const SeedBracket = 'SeedBracket';
export const EditSlot = 'EditSlot';
export const EditEntry = 'EditEntry';
export const WithdrawTeam = 'WithdrawTeam';
export const ManageRoster = 'ManageRoster';
export const AddPlayer = 'AddPlayer';
export const PastePlayers = 'PastePlayers';
export const KnownPlayers = 'KnownPlayers';
export const EditRosterPlayer = 'EditRosterPlayer';

export const NewOrganization = 'NewOrganization';
export const CurateOrganization = 'CurateOrganization';
export const EditOrganization = 'EditOrganization';
export const OrganizationAdmins = 'OrganizationAdmins';
export const Affiliations = 'Affiliations';
export const CurateTeams = 'CurateTeams';
export const CuratePlayers = 'CuratePlayers';
export const CurateSeries = 'CurateSeries';
export const PastTournament = 'PastTournament';
export const Duplicates = 'Duplicates';
export const Merges = 'Merges';
export const OrganizationAudit = 'OrganizationAudit';
export const TournamentAudit = 'TournamentAudit';
export const EditTeam = 'EditTeam';
export const EditPlayer = 'EditPlayer';
export const Merge = 'Merge';
export const Split = 'Split';
export const Claim = 'Claim';
export const HandOver = 'HandOver';
export const Inbox = 'Inbox';
export const CareerEntries = 'CareerEntries';

export const Import = 'Import';
export const ImportResult = 'ImportResult';
export const ImportedTotals = 'ImportedTotals';
