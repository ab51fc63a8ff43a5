import { z } from 'zod';
import { organizedGame, organizedTournament } from '../access/rights.js';
import { fetchPage, pageQuery } from '../http/paging.js';
import { recordRoutes } from '../http/recordRoutes.js';
import { described } from '../http/route.js';
import { createDivision, deleteDivision, updateDivision } from './divisions.js';
import { createEntry, deleteEntry, updateEntry } from './entries.js';
import { createGame, deleteGame, updateGame } from './games.js';
import { createPlayer, deletePlayer, playerForOwner, playerWithEmail, updatePlayer } from './players.js';
import { createPool, deletePool, updatePool } from './pools.js';
import { addToRoster, createRosterEntry, deleteRosterEntry, updateRosterEntry } from './rosters.js';
import { rosterSuggestions } from './rosterSuggestions.js';
import { scorekeepersOf } from './scorekeepers.js';
import { createTeam, deleteTeam, teamsKnownTo, updateTeam } from './teams.js';
import { createTournament, deleteTournament, updateTournament } from './tournaments.js';
import { email, id } from '@ultimate-tracker/rules/fields';
import * as records from '@ultimate-tracker/rules/records';

const RECORDS = [
  [
    'tournaments',
    'a tournament',
    [records.tournamentInput, records.tournamentChange],
    [createTournament, updateTournament, deleteTournament],
  ],
  [
    'divisions',
    'a division',
    [records.divisionInput, records.divisionChange],
    [createDivision, updateDivision, deleteDivision],
  ],
  ['teams', 'a team', [records.teamInput, records.teamChange], [createTeam, updateTeam, deleteTeam]],
  [
    'entries',
    'a team’s entry',
    [records.entryInput, records.entryChange],
    [createEntry, updateEntry, deleteEntry],
  ],
  [
    'players',
    'a player',
    [records.playerInput, records.playerChange],
    [createPlayer, updatePlayer, deletePlayer],
  ],
  [
    'roster-entries',
    'a roster entry',
    [records.rosterEntryInput, records.rosterEntryChange],
    [createRosterEntry, updateRosterEntry, deleteRosterEntry],
  ],
  ['pools', 'a pool', [records.poolInput, records.poolChange], [createPool, updatePool, deletePool]],
  ['games', 'a game', [records.gameInput, records.gameChange], [createGame, updateGame, deleteGame]],
];

export default async function adminRoutes(app) {
  for (const record of RECORDS) recordRoutes(app, ...record);

  app.post(
    '/admin/rosters',
    described('Add many players, known or new, to a roster', { body: records.rosterInput }),
    async ({ actor, body }) => ({ entries: await app.write((tx) => addToRoster(tx, actor, body)) }),
  );

  app.get(
    '/admin/rosters/suggestions',
    described('Last time’s roster and the club’s players', {
      querystring: z.object({ tournamentId: id, teamId: id }),
    }),
    async ({ actor, query }) => {
      await organizedTournament(app.db, actor, query.tournamentId);
      return rosterSuggestions(app.db, actor, query);
    },
  );

  app.get(
    '/admin/teams',
    described('Teams that I own or have entered', { querystring: pageQuery }),
    ({ actor, query }) => fetchPage('teams', teamsKnownTo(app.db, actor.userId), query),
  );

  app.get(
    '/admin/players',
    described('The player with exactly this email', { querystring: z.object({ email }) }),
    async ({ query }) => ({ player: await playerWithEmail(app.db, query.email) }),
  );

  app.get('/admin/players/:id', described('A player’s private details'), ({ actor, params }) =>
    playerForOwner(app.db, actor, params.id),
  );

  app.get('/admin/games/:id/scorekeepers', described('A game’s scorekeepers'), async ({ actor, params }) => {
    await organizedGame(app.db, actor, params.id);
    return { scorekeepers: await scorekeepersOf(app.db, params.id) };
  });
}
