import { isCorrection } from '@ultimate-tracker/rules/events';

const ACTIVE_MS = 3 * 60_000;
/** For how long after another phone's event the same tap here is likely to be the same play. */
const SAME_PLAY_MS = { goal: 20_000, timeout: 20_000, sub: 20_000, block: 6_000, turnover: 6_000 };

/** Tells what other phones have just recorded. Their clocks may be wrong, so it also goes by when it heard. */
export function createOtherPhones({ deviceId, now }) {
  const heardAt = new Map();
  const isTheirs = (event) => event.deviceId !== deviceId && !isCorrection(event);
  const isWithin = (event, span) =>
    [heardAt.get(event.id), Date.parse(event.createdAt)].some((moment) => Math.abs(now() - moment) <= span);

  return {
    /** The first download of a game is history, not news. */
    hear(events, known) {
      const theirs = events.filter(isTheirs);
      if (known.length === 0 || theirs.length === 0) return;
      const knownIds = new Set(known.map((event) => event.id));
      for (const { id } of theirs) if (!knownIds.has(id)) heardAt.set(id, now());
    },
    isActive(log) {
      const last = log.findLast(isTheirs);
      return Boolean(last) && isWithin(last, ACTIVE_MS);
    },
    justRecorded({ type }, { standing }) {
      const last = standing.findLast((event) => event.type === type);
      return last && isTheirs(last) && isWithin(last, SAME_PLAY_MS[type]) ? last : null;
    },
  };
}
