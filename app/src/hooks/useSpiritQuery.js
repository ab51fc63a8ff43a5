import { useQuery } from '@tanstack/react-query';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { useSession } from '../context/Session.context';
import { spiritApi } from '../services/spirit.api';

/** The reply depends on who asks: comments and the right to submit are not for everyone. */
export const spiritRead = (gameId, userId) => ({
  queryKey: cacheKeys.gameSpirit(gameId, userId),
  queryFn: () => spiritApi.sheetsOf(gameId),
});

export function useSpiritQuery(gameId) {
  const { user } = useSession();
  return useQuery(spiritRead(gameId, user?.id));
}
