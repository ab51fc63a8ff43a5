import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

const TAG = 'console';
// Android refuses while the app is in the background. Scoring goes on.
const ignore = () => {};

/** Keeps the screen on while `wanted`. */
export function useStayAwake(wanted) {
  useEffect(() => {
    if (!wanted) return undefined;
    activateKeepAwakeAsync(TAG).catch(ignore);
    return () => {
      deactivateKeepAwake(TAG).catch(ignore);
    };
  }, [wanted]);
}
