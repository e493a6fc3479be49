import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';

/** Replaces a report whose group, ledger or item a sync has deleted. */
export function MissingMaster({
  kind,
}: {
  kind: 'group' | 'ledger' | 'item';
}): ReactElement {
  const { t } = useTranslation('financial');
  return (
    <EmptyState
      icon={FileX}
      tone="warning"
      title={t(`missing.${kind}`)}
      hint={t('missing.hint')}
    />
  );
}
