import { sql } from 'kysely';

export const ERASED_NAME = 'Anonymous';

// An erased profile sorts last, under its own id, so it never looks like a namesake of another.
const MARK = '~';

/** What a profile's row becomes when its player deletes their account. */
export const erasedColumns = (id) => ({
  name: ERASED_NAME,
  fullName: ERASED_NAME,
  sortName: MARK + id,
  hidden: 1,
  email: null,
  userId: null,
  registrarId: null,
});

export const isErased = ({ id, sortName }) => sortName === MARK + id;

/** A condition on `players`. */
export const isNotErased = sql`players."sortName" != ${sql.lit(MARK)} || players.id`;
