import { sql } from 'kysely';
import { hasMedals } from '../../storage/sql.js';
import { MATCH_RECORD, MEDALS } from '../figures.js';
import { scopeOf } from '../projection/scopes.js';
import { rankedTable } from './ranking.js';

function teamTable(measures, narrow) {
  const read = rankedTable({
    id: 'teamId',
    measures,
    source: (db, $) => narrow(db.selectFrom('team_totals').select('teamId').where('scope', '=', $.scope)),
    label: (query) =>
      query
        .innerJoin('teams', 'teams.id', 'ranked.teamId')
        .select(['name', 'sortName', 'logoUrl', 'gender as division']),
  });
  return (db, view, page) => read(db, {}, { scope: scopeOf(view) }, page);
}

export const medalTable = teamTable(MEDALS, (query) => query.select(MEDALS).where(hasMedals));

export const seasonTable = teamTable(['points', 'wins', 'differential'], (query) =>
  query
    .select(['points', 'tournaments', ...MEDALS, ...MATCH_RECORD])
    .select(sql`"pointsFor" - "pointsAgainst"`.as('differential')),
);
