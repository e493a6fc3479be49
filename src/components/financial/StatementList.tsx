import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatBalance, formatRupees } from '../../accounting/money';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type {
  LedgerStatement,
  StatementRequest,
  StatementRow,
} from '../../services/financial/ledgerStatement';
import { hasRowFilter } from '../../services/reports/runningRows';
import { describeVoucherRow } from '../../services/reports/voucherText';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { LabelledValue } from '../common/LabelledValue';
import { NoMatches } from '../common/NoMatches';
import { ReportList } from '../common/ReportList';
import { ReportRow } from '../common/ReportRow';
import { OpeningBalanceRow } from './OpeningBalanceRow';

interface StatementListProps extends LedgerStatement {
  request: StatementRequest;
  onEndReached(): void;
}

export function StatementList({
  balance,
  rows,
  request,
  onEndReached,
}: StatementListProps): ReactElement {
  const { t, i18n } = useTranslation(['common', 'financial']);
  const navigation = useAppNavigation();

  function renderRow(row: StatementRow): ReactElement {
    return (
      <ReportRow
        {...describeVoucherRow(i18n, row)}
        amount={formatBalance(row.amount)}
        amountCaption={formatBalance(row.runningBalance)}
        onPress={() =>
          navigation.push('Voucher', {
            voucherId: row.voucherId,
            ledgerId: balance.ledgerId,
          })
        }
      />
    );
  }

  return (
    <ReportList
      rows={rows}
      renderRow={renderRow}
      getRowKey={row => row.voucherId}
      headings={[
        t('columns.particulars'),
        `${t('columns.amount')} / ${t('columns.balance')}`,
      ]}
      header={<OpeningBalanceRow balance={balance} period={request.period} />}
      totals={
        <>
          <View style={styles.periodTotals}>
            <AppText
              variant="caption"
              color="neutral"
            >{`${t('columns.debit')} ${formatRupees(balance.debitTotal)}`}</AppText>
            <AppText
              variant="caption"
              color="neutral"
            >{`${t('columns.credit')} ${formatRupees(balance.creditTotal)}`}</AppText>
          </View>
          <LabelledValue
            label={t('columns.closingBalance')}
            value={formatBalance(balance.closingBalance)}
            isEmphasized
          />
        </>
      }
      emptyState={
        hasRowFilter(request) ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon={ScrollText}
            title={t('financial:statement.empty.title')}
            hint={t('financial:statement.empty.hint')}
          />
        )
      }
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  periodTotals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
  },
});
