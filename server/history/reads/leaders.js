import { sql } from 'kysely';
import { prepared } from '../../storage/queries.js';
import { aboveZero, listIn } from '../../storage/sql.js';
import { yearOf } from '../figures.js';
import { scopeOf } from '../projection/scopes.js';
import { asFigures, fromResults, fromTotals, liveLinesOfTeam, sumBy } from './playerFigures.js';
import { rankedTable } from './ranking.js';

/** A ranked table of players by the `value` that `source` selects. Names are read as they are today. */
export function playerTable(source, label = (query) => query) {
  const read = rankedTable({
    id: 'playerId',
    measures: ['value'],
    source,
    label: (query) =>
      label(
        query
          .innerJoin('players', 'players.id', 'ranked.playerId')
          .select(['players.name', 'players.sortName']),
      ),
  });
  return async (...args) => {
    const page = await read(...args);
    for (const row of page.rows) row.imported = row.imported > 0;
    return page;
  };
}

const leadingIn = (stat) => (query) => query.select(`${stat} as value`).where(aboveZero(stat));
const leadersAmong = (db, figures, stat) =>
  db
    .selectFrom(sumBy(db, 'playerId', figures).as('sums'))
    .selectAll()
    .$call(leadingIn(stat));

const storedLeaders = playerTable((db, $, { stat }) =>
  fromTotals(db, 'leader_totals', $.scope).$call(leadingIn(`leader_totals.${stat}`)),
);

const leadersOfEditions = playerTable((db, $, { stat, byDivision }) => {
  const editions = db
    .selectFrom('tournaments')
    .select('id')
    .where('seriesId', '=', $.seriesId)
    .where('season', '=', $.season);
  const entries = db
    .selectFrom('team_results')
    .select('entryId')
    .where('tournamentId', 'in', editions)
    .$if(byDivision, (query) => query.where('division', '=', $.division));
  return leadersAmong(db, fromResults(db).where('entryId', 'in', entries), stat);
});

export function organizationLeaders(db, view, { stat, ...page }) {
  if (view.seriesId && view.season)
    return leadersOfEditions(db, { stat, byDivision: Boolean(view.division) }, view, page);
  return storedLeaders(db, { stat }, { scope: scopeOf(view) }, page);
}

export const figuresOfTeam = (db, teamId) =>
  fromTotals(db, 'squad_totals', teamId).unionAll(asFigures(liveLinesOfTeam(db, teamId)));

const leadersOfTeam = playerTable((db, $, { stat }) => leadersAmong(db, figuresOfTeam(db, $.id), stat));

export const teamLeaders = (db, { id }, { stat, ...page }) => leadersOfTeam(db, { stat }, { id }, page);

const playersOfClub = playerTable((db, $, { stat }) =>
  fromTotals(db, 'squad_totals', $.id).select(`squad_totals.${stat} as value`),
);

const findYearsAtClub = prepared((db, $) =>
  db
    .selectFrom('player_results')
    .select(['playerId', sql`min("startDate")`.as('first'), sql`max("startDate")`.as('last')])
    .where('playerId', 'in', listIn(db, $.playerIds))
    .where('clubId', '=', $.id)
    .groupBy('playerId'),
);

/** Everyone who has played for a club, whether or not their stats are known. */
export async function clubPlayers(db, { id }, { stat = 'tournaments', ...page }) {
  const table = await playersOfClub(db, { stat }, { id }, page);
  const rows = new Map(table.rows.map((row) => [row.playerId, row]));
  for (const { playerId, first, last } of await findYearsAtClub(db, {
    id,
    playerIds: JSON.stringify([...rows.keys()]),
  })) {
    Object.assign(rows.get(playerId), { firstYear: yearOf(first), lastYear: yearOf(last) });
  }
  return table;
}
