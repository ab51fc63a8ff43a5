import { prepared, preparedVariants } from '../../storage/queries.js';
import { listIn } from '../../storage/sql.js';
import { compareRows, storedRows } from './rows.js';
import { LEADER_TOTALS, SQUAD_TOTALS, TEAM_RESULTS, TEAM_TOTALS } from './tables.js';
import { addToTally, createTally } from './totals.js';

const KEYS_A_READ = 5000;

const findTeamResults = prepared((db, $) =>
  db.selectFrom('team_results').selectAll().where('teamId', 'in', listIn(db, $.ids)),
);
const findPlayerResults = prepared((db, $) =>
  db.selectFrom('player_results').selectAll().where('playerId', 'in', listIn(db, $.ids)),
);

/** Each kind of subject with its tables of totals, and the rollups that add up to them. */
export const SUBJECTS = {
  teams: {
    tables: [TEAM_TOTALS],
    rollups: async (db, ids) => ({
      teamResults: await findTeamResults(db, { ids: JSON.stringify(ids) }),
      playerResults: [],
    }),
  },
  players: {
    tables: [LEADER_TOTALS, SQUAD_TOTALS],
    async rollups(db, ids) {
      const playerResults = await findPlayerResults(db, { ids: JSON.stringify(ids) });
      const teamResults = await storedRows(
        db,
        TEAM_RESULTS,
        playerResults.map(({ entryId }) => entryId),
      );
      return { teamResults, playerResults };
    },
  },
};

/** The scopes in which each id has a row. No index leads there from an id, so the table is read once. */
export async function scopesById(db, { name, key }) {
  const scopes = new Map();
  for (let last = ['', '']; last;) {
    const rows = await db
      .selectFrom(name)
      .select(key)
      .where((row) => row(row.refTuple(...key), '>', row.tuple(...last)))
      .orderBy(key[0])
      .orderBy(key[1])
      .limit(KEYS_A_READ)
      .execute();
    let scope;
    for (const row of rows) {
      // One copy of each scope's text serves all of its rows.
      if (row.scope !== scope) scope = row.scope;
      const id = row[key[1]];
      if (scopes.has(id)) scopes.get(id).push(scope);
      else scopes.set(id, [scope]);
    }
    last = rows.length === KEYS_A_READ && Object.values(rows.at(-1));
  }
  return scopes;
}

const findTotal = preparedVariants((db, $, [name, idColumn]) =>
  db.selectFrom(name).selectAll().where('scope', '=', $.scope).where(idColumn, '=', $.id),
);

async function compareTable(tx, table, sumsByScope, ids, storedScopes) {
  const [, idColumn] = table.key;
  const scopesOf = new Map(ids.map((id) => [id, new Set(storedScopes.get(id))]));
  const wanted = [];
  for (const [scope, sums] of sumsByScope) {
    for (const [id, amounts] of sums) {
      const cells = [scope, id, ...amounts];
      wanted.push(Object.fromEntries(table.columns.map((column, index) => [column, cells[index]])));
      scopesOf.get(id).add(scope);
    }
  }
  const find = findTotal([table.name, idColumn]);
  const stored = [];
  for (const [id, scopes] of scopesOf)
    for (const scope of scopes) stored.push(...(await find(tx, { scope, id })));
  return compareRows(table, stored, wanted);
}

/** How the totals of these teams or players differ from the sum of their rollups. */
export async function compareTotals(tx, { tables, rollups }, ids, storedScopes) {
  const tally = createTally();
  addToTally(tally, await rollups(tx, ids));
  const differences = [];
  for (const [index, table] of tables.entries()) {
    differences.push(await compareTable(tx, table, tally.get(table), ids, storedScopes[index]));
  }
  return differences;
}
