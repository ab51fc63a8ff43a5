import { completeEvent, ORGANIZER } from '@ultimate-tracker/rules/events';
import { removalOf } from '@ultimate-tracker/rules/mends';
import { mergeLogs } from '@ultimate-tracker/rules/order';
import { replay } from '@ultimate-tracker/rules/replay';

const CLOSING_TYPES = new Set(['end', 'result', 'forfeit', 'cancel']);

export const closesGame = (event) => CLOSING_TYPES.has(event.type);

/** The game as it would stand. Events that bring their own `seq`, as refused ones do, keep their place. */
export function stateAfter({ game, log, state }, events) {
  const added = events.map((event, index) =>
    completeEvent({
      id: `proposed-${index}`,
      seq: state.nextSeq + index,
      deviceId: ORGANIZER,
      createdAt: new Date().toISOString(),
      ...event,
      reason: 'proposed',
    }),
  );
  return replay(mergeLogs(log, added), game);
}

/** The events that hand a final game back to its scorekeeper, or null while its score is at the cap. */
export function reopeningEvents(sheet) {
  const events = sheet.state.standing.filter(closesGame).map(removalOf);
  return events.length > 0 && stateAfter(sheet, events).status !== 'final' ? events : null;
}

/**
 * What to send for a correction. Taking a goal off a game that ended at the cap would set it going
 * again, so an `end` goes along unless the organizer asks to reopen.
 */
export function planCorrection(sheet, events, { reopen = false } = {}) {
  const after = stateAfter(sheet, events);
  // A bracket game that a review leaves level has to be played on.
  const mustPlayOn = sheet.state.needsReview && after.undecided;
  const couldReopen = sheet.state.status === 'final' && after.status !== 'final' && !mustPlayOn;
  const closing = couldReopen && !reopen ? [{ type: 'end' }] : [];
  return { couldReopen, closing, after: stateAfter(sheet, [...events, ...closing]) };
}
