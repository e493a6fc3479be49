import type { BalanceAmounts } from '../../database/books/balanceQueries';
import type { CompanyContext } from '../companyContext';
import type { ReportRequest } from '../reports/reportRequest';
import {
  type BalanceNode,
  type BalanceRow,
  listBalanceRows,
  sumNodes,
} from './balanceRows';
import { readGroupHierarchy } from './groupHierarchy';
import { createLedgerNode } from './groupNodes';
import { readLedgerBalances } from './ledgerBalances';
import { readOpeningDifferenceNode } from './openingDifference';
import { type BalanceViewOptions, runReport } from './reportContext';
import { readGroupNodesWithStock } from './stockNodes';

interface TrialBalanceRequest extends ReportRequest, BalanceViewOptions {
  isLedgerWise?: boolean;
}

export interface TrialBalance {
  request: TrialBalanceRequest;
  rows: BalanceRow[];
  total: BalanceAmounts;
}

function listLeafNodes(nodes: BalanceNode[]): BalanceNode[] {
  return nodes.flatMap(node =>
    node.group ? listLeafNodes(node.children) : node,
  );
}

/**
 * Lists each primary group in Tally's order with its subgroups and ledgers, or only the ledgers;
 * then Profit & Loss A/c and the difference in opening balances. The year's opening stock is under
 * Current Assets, and there is no closing stock.
 */
export function getTrialBalance(
  company: CompanyContext,
  request: TrialBalanceRequest,
): Promise<TrialBalance> {
  return runReport(company, 'trialBalance', request, async context => {
    const { reader, period } = context;
    const groupNodes = await readGroupNodesWithStock(
      context,
      await readGroupHierarchy(reader),
      request.isLedgerWise ? 'allGroups' : 'topGroups',
    );
    const [profitAndLoss] = await readLedgerBalances(reader, period, {
      roles: ['profitAndLoss'],
    });
    const nodes = [
      ...groupNodes,
      createLedgerNode(context, profitAndLoss),
      await readOpeningDifferenceNode(context),
    ];
    return {
      request,
      rows: request.isLedgerWise
        ? listBalanceRows(listLeafNodes(nodes), 1, context)
        : listBalanceRows(nodes, 2, context),
      total: sumNodes(nodes),
    };
  });
}
