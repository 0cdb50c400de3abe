import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type PersistQueryClientOptions,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { storage } from '../session/storage';
import { serializeWithinBudget } from './cache-budget';
import { CACHE_LIFE_MS, queryClient } from './queries';

/** Raise this when a reply changes shape. The saved cache is then dropped and fetched anew. */
const CACHE_FORMAT = '1';

const options: PersistQueryClientOptions = {
  queryClient,
  persister: createAsyncStoragePersister({
    storage,
    key: 'cache',
    serialize: serializeWithinBudget,
  }),
  buster: CACHE_FORMAT,
  maxAge: CACHE_LIFE_MS,
  dehydrateOptions: {
    // By default one failed refetch would drop a query, just when its last data is needed.
    shouldDehydrateQuery: ({ meta, state }) => meta?.saved === true && state.data !== undefined,
  },
};

export function restoreCache(): Promise<void> {
  // An unreadable cache is discarded, and the app starts without it.
  return persistQueryClientRestore(options).catch(() => undefined);
}

export function keepCacheSaved(): () => void {
  return persistQueryClientSubscribe(options);
}

export async function wipeCache(): Promise<void> {
  queryClient.clear();
  await options.persister.removeClient();
}
