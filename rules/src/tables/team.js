import * as SCREEN from '../screenNames.js';
import {
  column,
  count,
  DIFFERENTIAL,
  FIGURES,
  FINISH,
  flag,
  MEDAL_COUNTS,
  PLAYER,
  POINTS_PLAYED,
  RANK,
  RECORD,
  SPIRIT,
  TEAM,
  term,
  text,
  TOURNAMENT,
  wide,
} from './columns.js';
import { GAME_DATE, SIDES_AND_SCORE } from './games.js';

const table = (name, columns, more) => ({
  path: `/teams/:id/${name}`,
  field: 'rows',
  title: `history.tabs.${name}`,
  columns,
  ...more,
});

export const LEADER_COLUMNS = [RANK, PLAYER, ...wide(count('tournaments')), ...FIGURES];

const toMeetings = (row, { teamId, stage, fromYear, toYear }) => ({
  to: SCREEN.Meetings,
  params: {
    teamId,
    opponentId: row.teamId,
    ...(stage && { stage }),
    ...(fromYear && { fromYear }),
    ...(toYear && { toYear }),
  },
});

export const TEAM_TABLES = {
  tournaments: table('tournaments', [...FINISH, ...RECORD, ...wide(SPIRIT), ...POINTS_PLAYED], {
    title: 'history.tabs.results',
  }),
  seasons: table(
    'seasons',
    [
      text('season'),
      ...wide(count('tournaments')),
      column('bestPlace', 'place'),
      ...wide(...MEDAL_COUNTS),
      ...RECORD,
      DIFFERENTIAL,
      SPIRIT,
      ...POINTS_PLAYED,
    ],
    { lines: (seasons) => [...seasons].reverse() },
  ),
  roster: table(
    'tournaments/:tournamentId',
    [column('number', 'score', { optional: true }), PLAYER, ...wide(flag('captain')), ...FIGURES],
    { field: 'roster', title: 'history.team.roster' },
  ),
  leaders: table('leaders', LEADER_COLUMNS),
  opponents: table('opponents', [{ ...TEAM, link: toMeetings }, ...RECORD, DIFFERENTIAL]),
  games: table(
    'games',
    [
      GAME_DATE,
      ...wide(TOURNAMENT),
      ...SIDES_AND_SCORE,
      ...wide(term('result', 'history.result')),
      ...POINTS_PLAYED,
    ],
    { field: 'games' },
  ),
};
