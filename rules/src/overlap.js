import { isAboutPlayer, isCorrection, isVoiding, MAX_DEVICES } from './events.js';
import { collisionsIn, settledBy } from './reviews.js';

/** Made on a phone, even if an organizer adopted it later. */
const isRecorded = (event) => !isCorrection(event) || Boolean(event.seen);

/** For each device, the number of its last event in this log. */
const lastSeqsIn = (log) =>
  [...new Map(log.filter(isRecorded).map(({ deviceId, seq }) => [deviceId, seq]))]
    .sort(([, a], [, b]) => a - b)
    .slice(-MAX_DEVICES);

/** The `seen` of a device's next event: how far it knows each other device's events. */
export const seenBy = (deviceId, log) =>
  Object.fromEntries(lastSeqsIn(log).filter(([other]) => other !== deviceId));

/**
 * Makes `saw(event, other)`: whether the device knew of `other` when it recorded `event`.
 *
 * An event without `seen` is judged by its number. Two devices that cannot see each other use the same
 * `seq`, and each stays blind through its unbroken run of numbers from there.
 */
function sightIn(recorded, isSettled) {
  const open = collisionsIn(recorded).filter((pair) => !isSettled(...pair));
  const contested = new Set(open.map(([{ seq }]) => seq));
  const runs = new Map();
  const blindFrom = new Map();
  for (const { id, type, seq, deviceId } of recorded) {
    const run = runs.get(deviceId);
    const from = run && seq <= run.lastSeq + 1 ? run.from : contested.has(seq) && seq;
    if (from) blindFrom.set(id, from);
    runs.set(deviceId, from && type !== 'review' ? { from, lastSeq: seq } : null);
  }
  return function saw(event, other) {
    if (event.deviceId === other.deviceId || !isRecorded(other)) return other.seq < event.seq;
    if (event.seen) return other.seq <= event.seen[other.deviceId];
    return other.seq < (blindFrom.get(event.id) ?? event.seq);
  };
}

/** The events that can be contested, and `clash(a, b)`: whether two made blind to each other need a person's word. */
function rivalsIn(log, inForce, saw) {
  const byId = new Map(log.map((event) => [event.id, event]));
  const latest = [...new Map(log.filter(isRecorded).map((event) => [event.deviceId, event])).values()];
  const isKnownElsewhere = (target, { deviceId }) =>
    Boolean(target) && latest.some((other) => other.deviceId !== deviceId && saw(other, target));
  const isContestable = (event) =>
    isVoiding(event)
      ? isKnownElsewhere(byId.get(event.targetEventId), event)
      : event.type !== 'amend' && !isAboutPlayer(event);
  const rivals = inForce.filter((event) => isRecorded(event) && isContestable(event));
  const voidings = new Set(rivals.filter(isVoiding).map((undo) => `${undo.targetEventId} ${undo.deviceId}`));

  function matters(event, other) {
    // An event with `seen` clashes with the play that a review kept, so the review itself need not.
    if (event.type === 'review') return other.type !== 'review' && !other.seen;
    if (!isVoiding(event)) return true;
    // Taking back what the other phone never had, or took back as well, is no disagreement.
    const target = byId.get(event.targetEventId);
    return saw(other, target) && !voidings.has(`${target.id} ${other.deviceId}`);
  }
  return { rivals, clash: (a, b) => matters(a, b) && matters(b, a) };
}

function firstContestedSeq(rivals, conflict) {
  const earlierByDevice = new Map();
  let fromSeq = Infinity;
  for (const event of rivals) {
    for (const earlier of earlierByDevice.values()) {
      if (!conflict.apart(event, earlier.at(-1))) continue;
      const other = earlier.find((one) => one.seq >= fromSeq || conflict.between(event, one));
      fromSeq = Math.min(fromSeq, other?.seq ?? Infinity);
    }
    if (!earlierByDevice.has(event.deviceId)) earlierByDevice.set(event.deviceId, []);
    earlierByDevice.get(event.deviceId).push(event);
  }
  return fromSeq;
}

/**
 * Finds where devices recorded without seeing each other and nobody has ruled on it, or returns null.
 * `inForce` is the part of the ordered log that is neither voided nor dropped.
 *
 * The stretch to review runs from `fromSeq` to the end of the log. `heldIds` are its contested undos, which
 * wait for the review. `saw(a, b)` and `apart(a, b)` tell how two of its events stand to each other.
 */
export function findOverlap(log, inForce, rulings) {
  const firstDeviceId = log.find(isRecorded)?.deviceId;
  if (log.every((event) => event.deviceId === firstDeviceId || !isRecorded(event))) return null;

  const isSettled = settledBy(rulings.map(({ review }) => review));
  const saw = sightIn(log.filter(isRecorded), isSettled);
  const { rivals, clash } = rivalsIn(log, inForce, saw);
  const apart = (a, b) => a.deviceId !== b.deviceId && !saw(a, b) && !saw(b, a) && !isSettled(a, b);
  const between = (a, b) => apart(a, b) && clash(a, b);

  const contestedSeq = firstContestedSeq(rivals, { apart, between });
  if (contestedSeq === Infinity) return null;

  // A review states the whole outcome, so it takes in any earlier one that it touches.
  const fromSeq = rulings.reduceRight(
    (from, { covered, fromSeq: start }) =>
      start < from && log.some((event) => event.seq >= from && covered.has(event.id)) ? start : from,
    contestedSeq,
  );
  const held = rivals.filter((event) => isVoiding(event) && rivals.some((other) => between(event, other)));
  return {
    fromSeq,
    through: lastSeqsIn(log).map(([deviceId, seq]) => ({ deviceId, seq })),
    heldIds: held.map((event) => event.id),
    saw,
    apart,
  };
}
