import { SCORING_STATS } from '../figures.js';
import {
  count,
  DIVISION_NAME,
  FIGURES,
  labelled,
  PLACE,
  PLAYER,
  POINTS_PLAYED,
  RANK,
  RECORD,
  SPIRIT,
  TEAM,
  text,
  toTeam,
  wide,
} from './columns.js';
import { POOL_TABLES } from './games.js';

export const TOURNAMENT_TABLES = {
  pools: { ...POOL_TABLES, path: '/tournaments/:id/pool-tables', title: 'history.tabs.standings' },
  leaders: {
    path: '/tournaments/:id/leaders',
    field: 'rows',
    title: 'history.tabs.leaders',
    columns: [
      RANK,
      PLAYER,
      ...wide(text('teamName', { link: toTeam })),
      count('points', labelled('goalsAndAssists')),
      ...FIGURES.map((each) => (each.key === 'gamesPlayed' ? wide(each)[0] : each)),
    ],
  },
  teamStats: {
    path: '/tournaments/:id/team-stats',
    field: 'rows',
    title: 'history.tabs.teams',
    columns: [
      ...wide(DIVISION_NAME, PLACE),
      TEAM,
      ...RECORD,
      ...wide(SPIRIT),
      ...SCORING_STATS.map((stat) => count(stat)),
      ...POINTS_PLAYED,
    ],
  },
};
