import type { Paise } from '@lekhapal/workbook';
import { negateAmount } from '../../accounting/money';
import { getFinancialYear, type Period } from '../../accounting/periods';
import type { BalanceAmounts } from '../../database/books/balanceQueries';
import { selectLedgerGroups } from '../../database/books/groupQueries';
import { type BalanceNode, createAmounts, type RowTarget } from './balanceRows';
import { flattenGroups, type GroupTree, STOCK_IN_HAND } from './groupHierarchy';
import { type LedgerScope, readGroupNodes } from './groupNodes';
import type { ReportContext } from './reportContext';

/** Returns the report whose closing value on `period.to` is the stock value. */
async function readStockTarget(
  { reader, companyDetails }: ReportContext,
  period: Period,
): Promise<RowTarget> {
  const groups = companyDetails.inventoryIntegrated
    ? []
    : await selectLedgerGroups(reader);
  const groupId = groups.find(
    group => group.reservedName === STOCK_IN_HAND,
  )?.groupId;
  return groupId === undefined
    ? { kind: 'stockSummary', period }
    : {
        kind: 'group',
        groupId,
        period,
        basis: 'balanceSheet',
        hasMovement: false,
      };
}

/** Shows the change in value as a debit or a credit. */
function createStockAmounts(
  openingValue: Paise,
  closingValue: Paise,
): BalanceAmounts {
  const change = closingValue - openingValue;
  return createAmounts(closingValue, {
    openingBalance: openingValue,
    debitTotal: Math.max(change, 0),
    creditTotal: Math.max(negateAmount(change), 0),
  });
}

/** Values the stock on the day before the report's income and expenses start. */
export async function readOpeningStockNode(
  context: ReportContext,
): Promise<BalanceNode> {
  const { i18n, companyDetails, close, hasMovement } = context;
  const date = close.startDate - 1;
  const value = await context.readStockValue(date);
  const { from } = getFinancialYear(date, companyDetails.fyStart);
  return {
    name: i18n.t('financial:openingStock'),
    amounts: hasMovement
      ? createStockAmounts(value, value)
      : createAmounts(value),
    target: await readStockTarget(context, { from, to: date }),
    children: [],
  };
}

export async function readClosingStockNode(
  context: ReportContext,
): Promise<BalanceNode> {
  const { i18n, period, hasMovement } = context;
  const value = await context.readStockValue(period.to);
  return {
    name: i18n.t('financial:closingStock'),
    amounts: hasMovement
      ? createStockAmounts(await context.readStockValue(period.from - 1), value)
      : createAmounts(value),
    target: await readStockTarget(context, period),
    children: [],
  };
}

/** Returns the stock that counts as an asset in the report. */
export function readStockAssetNode(
  context: ReportContext,
): Promise<BalanceNode> {
  return context.basis === 'trialBalance'
    ? readOpeningStockNode(context)
    : readClosingStockNode(context);
}

export function findCurrentAssets(trees: GroupTree[]): GroupTree | undefined {
  return flattenGroups(trees).find(
    group => group.reservedName === 'Current Assets',
  );
}

/** Puts the stock under Current Assets, or after `trees` if that group is not among them. */
export async function readGroupNodesWithStock(
  context: ReportContext,
  trees: GroupTree[],
  scope: LedgerScope,
): Promise<BalanceNode[]> {
  const node = await readStockAssetNode(context);
  const group = findCurrentAssets(trees);
  return group
    ? readGroupNodes(context, trees, scope, { group, node })
    : [...(await readGroupNodes(context, trees, scope)), node];
}
