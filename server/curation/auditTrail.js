import { isPlainObject } from 'es-toolkit';
import { readPage, windowed } from '../history/reads/paging.js';
import { preparedVariants } from '../storage/queries.js';
import { namesById } from './auditNames.js';

const ID_FIELD = /Id(s?)$/;

const findChanges = preparedVariants((db, $, owner) =>
  db
    .selectFrom('audit')
    .select(['id', 'at', 'action', 'subjectType', 'subjectId', 'details', 'userId', 'tournamentId'])
    .where(owner, '=', $.id)
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .$call(windowed($)),
);

const idFieldsOf = (details) => Object.entries(details).filter(([field]) => ID_FIELD.test(field));
const idsIn = (value) => (isPlainObject(value) ? [value.from, value.to] : [value]).flat();

/** Beside each `somethingId` or `somethingIds` goes `somethingName` or `somethingNames`, in the same shape. */
function withNames(details, nameOf) {
  const named = (value) => {
    if (Array.isArray(value)) return value.map(nameOf);
    return isPlainObject(value) ? { from: named(value.from), to: named(value.to) } : nameOf(value);
  };
  const names = idFieldsOf(details).map(([field, value]) => [
    field.replace(ID_FIELD, 'Name$1'),
    named(value),
  ]);
  return { ...Object.fromEntries(names), ...details };
}

/** Reads the trail of an organization or a tournament, latest first, under today's names. */
export const auditTrailBy =
  (owner) =>
  async (db, { id }, page) => {
    const { rows, nextOffset } = await readPage('rows', findChanges(owner), db, { id }, page);
    for (const row of rows) row.details = JSON.parse(row.details);
    const ids = rows.flatMap(({ userId, subjectId, tournamentId, details }) => [
      ...[userId, subjectId, tournamentId],
      ...idFieldsOf(details).flatMap(([, value]) => idsIn(value)),
    ]);
    const names = await namesById(db, id, ids);
    const nameOf = (named) => names.get(named) ?? null;
    const changes = rows.map(({ userId, details, ...change }) => ({
      ...change,
      subjectName:
        nameOf(change.subjectId) ??
        details.name?.to ??
        details.name ??
        details.title ??
        details.fileName ??
        null,
      tournamentName: nameOf(change.tournamentId),
      user: nameOf(userId) ? { id: userId, name: nameOf(userId) } : null,
      details: withNames(details, nameOf),
    }));
    return { changes, nextOffset };
  };

export const auditLines = ({ changes }) =>
  changes.map((change) => ({
    ...change,
    userName: change.user?.name,
    details: JSON.stringify(change.details),
  }));
