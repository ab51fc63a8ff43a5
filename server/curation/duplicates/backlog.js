import { sql } from 'kysely';
import { prepared } from '../../storage/queries.js';
import { listIn } from '../../storage/sql.js';
import { touched } from '../../storage/touched.js';

const addToBacklog = prepared((db, $) => {
  const ofEntries = (column) =>
    db
      .selectFrom('entries')
      .innerJoin('tournaments', 'tournaments.id', 'entries.tournamentId')
      .innerJoin('teams', 'teams.id', 'entries.teamId')
      .select([`${column} as organizationId`, 'teams.canonicalId as teamId'])
      .where('entries.id', 'in', listIn(db, $.entryIds));
  const ofTeams = (column) =>
    db
      .selectFrom('teams')
      .select([`${column} as organizationId`, 'canonicalId as teamId'])
      .where('id', 'in', listIn(db, $.teamIds));
  const changed = [
    ...['tournaments.organizationId', 'entries.clubId'].map(ofEntries),
    ...['organizationId', 'clubId'].map(ofTeams),
  ].reduce((all, query) => all.union(query));
  const columns = ['organizationId', 'kind', 'teamId'];
  return db
    .insertInto('duplicate_backlog')
    .columns(columns)
    .expression(
      db
        .selectFrom([changed.as('changed'), sql`(select 'player' as kind union select 'team')`.as('kinds')])
        .select(columns)
        .where('organizationId', 'is not', null),
    )
    .onConflict((clash) => clash.doNothing());
});

/** A deriver. It only notes which teams to look at again, so that comparing names never slows a game or an import. */
export async function noteForDuplicates(tx) {
  const [entryIds, teamIds] = ['entry', 'team'].map((kind) => [...touched(tx, kind).keys()]);
  if (entryIds.length + teamIds.length === 0) return;
  await addToBacklog(tx, { entryIds: JSON.stringify(entryIds), teamIds: JSON.stringify(teamIds) });
}

export const findBacklog = prepared((db, $) =>
  db
    .selectFrom('duplicate_backlog')
    .select('teamId')
    .where((row) => row.and({ organizationId: $.organizationId, kind: $.kind }))
    .orderBy('teamId')
    .limit($.limit),
);

export const clearBacklog = (tx, { organizationId, kind }, teamIds) =>
  tx
    .deleteFrom('duplicate_backlog')
    .where((row) => row.and({ organizationId, kind }))
    .where('teamId', 'in', teamIds)
    .execute();
