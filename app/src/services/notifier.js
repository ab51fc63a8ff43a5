import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { STORED } from '../constants/storage.constants';
import { fetchNotices } from './explore.api';

const POLL_MS = 60_000;

export const noticesQuery = (userId) => ({ queryKey: cacheKeys.notices(userId), queryFn: fetchNotices });

/**
 * The local Notifier: it asks our own server, and only while the app is open. A push service would
 * offer the same two calls, each of which returns a function that undoes it.
 * `onMessage` hears each notice once on a device; those that arrive together come as one list.
 */
export function createLocalNotifier(queryClient, userId) {
  const listeners = new Set();
  const storageKey = `${STORED.seenNotices}.${userId}`;
  let seenIds = AsyncStorage.getItem(storageKey)
    .then(JSON.parse)
    .catch(() => null);

  async function announce(notices) {
    const earlier = seenIds;
    seenIds = notices.map(({ id }) => id);
    const known = new Set(await earlier);
    const fresh = notices.filter(({ id }) => !known.has(id));
    if (fresh.length === 0) return;
    for (const listener of listeners) listener(fresh);
    // At worst, a notice is announced again after a restart.
    await AsyncStorage.setItem(storageKey, JSON.stringify(seenIds)).catch(() => {});
  }

  return {
    register() {
      const observer = new QueryObserver(queryClient, { ...noticesQuery(userId), refetchInterval: POLL_MS });
      return observer.subscribe(({ isSuccess, isFetching, data }) => {
        if (isSuccess && !isFetching) announce(data);
      });
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
