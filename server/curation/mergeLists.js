import { administeredOrganization, mustFindSurvivor } from '../access/rights.js';
import { forbidden } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { IDENTITIES } from './identities.js';
import { mergeView } from './merges.js';

async function mergesOfSubject(db, actor, subjectId) {
  const isTeam = await db.selectFrom('teams').select('id').where('id', '=', subjectId).executeTakeFirst();
  const { table, canEdit } = IDENTITIES[isTeam ? 'team' : 'player'];
  const survivor = await mustFindSurvivor(db, table, subjectId);
  if (!(await canEdit(db, actor, survivor)))
    throw forbidden('Only whoever looks after this record sees its merges.');
  return (row) =>
    row('keptId', 'in', db.selectFrom(table).select('id').where('canonicalId', '=', survivor.id));
}

/** The merges of one team or player, or else of an organization, latest first. */
export async function listMerges(db, actor, { subjectId, organizationId, ...page }) {
  if (!subjectId) await administeredOrganization(db, actor, organizationId);
  const matches = subjectId
    ? await mergesOfSubject(db, actor, subjectId)
    : (row) => row.and({ organizationId });
  const query = db
    .selectFrom('merges')
    .selectAll()
    .where(matches)
    .orderBy('at', 'desc')
    .orderBy('id', 'desc');
  const { rows, nextOffset } = await fetchPage('rows', query, page);
  return { merges: await Promise.all(rows.map((row) => mergeView(db, row))), nextOffset };
}
