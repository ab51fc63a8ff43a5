import { setTimeout as sleep } from 'node:timers/promises';
import { inChunks } from '../../storage/queries.js';
import { pick } from '../figures.js';
import { compareRollups } from '../projection/rollups.js';
import { saveDifference } from '../projection/rows.js';
import { ROLLUPS } from '../projection/tables.js';
import { compareRunsOfTeams } from '../projection/winningRuns.js';
import { checkGame } from './games.js';
import { compareTotals, scopesById, SUBJECTS } from './totals.js';

const IDS_A_TRANSACTION = 50;
const PAUSE_MS = 2;
const MAX_EXAMPLES = 10;

const valuesIn = async (db, table, column) =>
  (await db.selectFrom(table).select(column).distinct().orderBy(column).execute()).map((row) => row[column]);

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

  await inTurns(await valuesIn(db, 'games', 'id'), async (tx, ids) => {
    const remaining = await tx.selectFrom('games').select('id').where('id', 'in', ids).execute();
    for (const { id } of remaining) (await checkGame(tx, id, repair)).forEach(note);
  });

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
