import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { BillView } from '../../components/pos/BillView';
import { useCompanyQuery } from '../../hooks/useQueries';
import type { ScreenProps } from '../../navigation/routes';
import { getBill } from '../../services/pos/storedBills';

export function PosBillScreen({
  route,
  navigation,
}: ScreenProps<'PosBill'>): ReactElement {
  const { t } = useTranslation(['pos', 'common']);
  const { billId } = route.params;
  const query = useCompanyQuery(['posBill', billId], company =>
    getBill(company, billId),
  );
  if (query.data) {
    return <BillView bill={query.data} />;
  }
  return (
    <Screen title={t('bill.title')}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={FileX}
            title={t('bill.notFound')}
            hint={t('errors.notFound')}
            action={{ label: t('common:back'), onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
