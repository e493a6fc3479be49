import type { ReactElement } from 'react';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { OfflineBanner } from './OfflineBanner';
import { StaleExportBanner } from './StaleExportBanner';

/** Says why the active company's figures can be out of date. */
export function SyncBanners(): ReactElement | null {
  const { data: status } = useSyncStatus();
  if (!status) {
    return null;
  }
  return status.failure ? (
    <OfflineBanner
      failure={status.failure}
      lastSyncedAt={status.lastSyncedAt}
    />
  ) : (
    <StaleExportBanner status={status} />
  );
}
