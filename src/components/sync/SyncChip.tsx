import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncProgress } from '../../hooks/sync/useSyncProgress';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCompany } from '../../hooks/useCompany';
import { BadgeButton } from '../common/BadgeButton';
import { getFailureAppearance } from './failureAppearance';

const SYNCED = { state: 'synced', tone: 'success', icon: CircleCheck } as const;
const SYNCING = { state: 'syncing', tone: 'primary', icon: RefreshCw } as const;

/** The active company's sync state. Opens the sync log. */
export function SyncChip(): ReactElement | null {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const progress = useSyncProgress(useCompany().workbookId);
  const { data: status } = useSyncStatus();
  if (!status) {
    return null;
  }
  const idleAppearance = status.failure
    ? getFailureAppearance(status.failure)
    : SYNCED;
  const { state, tone, icon } =
    progress === undefined ? idleAppearance : SYNCING;
  const label = progress
    ? t('syncingPercent', { percent: Math.round(progress * 100) })
    : t(`states.${state}`);
  return (
    <BadgeButton
      label={label}
      tone={tone}
      icon={icon}
      accessibilityLabel={t('chipLabel', { state: label })}
      onPress={() => navigation.navigate('SyncLog')}
    />
  );
}
