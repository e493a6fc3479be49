import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInAction } from '../../hooks/sync/useSignInAction';
import { describeSyncFailure } from '../../services/sync/describeSyncFailure';
import type { SyncFailure } from '../../services/sync/syncFailure';
import { Banner } from '../common/Banner';
import { getFailureAppearance } from './failureAppearance';
import { IssueCard } from './IssueCard';

interface FailureDetailsProps {
  failure: SyncFailure;
  onRetry?(): void;
}

/** The cause of a failure, what to do, and each error in the workbook. */
export function FailureDetails({
  failure,
  onRetry,
}: FailureDetailsProps): ReactElement {
  const { t, i18n } = useTranslation(['sync', 'common']);
  const signInAction = useSignInAction(failure);
  const retryAction = onRetry && { label: t('common:retry'), onPress: onRetry };
  const { title, advice } = describeSyncFailure(i18n, failure);
  const { tone, icon } = getFailureAppearance(failure);
  return (
    <>
      <Banner
        tone={tone}
        icon={icon}
        title={title}
        message={advice}
        action={signInAction ?? retryAction}
      />
      {failure.issues && (
        <IssueCard title={t('log.errors')} issues={failure.issues} />
      )}
    </>
  );
}
