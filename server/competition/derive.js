import { preparedRow, updateRow } from '../storage/queries.js';
import { touch, touched } from '../storage/touched.js';
import { entriesOf } from './divisions.js';
import { nameSlots, slotsOf } from './slots.js';
import { divisionTables } from './tables.js';
import { pendingMoves, resolveBracket } from '@ultimate-tracker/rules/bracket';
import { proposePlaces } from '@ultimate-tracker/rules/placings';

const findEndedWithPools = preparedRow((db, $) =>
  db
    .selectFrom('divisions')
    .innerJoin('tournaments', 'tournaments.id', 'divisions.tournamentId')
    .select('divisions.id')
    .where('divisions.id', '=', $.divisionId)
    .where((row) => row.or({ 'tournaments.status': 'finished', pastLastDay: 1 }))
    .where((row) =>
      row.not(
        row.exists(
          row
            .selectFrom('games')
            .select('games.id')
            .where('games.divisionId', '=', $.divisionId)
            .where('poolId', 'is', null)
            .where('cancelled', '=', 0),
        ),
      ),
    ),
);

function gameChanges(slots, tables, entries) {
  const moves = pendingMoves(slots).map(({ game, ...teams }) => ({ id: game.id, ...teams }));
  const labels = nameSlots(slots, tables, entries)
    .filter(({ game, sourceA, sourceB }) => game && (game.sourceA !== sourceA || game.sourceB !== sourceB))
    .map(({ game, sourceA, sourceB }) => ({ id: game.id, sourceA, sourceB }));
  return [...moves, ...labels];
}

function entryChanges(entries, results) {
  const placed = entries.filter(({ place }) => place !== null);
  const published = new Map(placed.map(({ teamId, place }) => [teamId, place]));
  const proposals = proposePlaces({ ...results, published });
  const proposalFor = ({ teamId }) => proposals.get(teamId) ?? null;
  return entries
    .filter((entry) => entry.proposedPlace !== proposalFor(entry))
    .map((entry) => ({ id: entry.entryId, proposedPlace: proposalFor(entry) }));
}

/** What a division's results call for and is not stored yet, as `{table: [{id, ...columns}]}`. It only reads. */
export async function divisionChanges(db, divisionId) {
  const stored = await slotsOf(db, divisionId);
  const endedWithPools = stored.length === 0 && Boolean(await findEndedWithPools(db, { divisionId }));
  const tables = stored.length > 0 || endedWithPools ? await divisionTables(db, divisionId) : [];
  const slots = resolveBracket(stored, tables);
  const entries = await entriesOf(db, divisionId);
  return {
    games: gameChanges(slots, tables, entries),
    entries: entryChanges(entries, { slots, tables, endedWithPools }),
  };
}

/** Moves teams into the bracket's unstarted games and brings the proposed places up to date. */
export async function deriveDivisions(tx) {
  for (const divisionId of touched(tx, 'division').keys()) {
    const changes = await divisionChanges(tx, divisionId);
    for (const [table, rows] of Object.entries(changes)) {
      for (const { id, ...columns } of rows) await updateRow(tx, table, id, columns);
    }
    for (const { id } of changes.entries) touch(tx, 'entry', id);
  }
}
