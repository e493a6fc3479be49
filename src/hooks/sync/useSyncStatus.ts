import { getSyncStatus, type SyncStatus } from '../../services/sync/syncStatus';
import { type QueryState, useCompanyQuery } from '../useQueries';

export function useSyncStatus(): QueryState<SyncStatus> {
  return useCompanyQuery(['syncStatus'], getSyncStatus);
}
