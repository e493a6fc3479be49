import { useTranslation } from 'react-i18next';
import { formatSyncFailure } from '../../services/sync/describeSyncFailure';
import { describeSyncOutcome } from '../../services/sync/describeSyncOutcome';
import { getSyncFailure } from '../../services/sync/syncFailure';
import { runSync } from '../../store/slices/syncSlice';
import { showSuccessToast } from '../toasts';
import { useAction } from '../useAction';
import { useCompany } from '../useCompany';
import { useAppDispatch } from '../useStore';

interface SyncRefresh {
  isRefreshing: boolean;
  startRefresh(): void;
}

/** A manual sync of the active company, whose outcome is shown as a toast. */
export function useSyncRefresh(): SyncRefresh {
  const { i18n } = useTranslation();
  const { account, workbookId } = useCompany();
  const dispatch = useAppDispatch();
  const { isRunning, run } = useAction(
    async () => {
      const { outcome } = await dispatch(
        runSync(account, workbookId, 'manual'),
      );
      showSuccessToast(describeSyncOutcome(i18n, outcome));
    },
    error => formatSyncFailure(i18n, getSyncFailure(error)),
  );
  return { isRefreshing: isRunning, startRefresh: run };
}
