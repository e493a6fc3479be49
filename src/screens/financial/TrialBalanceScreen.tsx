import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodControl } from '../../components/common/PeriodControl';
import { QueryView } from '../../components/common/QueryView';
import { ReportScreen } from '../../components/common/ReportScreen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { BalanceList } from '../../components/financial/BalanceList';
import { BalanceViewChips } from '../../components/financial/BalanceViewChips';
import { ShareReportButton } from '../../components/sharing/ShareReportButton';
import { useCompany } from '../../hooks/useCompany';
import { useCompanyQuery } from '../../hooks/useQueries';
import { useReportPeriod } from '../../hooks/useReportPeriod';
import type { ScreenProps } from '../../navigation/routes';
import { buildTrialBalanceTable } from '../../services/financial/financialTables';
import type { BalanceViewOptions } from '../../services/financial/reportContext';
import { getTrialBalance } from '../../services/financial/trialBalance';

const LAYOUTS = ['groupWise', 'ledgerWise'] as const;

export function TrialBalanceScreen({
  route,
}: ScreenProps<'TrialBalance'>): ReactElement {
  const { t, i18n } = useTranslation('financial');
  const company = useCompany();
  const [period, setPeriod] = useReportPeriod(route.params.period);
  const [searchText, setSearchText] = useState('');
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]>('groupWise');
  const [options, setOptions] = useState<BalanceViewOptions>({
    hasMovement: route.params.hasMovement,
  });
  const request = {
    period,
    searchText,
    isLedgerWise: layout === 'ledgerWise',
    ...options,
  };
  const query = useCompanyQuery(['trialBalance', request], () =>
    getTrialBalance(company, request),
  );
  return (
    <ReportScreen
      title={t('trialBalance.title')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      actions={
        <ShareReportButton
          getTable={async () =>
            buildTrialBalanceTable(
              i18n,
              await getTrialBalance(company, request),
            )
          }
        />
      }
      tabs={
        <SegmentedControl
          options={LAYOUTS.map(value => ({
            value,
            label: t(`trialBalance.${value}`),
          }))}
          value={layout}
          onChange={setLayout}
        />
      }
      filters={
        <>
          <PeriodControl period={period} onChange={setPeriod} />
          <BalanceViewChips options={options} onChange={setOptions} />
        </>
      }
    >
      <QueryView query={query}>
        {report => <BalanceList {...report} />}
      </QueryView>
    </ReportScreen>
  );
}
