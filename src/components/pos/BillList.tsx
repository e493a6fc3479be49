import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { BillFilter } from '../../database/account/posBillQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { type BillListTotals, getBillPage } from '../../services/pos/billList';
import { spacing } from '../../theme';
import { EmptyState } from '../common/EmptyState';
import { NoMatches } from '../common/NoMatches';
import { QueryView } from '../common/QueryView';
import { SyncRefreshControl } from '../common/SyncRefreshControl';
import { BillListRow } from './BillListRow';
import { BillTotalsCard } from './BillTotalsCard';

/** Lets the last bill scroll clear of the floating button. */
const BOTTOM_PADDING = 96;

function NoBills({ filter }: { filter: BillFilter }): ReactElement {
  const { t } = useTranslation('pos');
  const navigation = useAppNavigation();
  return filter.searchText ? (
    <NoMatches />
  ) : (
    <EmptyState
      icon={ReceiptIndianRupee}
      title={t('list.emptyTitle')}
      hint={filter.status ? t('list.emptyStatusHint') : t('list.emptyHint')}
      action={{
        label: t('list.emptyAction'),
        onPress: () => navigation.navigate('PosBillForm', {}),
      }}
    />
  );
}

interface BillListProps {
  filter: BillFilter;
  totals: BillListTotals;
}

export function BillList({ filter, totals }: BillListProps): ReactElement {
  const query = usePagedQuery(
    ['posBills', filter],
    (company, cursor: number | null) => getBillPage(company, filter, cursor),
  );

  return (
    <QueryView query={query}>
      {bills => (
        <FlatList
          data={bills}
          renderItem={({ item }) => <BillListRow bill={item} />}
          keyExtractor={bill => String(bill.billId)}
          ListHeaderComponent={<BillTotalsCard totals={totals} />}
          ListEmptyComponent={<NoBills filter={filter} />}
          refreshControl={<SyncRefreshControl />}
          onEndReached={query.loadNextPage}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.small,
    padding: spacing.medium,
    paddingBottom: BOTTOM_PADDING,
  },
});
