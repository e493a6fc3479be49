import { negateAmount } from '../../accounting/money';
import {
  selectInitialStockValue,
  selectLedgerOpeningTotal,
} from '../../database/books/balanceQueries';
import { type BalanceNode, createAmounts } from './balanceRows';
import type { ReportContext } from './reportContext';

/** Tally accepts opening balances that do not sum to zero, and shows the remainder as this row. */
export async function readOpeningDifferenceNode({
  reader,
  i18n,
  companyDetails,
  hasMovement,
}: ReportContext): Promise<BalanceNode> {
  const difference = negateAmount(
    (await selectLedgerOpeningTotal(reader)) +
      (await selectInitialStockValue(
        reader,
        companyDetails.inventoryIntegrated,
      )),
  );
  const movement = {
    openingBalance: difference,
    debitTotal: 0,
    creditTotal: 0,
  };
  return {
    name: i18n.t('financial:openingDifference'),
    amounts: createAmounts(difference, hasMovement ? movement : undefined),
    target: {
      kind: 'openingBalances',
      period: { from: companyDetails.booksFrom, to: companyDetails.booksFrom },
    },
    children: [],
  };
}
