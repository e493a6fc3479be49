import type { GroupNature, Paise } from '@lekhapal/workbook';
import { negateAmount } from '../../accounting/money';
import type { CompanyContext } from '../companyContext';
import type { ReportRequest } from '../reports/reportRequest';
import {
  type BalanceNode,
  type BalanceRow,
  createAmounts,
  getClosingBalance,
  listBalanceRows,
  sumClosingBalances,
} from './balanceRows';
import {
  type AccountSection,
  getAccountSection,
  readGroupHierarchy,
} from './groupHierarchy';
import { readGroupNodes } from './groupNodes';
import { runReport } from './reportContext';
import { readClosingStockNode, readOpeningStockNode } from './stockNodes';

/** A profit is positive. In the rows, income and the closing stock are credits. */
export interface ProfitAndLoss {
  request: ReportRequest;
  /** Opening stock, purchases, direct expenses, sales, direct incomes and closing stock. */
  tradingRows: BalanceRow[];
  /** Indirect incomes, then indirect expenses. */
  indirectRows: BalanceRow[];
  openingStock: Paise;
  closingStock: Paise;
  grossProfit: Paise;
  netProfit: Paise;
}

function filterNodes(
  nodes: BalanceNode[],
  section: AccountSection,
  nature: GroupNature,
): BalanceNode[] {
  return nodes.filter(
    ({ group }) =>
      group?.nature === nature && getAccountSection(group) === section,
  );
}

/** Covers `request.period` alone, whether it starts in the middle of a year or spans several. */
export function getProfitAndLoss(
  company: CompanyContext,
  request: ReportRequest,
): Promise<ProfitAndLoss> {
  return runReport(company, 'profitAndLoss', request, async context => {
    const primaryGroups = await readGroupHierarchy(context.reader);
    const groupNodes = await readGroupNodes(
      context,
      primaryGroups.filter(
        group => getAccountSection(group) !== 'balanceSheet',
      ),
      'topGroups',
    );
    const openingStockNode = await readOpeningStockNode(context);
    const closingStockNode = await readClosingStockNode(context);
    const closingStock = getClosingBalance(closingStockNode.amounts);
    const tradingNodes = [
      openingStockNode,
      ...filterNodes(groupNodes, 'trading', 'expense'),
      ...filterNodes(groupNodes, 'trading', 'income'),
      {
        ...closingStockNode,
        amounts: createAmounts(negateAmount(closingStock)),
      },
    ];
    const indirectNodes = [
      ...filterNodes(groupNodes, 'indirect', 'income'),
      ...filterNodes(groupNodes, 'indirect', 'expense'),
    ];
    const grossProfit = negateAmount(sumClosingBalances(tradingNodes));
    return {
      request,
      tradingRows: listBalanceRows(tradingNodes, 2, context),
      indirectRows: listBalanceRows(indirectNodes, 2, context),
      openingStock: getClosingBalance(openingStockNode.amounts),
      closingStock,
      grossProfit,
      netProfit: grossProfit - sumClosingBalances(indirectNodes),
    };
  });
}
