import { sql } from 'kysely';
import { notFound } from '../../http/errors.js';
import { pageWindow, toPage } from '../../http/paging.js';
import { prepared, preparedVariants } from '../../storage/queries.js';
import { REQUEST_KINDS } from './kinds.js';

/** A subquery: `{kind, position, id}` for each request in one of a user's boxes. */
const contentsOf = (db, userId, box) =>
  Object.entries(REQUEST_KINDS)
    .filter(([, { boxes }]) => boxes[box])
    .map(([kind, { boxes }], position) =>
      boxes[box](db, userId).select([sql.lit(kind).as('kind'), sql.lit(position).as('position')]),
    )
    .reduce((all, query) => all.unionAll(query))
    .as('contents');

const findPage = preparedVariants((db, $, box) =>
  db
    .selectFrom(contentsOf(db, $.userId, box))
    .select(['kind', 'id'])
    .orderBy('position')
    .orderBy('id', 'desc')
    .limit($.limit)
    .offset($.offset),
);

export async function inboxOf(db, actor, { box, ...page }) {
  const found = await findPage(box)(db, { userId: actor.userId, ...pageWindow(page) });
  const { rows, nextOffset } = toPage('rows', found, page);
  const requests = [];
  for (const { kind, id } of rows) {
    requests.push({ kind, id, ...(await REQUEST_KINDS[kind].describe(db, actor, id)) });
  }
  return { requests, nextOffset };
}

/** `{kind, count, latestId}` for each kind of request that waits for the user. */
export const countWaiting = prepared((db, $) =>
  db
    .selectFrom(contentsOf(db, $.userId, 'waiting'))
    .select((row) => ['kind', row.fn.countAll().as('count'), row.fn.max('id').as('latestId')])
    .groupBy(['position', 'kind'])
    .orderBy('position'),
);

const findOne = preparedVariants((db, $, [kind, box]) =>
  db.selectFrom(REQUEST_KINDS[kind].boxes[box](db, $.userId).as('box')).select('id').where('id', '=', $.id),
);

/** Whoever was asked accepts or declines. Whoever asked can only decline, which withdraws it. */
export async function answerRequest(tx, actor, { kind, id, accept }) {
  const requests = REQUEST_KINDS[kind];
  for (const box of Object.keys(requests.boxes)) {
    if (accept && box === 'sent') continue;
    if ((await findOne([kind, box])(tx, { userId: actor.userId, id })).length === 0) continue;
    await requests[accept ? 'accept' : 'decline'](tx, actor, id);
    return { accepted: accept };
  }
  throw notFound('request in your inbox');
}
