import * as SCREEN from '../screenNames.js';
import {
  count,
  DIFFERENTIAL,
  DIVISION_NAME,
  DIVISION_TYPE,
  FINISH,
  flag,
  IMPORTED,
  labelled,
  MEDAL_COUNTS,
  PLACE,
  RANK,
  RECORD,
  START_DATE,
  TEAM,
  term,
  text,
  toPlayer,
  toTeam,
  TOURNAMENT,
  wide,
  YEARS,
} from './columns.js';
import { POOL_TABLES, SCHEDULE_COLUMNS } from './games.js';
import { LEADER_COLUMNS } from './team.js';

const table = (name, columns, more) => ({
  path: `/organizations/:id/${name}`,
  field: 'rows',
  title: `history.tabs.${name}`,
  columns,
  ...more,
});

/** One line for each place on a podium, or one for a tournament that has none yet. */
const editionLines = (editions) =>
  editions.flatMap(({ id, name, podium, ...edition }) =>
    (podium.length > 0 ? podium : [{}]).map((finish) => ({
      ...edition,
      ...finish,
      tournamentId: id,
      tournamentName: name,
    })),
  );

const EDITIONS = table(
  'tournaments',
  [
    ...wide(text('season'), START_DATE),
    TOURNAMENT,
    ...wide(text('country'), DIVISION_NAME),
    PLACE,
    { ...TEAM, ...labelled('teamName') },
  ],
  { field: 'tournaments', lines: editionLines },
);

const recordLines = (records) =>
  Object.entries(records).flatMap(([record, rows]) =>
    rows.map((row) => ({ record: `${record}.title`, startDate: row.from, ...row })),
  );

const LEAGUE_GAMES = [...SCHEDULE_COLUMNS, ...wide(TOURNAMENT, DIVISION_NAME)];
const toOrganization = ({ id }) => ({ to: SCREEN.Organization, params: { organizationId: id } });

export const ORGANIZATION_TABLES = {
  tournaments: EDITIONS,
  medals: table('medals', [RANK, TEAM, ...wide(DIVISION_TYPE), ...MEDAL_COUNTS], {
    title: 'history.medals.title',
  }),
  seasonTable: table(
    'season-table',
    [
      RANK,
      TEAM,
      ...wide(DIVISION_TYPE),
      count('points'),
      ...wide(flag('provisional'), count('tournaments'), ...MEDAL_COUNTS),
      ...RECORD,
      ...wide(DIFFERENTIAL),
    ],
    { title: 'history.season.table' },
  ),
  leaders: table('leaders', LEADER_COLUMNS),
  records: table(
    'records',
    [
      term('record', 'history.records', labelled('feat')),
      text('name', { link: (row) => toPlayer(row) ?? toTeam(row), marked: true }),
      count('value'),
      ...wide(START_DATE, TOURNAMENT, text('opponentName')),
      IMPORTED,
    ],
    { field: null, lines: recordLines },
  ),
  members: table(
    'members',
    [text('name', { link: toOrganization }), term('kind', 'enums.organizationKind'), text('country')],
    { field: 'members' },
  ),
  standings: { ...POOL_TABLES, path: '/organizations/:id/standings', title: 'history.league.standings' },
  fixtures: table('fixtures', LEAGUE_GAMES, { field: 'games', title: 'history.league.fixtures' }),
  results: table('results', LEAGUE_GAMES, { field: 'games', title: 'history.league.results' }),
  teams: table('teams', [TEAM, ...wide(DIVISION_TYPE), count('tournaments'), ...MEDAL_COUNTS], {
    field: 'teams',
  }),
  trophies: table('trophies', FINISH),
  players: table('players', [...LEADER_COLUMNS, ...wide(...YEARS)]),
};

export const ALL_EDITIONS = { ...EDITIONS, path: '/history/tournaments' };
