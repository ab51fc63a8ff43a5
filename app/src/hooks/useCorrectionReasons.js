import { useQuery } from '@tanstack/react-query';
import { isCorrection } from '@ultimate-tracker/rules/events';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { scoringApi } from '../services/scoring.api';

/** Each correction's reason by event id, for an organizer. The socket never carries one, so they are read apart. */
export function useCorrectionReasons(game, log) {
  const count = log.filter(isCorrection).length;
  const { data } = useQuery({
    queryKey: cacheKeys.gameReasons(game.id, count),
    async queryFn() {
      const { events } = await scoringApi.getEvents(game.id, 0);
      return Object.fromEntries(events.filter(isCorrection).map(({ id, reason }) => [id, reason]));
    },
    enabled: Boolean(game.canEdit) && count > 0,
    meta: { persist: false },
  });
  return (game.canEdit && data) || {};
}
