import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodControl } from '../../components/common/PeriodControl';
import { QueryView } from '../../components/common/QueryView';
import { ReportScreen } from '../../components/common/ReportScreen';
import { MissingMaster } from '../../components/masters/MissingMaster';
import { ShareReportButton } from '../../components/sharing/ShareReportButton';
import { ItemMovementList } from '../../components/stock/ItemMovementList';
import type { ReportTable } from '../../documents/reportTable';
import { useCompany } from '../../hooks/useCompany';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useReportPeriod } from '../../hooks/useReportPeriod';
import type { ScreenProps } from '../../navigation/routes';
import { requireFound } from '../../services/documents/documentError';
import type { RowCursor } from '../../services/reports/runningRows';
import {
  getItemMovement,
  getItemMovementPage,
} from '../../services/stock/itemMovement';
import { buildItemMovementTable } from '../../services/stock/stockTables';

export function ItemMovementScreen({
  route,
}: ScreenProps<'ItemMovement'>): ReactElement {
  const { t, i18n } = useTranslation('stock');
  const company = useCompany();
  const [period, setPeriod] = useReportPeriod(route.params.period);
  const [searchText, setSearchText] = useState('');
  const request = { itemId: route.params.itemId, period, searchText };
  const query = usePagedQuery(
    ['itemMovement', request],
    (_company, cursor: RowCursor | null) =>
      getItemMovementPage(company, request, cursor),
  );
  const balance = query.firstPage?.balance;

  async function getTable(): Promise<ReportTable> {
    return buildItemMovementTable(
      i18n,
      request,
      requireFound(i18n, await getItemMovement(company, request)),
    );
  }

  return (
    <ReportScreen
      title={balance?.name ?? t('movement.title')}
      subtitle={balance ? t('movement.title') : undefined}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      actions={<ShareReportButton getTable={getTable} />}
      filters={<PeriodControl period={period} onChange={setPeriod} />}
    >
      <QueryView query={query}>
        {rows =>
          balance ? (
            <ItemMovementList
              balance={balance}
              rows={rows}
              isFiltered={searchText !== ''}
              onEndReached={query.loadNextPage}
            />
          ) : (
            <MissingMaster kind="item" />
          )
        }
      </QueryView>
    </ReportScreen>
  );
}
