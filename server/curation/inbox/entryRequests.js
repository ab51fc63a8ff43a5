import { sql } from 'kysely';
import { managesTeam } from '../../access/managers.js';
import { mustFind, mustFindSurvivor } from '../../access/rights.js';
import { shownNameOf } from '../../accounts/people.js';
import { recordChange } from '../../audit/record.js';
import { updateRow } from '../../storage/queries.js';
import { isPublished } from '../../storage/sql.js';
import { organizerIdsOf } from '../../tournaments/organizers.js';
import { touchEntriesAndTournaments } from '../../tournaments/touches.js';

const unconfirmed = (declined) => (db, userId) =>
  db
    .selectFrom('entries')
    .innerJoin('teams as listed', 'listed.id', 'entries.teamId')
    .innerJoin('teams', 'teams.id', 'listed.canonicalId')
    .innerJoin('tournaments', 'tournaments.id', 'entries.tournamentId')
    .select('entries.id')
    .where(sql`confirmed = 0`)
    .where('declined', '=', declined)
    .where(isPublished)
    .where(managesTeam(db, userId));

async function hostOf(db, { id, organizationId }) {
  if (organizationId) return (await mustFind(db, 'organizations', organizationId)).name;
  const [organizerId] = await organizerIdsOf(db, id);
  return organizerId ? shownNameOf(db, organizerId) : null;
}

async function recordOf(db, { divisionId, teamId }) {
  const games = await db
    .selectFrom('games')
    .select('winnerId')
    .where('divisionId', '=', divisionId)
    .where((row) => row.or({ teamAId: teamId, teamBId: teamId }))
    .where('outcome', 'is not', null)
    .execute();
  return { games: games.length, wins: games.filter(({ winnerId }) => winnerId === teamId).length };
}

async function describe(db, actor, id) {
  const entry = await mustFind(db, 'entries', id);
  const team = await mustFindSurvivor(db, 'teams', entry.teamId);
  const tournament = await mustFind(db, 'tournaments', entry.tournamentId);
  return {
    asker: await hostOf(db, tournament),
    subject: { id: team.id, name: team.name },
    tournament: { id: tournament.id, name: tournament.name, startDate: tournament.startDate },
    entry: { name: entry.name, place: entry.place ?? entry.proposedPlace, ...(await recordOf(db, entry)) },
  };
}

const answerWith = (verb, flags) => async (tx, actor, id) => {
  const entry = await updateRow(tx, 'entries', id, flags);
  const team = await mustFindSurvivor(tx, 'teams', entry.teamId);
  if (entry.confirmed && !team.gender) {
    await updateRow(tx, 'teams', team.id, {
      gender: (await mustFind(tx, 'divisions', entry.divisionId)).type,
    });
  }
  touchEntriesAndTournaments(tx, [entry]);
  await recordChange(tx, actor, {
    action: `entry.${verb}`,
    subjectId: id,
    organizationId: team.organizationId ?? team.clubId,
    details: { name: entry.name, tournamentId: entry.tournamentId },
  });
};

/** An outsider's entries of a user's teams. A declined one can still be confirmed later. */
export const ENTRY_REQUESTS = {
  boxes: { waiting: unconfirmed(0), declined: unconfirmed(1) },
  describe,
  accept: answerWith('confirm', { confirmed: 1, declined: 0 }),
  decline: answerWith('decline', { declined: 1 }),
};
