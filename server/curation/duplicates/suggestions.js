import { administeredOrganization } from '../../access/rights.js';
import { pageWindow, toPage } from '../../http/paging.js';
import { prepared, preparedRow } from '../../storage/queries.js';
import { comparePair, IDENTITIES } from '../identities.js';
import { namesakesOf } from './candidates.js';
import { loadRecords } from './facts.js';
import { judgePairs } from './judge.js';
import { catchUp, reweigh } from './refresh.js';

const inList = (db, $) =>
  db
    .selectFrom('duplicate_pairs')
    .where((row) => row.and({ organizationId: $.organizationId, kind: $.kind }));

const findRanked = prepared((db, $) =>
  ['sure', 'score', 'firstId', 'secondId']
    .reduce((query, column) => query.orderBy(column, 'desc'), inList(db, $))
    .select(['firstId', 'secondId', 'sure'])
    .limit($.limit)
    .offset($.offset),
);

const countSure = preparedRow((db, $) =>
  inList(db, $)
    .select((row) => row.fn.countAll().as('count'))
    .where('sure', '=', 1),
);

export const rankedPairs = async (db, list, window) => findRanked(db, { ...list, ...window });
export const idsOf = ({ firstId, secondId }) => [firstId, secondId];
export const sureIn = async (db, list) => (await countSure(db, list)).count;

async function pairView(db, actor, kind, { a, b, evidence, sure }) {
  const { sides } = await comparePair(db, kind, [a, b]);
  const rights = await Promise.all([a, b].map((record) => IDENTITIES[kind].canEdit(db, actor, record)));
  return { kind, a: sides[0], b: sides[1], evidence, sure, canMerge: rights.every(Boolean) };
}

/** Records that may be one, the best supported first. While `checking`, more may come on the next call. */
export async function suggestDuplicates(store, actor, organizationId, { kind, ...page }) {
  const { db } = store;
  await administeredOrganization(db, actor, organizationId);
  const list = { organizationId, kind };
  const checking = !(await catchUp(store, list));
  const { rows, nextOffset } = toPage('rows', await rankedPairs(db, list, pageWindow(page)), page);
  const judged = await judgePairs(db, list, rows.map(idsOf));
  const pairs = await Promise.all(judged.map((pair) => pairView(db, actor, kind, pair)));
  return { pairs, nextOffset, sureCount: await sureIn(db, list), checking };
}

export async function dismissDuplicate(tx, actor, organizationId, { kind, ids }) {
  await administeredOrganization(tx, actor, organizationId);
  const [firstId, secondId] = ids.toSorted();
  await tx
    .insertInto('dismissed_duplicates')
    .values({ organizationId, firstId, secondId })
    .onConflict((clash) => clash.doNothing())
    .execute();
  // The name is now known to be two people's, which makes its other pairs less sure.
  const list = { organizationId, kind };
  const records = [...(await loadRecords(tx, kind, ids)).values()];
  const namesakes = await namesakesOf(
    tx,
    list,
    records.map(({ sortName }) => sortName),
  );
  await reweigh(tx, list, [...records.map(({ id }) => id), ...namesakes.flat()]);
  return { dismissed: true };
}
