import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { readSource } from '../services/history.api';
import { usePagedQuery } from './usePagedQuery';

const keyOf = ({ path, params }, shape) => cacheKeys.history(shape, path, params);

// What only admins may read, such as emails, is never left on the device.
const optionsFor = ({ path }) => ({ meta: { path, persist: !path.startsWith('/admin/') } });

/** One reply from a source of `history.api` or `curate.api`. */
export const useSourceQuery = (source, options) =>
  useQuery({
    queryKey: keyOf(source, 'whole'),
    queryFn: () => readSource(source),
    ...optionsFor(source),
    ...options,
  });

/** A source's rows, a page at a time. */
export const useSourceRows = (source, options) =>
  usePagedQuery(keyOf(source, 'paged'), (offset) => readSource(source, offset), source.field, {
    ...optionsFor(source),
    ...options,
  });

/** Every row of a short list, such as the choices of a picker. */
export function useEveryRow(source) {
  const { items, hasNextPage, isFetching, isError, fetchNextPage } = useSourceRows(source);
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return items;
}
