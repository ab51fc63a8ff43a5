import { useIsRestoring, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

/** A query to start a form from. It holds back a cached reply, which could undo someone else's edit. */
export function useFreshQuery(options) {
  const query = useQuery({ ...options, refetchOnMount: 'always' });
  const isRestoring = useIsRestoring();
  const [settled, setSettled] = useState(false);
  if (!settled && !isRestoring && !query.isFetching) setSettled(true);
  return settled ? query : { ...query, data: undefined };
}
