import { mergeLogs } from '@ultimate-tracker/rules/order';
import { replay } from '@ultimate-tracker/rules/replay';
import { useMemo } from 'react';
import { withAddedPlayers } from '../helpers/sides.helper';
import { useLiveGame } from './useLiveGame';
import { useSyncSummary } from './useSyncSummary';

/** A game as `useLiveGame` gives it, with what this device has scored of it on top, `pending` or not. */
export function useGameAsKnown(gameId) {
  const live = useLiveGame(gameId);
  const own = useSyncSummary().games.find((view) => view.gameId === gameId && view.game);
  const isAhead = own && (!live.log || own.pending > 0 || own.log.length > live.log.length);
  const ownLog = isAhead ? own.log : null;
  const record = live.game ?? own?.game;

  const known = useMemo(() => {
    if (!record) return null;
    const log = ownLog ? mergeLogs(live.log ?? [], ownLog) : live.log;
    const state = ownLog ? replay(log, record) : live.state;
    return { log, state, game: withAddedPlayers(record, state) };
  }, [record, ownLog, live.log, live.state]);

  const query = known && !live.state ? { data: known, refetch: live.query.refetch } : live.query;
  return { ...live, ...known, query, pending: own?.pending ?? 0 };
}
