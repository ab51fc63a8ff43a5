import { visibleTournament } from '../../access/rights.js';
import { notFound } from '../../http/errors.js';
import { ORGANIZATION_COLUMNS } from '../../organizations/organizations.js';
import { preparedRow } from '../../storage/queries.js';

const opener = (noun, find) => async (db, id) => {
  const subject = await find(db, { id });
  if (!subject) throw notFound(noun);
  return subject;
};

/** The surviving row behind an id, so that a link made before a merge still opens. */
const findCanonical = (table) =>
  preparedRow((db, $) =>
    db
      .selectFrom(`${table} as listed`)
      .innerJoin(table, `${table}.id`, 'listed.canonicalId')
      .selectAll(table)
      .where('listed.id', '=', $.id),
  );

export const findOrganization = preparedRow((db, $) =>
  db.selectFrom('organizations').select(ORGANIZATION_COLUMNS).where('id', '=', $.id),
);

export const openOrganization = opener('organization', findOrganization);
export const openTeam = opener('team', findCanonical('teams'));
export const openPlayer = opener('player', findCanonical('players'));
export const openTournament = (db, id, actor) => visibleTournament(db, actor, id);
