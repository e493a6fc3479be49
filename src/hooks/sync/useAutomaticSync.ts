import { useEffect, useEffectEvent, useState } from 'react';
import { logError } from '../../services/logError';
import { deleteOrphanedFiles } from '../../services/sync/booksFiles';
import { getSyncFailure } from '../../services/sync/syncFailure';
import { runSync } from '../../store/slices/syncSlice';
import { useCompany } from '../useCompany';
import { useForegroundEffect } from '../useForegroundEffect';
import { useAppDispatch } from '../useStore';

const EXPORT_RETRY_INTERVAL_MS = 60_000;

/**
 * Syncs the active company when it is opened, on each return to the foreground, and every minute
 * while the exporter is writing.
 */
export function useAutomaticSync(): void {
  const { account, workbookId } = useCompany();
  const dispatch = useAppDispatch();
  const [isWaitingForExport, setIsWaitingForExport] = useState(false);

  async function syncIfIdle(): Promise<void> {
    if (account.getSyncMutex(workbookId).isLocked()) {
      return;
    }
    try {
      await dispatch(runSync(account, workbookId, 'foreground'));
      setIsWaitingForExport(false);
    } catch (error) {
      // The chip and the banners show the failure from the sync log.
      setIsWaitingForExport(getSyncFailure(error).kind === 'exportInProgress');
    }
  }
  const handleSyncDue = useEffectEvent(syncIfIdle);

  useEffect(() => {
    handleSyncDue();
    deleteOrphanedFiles(account).catch(error =>
      logError('Deleting orphaned files', error),
    );
  }, [account, workbookId]);

  useEffect(() => {
    if (isWaitingForExport) {
      const timer = setInterval(
        () => handleSyncDue(),
        EXPORT_RETRY_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [isWaitingForExport]);

  useForegroundEffect(syncIfIdle);
}
