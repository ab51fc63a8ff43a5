import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useScoreSync } from '../context/ScoreSync.context';

const NOTHING = { games: [], pending: 0, rejected: 0, damaged: false };
const NO_SYNC = { subscribe: () => () => {}, summary: () => NOTHING };

/** The games on this device, and how many of their events are pending or rejected. */
export function useSyncSummary() {
  const sync = useScoreSync() ?? NO_SYNC;
  // A screen beneath the console catches up when it returns, and is not drawn again at every tap.
  const { subscribe } = useIsFocused() ? sync : NO_SYNC;
  return useSyncExternalStore(subscribe, sync.summary);
}
