import type { Paise } from '@lekhapal/workbook';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatBalance, formatRupees } from '../../accounting/money';
import type { BalanceAmounts } from '../../database/books/balanceQueries';
import { useRowNavigation } from '../../hooks/financial/useRowNavigation';
import {
  type BalanceRow,
  getClosingBalance,
} from '../../services/financial/balanceRows';
import type { BalanceViewOptions } from '../../services/financial/reportContext';
import type { ReportRequest } from '../../services/reports/reportRequest';
import { createStyleHook, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { LabelledValue } from '../common/LabelledValue';
import { ReportList } from '../common/ReportList';
import { ReportRow } from '../common/ReportRow';
import { DebitCreditColumns } from './DebitCreditColumns';
import { NoBalances } from './NoBalances';

/** Deeper groups would leave no width for their names. */
const MAX_INDENT_DEPTH = 6;

interface BalanceListProps {
  request: ReportRequest & BalanceViewOptions;
  rows: BalanceRow[];
  total?: BalanceAmounts;
  renderLedgerFooter?(ledgerId: string): ReactNode;
}

function formatColumnAmount(amount: Paise): string {
  return amount === 0 ? '–' : formatRupees(amount);
}

/** The two columns hold the period's entries in the detailed view, and else the closing balances. */
function formatColumns(
  amounts: BalanceAmounts,
  hasMovement: boolean,
): { debit: string; credit: string } {
  return {
    debit: formatColumnAmount(
      hasMovement ? amounts.debitTotal : amounts.closingDebit,
    ),
    credit: formatColumnAmount(
      hasMovement ? amounts.creditTotal : amounts.closingCredit,
    ),
  };
}

/** The rows of Trial Balance and Group Summary. */
export function BalanceList({
  request,
  rows,
  total,
  renderLedgerFooter,
}: BalanceListProps): ReactElement {
  const { t } = useTranslation(['common', 'financial']);
  const styles = useStyles();
  const openTarget = useRowNavigation();
  const { hasMovement = false, searchText } = request;

  function formatOpening({ openingBalance }: BalanceAmounts): string {
    return hasMovement
      ? `${t('financial:opening')} ${formatBalance(openingBalance)}`
      : '';
  }

  function renderRow(row: BalanceRow): ReactElement {
    return (
      <>
        <ReportRow
          title={row.name}
          amount={hasMovement ? formatBalance(getClosingBalance(row)) : ''}
          amountCaption={formatOpening(row)}
          depth={Math.min(row.depth, MAX_INDENT_DEPTH)}
          isEmphasized={row.isGroup && row.depth === 0}
          onPress={() => openTarget(row.target)}
        >
          <DebitCreditColumns
            {...formatColumns(row, hasMovement)}
            variant="amount"
            color={row.depth === 0 && !hasMovement ? 'text' : 'neutral'}
          />
        </ReportRow>
        {row.target.kind === 'ledger' &&
          renderLedgerFooter?.(row.target.ledgerId)}
      </>
    );
  }

  function renderTotal(amounts: BalanceAmounts): ReactElement {
    const closingBalance = getClosingBalance(amounts);
    return (
      <>
        <LabelledValue
          label={t('financial:grandTotal')}
          value={closingBalance === 0 ? '' : formatBalance(closingBalance)}
          isEmphasized
        />
        {amounts.openingBalance !== 0 && (
          <AppText variant="caption" color="neutral" align="right">
            {formatOpening(amounts)}
          </AppText>
        )}
        <DebitCreditColumns
          {...formatColumns(amounts, hasMovement)}
          variant="amount"
        />
      </>
    );
  }

  return (
    <ReportList
      rows={rows}
      renderRow={renderRow}
      getRowKey={(_row, index) => String(index)}
      headings={
        hasMovement
          ? [t('columns.particulars'), t('columns.closingBalance')]
          : undefined
      }
      header={
        <View style={[styles.headings, !hasMovement && styles.firstHeadings]}>
          <DebitCreditColumns
            debit={t('columns.debit')}
            credit={t('columns.credit')}
            variant="strongCaption"
            color="neutral"
          />
        </View>
      }
      totals={total && renderTotal(total)}
      emptyState={<NoBalances searchText={searchText} />}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  headings: {
    paddingHorizontal: spacing.medium,
    paddingBottom: spacing.small,
    backgroundColor: colors.field,
  },
  firstHeadings: { paddingTop: spacing.small },
}));
