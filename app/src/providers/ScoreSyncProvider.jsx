import AsyncStorage from '@react-native-async-storage/async-storage';
import { delay } from 'es-toolkit/promise/delay';
import { useEffect, useLayoutEffect, useState } from 'react';
import { STORED } from '../constants/storage.constants';
import { ScoreSyncContext } from '../context/ScoreSync.context';
import { useSession } from '../context/Session.context';
import { randomId } from '../helpers/randomId.helper';
import { liveSocket, onComeback, timers } from '../services/live/connection';
import { scoringApi } from '../services/scoring.api';
import { watchOtherTabs } from '../services/scoring/otherTabs';
import { startScoreSync } from '../services/scoring/scoreSync';

// Picks up games that are assigned while the app stays open.
const CHECK_EVERY_MS = 5 * 60_000;
// Preparing a request takes long enough to hold back the frame that shows the tap.
const AFTER_THE_FRAME_MS = 50;

const transport = {
  ...scoringApi,
  postEvents: (gameId, events) => delay(AFTER_THE_FRAME_MS).then(() => scoringApi.postEvents(gameId, events)),
};

const startFor = (userId) =>
  startScoreSync({
    userId,
    storage: AsyncStorage,
    dropOtherCaches: () => AsyncStorage.removeItem(STORED.queries),
    transport,
    live: liveSocket,
    timers,
    now: Date.now,
    newId: randomId,
  });

/** Runs the signed-in user's offline queue for as long as the app is open, whatever screen is showing. */
export function ScoreSyncProvider({ children }) {
  const { user, token } = useSession();
  const userId = user?.id;
  const [running, setRunning] = useState(null);
  const sync = running && running.userId === userId ? running.sync : null;

  // A layout effect, so that one user's queue has stopped before it could send with the next user's token.
  useLayoutEffect(() => {
    if (!userId) return undefined;
    const starting = startFor(userId);
    starting.then((started) => setRunning({ userId, sync: started }));
    return () => {
      starting.then((started) => {
        started.stop();
        setRunning((current) => (current?.sync === started ? null : current));
      });
    };
  }, [userId]);

  useEffect(() => {
    if (!sync) return undefined;
    return watchOtherTabs(sync.takeWriteFromOtherTab);
  }, [sync]);

  useEffect(() => {
    if (!sync || !token) return undefined;
    sync.flush();
    const interval = setInterval(sync.flush, CHECK_EVERY_MS);
    const stopWatching = onComeback(sync.flush);
    return () => {
      clearInterval(interval);
      stopWatching();
    };
  }, [sync, token]);

  return <ScoreSyncContext value={sync}>{children}</ScoreSyncContext>;
}
