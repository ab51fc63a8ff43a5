import { mustFind } from '../access/rights.js';
import { recordChange } from '../audit/record.js';
import { notFound } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { updateRow } from '../storage/queries.js';
import { isPublished, sharing } from '../storage/sql.js';
import { touchEntries } from '../tournaments/touches.js';

/** The published rosters that list a user's profile, or any that was merged into it. */
const listingsOf = (db, userId) =>
  db
    .selectFrom('players as own')
    .innerJoin('players as listed', 'listed.canonicalId', 'own.canonicalId')
    .innerJoin('roster_entries as listing', 'listing.playerId', 'listed.id')
    .innerJoin('tournaments', 'tournaments.id', 'listing.tournamentId')
    .where('own.userId', '=', userId)
    .where(isPublished);

export async function careerEntriesOf(db, userId, page) {
  const query = listingsOf(db, userId)
    .innerJoin('entries', sharing('entries', 'listing', 'tournamentId', 'teamId'))
    .select(['listing.id as rosterEntryId', 'listing.tournamentId', 'listing.teamId', 'disowned'])
    .select(['tournaments.name as tournamentName', 'startDate', db.fn.min('entries.name').as('teamName')])
    .groupBy(['listing.id', 'tournaments.id'])
    .orderBy('startDate', 'desc')
    .orderBy('listing.id');
  const { entries, nextOffset } = await fetchPage('entries', query, page);
  return { entries: entries.map((entry) => ({ ...entry, disowned: Boolean(entry.disowned) })), nextOffset };
}

/** Takes a wrong entry off the user's own career, or puts it back. The scoresheets stay as they are. */
export async function setDisowned(tx, actor, rosterEntryId, { disowned }) {
  const listing = await listingsOf(tx, actor.userId)
    .select(['listing.tournamentId', 'listing.teamId', 'own.id as playerId'])
    .where('listing.id', '=', rosterEntryId)
    .executeTakeFirst();
  if (!listing) throw notFound('entry in your career');
  const { playerId, ...ofTeam } = listing;
  await updateRow(tx, 'roster_entries', rosterEntryId, { disowned: Number(disowned) });
  await touchEntries(tx, ofTeam);
  const tournament = await mustFind(tx, 'tournaments', ofTeam.tournamentId);
  await recordChange(tx, actor, {
    action: disowned ? 'player.disown' : 'player.reclaim',
    subjectId: playerId,
    tournament,
  });
  return { rosterEntryId, disowned };
}
