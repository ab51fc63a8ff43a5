import { useQuery } from '@tanstack/react-query';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { fetchMyOrganizations, fetchMyTournaments, fetchOwnPlayer } from '../services/account.api';
import { usePagedQuery } from './usePagedQuery';

export const useMyTournamentsQuery = () =>
  usePagedQuery(cacheKeys.myTournaments(), fetchMyTournaments, 'tournaments');

export const useMyOrganizationsQuery = () =>
  usePagedQuery(cacheKeys.myOrganizations(), fetchMyOrganizations, 'organizations');

export const useOwnPlayerQuery = (playerId) =>
  useQuery({ queryKey: cacheKeys.ownPlayer(playerId), queryFn: () => fetchOwnPlayer(playerId) });
