import { isOrganizer } from '../access/rights.js';
import { isCorrection } from '@ultimate-tracker/rules/events';

/** An event as anyone may see it: that it is a correction, but not why or by whom. */
export function publicEvent(event) {
  if (!isCorrection(event)) return event;
  const { reason, correctedBy, ...shown } = event;
  return { ...shown, correction: true };
}

/** The name that a scorekeeper typed gives way to the linked profile's, which its owner can hide or erase. */
function withoutLinkedNames(log) {
  const linkedIds = new Set(log.filter(({ type }) => type === 'link').map(({ listedId }) => listedId));
  return log.map((event) =>
    event.type === 'player' && linkedIds.has(event.playerId) ? { ...event, name: undefined } : event,
  );
}

/** A game's log as this caller may read it. */
export async function logFor(db, actor, game, log) {
  if (!log.some(isCorrection)) return log;
  const shown = withoutLinkedNames(log);
  if (!(await isOrganizer(db, actor, game.tournament))) return shown.map(publicEvent);
  return shown.map((event) => (isCorrection(event) ? { ...event, correction: true } : event));
}
