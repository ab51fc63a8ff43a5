import { rewriteEvents } from '../curation/rewriteEvents.js';
import { updateRow } from '../storage/queries.js';
import { withoutPerson } from './scrub.js';
import { correctionReason } from '@ultimate-tracker/rules/eventInputs';
import { spiritSheetSchema } from '@ultimate-tracker/rules/spirit';

const REASON_LIMIT = correctionReason.maxLength;
const COMMENT_LIMIT = spiritSheetSchema.shape.comment.unwrap().unwrap().maxLength;

async function eraseFromComments(tx, gameIds, marks) {
  const sheets = await tx
    .selectFrom('spirit_scores')
    .select(['id', 'comment'])
    .where('gameId', 'in', gameIds)
    .where('comment', '!=', '')
    .execute();
  for (const sheet of sheets) {
    const comment = withoutPerson(sheet.comment, marks, { limit: COMMENT_LIMIT });
    if (comment !== sheet.comment) await updateRow(tx, 'spirit_scores', sheet.id, { comment });
  }
}

/** Takes a person out of what others wrote about these games. `gameIds` is a subquery. */
export async function eraseMentions(tx, gameIds, { marks, playerIds }) {
  await eraseFromComments(tx, gameIds, marks);
  await rewriteEvents(tx, gameIds, '"reason":', (event) => {
    if (!event.reason) return event;
    const isAboutThem = playerIds.some((id) => JSON.stringify(event).includes(`"${id}"`));
    return { ...event, reason: withoutPerson(event.reason, marks, { limit: REASON_LIMIT, isAboutThem }) };
  });
}
