import { pendingMoves, resolveBracket, sourcesOf } from '@ultimate-tracker/rules/bracket';
import { proposePlaces } from '@ultimate-tracker/rules/placings';
import { refreshEntries } from '../history/refresh.js';
import { inUse } from '../http/errors.js';
import { prepared, preparedRow, updateRow } from '../storage/queries.js';
import { entriesOf } from './divisions.js';
import { nameSlots, saveSources, SIDES, slotsOf } from './slots.js';
import { divisionTables } from './tables.js';

const findEndedWithPools = preparedRow((db, $) =>
  db
    .selectFrom('divisions')
    .innerJoin('tournaments', 'tournaments.id', 'divisions.tournamentId')
    .select('divisions.id')
    .where('divisions.id', '=', $.divisionId)
    .where('tournaments.status', '=', 'finished')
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

async function fillGames(tx, slots, tables, entries) {
  for (const { game, ...teams } of pendingMoves(slots)) await updateRow(tx, 'games', game.id, teams);
  for (const { game, sourceA, sourceB } of nameSlots(slots, tables, entries)) {
    if (game && (game.sourceA !== sourceA || game.sourceB !== sourceB)) {
      await updateRow(tx, 'games', game.id, { sourceA, sourceB });
    }
  }
}

const setProposedPlace = prepared((db, $) =>
  db.updateTable('entries').set({ proposedPlace: $.place }).where('id', '=', $.id),
);

async function saveProposals(tx, entries, results) {
  const placed = entries.filter(({ place }) => place !== null);
  const published = new Map(placed.map(({ teamId, place }) => [teamId, place]));
  const proposals = proposePlaces({ ...results, published });
  const proposalFor = ({ teamId }) => proposals.get(teamId) ?? null;

  const changed = entries.filter((entry) => entry.proposedPlace !== proposalFor(entry));
  for (const entry of changed) {
    await setProposedPlace(tx, { id: entry.entryId, place: proposalFor(entry) });
  }
  return changed.map(({ entryId }) => entryId);
}

/**
 * Moves teams into the bracket's unstarted games and brings the proposed places up to date.
 * Gives the entries whose place changed, which the caller must pass to `refreshEntries`.
 */
export async function settleDivision(tx, divisionId) {
  const stored = await slotsOf(tx, divisionId);
  const endedWithPools = stored.length === 0 && Boolean(await findEndedWithPools(tx, { divisionId }));
  const tables = stored.length > 0 || endedWithPools ? await divisionTables(tx, divisionId) : [];
  const slots = resolveBracket(stored, tables);
  const entries = await entriesOf(tx, divisionId);
  await fillGames(tx, slots, tables, entries);
  return saveProposals(tx, entries, { slots, tables, endedWithPools });
}

export const refreshDivision = async (tx, divisionId) =>
  refreshEntries(tx, await settleDivision(tx, divisionId));

export const afterResult = (tx, game) => refreshDivision(tx, game.divisionId);

/** A team that an organizer puts into a bracket game by hand becomes that side's source, so it stays. */
export async function afterGameEdit(tx, before, game) {
  const recast = SIDES.filter(
    (side) => game[`team${side}Id`] && game[`team${side}Id`] !== before[`team${side}Id`],
  );
  const slots = recast.length > 0 ? await slotsOf(tx, game.divisionId) : [];
  const slot = slots.find(({ gameId }) => gameId === game.id);
  if (slot) {
    for (const side of recast) slot[`source${side}`] = { kind: 'team', teamId: game[`team${side}Id`] };
    await saveSources(tx, slot);
  }
  await refreshDivision(tx, game.divisionId);
}

export async function refuseIfSeeded(tx, pool) {
  const sources = (await slotsOf(tx, pool.divisionId)).flatMap(sourcesOf);
  if (sources.some(({ poolId }) => poolId === pool.id)) {
    throw inUse('The bracket is seeded from this pool. Change the bracket first.');
  }
}
