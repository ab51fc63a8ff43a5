import { pick } from 'es-toolkit';
import { setTimeout as sleep } from 'node:timers/promises';
import { divisionChanges } from '../competition/derive.js';
import { compareTotals, scopesById, SUBJECTS } from '../history/projection/recount.js';
import { compareRollups } from '../history/projection/rollups.js';
import { saveDifference } from '../history/projection/rows.js';
import { ROLLUPS } from '../history/projection/tables.js';
import { compareRunsOfTeams } from '../history/projection/winningRuns.js';
import { inChunks } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { compareGame } from './games.js';

const IDS_A_TRANSACTION = 50;
// A server on the same SQLite file retries for the lock at intervals, so it needs a gap to get it.
const PAUSE_MS = 25;
const MAX_EXAMPLES = 10;

const valuesIn = async (db, table, column) =>
  (await db.selectFrom(table).select(column).distinct().orderBy(column).execute()).map((row) => row[column]);

const differs = ({ changed, removed }) => changed.length + removed.length > 0;

const compareDivision = async (db, id) =>
  Object.entries(await divisionChanges(db, id)).map(([name, changed]) => ({
    table: { name, key: ['id'] },
    changed,
    removed: [],
  }));

/** A layer whose rows are put right by touching their records, so that the derivers do it. */
const derivedFrom = async (db, table, kind, compareOne) => ({
  ids: await valuesIn(db, table, 'id'),
  async compare(snapshot, ids) {
    const differences = [];
    for (const { id } of await snapshot.selectFrom(table).select('id').where('id', 'in', ids).execute()) {
      for (const difference of await compareOne(snapshot, id)) differences.push({ ...difference, id });
    }
    return differences;
  },
  mend: (tx, { id }) => touch(tx, kind, id),
});

/** From the bottom up, each as the `ids` to go through and how to `compare` and `mend` them. */
async function* layersOf(db) {
  yield derivedFrom(db, 'games', 'game', compareGame);
  yield derivedFrom(db, 'divisions', 'division', compareDivision);

  // Ids come from the projections too, to find rows that outlived their records.
  const entryIds = await Promise.all([
    valuesIn(db, 'entries', 'id'),
    ...ROLLUPS.map(({ name }) => valuesIn(db, name, 'entryId')),
  ]);
  yield {
    ids: entryIds.flat(),
    compare: async (snapshot, ids) => Object.values((await compareRollups(snapshot, ids)).differences),
  };

  for (const [records, subject] of Object.entries(SUBJECTS)) {
    const storedScopes = await Promise.all(subject.tables.map((table) => scopesById(db, table)));
    yield {
      ids: [await valuesIn(db, records, 'id'), ...storedScopes.map((scopes) => [...scopes.keys()])].flat(),
      compare: (snapshot, ids) => compareTotals(snapshot, subject, ids, storedScopes),
    };
  }

  yield {
    ids: [await valuesIn(db, 'teams', 'id'), await valuesIn(db, 'winning_runs', 'teamId')].flat(),
    compare: async (snapshot, ids) => [await compareRunsOfTeams(snapshot, ids)],
  };
}

/**
 * Derives each layer again from the one beneath it. Gives `{differences: {table: rows}, examples}`, and with
 * `repair` also puts them right. It compares in snapshots and writes only to mend, so a server can go on scoring.
 */
export async function rebuildHistory({ db, read, write }, { repair = false, pauseMs = PAUSE_MS } = {}) {
  const report = { differences: {}, examples: [] };
  function note({ table, changed, removed }) {
    for (const row of [...changed, ...removed]) {
      report.differences[table.name] = (report.differences[table.name] ?? 0) + 1;
      if (report.examples.length < MAX_EXAMPLES)
        report.examples.push({ table: table.name, ...pick(row, table.key) });
    }
  }

  for await (const { ids, compare, mend = saveDifference } of layersOf(db)) {
    for (const chunk of inChunks([...new Set(ids)], IDS_A_TRANSACTION)) {
      const differencesIn = async (snapshot) => (await compare(snapshot, chunk)).filter(differs);
      const differences = await read(differencesIn);
      differences.forEach(note);
      if (!repair || differences.length === 0) continue;
      await write(async (tx) => {
        for (const difference of await differencesIn(tx)) await mend(tx, difference);
      });
      await sleep(pauseMs);
    }
  }
  return report;
}
