import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { fetchActiveCountries, fetchHomeFeed, fetchTournamentList } from '../services/explore.api';
import { usePagedQuery } from './usePagedQuery';

const REFRESH_MS = 15_000;

export function useHomeFeedQuery(country) {
  return useQuery({
    queryKey: cacheKeys.feed(country),
    queryFn: () => fetchHomeFeed(country),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_MS,
  });
}

export const useActiveCountriesQuery = () =>
  useQuery({ queryKey: cacheKeys.countries(), queryFn: fetchActiveCountries });

export const useTournamentListQuery = (country, when) =>
  usePagedQuery(
    cacheKeys.tournaments(country, when),
    (offset) => fetchTournamentList({ country, when, offset }),
    'tournaments',
  );
