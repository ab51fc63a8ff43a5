import { useEffect, useSyncExternalStore } from 'react';
import { useSession } from '../context/Session.context';

/** Opens a game for scoring. `sheet` takes actions; `view` is the game as this device knows it. */
export function useScoresheet(sync, gameId) {
  const { token } = useSession();
  const sheet = sync.sheet(gameId);
  useEffect(() => sheet.open(token), [sheet, token]);
  return { sheet, view: useSyncExternalStore(sync.subscribe, sheet.snapshot) };
}
