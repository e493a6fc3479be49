import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodControl } from '../../components/common/PeriodControl';
import { QueryView } from '../../components/common/QueryView';
import { ReportScreen } from '../../components/common/ReportScreen';
import { ReportSectionList } from '../../components/financial/ReportSectionList';
import { ShareReportButton } from '../../components/sharing/ShareReportButton';
import { useCompany } from '../../hooks/useCompany';
import { useCompanyQuery } from '../../hooks/useQueries';
import { useReportPeriod } from '../../hooks/useReportPeriod';
import type { ScreenProps } from '../../navigation/routes';
import { getProfitAndLoss } from '../../services/financial/profitAndLoss';
import { buildProfitAndLossTable } from '../../services/financial/financialTables';
import { getProfitAndLossSections } from '../../services/financial/reportSections';

export function ProfitAndLossScreen({
  route,
}: ScreenProps<'ProfitAndLoss'>): ReactElement {
  const { t, i18n } = useTranslation('financial');
  const company = useCompany();
  const [period, setPeriod] = useReportPeriod(route.params.period);
  const [searchText, setSearchText] = useState('');
  const request = { period, searchText };
  const query = useCompanyQuery(['profitAndLoss', request], () =>
    getProfitAndLoss(company, request),
  );
  return (
    <ReportScreen
      title={t('profitAndLoss.title')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      actions={
        <ShareReportButton
          getTable={async () =>
            buildProfitAndLossTable(
              i18n,
              await getProfitAndLoss(company, request),
            )
          }
        />
      }
      filters={<PeriodControl period={period} onChange={setPeriod} />}
    >
      <QueryView query={query}>
        {report => (
          <ReportSectionList
            sections={getProfitAndLossSections(i18n, report)}
            searchText={report.request.searchText}
          />
        )}
      </QueryView>
    </ReportScreen>
  );
}
