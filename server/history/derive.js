import { inChunks } from '../storage/queries.js';
import { touched } from '../storage/touched.js';
import { compareRollups } from './projection/rollups.js';
import { saveDifference } from './projection/rows.js';
import { addToTally, applyTally, createTally } from './projection/totals.js';
import { compareRunsAfter } from './projection/winningRuns.js';

const ENTRIES_IN_MEMORY = 500;

async function refreshBatch(tx, entryIds) {
  const { stored, wanted, differences } = await compareRollups(tx, entryIds);
  for (const difference of Object.values(differences)) await saveDifference(tx, difference);

  const tally = createTally();
  addToTally(tally, stored, -1);
  addToTally(tally, wanted);
  await applyTally(tx, tally);

  const { changed, removed } = differences.teamResults;
  if (changed.length + removed.length === 0) return;
  const movedIds = new Set([...changed, ...removed].map(({ entryId }) => entryId));
  const before = stored.teamResults.filter(({ entryId }) => movedIds.has(entryId));
  await saveDifference(tx, await compareRunsAfter(tx, [...before, ...changed]));
}

/**
 * The one way that history totals move. It works out the touched entries' rollups again from the records, then
 * adds what changed to each wider total, so its cost does not grow with the archive.
 */
export async function deriveTotals(tx) {
  const entryIds = [...touched(tx, 'entry').keys()];
  for (const batch of inChunks(entryIds, ENTRIES_IN_MEMORY)) await refreshBatch(tx, batch);
}
