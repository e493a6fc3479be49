import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';

export function NoVouchers(): ReactElement {
  const { t } = useTranslation('books');
  return (
    <EmptyState
      icon={NotebookText}
      title={t('noVouchers.title')}
      hint={t('noVouchers.hint')}
    />
  );
}
