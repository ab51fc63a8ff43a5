import { digest } from '../accounts/secrets.js';
import { prepared } from '../storage/queries.js';
import { nameKey } from '@ultimate-tracker/rules/names';

/** What is kept of a name that a profile no longer shows: enough to recognize it, and nothing to read. */
export const nameMark = (name) => digest(`name ${nameKey(name)}`);
export const emailMark = (email) => digest(`email ${email}`);

/** Call it with a row of `players` before its name or email is changed, hidden or erased. */
export const rememberNames = (tx, { id, fullName, email }) =>
  tx
    .insertInto('former_names')
    .values(
      [nameMark(fullName), ...(email ? [emailMark(email)] : [])].map((mark) => ({ playerId: id, mark })),
    )
    .onConflict((clash) => clash.doNothing())
    .execute();

/** Every mark as `{mark, playerId}`, where `playerId` is the surviving profile. Narrow it with `where`. */
export const selectFormerNames = (db) =>
  db
    .selectFrom('former_names')
    .innerJoin('players as bearer', 'bearer.id', 'former_names.playerId')
    .select(['mark', 'bearer.canonicalId as playerId']);

const findBearers = prepared((db, $) => selectFormerNames(db).where('mark', '=', $.mark));

/** The ids of the surviving profiles that once had this `nameMark` or `emailMark`. */
export const formerBearersOf = async (db, mark) =>
  (await findBearers(db, { mark })).map(({ playerId }) => playerId);
