import { MAX_ROSTER } from '@ultimate-tracker/rules/records';
import { canSee, mustFind } from './access.js';
import { rosterOf } from './rosters.js';

const MAX_CLUB_PLAYERS = 5 * MAX_ROSTER;

async function lastRosterOf(db, actor, team, tournamentId) {
  const earlier = await db
    .selectFrom('teams')
    .innerJoin('roster_entries', 'roster_entries.teamId', 'teams.id')
    .innerJoin('tournaments', 'tournaments.id', 'tournamentId')
    .select([
      'tournaments.id',
      'tournaments.name',
      'tournaments.organizationId',
      'status',
      'startDate',
      'teamId',
    ])
    .distinct()
    .where('canonicalId', '=', team.canonicalId)
    .where('tournamentId', '!=', tournamentId)
    .orderBy('startDate', 'desc')
    .execute();
  for (const tournament of earlier) {
    if (!(await canSee(db, actor, tournament))) continue;
    const roster = await rosterOf(db, tournament.id, tournament.teamId);
    const players = roster.map((player) => ({ ...player, playerId: player.canonicalId }));
    return { tournamentName: tournament.name, players };
  }
  return null;
}

const clubPlayersOf = (db, clubId) =>
  db
    .selectFrom('entries')
    .innerJoin('tournaments', 'tournaments.id', 'entries.tournamentId')
    .innerJoin('roster_entries', (join) =>
      join
        .onRef('roster_entries.tournamentId', '=', 'entries.tournamentId')
        .onRef('roster_entries.teamId', '=', 'entries.teamId'),
    )
    .innerJoin('players as listed', 'listed.id', 'playerId')
    .innerJoin('players', 'players.id', 'listed.canonicalId')
    .select(['players.id as playerId', 'players.name', 'players.gender'])
    .where('entries.clubId', '=', clubId)
    .where('status', '!=', 'draft')
    .where('disowned', '=', 0)
    .groupBy('players.id')
    .orderBy((row) => row.fn.max('startDate'), 'desc')
    .orderBy('players.sortName')
    .limit(MAX_CLUB_PLAYERS)
    .execute();

/** Who an organizer is likely to list: the team's latest roster, and its club's players, most recent first. */
export async function rosterSuggestions(db, actor, { tournamentId, teamId }) {
  const team = await mustFind(db, 'teams', teamId);
  return {
    lastRoster: await lastRosterOf(db, actor, team, tournamentId),
    clubPlayers: team.clubId ? await clubPlayersOf(db, team.clubId) : [],
  };
}
