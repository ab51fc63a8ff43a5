import { createContext, useContext } from 'react';

export const ScoreSyncContext = createContext(null);

/** The signed-in user's offline queue. Null for a fan, and while it is being read from storage. */
export const useScoreSync = () => useContext(ScoreSyncContext);
