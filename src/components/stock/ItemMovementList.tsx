import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemMovement } from '../../services/stock/itemMovement';
import { EmptyState } from '../common/EmptyState';
import { NoMatches } from '../common/NoMatches';
import { ReportList } from '../common/ReportList';
import { MovementRow } from './MovementRow';
import { MovementTotals } from './MovementTotals';

interface ItemMovementListProps extends ItemMovement {
  isFiltered: boolean;
  onEndReached(): void;
}

export function ItemMovementList({
  balance,
  rows,
  isFiltered,
  onEndReached,
}: ItemMovementListProps): ReactElement {
  const { t } = useTranslation(['stock', 'common']);

  return (
    <ReportList
      rows={rows}
      renderRow={row => <MovementRow row={row} unit={balance.unit} />}
      getRowKey={row => row.voucherId}
      headings={[t('common:columns.particulars'), t('movement.inStock')]}
      totals={<MovementTotals balance={balance} />}
      emptyState={
        isFiltered ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon={ArrowDownUp}
            title={t('movement.empty.title')}
            hint={t('movement.empty.hint')}
          />
        )
      }
      onEndReached={onEndReached}
    />
  );
}
