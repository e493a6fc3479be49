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
import { getBalanceSheet } from '../../services/financial/balanceSheet';
import { buildBalanceSheetTable } from '../../services/financial/financialTables';
import { getBalanceSheetSections } from '../../services/financial/reportSections';

export function BalanceSheetScreen({
  route,
}: ScreenProps<'BalanceSheet'>): ReactElement {
  const { t, i18n } = useTranslation('financial');
  const company = useCompany();
  const [period, setPeriod] = useReportPeriod(route.params.period);
  const [searchText, setSearchText] = useState('');
  const request = { period, searchText };
  const query = useCompanyQuery(['balanceSheet', request], () =>
    getBalanceSheet(company, request),
  );
  return (
    <ReportScreen
      title={t('balanceSheet.title')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      actions={
        <ShareReportButton
          getTable={async () =>
            buildBalanceSheetTable(
              i18n,
              await getBalanceSheet(company, request),
            )
          }
        />
      }
      filters={<PeriodControl period={period} onChange={setPeriod} />}
    >
      <QueryView query={query}>
        {report => (
          <ReportSectionList
            sections={getBalanceSheetSections(i18n, report)}
            searchText={report.request.searchText}
          />
        )}
      </QueryView>
    </ReportScreen>
  );
}
