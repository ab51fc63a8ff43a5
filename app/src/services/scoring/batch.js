import { isVoiding, MAX_BATCH } from '@ultimate-tracker/rules/events';

/**
 * The next upload from the ordered pending events. It stops before the held goal.
 * An undo travels with its target however far apart they are, or a goal that was taken back could end the game.
 */
export function nextBatch(pending, heldId) {
  const undoByTarget = new Map(
    pending.filter((event) => isVoiding(event)).map((undo) => [undo.targetEventId, undo]),
  );
  const chosen = new Set();
  for (const event of pending) {
    if (event.id === heldId) break;
    if (chosen.has(event)) continue;
    const together = undoByTarget.has(event.id) ? [event, undoByTarget.get(event.id)] : [event];
    if (chosen.size + together.length > MAX_BATCH) break;
    for (const member of together) chosen.add(member);
  }
  return pending.filter((event) => chosen.has(event));
}
