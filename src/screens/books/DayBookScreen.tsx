import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '../../accounting/money';
import { LedgerFilterChip } from '../../components/books/LedgerFilterChip';
import { PosSubtotal } from '../../components/books/PosSubtotal';
import { VoucherList } from '../../components/books/VoucherList';
import { LabelledValue } from '../../components/common/LabelledValue';
import { OptionChip } from '../../components/common/OptionChip';
import { PeriodControl } from '../../components/common/PeriodControl';
import { QueryView } from '../../components/common/QueryView';
import { ReportScreen } from '../../components/common/ReportScreen';
import { VoucherTypeChip } from '../../components/common/VoucherTypeChip';
import { PartyBanner } from '../../components/contacts/PartyBanner';
import { ShareReportButton } from '../../components/sharing/ShareReportButton';
import type { VoucherOrder } from '../../database/books/voucherListQueries';
import { useCompany } from '../../hooks/useCompany';
import { useCompanyQuery } from '../../hooks/useQueries';
import { useReportPeriod } from '../../hooks/useReportPeriod';
import type { ScreenProps } from '../../navigation/routes';
import { getDayBookTable } from '../../services/books/bookTables';
import { getVoucherListTotal } from '../../services/books/voucherList';

const ORDERS: VoucherOrder[] = ['newestFirst', 'oldestFirst'];

export function DayBookScreen({ route }: ScreenProps<'DayBook'>): ReactElement {
  const { t } = useTranslation('books');
  const company = useCompany();
  const [period, setPeriod] = useReportPeriod(route.params.period);
  const [voucherType, setVoucherType] = useState(route.params.voucherType);
  const [ledgerId, setLedgerId] = useState(route.params.ledgerId);
  const [searchText, setSearchText] = useState('');
  const [order, setOrder] = useState(ORDERS[0]);
  const filter = { period, voucherType, ledgerId, searchText };
  const query = useCompanyQuery(['voucherSums', filter], () =>
    getVoucherListTotal(company, filter),
  );

  return (
    <ReportScreen
      title={t('dayBook.title')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      actions={
        <ShareReportButton getTable={() => getDayBookTable(company, filter)} />
      }
      filters={
        <>
          <PeriodControl period={period} onChange={setPeriod} />
          <VoucherTypeChip
            voucherType={voucherType}
            onChange={setVoucherType}
          />
          <LedgerFilterChip ledgerId={ledgerId} onChange={setLedgerId} />
          <OptionChip
            icon={ArrowDownUp}
            title={t('filters.order')}
            options={ORDERS.map(value => ({
              value,
              label: t(`filters.${value}`),
            }))}
            value={order}
            onChange={setOrder}
          />
        </>
      }
    >
      {ledgerId && searchText === '' ? (
        <PartyBanner ledgerId={ledgerId} />
      ) : null}
      <QueryView query={query}>
        {sums => (
          <VoucherList
            filter={filter}
            order={order}
            totals={
              <>
                <LabelledValue
                  isEmphasized
                  label={t('voucherCount', { count: sums.voucherCount })}
                  value={formatRupees(sums.totalAmount)}
                />
                <PosSubtotal total={sums} />
              </>
            }
          />
        )}
      </QueryView>
    </ReportScreen>
  );
}
