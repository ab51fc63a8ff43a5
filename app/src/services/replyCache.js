import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import manifest from '../../app.json';
import { STORED } from '../constants/storage.constants';
import { serializeWithin } from '../helpers/cacheBudget.helper';

// Android allows 2 MB a row and 6 MB in all; the rest belongs to events waiting to sync.
const BUDGET_CHARACTERS = 600_000;
const KEEP_MS = 14 * 24 * 60 * 60 * 1000;

const mayPassOnRetry = ({ status }) => status === 0 || status >= 500;

export const createReplyCache = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: KEEP_MS,
        networkMode: 'offlineFirst',
        retry: (failures, error) => failures < 2 && mayPassOnRetry(error),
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

/** Even public routes show an organizer their drafts, so nothing read by one user is kept for the next. */
export function forgetReplies(queryClient) {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  queryClient.resetQueries();
  return persistOptions.persister.removeClient();
}
