import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { fetchImport, fetchImportedTotals, fetchImports, previewImport } from '../services/imports.api';
import { usePagedQuery } from './usePagedQuery';

const POLL_MS = 700;
const UNDER_WAY = ['running', 'undoing', 'failing'];

export const isUnderWay = (record) => UNDER_WAY.includes(record?.status);

export const useImportsQuery = (organizationId) =>
  usePagedQuery(
    cacheKeys.imports(organizationId),
    (offset) => fetchImports(organizationId, offset),
    'imports',
  );

export const useImportedTotalsQuery = (tournamentId, teamId) =>
  usePagedQuery(
    cacheKeys.importedTotals(tournamentId, teamId),
    (offset) => fetchImportedTotals(tournamentId, teamId, offset),
    'rows',
    { placeholderData: keepPreviousData, meta: { persist: false } },
  );

/** Follows an import while it is under way. Its end changes history, so all that was read is then refreshed. */
export function useImportQuery(importId) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: cacheKeys.importResult(importId),
    queryFn: () => fetchImport(importId),
    refetchInterval: ({ state }) => isUnderWay(state.data) && POLL_MS,
    meta: { persist: false },
  });
  const settledAs = isUnderWay(query.data) ? null : query.data?.status;
  useEffect(() => {
    if (settledAs) queryClient.invalidateQueries();
  }, [queryClient, settledAs]);
  return query;
}

/** Each trial run uploads the file again, so it is repeated only when the settings change. */
export function useImportPreviewQuery(organizationId, file, settings) {
  return useQuery({
    queryKey: cacheKeys.importPreview(useId(), settings),
    queryFn: () => previewImport(organizationId, file, settings),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
    retry: false,
    meta: { persist: false },
  });
}
