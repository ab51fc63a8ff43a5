import { seenBy } from '@ultimate-tracker/rules/overlap';

/** Makes the events of one action from its drafts. They say what they had `seen`, and share an `actionId`. */
export function stamp(drafts, { gameId, deviceId, log, state, now, newId }) {
  const ids = drafts.map(() => newId());
  const shared = {
    gameId,
    deviceId,
    createdAt: new Date(now()).toISOString(),
    seen: seenBy(deviceId, log),
    ...(drafts.length > 1 && { actionId: ids[0] }),
  };
  return drafts.map((draft, index) => ({ ...draft, ...shared, id: ids[index], seq: state.nextSeq + index }));
}
