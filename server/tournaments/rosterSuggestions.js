import { mustFindSurvivor, organizedBy, teamIdsBehind } from '../access/rights.js';
import { sharing } from '../storage/sql.js';
import { rosterOf } from './rosters.js';
import { MAX_ROSTER } from '@ultimate-tracker/rules/records';

const CLUB_ROSTERS_REMEMBERED = 40;

/** Entries that have a roster and that the actor may see, latest first. */
const rosteredEntries = (db, { userId }) =>
  db
    .selectFrom('entries')
    .innerJoin('tournaments', 'tournaments.id', 'entries.tournamentId')
    .select(['entries.tournamentId', 'entries.teamId', 'tournaments.name as tournamentName', 'startDate'])
    .where((row) => row('status', '!=', 'draft').or('tournaments.id', 'in', organizedBy(db, userId)))
    .where((row) => row('confirmed', '=', 1).or('tournaments.id', 'in', organizedBy(db, userId)))
    .where((row) =>
      row.exists(
        row
          .selectFrom('roster_entries')
          .select('playerId')
          .whereRef('roster_entries.tournamentId', '=', 'entries.tournamentId')
          .whereRef('roster_entries.teamId', '=', 'entries.teamId'),
      ),
    )
    .orderBy('startDate', 'desc');

async function lastRosterOf(db, actor, team, tournamentId) {
  const last = await rosteredEntries(db, actor)
    .where('entries.teamId', 'in', teamIdsBehind(db, team.id))
    .where('entries.tournamentId', '!=', tournamentId)
    .limit(1)
    .executeTakeFirst();
  if (!last) return null;
  const roster = await rosterOf(db, last.tournamentId, last.teamId);
  const players = roster.map((player) => ({ ...player, playerId: player.canonicalId }));
  return { tournamentName: last.tournamentName, players };
}

const clubPlayersOf = (db, actor, clubId) =>
  db
    .selectFrom(
      rosteredEntries(db, actor)
        .where('entries.clubId', '=', clubId)
        .limit(CLUB_ROSTERS_REMEMBERED)
        .as('recent'),
    )
    .innerJoin('roster_entries', sharing('roster_entries', 'recent', 'tournamentId', 'teamId'))
    .innerJoin('players as listed', 'listed.id', 'playerId')
    .innerJoin('players', 'players.id', 'listed.canonicalId')
    .select(['players.id as playerId', 'players.name', 'players.gender'])
    .where('disowned', '=', 0)
    .groupBy('players.id')
    .orderBy((row) => row.fn.max('startDate'), 'desc')
    .orderBy('players.sortName')
    .limit(5 * MAX_ROSTER)
    .execute();

/** Who an organizer is likely to list: the team's latest roster, and its club's players, most recent first. */
export async function rosterSuggestions(db, actor, { tournamentId, teamId }) {
  const team = await mustFindSurvivor(db, 'teams', teamId);
  return {
    lastRoster: await lastRosterOf(db, actor, team, tournamentId),
    clubPlayers: team.clubId ? await clubPlayersOf(db, actor, team.clubId) : [],
  };
}
