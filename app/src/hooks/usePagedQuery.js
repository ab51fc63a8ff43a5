import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/** Follows a list's `nextOffset`. `field` names the array in each reply. */
export function usePagedQuery(queryKey, fetchPage, field, options) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    ...options,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page[field]) ?? [], [pages, field]);
  return { ...query, items, firstPage: pages?.[0] };
}
