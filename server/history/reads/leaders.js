import { sql } from 'kysely';
import { prepared } from '../../storage/queries.js';
import { aboveZero, listIn } from '../../storage/sql.js';
import { scopeOf } from '../projection/scopes.js';
import { contendersIn, resultsOfPlayers } from './contenders.js';
import { daysOf, hasYears, resultsInView, shapeOfView, withinYears } from './narrowing.js';
import {
  asFigures,
  fromResults,
  fromTotals,
  liveLinesOfTeam,
  sumByPlayer,
  sumResults,
} from './playerFigures.js';
import { rankedTable } from './ranking.js';
import { resultsOfTeam } from './teamResults.js';
import { yearOf } from '@ultimate-tracker/rules/figures';

/** A ranked table of players by the `value` that `source` selects. Names are read as they are today. */
export const playerTable = (source, label = (query) => query) =>
  rankedTable({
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

const leadingIn = (stat) => (query) => query.select(`${stat} as value`).where(aboveZero(stat));
const leadersAmong = (db, sums, stat) => db.selectFrom(sums.as('sums')).selectAll().$call(leadingIn(stat));

const storedLeaders = playerTable((db, $, { stat }) =>
  fromTotals(db, 'leader_totals', $.scope).$call(leadingIn(`leader_totals.${stat}`)),
);

const summedLeaders = playerTable((db, $, shape) =>
  leadersAmong(db, fromResults(resultsInView(db, $, shape)), shape.stat),
);

const leadersAmongContenders = playerTable((db, $, shape) =>
  leadersAmong(db, sumResults(resultsOfPlayers(db, $, shape)), shape.stat),
);

export async function organizationLeaders(db, view, { stat, ...page }) {
  const shape = { stat, ...shapeOfView(view) };
  const values = { ...view, ...daysOf(view) };
  // Part of a series, or of a season, is few enough tournaments to add up.
  if ([shape.bySeries, shape.bySeason, shape.byYears].filter(Boolean).length > 1) {
    return summedLeaders(db, shape, values, page);
  }
  if (!shape.byYears) return storedLeaders(db, { stat }, { scope: scopeOf(view) }, page);

  const playerIds = JSON.stringify(await contendersIn(db, view, stat, page.offset + page.limit + 1));
  return leadersAmongContenders(db, shape, { ...values, playerIds }, page);
}

const leadersOfTeam = playerTable((db, $, shape) => {
  const finished = shape.byYears
    ? fromResults(resultsOfTeam(db, $).$call(withinYears($, shape, 'team_results')))
    : fromTotals(db, 'squad_totals', $.id);
  const live = asFigures(liveLinesOfTeam(db, $.id).$call(withinYears($, shape, 'result')));
  return leadersAmong(db, sumByPlayer(db, finished.unionAll(live)), shape.stat);
});

export const teamLeaders = (db, { id }, query) =>
  leadersOfTeam(db, { stat: query.stat, byYears: hasYears(query) }, { id, ...daysOf(query) }, query);

const playersOfClub = playerTable((db, $, { stat }) =>
  fromTotals(db, 'squad_totals', $.id)
    .select(`squad_totals.${stat} as value`)
    .where(aboveZero('tournaments')),
);

const findYearsAtClub = prepared((db, $) =>
  db
    .selectFrom('player_results')
    .select(['playerId', sql`min("startDate")`.as('first'), sql`max("startDate")`.as('last')])
    .where('playerId', 'in', listIn(db, $.playerIds))
    .where('clubId', '=', $.id)
    .where('played', '=', 1)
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
