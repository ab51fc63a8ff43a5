import { MATCH_RECORD, MEDALS } from '../figures.js';
import { editionLines, listEditions } from '../reads/editions.js';
import { clubPlayers, organizationLeaders } from '../reads/leaders.js';
import { clubTeams, membersOf, organizationPage, trophyCabinet, viewOf } from '../reads/organization.js';
import { recordsOf } from '../reads/records.js';
import { openOrganization } from '../reads/subjects.js';
import { medalTable, seasonTable } from '../reads/teamTables.js';
import {
  anyId,
  EDITION_COLUMNS,
  FINISH_COLUMNS,
  LEADER_COLUMNS,
  season,
  stat,
  viewFilters,
} from './filters.js';
import { pageRoute, tablesOf } from './tableRoute.js';

const filtered = (read) => async (db, organization, query) =>
  read(db, await viewOf(db, organization, query), query);

const recordLines = (records) =>
  Object.entries(records).flatMap(([record, rows]) =>
    rows.map((row) => ({ record, startDate: row.from, ...row })),
  );

function competitionTables(table) {
  table('/tournaments', 'Its tournaments and their podiums; with a series, the roll of honour', {
    filters: { season: season.optional(), seriesId: anyId },
    // A series is the narrower index, and already belongs to this organization.
    read: filtered((db, view, page) =>
      listEditions(db, view.seriesId ? { ...view, organizationId: null } : view, page),
    ),
    columns: EDITION_COLUMNS,
    linesOf: editionLines,
  });
  table('/medals', 'The medal table', {
    filters: viewFilters,
    read: filtered(medalTable),
    pageSize: 50,
    columns: ['rank', 'name', 'division', ...MEDALS],
  });
  table('/season-table', 'Teams ranked across a season’s tournaments', {
    filters: { ...viewFilters, season },
    read: filtered(seasonTable),
    columns: ['rank', 'name', 'division', 'points', 'tournaments', ...MEDALS, ...MATCH_RECORD],
  });
  table('/leaders', 'All-time leaders', {
    filters: { ...viewFilters, stat: stat.default('goals') },
    read: filtered(organizationLeaders),
    columns: LEADER_COLUMNS,
  });
  table('/records', 'Most titles, longest runs, biggest wins, best games and tournaments', {
    read: recordsOf,
    pageSize: 3,
    columns: ['record', 'name', 'value', 'startDate', 'tournamentName', 'opponentName'],
    linesOf: recordLines,
  });
  table('/members', 'Affiliated clubs, leagues and federations', {
    read: membersOf,
    key: 'members',
    columns: ['name', 'kind', 'country'],
  });
}

function clubTables(table) {
  table('/teams', 'A club’s teams', {
    read: clubTeams,
    key: 'teams',
    columns: ['name', 'division', 'tournaments', ...MEDALS],
  });
  table('/trophies', 'A club’s trophy cabinet', { read: trophyCabinet, columns: FINISH_COLUMNS });
  table('/players', 'Everyone who has played for a club', {
    filters: { stat: stat.optional() },
    read: clubPlayers,
    columns: [...LEADER_COLUMNS, 'firstYear', 'lastYear'],
  });
}

export default async function organizationHistoryRoutes(app) {
  const url = '/organizations/:id';
  pageRoute(app, url, 'An organization with its seasons and series', openOrganization, organizationPage);
  const table = tablesOf(app, url, openOrganization);
  competitionTables(table);
  clubTables(table);
}
