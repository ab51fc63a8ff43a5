import { SCORING_STATS } from '../figures.js';
import {
  column,
  count,
  FIGURES,
  FINISH,
  IMPORTED,
  labelled,
  PLAYER,
  POINTS_PLAYED,
  TEAM,
  term,
  text,
  toGame,
  TOURNAMENT,
  wide,
  YEARS,
} from './columns.js';

const table = (name, columns, more) => ({
  path: `/players/:id/${name}`,
  field: 'rows',
  title: `history.tabs.${name}`,
  columns,
  ...more,
});

export const PLAYER_TABLES = {
  tournaments: table(
    'tournaments',
    [...FINISH, ...FIGURES].map((each) => ({ ...each, marked: each.key === 'tournamentName' })),
  ),
  games: table('games', [
    ...wide(column('date', 'date'), TOURNAMENT, { ...TEAM, ...labelled('teamName') }),
    text('opponentName', { link: toGame, marked: true }),
    ...wide(count('pointsFor'), count('pointsAgainst')),
    ...SCORING_STATS.map((stat) => count(stat)),
    IMPORTED,
    ...POINTS_PLAYED,
  ]),
  seasons: table('seasons', [text('season', { marked: true }), count('tournaments'), ...FIGURES], {
    lines: (seasons) => [...seasons].reverse(),
  }),
  teams: table('teams', [{ ...TEAM, marked: true }, ...wide(...YEARS, count('tournaments')), ...FIGURES]),
  awards: table('awards', [text('year'), TOURNAMENT, text('title'), term('medal', 'enums.medal')], {
    title: 'history.player.awards',
  }),
  partners: table('partners', [PLAYER, count('assistsTo'), count('assistsFrom'), count('total')]),
};
