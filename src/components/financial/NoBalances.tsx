import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { NoMatches } from '../common/NoMatches';

export function NoBalances({
  searchText,
}: {
  searchText?: string;
}): ReactElement {
  const { t } = useTranslation('financial');
  return searchText ? (
    <NoMatches />
  ) : (
    <EmptyState icon={Scale} title={t('empty.title')} hint={t('empty.hint')} />
  );
}
