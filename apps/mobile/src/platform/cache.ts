import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { persistQueryClient, removeOldestQuery } from '@tanstack/react-query-persist-client';
import { hasCode } from './api';
import { release } from './release';

const KEEP_MS = 14 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  // The HTTP client does the retrying.
  defaultOptions: { queries: { retry: false, gcTime: KEEP_MS } },
});

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'lectern.cache',
  throttleTime: 250,
  retry: removeOldestQuery,
});

/** After a write: the screen in front reads its data again, and the others do when next seen. */
export async function refreshReads(): Promise<void> {
  // Invalidating lets a first read run on, though its answer may be older than the write.
  await queryClient.cancelQueries({
    type: 'active',
    predicate: ({ state }) => state.data === undefined,
  });
  await queryClient.invalidateQueries();
}

/** What was read earlier stays on show through a failure, unless the server has withdrawn it. */
export function isWithdrawn(error: unknown): boolean {
  return hasCode(error, 'not_found', 'not_allowed');
}

/** Staff reports grow with the institution, and Android cannot read back a stored row over 2 MB. */
function isStaffReport([, call]: QueryKey): boolean {
  return String(call).startsWith('reports.') && call !== 'reports.myProgress';
}

/** Loads what the last run had read, and stores each change from now on. */
export async function restoreCache(): Promise<void> {
  const [, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: KEEP_MS,
    buster: release,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, queryKey }) =>
        state.data !== undefined && !isWithdrawn(state.error) && !isStaffReport(queryKey),
    },
  });
  await restored;
}

export async function wipeCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
