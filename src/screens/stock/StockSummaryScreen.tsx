import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodControl } from '../../components/common/PeriodControl';
import { QueryView } from '../../components/common/QueryView';
import { ReportScreen } from '../../components/common/ReportScreen';
import { ShareReportButton } from '../../components/sharing/ShareReportButton';
import { StockSummaryList } from '../../components/stock/StockSummaryList';
import { useCompany } from '../../hooks/useCompany';
import { useCompanyQuery } from '../../hooks/useQueries';
import { useReportPeriod } from '../../hooks/useReportPeriod';
import type { ScreenProps } from '../../navigation/routes';
import { getStockSummary } from '../../services/stock/stockSummary';
import { buildStockSummaryTable } from '../../services/stock/stockTables';

export function StockSummaryScreen({
  route,
}: ScreenProps<'StockSummary'>): ReactElement {
  const { groupName } = route.params;
  const { t, i18n } = useTranslation('stock');
  const company = useCompany();
  const [period, setPeriod] = useReportPeriod(route.params.period);
  const [searchText, setSearchText] = useState('');
  const request = { groupName, period, searchText };
  const query = useCompanyQuery(['stockSummary', request], () =>
    getStockSummary(company, request),
  );
  return (
    <ReportScreen
      title={groupName ?? t('summary.title')}
      subtitle={groupName && t('summary.title')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      actions={
        <ShareReportButton
          getTable={async () =>
            buildStockSummaryTable(
              i18n,
              await getStockSummary(company, { ...request, isExpanded: true }),
            )
          }
        />
      }
      filters={<PeriodControl period={period} onChange={setPeriod} />}
    >
      <QueryView query={query}>
        {summary => <StockSummaryList {...summary} />}
      </QueryView>
    </ReportScreen>
  );
}
