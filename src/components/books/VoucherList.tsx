import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '../../accounting/money';
import type {
  ListedVoucher,
  VoucherFilter,
  VoucherOrder,
} from '../../database/books/voucherListQueries';
import type { VoucherSortKey } from '../../database/books/voucherRowQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { getVoucherPage } from '../../services/books/voucherList';
import { describeVoucherRow } from '../../services/reports/voucherText';
import { Badge } from '../common/Badge';
import { NoMatches } from '../common/NoMatches';
import { QueryView } from '../common/QueryView';
import { ReportList } from '../common/ReportList';
import { ReportRow } from '../common/ReportRow';
import { GstFigures } from './GstFigures';
import { NoVouchers } from './NoVouchers';

interface VoucherListProps {
  filter: VoucherFilter;
  order: VoucherOrder;
  showsGst?: boolean;
  totals: ReactNode;
}

export function VoucherList({
  filter,
  order,
  showsGst = false,
  totals,
}: VoucherListProps): ReactElement {
  const { t, i18n } = useTranslation(['common', 'books']);
  const navigation = useAppNavigation();
  const query = usePagedQuery(
    ['vouchers', filter, order],
    (company, cursor: VoucherSortKey | null) =>
      getVoucherPage(company, filter, order, cursor),
  );

  function openVoucher({ voucherId, posBillId }: ListedVoucher): void {
    if (posBillId === undefined) {
      navigation.push('Voucher', { voucherId, ledgerId: filter.ledgerId });
    } else {
      navigation.push('PosBill', { billId: posBillId });
    }
  }

  function renderRow(voucher: ListedVoucher): ReactElement {
    return (
      <ReportRow
        {...describeVoucherRow(i18n, voucher)}
        amount={
          voucher.cancelled
            ? t('books:cancelled')
            : formatRupees(voucher.totalAmount)
        }
        amountColor={voucher.cancelled ? 'danger' : 'text'}
        onPress={() => openVoucher(voucher)}
      >
        {showsGst && <GstFigures amounts={voucher} />}
        {voucher.posBillId !== undefined && (
          <Badge tone="primary" label={t('books:posTag')} />
        )}
      </ReportRow>
    );
  }

  return (
    <QueryView query={query}>
      {rows => (
        <ReportList
          rows={rows}
          renderRow={renderRow}
          getRowKey={voucher => voucher.voucherId}
          headings={[t('columns.particulars'), t('columns.amount')]}
          totals={totals}
          emptyState={filter.searchText ? <NoMatches /> : <NoVouchers />}
          onEndReached={query.loadNextPage}
        />
      )}
    </QueryView>
  );
}
