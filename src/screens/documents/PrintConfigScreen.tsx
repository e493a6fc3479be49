import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { PrintConfigForm } from '../../components/documents/PrintConfigForm';
import { useCompanyQuery } from '../../hooks/useQueries';
import { getPrintConfig } from '../../services/documents/storedPrintConfig';

export function PrintConfigScreen(): ReactElement {
  const { t } = useTranslation('documents');
  const query = useCompanyQuery(['printConfig'], getPrintConfig);
  if (query.data) {
    return <PrintConfigForm storedConfig={query.data} />;
  }
  return (
    <Screen title={t('printConfig.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
