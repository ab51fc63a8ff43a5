import { useQuery, useQueryClient } from '@tanstack/react-query';
import { mergeLogs } from '@ultimate-tracker/rules/order';
import { replay } from '@ultimate-tracker/rules/replay';
import { useEffect, useMemo, useState } from 'react';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { useSession } from '../context/Session.context';
import { liveSocket, timers } from '../services/live/connection';
import { followGame } from '../services/live/followGame';
import { createLogMirror } from '../services/live/logMirror';
import { FOLLOWED } from '../services/replyCache';
import { scoringApi } from '../services/scoring.api';

const namedPlayerIds = ({ playerIds, scorerId, assistId }) =>
  [...playerIds, scorerId, assistId].filter(Boolean);

/** Whether the log has moved past what `GET /games/:id` said: a new status, or a player added since. */
function isOutdated(game, log, state) {
  const rostered = new Set(
    [game.teamA, game.teamB].flatMap((team) => team?.roster ?? []).map((p) => p.playerId),
  );
  const hasStranger = log
    .slice(game.total)
    .flatMap(namedPlayerIds)
    .some((id) => !rostered.has(id));
  return log.length > game.total && (hasStranger || state.status !== game.status);
}

/** Keeps the cached log of a game in step with the server's. Tells whether the socket is up; null until known. */
function useFollowedLog(gameId, loaded) {
  const client = useQueryClient();
  const { token } = useSession();
  const [isConnected, setConnected] = useState(null);

  useEffect(() => {
    if (!loaded) return undefined;
    const mirror = createLogMirror({
      gameId,
      transport: scoringApi,
      timers,
      read: () => client.getQueryData(cacheKeys.gameLog(gameId)) ?? [],
      write: (log) => client.setQueryData(cacheKeys.gameLog(gameId), log),
    });
    const unfollow = followGame({ gameId, live: liveSocket, token, mirror, onConnection: setConnected });
    return () => {
      unfollow();
      mirror.stop();
    };
  }, [client, gameId, loaded, token]);

  return isConnected;
}

/** A game as a fan sees it. `query` is for `Loadable`; `game`, `log` and `state` come together. */
export function useLiveGame(gameId) {
  const gameQuery = useQuery({ queryKey: cacheKeys.game(gameId), queryFn: () => scoringApi.getGame(gameId) });
  const logQuery = useQuery({
    queryKey: cacheKeys.gameLog(gameId),
    async queryFn({ client }) {
      const before = new Set(client.getQueryData(cacheKeys.gameLog(gameId))?.map((event) => event.id));
      const { events } = await scoringApi.getEvents(gameId, 0);
      // What the socket brought while the answer was on its way is newer than the answer.
      const since = client.getQueryData(cacheKeys.gameLog(gameId))?.filter((event) => !before.has(event.id));
      return mergeLogs(events, since ?? []);
    },
    structuralSharing: false,
    ...FOLLOWED,
  });
  const [game, log] = [gameQuery.data, logQuery.data];
  const state = useMemo(() => game && log && replay(log, game), [game, log]);
  const isConnected = useFollowedLog(gameId, Boolean(log));

  const { refetch: refetchGame } = gameQuery;
  const outdatedAt = state && isOutdated(game, log, state) ? log.length : null;
  useEffect(() => {
    if (outdatedAt) refetchGame();
  }, [outdatedAt, refetchGame]);

  const refetch = () => Promise.all([refetchGame(), logQuery.refetch()]);
  const query = { ...(game && !log ? logQuery : gameQuery), refetch };
  return state ? { query, game, log, state, isConnected } : { query, isConnected };
}
