import { newId } from '../storage/ids.js';
import { touch } from '../storage/touched.js';

/**
 * Notes who changed what. `action` is `<subject type>.<verb>`, such as `team.update`.
 * With a `tournament`, its followers are also told. `details` must hold no person's name or email.
 */
export async function recordChange(
  tx,
  actor,
  { action, subjectId, tournament, organizationId, details = {} },
) {
  await tx
    .insertInto('audit')
    .values({
      id: newId(),
      at: actor.now,
      userId: actor.userId,
      organizationId: organizationId ?? tournament?.organizationId ?? null,
      tournamentId: tournament?.id ?? null,
      action,
      subjectType: action.split('.')[0],
      subjectId,
      details: JSON.stringify(details),
    })
    .execute();
  if (tournament) touch(tx, 'tournament', tournament.id);
}

/** `{field: {from, to}}` for each field that differs between two versions of a row. */
export const differences = (before, after) =>
  Object.fromEntries(
    Object.entries(after)
      .filter(([field, value]) => value !== before[field] && field !== 'sortName')
      .map(([field, value]) => [field, { from: before[field], to: value }]),
  );
