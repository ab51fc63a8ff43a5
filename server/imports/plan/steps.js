import { identity, partition } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { inChunks } from '../../storage/queries.js';
import { groupBy } from './collections.js';
import { keyColumnsOf } from './draft.js';
import { gameRowMaker } from './gameRows.js';

// Each step takes a few milliseconds, so that a transaction can end soon after its time is up.
const ROWS_PER_STEP = 100;
const UPDATES_PER_STEP = 25;
const GAMES_WITH_LINES_PER_STEP = 10;
const APPENDS_PER_STEP = 4;
const ENTRIES_PER_STEP = 50;
const GAMES_LIKE_AN_ENTRY = 10;
const PLAYERS_LIKE_AN_ENTRY = 5;
const USUAL_ROSTER = 20;

const CONTAINERS = [
  'organizations',
  'affiliations',
  'series',
  'teams',
  'players',
  'tournaments',
  'divisions',
  'pools',
];
const CONTENTS = [
  'entries',
  'pool_teams',
  'roster_entries',
  'games',
  'spirit_scores',
  'awards',
  'import_aliases',
];

function packed(table, rows) {
  const columns = Object.keys(rows[0]);
  const values = [];
  for (const row of rows) for (const column of columns) values.push(row[column]);
  return { table, columns, values };
}

function gamesStep(games, rowsOf) {
  const built = games.map(rowsOf);
  const tables = {
    games: built.map(({ game }) => game),
    events: built.flatMap(({ events }) => events),
    game_lines: built.flatMap(({ lines }) => lines),
  };
  return {
    action: 'insert',
    batches: Object.entries(tables).flatMap(([table, all]) =>
      [...inChunks(all, ROWS_PER_STEP)].map((some) => packed(table, some)),
    ),
    undo: {
      action: 'remove',
      table: 'games',
      keys: games.map(({ row }) => row.id),
      events: built[0].events.length,
    },
  };
}

function insertStep(table, rows) {
  const step = { action: 'insert', batches: [packed(table, rows)] };
  // An affiliation goes with its club.
  if (table === 'affiliations') return step;
  const keys = rows.map((row) => (row.id ? row.id : keyColumnsOf(table).map((column) => row[column])));
  if (table === 'players') step.emails = rows.map(({ email }) => email).filter(Boolean);
  return { ...step, undo: { action: 'remove', table, keys } };
}

/** A step's games have logs of one length, by which undoing tells whether any has been corrected since. */
function gameSteps(games, now) {
  const rowsOf = gameRowMaker(now);
  const [withLines, plain] = partition(games, ({ boxScore }) => boxScore);
  const chunks = [...inChunks(plain, ROWS_PER_STEP), ...inChunks(withLines, GAMES_WITH_LINES_PER_STEP)];
  return chunks.map((some) => gamesStep.bind(null, some, rowsOf));
}

// Bound, since a closure would keep the whole plan in memory until the last step.
const insertSteps = (table, rows = []) =>
  [...inChunks(rows, ROWS_PER_STEP)].map((some) => insertStep.bind(null, table, some));
const ready = (steps) => steps.map((step) => identity.bind(null, step));

function appendStep(appends, now) {
  const events = appends.map(({ gameId, fields }) => ({ gameId, fields: { ...fields, id: randomUUID() } }));
  const keys = events.map(({ gameId, fields }) => ({ gameId, id: fields.id }));
  return { action: 'append', events, now, undo: { action: 'retract', keys } };
}

/** The divisions whose totals change. A tournament's dates and series count in all of its divisions. */
function changedDivisions({ draft, divisionsOf }) {
  const changed = [...draft.updates.values()].filter(({ table }) => table === 'tournaments');
  return [...new Set([...draft.touched, ...changed.flatMap(({ key }) => divisionsOf.get(key.id) ?? [])])];
}

/** Totals are stored in the order of entry ids, so a team's run of ids puts its totals on a few pages. */
function numberEntriesByTeam(draft) {
  const entries = draft.inserts.get('entries') ?? [];
  const ids = entries.map(({ id }) => id).sort();
  [...groupBy(entries, ({ teamId }) => teamId).values()]
    .flat()
    .forEach((entry, index) => (entry.id = ids[index]));
}

/** A team's totals are worked out over its whole past, so its entries are refreshed together. */
function refreshSteps({ draft, rosters }, divisions) {
  const rosterSizes = new Map();
  for (const [tournamentId, seats] of rosters) {
    for (const { team } of [...seats.values()].flat()) {
      rosterSizes.set(tournamentId + team.id, (rosterSizes.get(tournamentId + team.id) ?? 0) + 1);
    }
  }
  const entries = divisions.flatMap(({ tournament, entries: own, games }) =>
    [...own.values()].map(({ row, team }) => {
      const players = rosterSizes.get(tournament.id + team.id) ?? (draft.isNew(row) ? 0 : USUAL_ROSTER);
      const played = (2 * games.length) / own.size;
      return { id: row.id, team, work: 1 + players / PLAYERS_LIKE_AN_ENTRY + played / GAMES_LIKE_AN_ENTRY };
    }),
  );
  const steps = [];
  let work = Infinity;
  for (const entry of [...groupBy(entries, ({ team }) => team).values()].flat()) {
    if (work >= ENTRIES_PER_STEP) {
      steps.push({ action: 'refresh', entryIds: [] });
      work = 0;
    }
    steps.at(-1).entryIds.push(entry.id);
    work += entry.work;
  }
  return steps;
}

/** Only a stored tournament can have a bracket or followers. */
const settleSteps = ({ draft }, divisions) =>
  divisions
    .filter(({ tournament }) => !draft.isNew(tournament))
    .map(({ row }) => ({ action: 'settle', tournamentId: row.tournamentId, divisionId: row.id }));

/** A new division of one pool gets its places before its totals, so that no team's past is gone through once a division. */
const proposeSteps = ({ draft }, divisions) =>
  divisions
    .filter(({ row, pools }) => pools.size === 1 && draft.isNew(row))
    .map(({ row }) => ({ action: 'propose', divisionId: row.id }));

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
    table === 'games'
      ? gameSteps([...draft.games.values()], now)
      : insertSteps(table, draft.inserts.get(table));
  numberEntriesByTeam(draft);
  const divisions = changedDivisions(plan);
  const refreshes = [...refreshSteps(plan, divisions), ...settleSteps(plan, divisions)];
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
    ...ready([...inChunks(draft.appends, APPENDS_PER_STEP)].map((appends) => appendStep(appends, now))),
    ...ready([...inChunks([...draft.updates.values()], UPDATES_PER_STEP)].map(updateStep)),
    ...ready(
      [...inChunks(created, ROWS_PER_STEP)].map((tournamentIds) => ({ action: 'publish', tournamentIds })),
    ),
    ...ready(proposeSteps(plan, divisions)),
    ...ready(refreshes),
  ];
}
