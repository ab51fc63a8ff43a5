import { newId } from '../storage/ids.js';
import { insertRow, prepared, updateRow } from '../storage/queries.js';
import { selectGameCards, toGameCard } from '../tournaments/gameCards.js';
import { SIDES, withSources } from '../tournaments/slotSources.js';
import { entriesOf, withdrawnAmong, withdrawnIn } from './divisions.js';
import { divisionTables } from './tables.js';
import { describeSource } from '@ultimate-tracker/rules/bracket';
import { resolveBracket } from '@ultimate-tracker/rules/resolveBracket';

const findSlots = prepared((db, $) =>
  db
    .selectFrom('bracket_slots')
    .selectAll()
    .where('divisionId', '=', $.divisionId)
    .orderBy('round')
    .orderBy('position'),
);

const findSlotGames = prepared((db, $) =>
  selectGameCards(db)
    .innerJoin('bracket_slots', 'bracket_slots.gameId', 'games.id')
    .where('bracket_slots.divisionId', '=', $.divisionId),
);

/** A division's slots in round order, each with its sources as objects and its `game` or null. */
export async function slotsOf(db, divisionId) {
  const rows = await findSlots(db, { divisionId });
  if (rows.length === 0) return rows;
  const games = new Map((await findSlotGames(db, { divisionId })).map((row) => [row.id, toGameCard(row)]));
  return rows.map((row) => ({ ...withSources(row), game: games.get(row.gameId) ?? null }));
}

const sourceColumns = ({ sourceA, sourceB }) => ({
  sourceA: JSON.stringify(sourceA),
  sourceB: JSON.stringify(sourceB),
});

export const insertSlot = (tx, slot) =>
  insertRow(tx, 'bracket_slots', { id: newId(), ...slot, ...sourceColumns(slot) });

export const saveSources = (tx, slot) => updateRow(tx, 'bracket_slots', slot.id, sourceColumns(slot));

/** The slots as the results now fill them. */
export async function resolvedSlots(db, divisionId, tables) {
  const slots = await slotsOf(db, divisionId);
  if (slots.length === 0) return slots;
  return resolveBracket(
    slots,
    tables ?? (await divisionTables(db, divisionId)),
    await withdrawnIn(db, divisionId),
  );
}

/** Resolved slots with names: each source as a label, and each side with its team. */
export function nameSlots(slots, tables, entries) {
  const teams = new Map(entries.map(({ teamId, name, logoUrl }) => [teamId, { teamId, name, logoUrl }]));
  const poolNames = new Map(tables.map(({ id, name }) => [id, name]));
  const nameSide = (source, { teamId, bye, withdrawn, doubtful }) => ({
    source: source.kind === 'pool' ? { ...source, poolName: poolNames.get(source.poolId) } : source,
    team: teams.get(teamId) ?? null,
    bye,
    withdrawn: Boolean(withdrawn),
    doubtful: Boolean(doubtful),
  });
  const labelOf = ({ source }) => describeSource(source, teams.get(source.teamId)?.name);

  return slots.map(({ winner, loser, forfeitedIds, ...slot }) => {
    const [sideA, sideB] = SIDES.map((side) => nameSide(slot[`source${side}`], slot[`side${side}`]));
    return {
      ...slot,
      sideA,
      sideB,
      sourceA: labelOf(sideA),
      sourceB: labelOf(sideB),
      winnerId: winner.teamId,
    };
  });
}

export async function bracketOf(db, divisionId) {
  const slots = await slotsOf(db, divisionId);
  if (slots.length === 0) return slots;
  const tables = await divisionTables(db, divisionId);
  const entries = await entriesOf(db, divisionId);
  return nameSlots(resolveBracket(slots, tables, withdrawnAmong(entries)), tables, entries);
}
