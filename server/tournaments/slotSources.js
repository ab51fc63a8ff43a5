import { inUse } from '../http/errors.js';
import { sourcesOf } from '@ultimate-tracker/rules/bracket';

export const SIDES = ['A', 'B'];

/** A row of `bracket_slots` with its sources as objects. */
export const withSources = (row) => ({
  ...row,
  sourceA: JSON.parse(row.sourceA),
  sourceB: JSON.parse(row.sourceB),
});

/** A team that an organizer puts into a bracket game by hand becomes that side's source, so it stays. */
export async function pinRecastSides(tx, before, game) {
  for (const side of SIDES) {
    const teamId = game[`team${side}Id`];
    if (!teamId || teamId === before[`team${side}Id`]) continue;
    await tx
      .updateTable('bracket_slots')
      .set({ [`source${side}`]: JSON.stringify({ kind: 'team', teamId }) })
      .where('gameId', '=', game.id)
      .execute();
  }
}

export async function refuseIfSeeded(tx, pool) {
  const slots = await tx
    .selectFrom('bracket_slots')
    .selectAll()
    .where('divisionId', '=', pool.divisionId)
    .execute();
  const sources = slots.map(withSources).flatMap(sourcesOf);
  if (sources.some(({ poolId }) => poolId === pool.id)) {
    throw inUse('The bracket is seeded from this pool. Change the bracket first.');
  }
}
