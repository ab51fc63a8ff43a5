import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import manifest from '../../app.json';
import { STORED } from '../constants/storage.constants';
import { serializeWithin } from '../helpers/cacheBudget.helper';
import { isWorthRetrying, retryDelay } from './readRetries';

// Android allows 2 MB a row and 6 MB in all; the rest belongs to events waiting to sync.
const BUDGET_CHARACTERS = 600_000;
const KEEP_MS = 14 * 24 * 60 * 60 * 1000;

export const createReplyCache = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: KEEP_MS,
        networkMode: 'offlineFirst',
        retry: isWorthRetrying,
        retryDelay,
      },
      // A save with no signal fails at once, so that its form can say so.
      mutations: { networkMode: 'always' },
    },
  });

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: STORED.queries,
    serialize: (persisted) => serializeWithin(BUDGET_CHARACTERS, persisted),
  }),
  maxAge: KEEP_MS,
  // A new version of the app may read replies of another shape.
  buster: manifest.expo.version,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.persist !== false,
    shouldDehydrateMutation: () => false,
  },
};

/** Options for a read that the socket brings up to date when the signal returns, and a crowd's at a gentler pace. */
export const FOLLOWED = { refetchOnReconnect: ({ state }) => state.data === undefined };

/** Reads again what matches and is on screen. A read that is under way may be out of date, so it ends first. */
export async function readAgain(queryClient, filters) {
  const underWay = queryClient.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' });
  await Promise.allSettled(underWay.map(({ promise }) => promise));
  await queryClient.invalidateQueries(filters);
}

/** Even public routes show an organizer their drafts, so nothing read by one user is kept for the next. */
export function forgetReplies(queryClient) {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  queryClient.resetQueries();
  return persistOptions.persister.removeClient();
}
