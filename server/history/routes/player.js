import { SCORING_STATS } from '../figures.js';
import { pageOf } from '../reads/paging.js';
import { awardsOf, careerOf, playerPage, playerTournaments, seasonsIn, teamsIn } from '../reads/player.js';
import { assistPartners, playerGames } from '../reads/playerGames.js';
import { openPlayer } from '../reads/subjects.js';
import { anyId, FIGURE_COLUMNS, FINISH_COLUMNS } from './filters.js';
import { pageRoute, tablesOf } from './tableRoute.js';

const paged =
  (list) =>
  async (db, { id }, page) =>
    pageOf('rows', await list(db, id), page);

export default async function playerRoutes(app) {
  pageRoute(app, '/players/:id', 'A player’s career', openPlayer, playerPage);
  const table = tablesOf(app, '/players/:id', openPlayer);

  table('/seasons', 'A player’s figures by season', {
    read: paged(async (db, id) => seasonsIn(await careerOf(db, id))),
    columns: ['season', 'tournaments', ...FIGURE_COLUMNS],
  });
  table('/teams', 'A player’s figures for each team', {
    read: paged(async (db, id) => teamsIn(db, await careerOf(db, id))),
    columns: ['name', 'firstYear', 'lastYear', 'tournaments', ...FIGURE_COLUMNS],
  });
  table('/awards', 'A player’s awards', {
    read: paged(awardsOf),
    columns: ['year', 'tournamentName', 'title', 'medal'],
  });
  table('/tournaments', 'A player’s figures by tournament', {
    filters: { tournamentId: anyId },
    read: playerTournaments,
    columns: [...FINISH_COLUMNS, ...FIGURE_COLUMNS],
  });
  table('/games', 'A player’s figures by game', {
    filters: { tournamentId: anyId, gameId: anyId },
    read: playerGames,
    columns: [
      'date',
      'tournamentName',
      'name',
      'opponentName',
      'pointsFor',
      'pointsAgainst',
      ...SCORING_STATS,
    ],
  });
  table('/partners', 'A player’s assist partners', {
    read: assistPartners,
    columns: ['name', 'assistsTo', 'assistsFrom', 'total'],
  });
}
