import { setTimeout as sleep } from 'node:timers/promises';
import { divisionChanges } from '../competition/derive.js';
import { pick } from '../history/figures.js';
import { compareTotals, scopesById, SUBJECTS } from '../history/projection/recount.js';
import { compareRollups } from '../history/projection/rollups.js';
import { saveDifference } from '../history/projection/rows.js';
import { ROLLUPS } from '../history/projection/tables.js';
import { compareRunsOfTeams } from '../history/projection/winningRuns.js';
import { inChunks } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { compareGame } from './games.js';

const IDS_A_TRANSACTION = 50;
const PAUSE_MS = 2;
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

/**
 * Derives each layer again from the one beneath it: games from events, rollups from games, totals from
 * rollups. Gives `{differences: {table: rows}, examples}`, and with `repair` also puts them right.
 * It works in short transactions, so a server can go on scoring beside it.
 */
export async function rebuildHistory({ db, write }, { repair = false } = {}) {
  const report = { differences: {}, examples: [] };
  function note({ table, changed, removed }) {
    for (const row of [...changed, ...removed]) {
      report.differences[table.name] = (report.differences[table.name] ?? 0) + 1;
      if (report.examples.length < MAX_EXAMPLES)
        report.examples.push({ table: table.name, ...pick(row, table.key) });
    }
  }
  async function inTurns(ids, work) {
    for (const chunk of inChunks([...new Set(ids)], IDS_A_TRANSACTION)) {
      await write((tx) => work(tx, chunk));
      await sleep(PAUSE_MS);
    }
  }
  const check = (ids, compare) =>
    inTurns(ids, async (tx, chunk) => {
      for (const difference of await compare(tx, chunk)) {
        note(difference);
        if (repair) await saveDifference(tx, difference);
      }
    });

  /** What a deriver owns is put right by touching it. */
  const checkRecords = async (table, kind, compare) =>
    inTurns(await valuesIn(db, table, 'id'), async (tx, ids) => {
      for (const { id } of await tx.selectFrom(table).select('id').where('id', 'in', ids).execute()) {
        const differences = (await compare(tx, id)).filter(differs);
        differences.forEach(note);
        if (repair && differences.length > 0) touch(tx, kind, id);
      }
    });

  await checkRecords('games', 'game', compareGame);
  await checkRecords('divisions', 'division', compareDivision);

  // Ids come from the projections too, to find rows that outlived their records.
  const entryIds = await Promise.all([
    valuesIn(db, 'entries', 'id'),
    ...ROLLUPS.map(({ name }) => valuesIn(db, name, 'entryId')),
  ]);
  await check(entryIds.flat(), async (tx, ids) => Object.values((await compareRollups(tx, ids)).differences));

  for (const [records, subject] of Object.entries(SUBJECTS)) {
    const storedScopes = await Promise.all(subject.tables.map((table) => scopesById(db, table)));
    const ids = [await valuesIn(db, records, 'id'), ...storedScopes.map((scopes) => [...scopes.keys()])];
    await check(ids.flat(), (tx, chunk) => compareTotals(tx, subject, chunk, storedScopes));
  }

  const teamIds = [await valuesIn(db, 'teams', 'id'), await valuesIn(db, 'winning_runs', 'teamId')];
  await check(teamIds.flat(), async (tx, ids) => [await compareRunsOfTeams(tx, ids)]);
  return report;
}
