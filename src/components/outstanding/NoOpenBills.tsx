import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { NoMatches } from '../common/NoMatches';

export function NoOpenBills({
  searchText,
}: {
  searchText?: string;
}): ReactElement {
  const { t } = useTranslation('outstanding');
  return searchText ? (
    <NoMatches />
  ) : (
    <EmptyState
      icon={CircleCheckBig}
      tone="success"
      title={t('empty.title')}
      hint={t('empty.hint')}
    />
  );
}
