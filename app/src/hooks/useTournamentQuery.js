import { useQuery } from '@tanstack/react-query';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { FOLLOWED } from '../services/replyCache';
import { tournamentApi } from '../services/tournament.api';
import { usePagedQuery } from './usePagedQuery';

/** Query options for one of `tournamentApi`'s reads, such as `detail`, `schedule` or `bracket`. */
export const tournamentRead = (tournamentId, part, ...ids) => ({
  queryKey: cacheKeys.tournament(tournamentId, part, ...ids),
  queryFn: () => tournamentApi[part](tournamentId, ...ids),
  ...FOLLOWED,
});

export const useTournamentQuery = (...read) => useQuery(tournamentRead(...read));

/** `table` is `leaders` or `team-stats`. */
export const useTournamentStatsQuery = (tournamentId, table, filters) =>
  usePagedQuery(
    cacheKeys.tournament(tournamentId, 'stats', table, filters),
    (offset) => tournamentApi.stats(tournamentId, table, { ...filters, offset }),
    'rows',
    FOLLOWED,
  );
