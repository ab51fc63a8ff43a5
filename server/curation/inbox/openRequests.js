import { conflict } from '../../http/errors.js';
import { newId } from '../../storage/ids.js';

const MAX_OPEN_REQUESTS = 200;

export async function refuseTooManyOpen(tx, { userId }, table) {
  const open = await tx.selectFrom(table).select('id').where('userId', '=', userId).execute();
  if (open.length >= MAX_OPEN_REQUESTS) {
    throw conflict('too_many_requests_open', `At most ${MAX_OPEN_REQUESTS} requests can wait at once.`);
  }
}

/** Stores a claim or an offer. Asking again about the same record replaces the first. */
export async function openRequest(tx, actor, { kind, subjectId, organizationId = null, note = null }) {
  await refuseTooManyOpen(tx, actor, 'requests');
  const { id } = await tx
    .insertInto('requests')
    .values({ id: newId(), kind, subjectId, organizationId, note, userId: actor.userId })
    .onConflict((clash) => clash.columns(['subjectId', 'userId']).doUpdateSet({ organizationId, note }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, waiting: true };
}

/** Once a record has a new owner, nothing that was asked about it stands. */
export const closeRequestsAbout = (tx, subjectId) =>
  tx.deleteFrom('requests').where('subjectId', '=', subjectId).execute();
