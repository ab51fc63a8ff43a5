import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import { prepared } from '../../storage/queries.js';
import { listIn, sharing } from '../../storage/sql.js';

const findPartlyTouched = prepared((db, $) => {
  const ids = listIn(db, $.ids);
  const touchedIn = (table, id) => db.selectFrom(table).select('tournamentId').where(id, 'in', ids);
  const othersIn = (table, id) =>
    db
      .selectFrom(table)
      .select(id)
      .whereRef('tournamentId', '=', 'touched.tournamentId')
      .where(id, 'not in', ids);
  return db
    .selectFrom(touchedIn('entries', 'id').union(touchedIn('team_results', 'entryId')).as('touched'))
    .select('tournamentId')
    .where((row) =>
      row.exists(othersIn('entries', 'id')).or(row.exists(othersIn('team_results', 'entryId'))),
    );
});

// Who is in each entry, by the records and by the rollups, which still hold what is about to be taken out.
const findSharing = prepared((db, $) => {
  const within = (table, id) =>
    db
      .selectFrom(table)
      .select([`${table}.tournamentId`, `${table}.${id} as entryId`])
      .where(`${table}.tournamentId`, 'in', listIn(db, $.ids));
  const [entries, results] = [within('entries', 'id'), within('team_results', 'entryId')];
  const members = entries
    .innerJoin('teams', 'teams.id', 'entries.teamId')
    .select('teams.canonicalId as memberId')
    .unionAll([
      entries
        .innerJoin('roster_entries as listing', sharing('listing', 'entries', 'tournamentId', 'teamId'))
        .innerJoin('players', 'players.id', 'listing.playerId')
        .select('players.canonicalId as memberId'),
      results.select('teamId as memberId'),
      results
        .innerJoin('player_results', 'player_results.entryId', 'team_results.entryId')
        .select('playerId as memberId'),
    ]);
  const shared = db
    .selectFrom('members')
    .select(['tournamentId', 'memberId'])
    .groupBy(['tournamentId', 'memberId'])
    .having(sql`min("entryId") != max("entryId")`);
  return db
    .with('members', () => members)
    .selectFrom(shared.as('shared'))
    .innerJoin('members', sharing('members', 'shared', 'tournamentId', 'memberId'))
    .select(['members.tournamentId', 'entryId'])
    .distinct();
});

/**
 * These entries and the few that must be worked out with them. A team or a player in two entries of a
 * tournament has been to it once, has played each game once, and has either scoresheets or imported totals.
 */
export async function withDependents(db, entryIds) {
  const tournaments = await findPartlyTouched(db, { ids: JSON.stringify(entryIds) });
  if (tournaments.length === 0) return entryIds;

  const ids = JSON.stringify(tournaments.map(({ tournamentId }) => tournamentId));
  const wanted = new Set(entryIds);
  for (const rows of Object.values(groupBy(await findSharing(db, { ids }), (row) => row.tournamentId))) {
    if (rows.some(({ entryId }) => wanted.has(entryId))) for (const { entryId } of rows) wanted.add(entryId);
  }
  return [...wanted];
}
