import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { onComeback } from '../services/live/connection';

const TAG = 'console';
// A browser may refuse, as it does on a low battery. Scoring goes on.
const ignore = () => {};

/** Keeps the screen on while `wanted`. A browser drops the lock when its tab is hidden, so it is taken again. */
export function useStayAwake(wanted) {
  useEffect(() => {
    if (!wanted) return undefined;
    const activate = () => activateKeepAwakeAsync(TAG).catch(ignore);
    activate();
    const stopWatching = onComeback(activate);
    return () => {
      stopWatching();
      deactivateKeepAwake(TAG).catch(ignore);
    };
  }, [wanted]);
}
