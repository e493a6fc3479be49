import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { VoucherView } from '../../components/vouchers/VoucherView';
import { useCompanyQuery } from '../../hooks/useQueries';
import type { ScreenProps } from '../../navigation/routes';
import { getVoucherDetail } from '../../services/vouchers/voucherDetail';

export function VoucherScreen({
  route,
  navigation,
}: ScreenProps<'Voucher'>): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const { voucherId, ledgerId } = route.params;
  const query = useCompanyQuery(['voucher', voucherId], company =>
    getVoucherDetail(company, voucherId),
  );
  if (query.data) {
    return <VoucherView voucher={query.data} ledgerId={ledgerId} />;
  }
  return (
    <Screen title={t('voucher.title')}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={FileX}
            title={t('voucher.notFound')}
            hint={t('voucher.notFoundHint')}
            action={{ label: t('common:back'), onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
