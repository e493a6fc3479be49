import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFinancialYear } from '../../accounting/periods';
import { FloatingButton } from '../../components/common/FloatingButton';
import { PeriodControl } from '../../components/common/PeriodControl';
import { QueryView } from '../../components/common/QueryView';
import { ReportScreen } from '../../components/common/ReportScreen';
import { BillList } from '../../components/pos/BillList';
import { PrefixChip } from '../../components/pos/PrefixChip';
import { StatusChips } from '../../components/pos/StatusChips';
import { ShareReportButton } from '../../components/sharing/ShareReportButton';
import type { BillStatus } from '../../database/account/posBillQueries';
import { useCompany } from '../../hooks/useCompany';
import { useCompanyOverview } from '../../hooks/useCompanyOverview';
import { useCompanyQuery } from '../../hooks/useQueries';
import type { ScreenProps } from '../../navigation/routes';
import { getBillListTotals } from '../../services/pos/billList';
import {
  getBillEntryTable,
  getBillSummaryTable,
} from '../../services/pos/billTables';

export function PosBillsScreen({
  navigation,
}: ScreenProps<'PosBills'>): ReactElement {
  const { t } = useTranslation('pos');
  const company = useCompany();
  const { fyStart } = useCompanyOverview();
  const [period, setPeriod] = useState(() =>
    getFinancialYear(company.account.runtime.getToday(), fyStart),
  );
  const [status, setStatus] = useState<BillStatus>();
  const [searchText, setSearchText] = useState('');
  const filter = { period, status, searchText };
  const query = useCompanyQuery(['posBillTotals', filter], () =>
    getBillListTotals(company, filter),
  );

  return (
    <ReportScreen
      title={t('list.title')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      actions={
        <ShareReportButton
          getTable={format =>
            format === 'csv'
              ? getBillEntryTable(company, filter)
              : getBillSummaryTable(company, filter)
          }
        />
      }
      tabs={<StatusChips status={status} onChange={setStatus} />}
      filters={
        <>
          <PeriodControl period={period} onChange={setPeriod} />
          <PrefixChip />
        </>
      }
    >
      <QueryView query={query}>
        {totals => <BillList filter={filter} totals={totals} />}
      </QueryView>
      <FloatingButton
        label={t('newBill')}
        onPress={() => navigation.navigate('PosBillForm', {})}
      />
    </ReportScreen>
  );
}
