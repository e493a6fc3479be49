import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { BillForm } from '../../components/pos/BillForm';
import { useCompanyQuery } from '../../hooks/useQueries';
import type { ScreenProps } from '../../navigation/routes';
import { getBillFormSource } from '../../services/pos/billForm';

export function PosBillFormScreen({
  route,
}: ScreenProps<'PosBillForm'>): ReactElement {
  const { t } = useTranslation('pos');
  // The form reads its source once, so it must not get the cached one of a form that is still closing.
  const query = useCompanyQuery(['posBillForm', route.key], company =>
    getBillFormSource(company, route.params.billId),
  );
  if (query.data) {
    return <BillForm source={query.data} />;
  }
  return (
    <Screen title={t('bill.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
