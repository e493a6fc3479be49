import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function ErrorState({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="danger"
      icon={TriangleAlert}
      title={t('errors.loadFailed')}
      hint={t('errors.loadFailedHint')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
