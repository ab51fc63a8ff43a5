import { ERASED_NAME } from '../access/erased.js';
import { rewriteEvents } from '../curation/rewriteEvents.js';
import { updateRow } from '../storage/queries.js';
import { nameMark } from '../tournaments/formerNames.js';
import { withoutPerson } from './scrub.js';
import { correctionReason } from '@ultimate-tracker/rules/eventInputs';
import { spiritSheetSchema } from '@ultimate-tracker/rules/spiritInput';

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

/** A scorekeeper may type the name of someone who is not on the roster. */
const withoutTypedName = (event, marks) =>
  event.name && marks.has(nameMark(event.name)) ? { ...event, name: ERASED_NAME } : event;

async function eraseFromRefused(tx, gameIds, marks) {
  const rows = await tx
    .selectFrom('refused_events')
    .select(['gameId', 'id', 'body'])
    .where('gameId', 'in', gameIds)
    .where('body', 'like', '%"name":%')
    .execute();
  for (const { body, ...key } of rows) {
    await tx
      .updateTable('refused_events')
      .set({ body: JSON.stringify(withoutTypedName(JSON.parse(body), marks)) })
      .where((row) => row.and(key))
      .execute();
  }
}

/** Takes a person out of what others wrote about these games. `gameIds` is a subquery. */
export async function eraseMentions(tx, gameIds, { marks, playerIds }) {
  await eraseFromComments(tx, gameIds, marks);
  await rewriteEvents(tx, gameIds, '"name":', (event) => withoutTypedName(event, marks));
  await eraseFromRefused(tx, gameIds, marks);
  await rewriteEvents(tx, gameIds, '"reason":', (event) => {
    if (!event.reason) return event;
    const isAboutThem = playerIds.some((id) => JSON.stringify(event).includes(`"${id}"`));
    return { ...event, reason: withoutPerson(event.reason, marks, { limit: REASON_LIMIT, isAboutThem }) };
  });
}
