import { useSyncExternalStore } from 'react';
import { useScoreSync } from '../context/ScoreSync.context';

const NOTHING = { games: [], pending: 0, rejected: 0, damaged: false };
const NO_SYNC = { subscribe: () => () => {}, summary: () => NOTHING };

/** The games on this device, and how many of their events are pending or rejected. */
export function useSyncSummary() {
  const sync = useScoreSync() ?? NO_SYNC;
  return useSyncExternalStore(sync.subscribe, sync.summary);
}
