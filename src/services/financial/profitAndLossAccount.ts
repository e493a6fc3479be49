import type { Paise } from '@lekhapal/workbook';
import {
  getPeriodClose,
  type RevenueClose,
} from '../../accounting/revenueClose';
import { selectLedgerBalances } from '../../database/books/balanceQueries';
import {
  type BalanceNode,
  createAmounts,
  type RowTarget,
  sumClosingBalances,
} from './balanceRows';
import { readEarlierResult } from './ledgerBalances';
import type { ReportContext } from './reportContext';

async function readResultBefore(
  context: ReportContext,
  close: RevenueClose,
): Promise<Paise> {
  const stockValue = await context.readStockValue(close.startDate - 1);
  return readEarlierResult(
    context.reader,
    context.companyDetails,
    close,
    stockValue,
  );
}

function createPart(
  name: string,
  balance: Paise,
  target: RowTarget,
): BalanceNode {
  return { name, amounts: createAmounts(balance), target, children: [] };
}

/**
 * Returns Profit & Loss A/c as the Balance Sheet shows it. A period that starts in the middle of a
 * financial year has a further part for the year's earlier days, so that the opening balance is
 * the ledger's and the current period is the net profit of Profit & Loss.
 */
export async function readProfitAndLossAccountNode(
  context: ReportContext,
): Promise<BalanceNode> {
  const { reader, i18n, companyDetails, period, close } = context;
  const [ledger] = await selectLedgerBalances(
    reader,
    { period, close, hasMovement: true },
    { roles: ['profitAndLoss'] },
  );
  const resultBeforeYear = await readResultBefore(context, close);
  const resultBeforePeriod = await readResultBefore(
    context,
    getPeriodClose(period, companyDetails),
  );
  const resultToDate = await readResultBefore(context, {
    startDate: period.to + 1,
    keepsOpeningBalances: false,
  });
  const ledgerTarget: RowTarget = {
    kind: 'ledger',
    ledgerId: ledger.ledgerId,
    period,
  };
  const reportTarget: RowTarget = { kind: 'profitAndLoss', period };
  const children = [
    createPart(
      i18n.t('columns.openingBalance'),
      ledger.openingBalance + resultBeforeYear,
      ledgerTarget,
    ),
    createPart(
      i18n.t('financial:balanceSheet.earlierInYear'),
      resultBeforePeriod - resultBeforeYear,
      {
        kind: 'profitAndLoss',
        period: { from: close.startDate, to: period.from - 1 },
      },
    ),
    createPart(
      i18n.t('financial:balanceSheet.currentPeriod'),
      resultToDate - resultBeforePeriod,
      reportTarget,
    ),
    createPart(
      i18n.t('financial:balanceSheet.transferred'),
      ledger.debitTotal - ledger.creditTotal,
      ledgerTarget,
    ),
  ];
  return {
    ...createPart(ledger.name, sumClosingBalances(children), reportTarget),
    children,
  };
}
