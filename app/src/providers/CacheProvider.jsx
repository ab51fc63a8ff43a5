import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { watchConnectivity } from '../config/connectivity';
import { createReplyCache, persistOptions } from '../services/replyCache';

watchConnectivity();

export function CacheProvider({ children }) {
  const [queryClient] = useState(createReplyCache);
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
