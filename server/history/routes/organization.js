import { listEditions } from '../reads/editions.js';
import { clubPlayers, organizationLeaders } from '../reads/leaders.js';
import { leagueFixtures, leagueResults, leagueStandings } from '../reads/league.js';
import { clubTeams, membersOf, organizationPage, trophyCabinet, viewOf } from '../reads/organization.js';
import { recordsOf } from '../reads/records.js';
import { openOrganization } from '../reads/subjects.js';
import { medalTable, seasonTable } from '../reads/teamTables.js';
import { podiumFilters, season, stat, viewFilters, yearFilters } from './filters.js';
import { describedTables, pageRoute } from './tableRoute.js';
import { ORGANIZATION_TABLES as TABLES } from '@ultimate-tracker/rules/tables/organization';

const filtered = (read) => async (db, organization, query) =>
  read(db, await viewOf(db, organization, query), query);

function competitionTables(table) {
  table(TABLES.tournaments, 'Its tournaments and their podiums; with a series, the roll of honour', {
    filters: { ...viewFilters, ...podiumFilters },
    // A series is the narrower index, and already belongs to this organization.
    read: filtered((db, view, page) =>
      listEditions(db, view.seriesId ? { ...view, organizationId: null } : view, page),
    ),
  });
  table(TABLES.medals, 'The medal table', {
    filters: { ...viewFilters, ...yearFilters },
    read: filtered(medalTable),
    pageSize: 50,
  });
  table(TABLES.seasonTable, 'Teams ranked across a season’s tournaments', {
    filters: { ...viewFilters, season },
    read: filtered(seasonTable),
  });
  table(TABLES.leaders, 'All-time leaders', {
    filters: { ...viewFilters, ...yearFilters, stat: stat.default('goals') },
    read: filtered(organizationLeaders),
  });
  table(TABLES.records, 'Most titles, longest runs, biggest wins, best games and tournaments', {
    filters: yearFilters,
    read: filtered(recordsOf),
    pageSize: 3,
    isOnePage: true,
  });
  table(TABLES.members, 'Affiliated clubs, leagues and federations', { read: membersOf });
}

function leagueTables(table) {
  const options = { filters: { season: season.optional() }, pageSize: 10 };
  table(TABLES.standings, 'The tables of its current pools', { ...options, read: leagueStandings });
  table(TABLES.fixtures, 'Its games still to be played, soonest first', { ...options, read: leagueFixtures });
  table(TABLES.results, 'Its current results, latest first', { ...options, read: leagueResults });
}

function clubTables(table) {
  table(TABLES.teams, 'A club’s teams', { read: clubTeams });
  table(TABLES.trophies, 'A club’s trophy cabinet', { read: trophyCabinet });
  table(TABLES.players, 'Everyone who has played for a club', {
    filters: { stat: stat.optional() },
    read: clubPlayers,
  });
}

export default async function organizationHistoryRoutes(app) {
  const url = '/organizations/:id';
  pageRoute(app, url, 'An organization with its seasons and series', openOrganization, organizationPage);
  const table = describedTables(app, openOrganization);
  competitionTables(table);
  leagueTables(table);
  clubTables(table);
}
