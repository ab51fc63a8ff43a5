import { sql } from 'kysely';
import { hasMedals, onPodium } from '../../storage/sql.js';
import { scopeOf } from '../projection/scopes.js';
import { medalCounts } from './finishes.js';
import { daysOf, resultsInView, shapeOfView } from './narrowing.js';
import { rankedTable } from './ranking.js';
import { MATCH_RECORD, MEDALS } from '@ultimate-tracker/rules/figures';

function teamTable(measures, source) {
  const read = rankedTable({
    id: 'teamId',
    measures,
    source,
    label: (query) =>
      query
        .innerJoin('teams', 'teams.id', 'ranked.teamId')
        .select(['name', 'sortName', 'logoUrl', 'gender as division']),
  });
  return (db, view, page) =>
    read(db, shapeOfView(view), { ...view, ...daysOf(view), scope: scopeOf(view) }, page);
}

const storedTotals = (db, $) => db.selectFrom('team_totals').select('teamId').where('scope', '=', $.scope);

export const medalTable = teamTable(MEDALS, (db, $, shape) =>
  shape.byYears
    ? resultsInView(db, $, shape)
        .select(['teamId', ...medalCounts])
        .where(onPodium('team_results'))
        .groupBy('teamId')
    : storedTotals(db, $).select(MEDALS).where(hasMedals),
);

/** A row is `provisional` while some of its points rest on a league that is still running. */
export const seasonTable = teamTable(['points', 'wins', 'differential'], (db, $) =>
  storedTotals(db, $)
    .select(['points', 'provisional', 'tournaments', ...MEDALS, ...MATCH_RECORD])
    .select(sql`"pointsFor" - "pointsAgainst"`.as('differential'))
    .where('tournaments', '>', 0),
);
