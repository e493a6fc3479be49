import { useRuntime } from '../useRuntime';

export interface SyncRefresh {
  isRefreshing: boolean;
  startRefresh(): void;
}

export function useSyncRefresh(): SyncRefresh {
  return { isRefreshing: false, startRefresh: useRuntime().notifyChange };
}
