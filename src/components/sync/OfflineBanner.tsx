import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimestamp } from '../../accounting/dates';
import { useSignInAction } from '../../hooks/sync/useSignInAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatSyncFailure } from '../../services/sync/describeSyncFailure';
import type { SyncFailure } from '../../services/sync/syncFailure';
import { Banner } from '../common/Banner';
import { getFailureAppearance } from './failureAppearance';

interface OfflineBannerProps {
  failure: SyncFailure;
  lastSyncedAt: number;
}

export function OfflineBanner({
  failure,
  lastSyncedAt,
}: OfflineBannerProps): ReactElement {
  const { t, i18n } = useTranslation('sync');
  const navigation = useAppNavigation();
  const signInAction = useSignInAction(failure);
  const detailsAction = {
    label: t('actions.details'),
    onPress: () => navigation.navigate('SyncLog'),
  };
  const { state, tone, icon } = getFailureAppearance(failure);
  const time = formatTimestamp(lastSyncedAt);
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={t(state === 'waiting' ? 'lastSynced' : 'offlineSince', { time })}
      message={formatSyncFailure(i18n, failure)}
      action={failure.issues ? detailsAction : signInAction}
    />
  );
}
