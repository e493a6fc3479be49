import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncProgress } from '../../hooks/sync/useSyncProgress';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh';
import { useCompany } from '../../hooks/useCompany';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';

/** Turns into a progress bar while a sync reads sheets. */
export function SyncNowButton(): ReactElement {
  const { t } = useTranslation('sync');
  const { startRefresh } = useSyncRefresh();
  const progress = useSyncProgress(useCompany().workbookId);
  if (progress) {
    return (
      <ProgressBar
        fraction={progress}
        label={t('syncingPercent', { percent: Math.round(progress * 100) })}
      />
    );
  }
  return (
    <Button
      icon={RefreshCw}
      label={t('actions.syncNow')}
      isLoading={progress === 0}
      onPress={startRefresh}
    />
  );
}
