import { getSyncLog, type SyncLogEntry } from '../../services/sync/syncLog';
import {
  compareWithTally,
  type TallyComparison,
} from '../../services/sync/tallyComparison';
import { type QueryState, useCompanyQuery } from '../useQueries';

export function useSyncLog(): QueryState<SyncLogEntry[]> {
  return useCompanyQuery(['syncLog'], ({ account, workbookId }) =>
    getSyncLog(account, workbookId),
  );
}

export function useTallyComparison(): QueryState<TallyComparison> {
  return useCompanyQuery(['tallyComparison'], compareWithTally);
}
