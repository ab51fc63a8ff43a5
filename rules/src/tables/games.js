import {
  column,
  count,
  DIFFERENTIAL,
  DIVISION_NAME,
  labelled,
  RANK,
  TEAM,
  text,
  toGame,
  toTeam,
  TOURNAMENT,
  wide,
} from './columns.js';

function stateOf({ cancelled, needsReview, outcome, status }) {
  if (cancelled) return 'cancelled';
  if (needsReview) return 'needsReview';
  return outcome === 'forfeit' ? 'forfeit' : status;
}

/** A forfeit and a bare win have a winner and no score. */
const hasScore = (game) =>
  game.status !== 'scheduled' && !game.cancelled && (game.outcome ?? 'played') === 'played';

const sideOf = (side) =>
  text(`team${side}Name`, {
    value: (game) => game[`team${side}`]?.name ?? game[`source${side}`],
    link: (game) => toTeam({ teamId: game[`team${side}Id`] }),
  });

const toItsPage = ({ id }) => toGame({ gameId: id });
const scoreOf = (side) =>
  count(`score${side}`, { value: (game) => (hasScore(game) ? game[`score${side}`] : null), link: toItsPage });

// These read game cards, as every list of games gives them.
export const GAME_DATE = column('date', 'date', {
  value: (game) => game.day ?? game.startDate,
  link: toItsPage,
});
export const SIDES_AND_SCORE = [sideOf('A'), scoreOf('A'), scoreOf('B'), sideOf('B')];
export const GAME_STATE = column('status', 'term', { terms: 'enums.gameStatus', value: stateOf });

export const SCHEDULE_COLUMNS = [
  GAME_DATE,
  ...wide(text('time', { optional: true }), text('field', { optional: true })),
  ...SIDES_AND_SCORE,
  ...wide(GAME_STATE),
];

/** For the rows of a pool's standings. */
export const STANDINGS_COLUMNS = [
  RANK,
  TEAM,
  count('played', labelled('games')),
  count('wins'),
  ...wide(count('draws')),
  count('losses'),
  ...wide(count('pointsFor'), count('pointsAgainst')),
  DIFFERENTIAL,
];

/** Several pools' standings. A page shows them one by one, and a file says which pool each line is from. */
export const POOL_TABLES = {
  field: 'pools',
  columns: [
    ...[TOURNAMENT, DIVISION_NAME, text('poolName')].map((each) => ({ ...each, only: 'file' })),
    ...STANDINGS_COLUMNS,
  ],
  lines: (pools) =>
    pools.flatMap(({ rows, name, ...pool }) => rows.map((row) => ({ ...pool, ...row, poolName: name }))),
};
