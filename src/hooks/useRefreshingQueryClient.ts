import { QueryCache, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { logError } from '../services/logError';
import type { AppRuntime } from '../services/runtime';
import { useForegroundEffect } from './useForegroundEffect';

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: error => logError('Query', error) }),
    defaultOptions: {
      // Queries read local data: they need no network, and a result is valid until the data changes.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
        structuralSharing: false,
      },
    },
  });
}

async function refreshQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would keep the result of a first load that started before the change.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}

/** Returns a client that reloads its queries after stored data changes and on return to the foreground. */
export function useRefreshingQueryClient(runtime: AppRuntime): QueryClient {
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () => runtime.addChangeListener(() => refreshQueries(queryClient)),
    [runtime, queryClient],
  );
  useForegroundEffect(() => refreshQueries(queryClient));
  return queryClient;
}
