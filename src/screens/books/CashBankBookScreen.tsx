import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CashBankList } from '../../components/books/CashBankList';
import { PeriodControl } from '../../components/common/PeriodControl';
import { QueryView } from '../../components/common/QueryView';
import { ReportScreen } from '../../components/common/ReportScreen';
import { ShareReportButton } from '../../components/sharing/ShareReportButton';
import { useCompany } from '../../hooks/useCompany';
import { useCompanyQuery } from '../../hooks/useQueries';
import { useReportPeriod } from '../../hooks/useReportPeriod';
import type { ScreenProps } from '../../navigation/routes';
import { buildCashBankTable } from '../../services/books/bookTables';
import { getCashBankBook } from '../../services/books/cashBankBook';

export function CashBankBookScreen({
  navigation,
  route,
}: ScreenProps<'CashBankBook'>): ReactElement {
  const { t, i18n } = useTranslation('books');
  const company = useCompany();
  const [period, setPeriod] = useReportPeriod(route.params.period);
  const [searchText, setSearchText] = useState('');
  const request = { period, searchText };
  const query = useCompanyQuery(['cashBankBook', request], () =>
    getCashBankBook(company, request),
  );

  return (
    <ReportScreen
      title={t('cashBank.title')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      actions={
        <ShareReportButton
          getTable={async () =>
            buildCashBankTable(
              i18n,
              request,
              await getCashBankBook(company, request),
            )
          }
        />
      }
      filters={<PeriodControl period={period} onChange={setPeriod} />}
    >
      <QueryView query={query}>
        {book => (
          <CashBankList
            book={book}
            isFiltered={searchText !== ''}
            onPressAccount={ledgerId =>
              navigation.push('LedgerStatement', { ledgerId, period })
            }
          />
        )}
      </QueryView>
    </ReportScreen>
  );
}
