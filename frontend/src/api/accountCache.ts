import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { deserializeCache, serializeCache } from './cacheSerialization';
import { createQueryClient } from './queryClient';

const STORAGE_KEY = 'queryCache';

export type AccountCache = {
  queryClient: QueryClient;
  /** Stops persisting, and deletes the stored copy. */
  discard: () => Promise<void>;
};

/** Creates a query client that holds what was stored for `staffId`. Another account's data is deleted. */
export async function openAccountCache(staffId: string): Promise<AccountCache> {
  const queryClient = createQueryClient();
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: STORAGE_KEY,
    serialize: serializeCache,
    deserialize: deserializeCache,
  });
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: staffId,
    // deserializeCache expires each query by its own age.
    maxAge: Infinity,
    dehydrateOptions: {
      // The default omits a list whose latest refetch failed, which is the list needed offline.
      shouldDehydrateQuery: (query) => query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
  // An unreadable cache has been deleted by now, and the app starts without one.
  await restoration.catch(() => undefined);

  return {
    queryClient,
    async discard() {
      stopPersisting();
      await persister.removeClient();
    },
  };
}
