import Boxes from 'lucide-react-native/icons/boxes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '../../accounting/money';
import { formatQuantity } from '../../accounting/quantities';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type {
  StockSummary,
  StockSummaryRow,
} from '../../services/stock/stockSummary';
import { EmptyState } from '../common/EmptyState';
import { LabelledValue } from '../common/LabelledValue';
import { NoMatches } from '../common/NoMatches';
import { ReportList } from '../common/ReportList';
import { ReportRow } from '../common/ReportRow';

export function StockSummaryList({
  request,
  rows,
  closingValue,
}: StockSummary): ReactElement {
  const { t } = useTranslation(['stock', 'common', 'financial']);
  const navigation = useAppNavigation();
  const { period, searchText } = request;

  function renderRow(row: StockSummaryRow): ReactElement {
    if ('itemId' in row) {
      const quantity = formatQuantity(row.closingQuantity, row.unit);
      const isNegative = row.closingQuantity < 0;
      return (
        <ReportRow
          title={row.name}
          subtitle={
            isNegative ? t('summary.negativeStock', { quantity }) : quantity
          }
          amount={formatRupees(row.closingValue)}
          amountColor={isNegative ? 'danger' : 'text'}
          onPress={() =>
            navigation.push('ItemMovement', { itemId: row.itemId, period })
          }
        />
      );
    }
    return (
      <ReportRow
        depth={row.depth}
        isEmphasized={row.depth === 0}
        title={row.name}
        subtitle={t('summary.itemCount', { count: row.itemCount })}
        amount={formatRupees(row.closingValue)}
        onPress={() =>
          navigation.push('StockSummary', { groupName: row.name, period })
        }
      />
    );
  }

  return (
    <ReportList
      rows={rows}
      renderRow={renderRow}
      getRowKey={(_row, index) => String(index)}
      headings={[t('common:columns.particulars'), t('closingValue')]}
      totals={
        <LabelledValue
          label={t('financial:grandTotal')}
          value={formatRupees(closingValue)}
          isEmphasized
        />
      }
      emptyState={
        searchText ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon={Boxes}
            title={t('summary.empty.title')}
            hint={t('summary.empty.hint')}
          />
        )
      }
    />
  );
}
