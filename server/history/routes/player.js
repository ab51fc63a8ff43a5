import { pageOf } from '../reads/paging.js';
import { awardsOf, careerOf, playerPage, playerTournaments, seasonsIn, teamsIn } from '../reads/player.js';
import { assistPartners, playerGames } from '../reads/playerGames.js';
import { openPlayer } from '../reads/subjects.js';
import { anyId, gameFilters } from './filters.js';
import { describedTables, pageRoute } from './tableRoute.js';
import { PLAYER_TABLES as TABLES } from '@ultimate-tracker/rules/tables/player';

const paged =
  (list) =>
  async (db, { id }, page) =>
    pageOf('rows', await list(db, id), page);

export default async function playerRoutes(app) {
  pageRoute(app, '/players/:id', 'A player’s career', openPlayer, playerPage);
  const table = describedTables(app, openPlayer);

  table(TABLES.seasons, 'A player’s figures by season', {
    read: paged(async (db, id) => seasonsIn(await careerOf(db, id))),
  });
  table(TABLES.teams, 'A player’s figures for each team', {
    read: paged(async (db, id) => teamsIn(db, await careerOf(db, id))),
  });
  table(TABLES.awards, 'A player’s awards', { read: paged(awardsOf) });
  table(TABLES.tournaments, 'A player’s figures by tournament', {
    filters: { tournamentId: anyId },
    read: playerTournaments,
  });
  table(TABLES.games, 'A player’s figures by game', {
    filters: { tournamentId: anyId, gameId: anyId, ...gameFilters },
    read: playerGames,
  });
  table(TABLES.partners, 'A player’s assist partners', { read: assistPartners });
}
