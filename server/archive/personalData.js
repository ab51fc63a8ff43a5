import { accountOf } from '../accounts/users.js';
import { fromStoredShirt } from '@ultimate-tracker/rules/shirts';
import { SPIRIT_CATEGORIES } from '@ultimate-tracker/rules/spirit';

/** The user's own profile and those merged with it. */
const selectProfiles = (db, userId) =>
  db
    .selectFrom('players')
    .where('canonicalId', 'in', db.selectFrom('players').select('canonicalId').where('userId', '=', userId));

const withTournament = (query, table) =>
  query
    .innerJoin('tournaments', 'tournaments.id', `${table}.tournamentId`)
    .select(['tournaments.id as tournamentId', 'tournaments.name as tournamentName', 'tournaments.startDate'])
    .orderBy('tournaments.startDate')
    .orderBy(`${table}.id`);

function careerQueries(db, userId) {
  const profileIds = selectProfiles(db, userId).select('id');
  const published = (query, table) => withTournament(query, table).where('tournaments.status', '!=', 'draft');
  const listings = db.selectFrom('roster_entries').where('roster_entries.playerId', 'in', profileIds);
  const lines = listings
    .innerJoin('games', 'games.tournamentId', 'roster_entries.tournamentId')
    .innerJoin('game_lines', (join) =>
      join
        .onRef('game_lines.gameId', '=', 'games.id')
        .onRef('game_lines.teamId', '=', 'roster_entries.teamId')
        .onRef('game_lines.playerId', '=', 'roster_entries.playerId'),
    );
  return {
    profiles: selectProfiles(db, userId)
      .select(['id', 'fullName as name', 'hidden', 'gender', 'email'])
      .orderBy('id'),
    rosters: published(listings, 'roster_entries')
      .innerJoin('teams', 'teams.id', 'roster_entries.teamId')
      .select(['teamId', 'teams.name as teamName', 'number', 'captain', 'disowned'])
      .select(['importedGoals', 'importedAssists', 'importedBlocks', 'importedGames']),
    games: published(lines, 'games').select([
      'gameId',
      'day',
      'game_lines.teamId',
      'played',
      'goals',
      'assists',
      'blocks',
    ]),
    awards: published(db.selectFrom('awards'), 'awards')
      .select(['title', 'medal'])
      .where('playerId', 'in', profileIds),
  };
}

function accountQueries(db, userId) {
  const mine = (table, column = 'userId') => db.selectFrom(table).where(`${table}.${column}`, '=', userId);
  const roles = (link, table, key) =>
    mine(link).innerJoin(table, `${table}.id`, key).select(['id', 'name']).orderBy('id');
  return {
    spiritSheets: mine('spirit_scores', 'authorId')
      .select(['gameId', 'fromTeamId', 'toTeamId', ...SPIRIT_CATEGORIES, 'comment', 'submittedAt'])
      .orderBy('submittedAt'),
    requests: mine('requests').select(['kind', 'subjectId', 'note']).orderBy('id'),
    administers: roles('organization_admins', 'organizations', 'organizationId'),
    organizes: roles('tournament_organizers', 'tournaments', 'tournamentId'),
    scorekeeping: mine('game_scorekeepers').select(['gameId', 'active', 'assignedAt']).orderBy('assignedAt'),
  };
}

const FLAGS = ['hidden', 'captain', 'disowned', 'played', 'active'];

function asShown(row) {
  if ('number' in row) row.number = fromStoredShirt(row.number);
  for (const flag of FLAGS) if (flag in row) row[flag] = Boolean(row[flag]);
  return row;
}

/** What the server holds about one person, for them alone. */
export async function personalData(db, { userId, now }) {
  const data = {
    format: 'ultimate-tracker-personal-data',
    version: 1,
    exportedAt: now,
    account: await accountOf(db, userId),
  };
  for (const [key, query] of Object.entries({
    ...careerQueries(db, userId),
    ...accountQueries(db, userId),
  })) {
    data[key] = (await query.execute()).map(asShown);
  }
  return data;
}
