import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCompanyOverview } from '../../hooks/useCompanyOverview';
import {
  type BillWiseReport,
  filterBySlab,
  type OutstandingBill,
} from '../../services/outstanding/billWiseReport';
import { formatSlab } from '../../services/outstanding/outstandingText';
import { ReportList } from '../common/ReportList';
import { AgeingFooter, type SlabSelection } from './AgeingFooter';
import { BillRow } from './BillRow';
import { NoOpenBills } from './NoOpenBills';

interface BillListProps extends SlabSelection {
  report: BillWiseReport;
}

export function BillList({
  report,
  selectedSlabIndex,
  onSelectSlab,
}: BillListProps): ReactElement {
  const { t, i18n } = useTranslation('outstanding');
  const navigation = useAppNavigation();
  const { booksFrom } = useCompanyOverview();
  const { filter, slabs, totals, searchText } = report;
  const { rows, slabIndex } = useMemo(
    () => filterBySlab(report, selectedSlabIndex),
    [report, selectedSlabIndex],
  );

  /** An opening bill has no voucher, so it opens the statement from the opening balance. */
  function openBill({ voucherId, ledgerId }: OutstandingBill): void {
    if (voucherId === null) {
      const period = {
        from: booksFrom,
        to: Math.max(booksFrom, filter.asOfDate),
      };
      navigation.push('LedgerStatement', { ledgerId, period });
    } else {
      navigation.push('Voucher', { voucherId, ledgerId });
    }
  }

  return (
    <ReportList
      rows={rows}
      getRowKey={(_bill, index) => String(index)}
      renderRow={bill => (
        <BillRow
          bill={bill}
          isAdvance={bill.isAdvance}
          partyName={filter.ledgerId === undefined ? bill.name : undefined}
          onPress={() => openBill(bill)}
        />
      )}
      headings={[
        slabIndex === undefined
          ? t('columns.bill')
          : t('slabHeading', { slab: formatSlab(i18n, slabs[slabIndex]) }),
        t('columns.outstanding'),
      ]}
      emptyState={<NoOpenBills searchText={searchText} />}
      totals={
        report.rows.length > 0 && (
          <AgeingFooter
            slabs={slabs}
            totals={totals}
            rowCountText={t('billCount', { count: report.rows.length })}
            selectedSlabIndex={selectedSlabIndex}
            onSelectSlab={onSelectSlab}
          />
        )
      }
    />
  );
}
