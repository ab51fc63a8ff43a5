import { setImmediate as nextTurn } from 'node:timers/promises';
import { administeredOrganization } from '../access/rights.js';
import { scopeOf } from '../history/projection/scopes.js';
import { toPage } from '../http/paging.js';
import { prepared } from '../storage/queries.js';
import { countsIn } from '../storage/sql.js';
import { comparePair, IDENTITIES } from './identities.js';
import { SimilarNames } from './similarNames.js';

const NAMES_A_TURN = 500;
// A very common name would otherwise fill the list with every pair of its bearers.
const NAMESAKES_COMPARED = 5;
const PROOFS_OF_TWO = new Set(['same_game', 'same_division']);

const nextByName = (table, $) => (query) =>
  query
    .selectAll(table)
    .whereRef('id', '=', 'canonicalId')
    .where((row) => row(row.refTuple('sortName', 'id'), '>', row.tuple($.sortName, $.afterId)))
    .orderBy('sortName')
    .orderBy('id')
    .limit(NAMES_A_TURN);

// Initials say too little to suggest anything, and a suggestion would hint at the name behind them.
const findPlayers = prepared((db, $) =>
  db
    .selectFrom('players')
    .where('hidden', '=', 0)
    .where((row) =>
      row.or([
        row('organizationId', '=', $.id),
        countsIn(row, 'leader_totals', 'playerId', $.scope, 'players'),
        countsIn(row, 'squad_totals', 'playerId', $.id, 'players'),
      ]),
    )
    .$call(nextByName('players', $)),
);

const findTeams = prepared((db, $) =>
  db
    .selectFrom('teams')
    .where((row) =>
      row.or([
        row('organizationId', '=', $.id),
        row('clubId', '=', $.id),
        countsIn(row, 'team_totals', 'teamId', $.scope, 'teams'),
      ]),
    )
    .$call(nextByName('teams', $)),
);

/** An organization's records in order of name, in turns short enough that scoring goes on between them. */
async function* inNameOrder(db, find, id) {
  const scope = scopeOf({ organizationId: id });
  for (let last = { sortName: '', id: '' }; last; await nextTurn()) {
    const rows = await find(db, { id, scope, sortName: last.sortName, afterId: last.id });
    yield* rows;
    last = rows[NAMES_A_TURN - 1];
  }
}

const CANDIDATES = {
  async *player(db, id) {
    let namesakes = [];
    for await (const player of inNameOrder(db, findPlayers, id)) {
      if (namesakes[0]?.sortName !== player.sortName) namesakes = [];
      for (const other of namesakes.slice(-NAMESAKES_COMPARED)) yield [other, player];
      namesakes.push(player);
    }
  },
  async *team(db, id) {
    const namesByGender = new Map();
    for await (const team of inNameOrder(db, findTeams, id)) {
      if (!namesByGender.has(team.gender)) namesByGender.set(team.gender, new SimilarNames());
      const names = namesByGender.get(team.gender);
      for (const other of names.like(team.name)) yield [other, team];
      names.add(team.name, team);
    }
  },
};

function dismissalOf(organizationId, ids) {
  const [firstId, secondId] = ids.toSorted();
  return { organizationId, firstId, secondId };
}

const findDismissal = prepared((db, $) =>
  db
    .selectFrom('dismissed_duplicates')
    .select('firstId')
    .where((row) => row.and({ organizationId: $.organizationId, firstId: $.firstId, secondId: $.secondId })),
);

async function pairView(db, actor, kind, records) {
  const { sides } = await comparePair(db, kind, records);
  const rights = await Promise.all(records.map((record) => IDENTITIES[kind].canEdit(db, actor, record)));
  return { kind, a: sides[0], b: sides[1], canMerge: rights.every(Boolean) };
}

/** Players of one name, and teams of like names and one gender, that nothing shows to be two. */
export async function suggestDuplicates(db, actor, organizationId, { kind, ...page }) {
  await administeredOrganization(db, actor, organizationId);
  const pairs = [];
  for await (const pair of CANDIDATES[kind](db, organizationId)) {
    await nextTurn();
    const dismissals = await findDismissal(
      db,
      dismissalOf(
        organizationId,
        pair.map(({ id }) => id),
      ),
    );
    if (dismissals.length > 0 || PROOFS_OF_TWO.has((await IDENTITIES[kind].obstacle(db, ...pair))?.code))
      continue;
    if (pairs.push(pair) > page.offset + page.limit) break;
  }
  const { rows, nextOffset } = toPage('rows', pairs.slice(page.offset), page);
  return { pairs: await Promise.all(rows.map((pair) => pairView(db, actor, kind, pair))), nextOffset };
}

export async function dismissDuplicate(tx, actor, organizationId, { ids }) {
  await administeredOrganization(tx, actor, organizationId);
  await tx
    .insertInto('dismissed_duplicates')
    .values(dismissalOf(organizationId, ids))
    .onConflict((clash) => clash.doNothing())
    .execute();
  return { dismissed: true };
}
