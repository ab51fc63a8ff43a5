import { isNotErased } from '../../access/erased.js';
import { nameIndex } from '../../http/nameIndex.js';
import { preparedVariants } from '../../storage/queries.js';
import { scopeOf } from '../projection/scopes.js';
import { latestFirst } from './finishes.js';

const MAX_SORTED_ON_REQUEST = 1000;

const matching = ($, filters) => (query) =>
  filters.reduce((narrowed, column) => narrowed.where(column, '=', $[column]), query);

const organizationIndex = nameIndex(
  'organizations',
  (db, $, filters) => db.selectFrom('organizations').selectAll().$call(matching($, filters)),
  (page) => page.select(['id', 'kind', 'name', 'country', 'logoUrl']),
);

export function listOrganizations(db, query) {
  const filters = ['country', 'kind'].filter((column) => query[column]);
  return organizationIndex(db, query, filters);
}

const TEAMS = { table: 'teams', id: 'teamId', results: 'team_results', totals: 'team_totals' };
const PLAYERS = { table: 'players', id: 'playerId', results: 'player_results', totals: 'leader_totals' };

const findBeyondFew = preparedVariants((db, $, totals) =>
  db.selectFrom(totals).select('scope').where('scope', '=', $.scope).limit(1).offset(MAX_SORTED_ON_REQUEST),
);

/** A small organization's names are sorted when asked; a large one's are picked out of the index of names. */
async function reachOf(db, { totals }, organizationId) {
  if (!organizationId) return { reach: 'all' };
  const scope = scopeOf({ organizationId });
  return { scope, reach: (await findBeyondFew(totals)(db, { scope })).length > 0 ? 'many' : 'few' };
}

/** Only those with a published entry are listed, which leaves out drafts and records merged away. */
function withHistory(db, $, { table, id, results, totals }, reach) {
  const rows = db.selectFrom(table).select(['id', 'sortName', 'name']);
  const entries =
    reach === 'all' ? db.selectFrom(results) : db.selectFrom(totals).where('scope', '=', $.scope);
  if (reach === 'few') return rows.where('id', 'in', entries.select(id));
  return rows.where((row) => row.exists(entries.select(id).whereRef(id, '=', `${table}.id`)));
}

const teamIndex = nameIndex(
  'teams',
  (db, $, { reach, filters }) =>
    withHistory(db, $, TEAMS, reach).select(['logoUrl', 'country', 'gender']).$call(matching($, filters)),
  (page) => page.select(['id as teamId', 'name', 'logoUrl', 'country', 'gender as division']),
);

export async function listTeams(db, query) {
  const { reach, scope } = await reachOf(db, TEAMS, query.organizationId);
  return teamIndex(db, { ...query, scope }, { reach, filters: query.country ? ['country'] : [] });
}

const playerIndex = nameIndex(
  'players',
  (db, $, reach) => withHistory(db, $, PLAYERS, reach).where(isNotErased),
  (page, db) => {
    const latestEntry = db
      .selectFrom('player_results')
      .select('entryId')
      .whereRef('playerId', '=', 'page.id')
      .$call(latestFirst('player_results'))
      .limit(1);
    return page
      .leftJoin('team_results', (join) => join.on('team_results.entryId', '=', latestEntry))
      .select(['page.id as playerId', 'page.name', 'team_results.name as teamName', 'season']);
  },
);

export async function listPlayers(db, query) {
  const { reach, scope } = await reachOf(db, PLAYERS, query.organizationId);
  return playerIndex(db, { ...query, scope }, reach);
}
