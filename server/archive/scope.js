import { setImmediate as letOthersRun } from 'node:timers/promises';
import { inChunks } from '../storage/queries.js';

const PAGE = 500;
const TEAMS_PER_QUERY = 20;

/** The ids of an organization's teams or players, read a page at a time along their index. */
export async function ownedIds(db, table, column, organizationId) {
  const ids = [];
  let last = { sortName: '', id: '' };
  while (last) {
    const { sortName, id } = last;
    const rows = await db
      .selectFrom(table)
      .select(['sortName', 'id'])
      .where(column, '=', organizationId)
      .where((row) => row(row.refTuple('sortName', 'id'), '>', row.tuple(sortName, id)))
      .orderBy('sortName')
      .orderBy('id')
      .limit(PAGE)
      .execute();
    ids.push(...rows.map((row) => row.id));
    last = rows[PAGE - 1];
    await letOthersRun();
  }
  return ids;
}

/** The tournaments filed under an organization, and the others in which its teams played. */
export async function tournamentIdsOf(db, organizationId, teamIds) {
  const entered = db.selectFrom('entries').select('tournamentId as id').distinct().where('confirmed', '=', 1);
  const familyOf = (ids) =>
    db
      .selectFrom('teams as own')
      .innerJoin('teams as kin', 'kin.canonicalId', 'own.canonicalId')
      .select('kin.id')
      .where('own.id', 'in', ids);
  const queries = [
    db.selectFrom('tournaments').select('id').where('organizationId', '=', organizationId),
    entered.where('clubId', '=', organizationId),
    ...[...inChunks(teamIds, TEAMS_PER_QUERY)].map((ids) => entered.where('teamId', 'in', familyOf(ids))),
  ];
  const ids = new Set();
  for (const query of queries) {
    for (const { id } of await query.execute()) ids.add(id);
    await letOthersRun();
  }
  return [...ids].sort();
}
