import MonitorOff from 'lucide-react-native/icons/monitor-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimestamp } from '../../accounting/dates';
import type { SyncStatus } from '../../services/sync/syncStatus';
import { Banner } from '../common/Banner';

export function StaleExportBanner({
  status,
}: {
  status: SyncStatus;
}): ReactElement | null {
  const { t } = useTranslation('sync');
  if (!status.isExportStale || status.exportedAt === null) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={MonitorOff}
      title={t('staleExport.title', {
        time: formatTimestamp(status.exportedAt),
      })}
      message={t('staleExport.advice')}
    />
  );
}
