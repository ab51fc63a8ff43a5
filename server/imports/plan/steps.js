import { rowsOfResult } from '../../scoring/bulk.js';
import { inChunks } from '../../storage/queries.js';
import { keyColumnsOf } from './draft.js';

// Each step takes a few milliseconds, so that a transaction can end soon after its time is up.
const ROWS_PER_STEP = 100;
const UPDATES_PER_STEP = 25;
const ENTRIES_PER_STEP = 16;

const CONTAINERS = ['series', 'teams', 'players', 'tournaments', 'divisions', 'pools'];
const CONTENTS = [
  'entries',
  'pool_teams',
  'games',
  'roster_entries',
  'spirit_scores',
  'awards',
  'import_aliases',
];

const packed = (table, rows) => {
  const columns = Object.keys(rows[0]);
  return { table, columns, values: rows.flatMap((row) => columns.map((column) => row[column])) };
};

function insertStep(table, rows, now) {
  const keys = rows.map((row) => (row.id ? row.id : keyColumnsOf(table).map((column) => row[column])));
  const step = { action: 'insert', undo: { action: 'remove', table, keys } };
  if (table === 'players') step.emails = rows.map(({ email }) => email).filter(Boolean);
  if (table !== 'games') return { ...step, batches: [packed(table, rows)] };
  const built = rows.map(({ verdict, ...game }) => rowsOfResult(game, verdict, { reason: 'Imported', now }));
  const games = built.map(({ game }) => game);
  return {
    ...step,
    batches: [
      packed('games', games),
      packed(
        'events',
        built.flatMap(({ events }) => events),
      ),
    ],
  };
}

/** Each division whose totals change, with its entries in small lots. The last lot also settles the division. */
function refreshSteps({ draft, divisionsOf, awarded }) {
  const changed = [...draft.updates.keys()].filter((row) => draft.updates.get(row).table === 'tournaments');
  const whole = [...changed, ...awarded].flatMap(({ id }) => divisionsOf.get(id) ?? []);
  return [...new Set([...draft.touched, ...whole])].flatMap(({ row, entries }) => {
    const lots = [
      ...inChunks(
        [...entries.values()].map((entry) => entry.row.id),
        ENTRIES_PER_STEP,
      ),
    ];
    return lots.map((entryIds, index) => ({
      action: 'refresh',
      tournamentId: row.tournamentId,
      divisionId: index === lots.length - 1 ? row.id : null,
      entryIds,
    }));
  });
}

/** Filing a tournament under a series is undone with the series, once no second edition is left in it. */
function updateStep(changes) {
  const undone = changes.map(
    ({ table, key, from: { seriesId: _from, ...to }, to: { seriesId: _to, ...from } }) => ({
      table,
      key,
      from,
      to,
    }),
  );
  return { action: 'update', changes, undo: { action: 'update', changes: undone } };
}

/**
 * The import as a list of small steps, each a function that gives `{action, …, undo?}` when its turn comes.
 * `undo` goes into the journal, which is played backwards: so totals are marked for refreshing before the rows
 * that they count are written.
 */
export function stepsOf(plan, now) {
  const { draft } = plan;
  const inserts = (table) =>
    [...inChunks(draft.inserts.get(table) ?? [], ROWS_PER_STEP)].map(
      (rows) => () => insertStep(table, rows, now),
    );
  const ready = (steps) => steps.map((step) => () => step);
  const refreshes = refreshSteps(plan);
  const created = (draft.inserts.get('tournaments') ?? []).map(({ id }) => id);
  const written = new Set([...draft.touched].map(({ tournament }) => tournament.id));
  for (const { id } of plan.awarded) written.add(id);

  return [
    ...ready(
      [...inChunks([...written], ROWS_PER_STEP)].map((tournamentIds) => ({ action: 'note', tournamentIds })),
    ),
    ...CONTAINERS.flatMap(inserts),
    ...ready(refreshes.map((undo) => ({ action: 'mark', undo }))),
    ...CONTENTS.flatMap(inserts),
    ...ready([...inChunks([...draft.updates.values()], UPDATES_PER_STEP)].map(updateStep)),
    ...ready(
      [...inChunks(created, ROWS_PER_STEP)].map((tournamentIds) => ({ action: 'publish', tournamentIds })),
    ),
    ...ready(refreshes),
  ];
}
