import { choicesOf } from '../doubts.js';
import { teamClassOf } from '../values/divisions.js';
import { ensure, groupBy } from './collections.js';
import { teamNamesOf } from './divisions.js';

const apartKey = (division, nameKey) => `${division.scope} ${division.lineage} ${nameKey}`;

/** One team cannot finish in two divisions of a tournament, so by default a name that does is two teams. */
function namesKeptApart({ draft, teams, divisionsOf }, records) {
  const apart = new Set();
  const placed = records.filter(
    ({ place, event, tournament }) => place && (event.level || divisionsOf.get(tournament.id).length > 1),
  );
  // Each level of a season is a tournament of its own.
  const keyOf = ({ tournament, event, division, team }) =>
    `${event.level ? tournament.season : tournament.id} ${teams.keyFor(division.scope, team)}`;
  for (const rows of groupBy(placed, keyOf).values()) {
    const [{ tournament, division: own, team: name }] = rows;
    const key = draft.keyOf(name);
    const stored = divisionsOf
      .get(tournament.id)
      .filter(({ scope, entriesByName }) => scope === own.scope && entriesByName.get(key)?.row.place);
    const [first, ...others] = new Set([...stored, ...rows.map(({ division }) => division)]);
    if (others.every(({ entriesByName }) => entriesByName.has(key))) continue;
    const isOneEvent = others.every((other) => other.tournament === first.tournament);
    const chosen = draft.doubts.decide({
      key: `placedTwice:${own.scope}:${key}`,
      kind: 'placedTwice',
      name,
      detail: [first, ...others]
        .map(({ row, tournament: { name: title } }) => (isOneEvent ? row.name : `${title} ${row.name}`))
        .join(', '),
      at: rows,
      choices: choicesOf('separate', 'same'),
      usual: isOneEvent ? 'separate' : 'same',
    });
    if (chosen === 'separate') for (const division of others) apart.add(apartKey(division, key));
  }
  return apart;
}

function spellingIn({ draft, teams }, division, name, record, apart) {
  const { scope, row, entriesByName } = division;
  const isApart = apart.size > 0 && apart.has(apartKey(division, draft.keyOf(name)));
  // Namesakes are told apart by the division that they play in.
  const onlyIn = isApart || teams.named(scope, name).length > 1 ? division.lineage : undefined;
  const key = teams.keyFor(scope, name) + (onlyIn ? `:${onlyIn}` : '');
  const entered = entriesByName.get(draft.keyOf(name))?.team;
  const spelling = ensure(teams.spellings, key, () => {
    const statesClass = Boolean(record.event.level || teamClassOf(row.name));
    return { key, name, scope, record, onlyIn, isApart, statesClass, entered, uses: 0, divisions: new Set() };
  });
  spelling.entered ??= entered;
  spelling.divisions.add(division);
  return spelling;
}

/** Gives each division the `spellings` that the file uses in it, by name. */
export function gatherSpellings(plan, records) {
  const apart = namesKeptApart(plan, records);
  for (const record of records) {
    const { division, renames } = record;
    for (const name of teamNamesOf(record)) {
      const key = plan.draft.keyOf(name);
      if (!division.spellings.has(key))
        division.spellings.set(key, spellingIn(plan, division, name, record, apart));
      division.spellings.get(key).uses += 1;
    }
    for (const [former, later] of renames ?? []) plan.teams.noteRename(division.scope, former, later);
  }
}

/** Matches the commonest spellings first, so that a slip is offered the usual name and not the reverse. */
export function matchSpellings({ teams }) {
  const inOrder = [...teams.spellings.values()].sort((a, b) => a.isApart - b.isApart || b.uses - a.uses);
  for (const spelling of inOrder) teams.match(spelling);
}
