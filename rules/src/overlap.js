import { isCorrection } from './events.js';

/** For each device, the last `seq` that some standing review has already ruled on. */
function reviewedThrough(standing) {
  const lastSeqByDevice = new Map();
  for (const event of standing) {
    if (event.type !== 'review') continue;
    for (const { deviceId, seq } of event.through) {
      lastSeqByDevice.set(deviceId, Math.max(seq, lastSeqByDevice.get(deviceId) ?? 0));
    }
  }
  return lastSeqByDevice;
}

/** The numbers that two devices both used and that nobody has reviewed. */
function contestedSeqs(recorded, reviewed) {
  const isOpen = (event) => event.seq > (reviewed.get(event.deviceId) ?? 0);
  const seqs = new Set();
  for (let index = 1; index < recorded.length; index++) {
    const [previous, event] = [recorded[index - 1], recorded[index]];
    const collide = previous.seq === event.seq && previous.deviceId !== event.deviceId;
    if (collide && (isOpen(previous) || isOpen(event))) seqs.add(event.seq);
  }
  return seqs;
}

/**
 * Finds where several devices recorded the same stretch of an ordered log, or returns null.
 *
 * A device numbers each event one past the last it knows, so two that cannot see each other use the same
 * `seq`. A device's branch is its unbroken run of numbers from there. The overlap is open while two
 * branches still hold standing events.
 */
export function findOverlap(log, standing) {
  const recorded = log.filter((event) => !isCorrection(event));
  const contested = contestedSeqs(recorded, reviewedThrough(standing));
  if (contested.size === 0) return null;

  const standingIds = new Set(standing.map((event) => event.id));
  const branches = new Map();
  for (const { id, seq, deviceId } of recorded) {
    const branch = branches.get(deviceId) ?? { deviceId, lastSeq: -1, eventIds: [] };
    if (!contested.has(seq) && seq > branch.lastSeq + 1) continue;
    branch.lastSeq = seq;
    if (standingIds.has(id)) branch.eventIds.push(id);
    branches.set(deviceId, branch);
  }

  const rivals = [...branches.values()].filter((branch) => branch.eventIds.length > 0);
  if (rivals.length < 2) return null;
  return {
    branches: rivals,
    through: [...branches.values()].map(({ deviceId, lastSeq }) => ({ deviceId, seq: lastSeq })),
  };
}

/** The events that settle an overlap by keeping one device's branch, or every branch when none is named. */
export function settleOverlap(overlap, log, keptDeviceId = null) {
  const reviewIds = new Set(log.filter((event) => event.type === 'review').map((event) => event.id));
  const undos = overlap.branches
    .filter((branch) => keptDeviceId !== null && branch.deviceId !== keptDeviceId)
    .flatMap((branch) => branch.eventIds)
    .filter((eventId) => !reviewIds.has(eventId))
    .map((targetEventId) => ({ type: 'undo', targetEventId }));
  return [...undos, { type: 'review', through: overlap.through }];
}
