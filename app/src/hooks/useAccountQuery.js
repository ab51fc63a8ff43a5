import { useQuery } from '@tanstack/react-query';
import { cacheKey } from '../constants/cacheKeys.constants';
import { fetchMyOrganizations, fetchMyTournaments, fetchOwnPlayer } from '../services/account.api';
import { usePagedQuery } from './usePagedQuery';

export const useMyTournamentsQuery = () =>
  usePagedQuery(cacheKey('account', 'tournaments'), fetchMyTournaments, 'tournaments');

export const useMyOrganizationsQuery = () =>
  usePagedQuery(cacheKey('account', 'organizations'), fetchMyOrganizations, 'organizations');

export const useOwnPlayerQuery = (playerId) =>
  useQuery({ queryKey: cacheKey('account', 'player', playerId), queryFn: () => fetchOwnPlayer(playerId) });
