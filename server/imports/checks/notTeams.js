import { choicesOf } from '../doubts.js';
import { groupBy } from '../plan/collections.js';
import { teamNamesOf } from '../plan/divisions.js';
import { rowKey } from '../skips.js';
import { foldName } from '@ultimate-tracker/rules/names';

const KEYS_AT_ONCE = 400;

/**
 * Podium cells that are often a note such as "no event": `filling` every step of their row, or `lone`, a champion
 * with nobody under it between full podiums.
 */
function suspectSteps(records) {
  const rows = [
    ...groupBy(
      records.filter(({ isOnPodium }) => isOnPodium),
      rowKey,
    ).values(),
  ];
  const isFull = (index) => (rows[index]?.length ?? 2) > 1;
  const isLone = (row, index) =>
    rows.length > 2 && row.length === 1 && isFull(index - 1) && isFull(index + 1);
  const isFilling = (row) => row.length > 1 && row.every(({ team }) => team === row[0].team);
  return { lone: new Set(rows.filter(isLone).flat()), filling: new Set(rows.filter(isFilling).flat()) };
}

async function namesOfPeople({ draft }, load, records, spellings) {
  const stored = await load(
    'playerNames',
    spellings.map(({ name }) => foldName(name)),
    KEYS_AT_ONCE,
  );
  const ours = stored.filter(({ organizationId }) => organizationId === draft.organization.id);
  const inFile = records.flatMap(({ person }) => (person ? [person.name] : []));
  return new Set([...ours.map(({ sortName }) => sortName), ...inFile].map(draft.keyOf));
}

/** The records that name a "team" which is none: by the admin's word, or because it is a known person. */
export async function recordsOfNobody(plan, load, records) {
  const { draft, teams } = plan;
  const unknown = [...teams.spellings.values()].filter(
    ({ scope, name }) => teams.named(scope, name).length === 0,
  );
  const people = await namesOfPeople(
    plan,
    load,
    records,
    unknown.filter(({ name }) => name.includes(' ')),
  );
  const { lone, filling } = suspectSteps(records);
  const nobodies = new Set(
    [...teams.spellings.values()].filter(({ key }) => draft.doubts.decisions.get(key) === 'nobody'),
  );
  for (const spelling of unknown) {
    const { key, name, record, uses } = spelling;
    const isNoTeam = filling.has(record) || (name.includes(' ') && people.has(draft.keyOf(name)));
    if (!isNoTeam && !(uses === 1 && lone.has(record))) continue;
    const doubt = { key, kind: 'notATeam', name, at: [record], choices: choicesOf('nobody', 'new') };
    const isPointed = draft.doubts.decisions.has(key);
    if (draft.doubts.decide({ ...doubt, usual: isNoTeam && !isPointed ? 'nobody' : 'new' }) === 'nobody')
      nobodies.add(spelling);
  }

  const dropped = new Set();
  for (const record of nobodies.size > 0 ? records : []) {
    const name = teamNamesOf(record).find((each) =>
      nobodies.has(record.division.spellings.get(draft.keyOf(each))),
    );
    if (!name) continue;
    dropped.add(record);
    draft.skipped.add(record, 'nobody', name, { key: record.division.spellings.get(draft.keyOf(name)).key });
  }
  return dropped;
}
