import { sql } from 'kysely';
import { organizedRow, organizedTournament } from '../access/rights.js';
import { differences, recordChange } from '../audit/record.js';
import { fetchPage } from '../http/paging.js';
import { updateRow } from '../storage/queries.js';
import { touchEntries } from '../tournaments/touches.js';
import { fromStoredShirt } from '@ultimate-tracker/rules/shirts';

const totalsOf = ({ importedGoals, importedAssists, importedBlocks, importedGames }) => ({
  goals: importedGoals,
  assists: importedAssists,
  blocks: importedBlocks,
  games: importedGames,
});

/** A tournament's players with their published totals, team by team. */
export async function publishedTotalsOf(db, actor, tournamentId, { teamId, ...page }) {
  await organizedTournament(db, actor, tournamentId);
  const teams = await db
    .selectFrom('entries')
    .select(['teamId as id', sql`min(name)`.as('name')])
    .where('tournamentId', '=', tournamentId)
    .where(
      'teamId',
      'in',
      db.selectFrom('roster_entries').select('teamId').where('tournamentId', '=', tournamentId),
    )
    .groupBy('teamId')
    .orderBy('name')
    .execute();
  const query = db
    .selectFrom('roster_entries')
    .innerJoin('players as listed', 'listed.id', 'playerId')
    .innerJoin('players', 'players.id', 'listed.canonicalId')
    .selectAll('roster_entries')
    .select('players.name')
    .where('tournamentId', '=', tournamentId)
    .where('teamId', '=', teamId ?? teams[0]?.id ?? '')
    .orderBy('players.sortName')
    .orderBy('roster_entries.id');
  const { rows, nextOffset } = await fetchPage('rows', query, page);
  const view = (row) => ({
    id: row.id,
    name: row.name,
    number: fromStoredShirt(row.number),
    ...totalsOf(row),
  });
  return { teams, rows: rows.map(view), nextOffset };
}

export async function setPublishedTotals(tx, actor, id, totals) {
  const before = await organizedRow(tx, actor, 'roster_entries', id);
  const { tournament, tournamentId, teamId } = before;
  await updateRow(tx, 'roster_entries', id, {
    importedGoals: totals.goals,
    importedAssists: totals.assists,
    importedBlocks: totals.blocks,
    importedGames: totals.games,
  });
  await touchEntries(tx, { tournamentId, teamId });
  const details = differences(totalsOf(before), totals);
  await recordChange(tx, actor, { action: 'roster.update', subjectId: id, tournament, details });
  return { id, ...totals };
}
