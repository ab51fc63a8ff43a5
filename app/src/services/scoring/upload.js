import { isRefusal } from '../live/retrier.js';

export const isSignInNeeded = (failure) => failure?.status === 401 && isRefusal(failure);

const isReceipt = (body) => Array.isArray(body?.accepted) && Array.isArray(body?.rejected);

async function receiptFor(batch, send) {
  try {
    return await send(batch);
  } catch (failure) {
    if (isReceipt(failure.body)) return failure.body;
    if (!isRefusal(failure) || isSignInNeeded(failure)) throw failure;
    return { accepted: [], rejected: batch.map(({ id }) => ({ id, code: failure.body.error.code })) };
  }
}

/**
 * Sends a batch and sorts it by the server's answer into `accepted` events and `refused` queue entries.
 * An event that the answer does not name is in neither. Throws when the upload should be tried again.
 */
export async function uploadBatch(batch, send) {
  const receipt = await receiptFor(batch, send);
  if (!isReceipt(receipt)) throw new Error('The reply to an upload is not a receipt');

  const acceptedIds = new Set(receipt.accepted);
  const refusals = new Map(receipt.rejected.map(({ id, code, kept }) => [id, { code, kept: Boolean(kept) }]));
  const accepted = batch.filter((event) => acceptedIds.has(event.id));
  const refused = batch
    .filter((event) => refusals.has(event.id))
    .map((event) => ({ event, refusal: refusals.get(event.id) }));
  if (accepted.length + refused.length === 0) throw new Error('The receipt names none of the events sent');
  return { accepted, refused, total: receipt.total };
}
