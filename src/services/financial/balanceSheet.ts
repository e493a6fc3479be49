import type { Paise } from '@lekhapal/workbook';
import { negateAmount } from '../../accounting/money';
import type { CompanyContext } from '../companyContext';
import type { ReportRequest } from '../reports/reportRequest';
import {
  type BalanceRow,
  listBalanceRows,
  sumClosingBalances,
} from './balanceRows';
import { readGroupHierarchy } from './groupHierarchy';
import { readGroupNodes } from './groupNodes';
import { readOpeningDifferenceNode } from './openingDifference';
import { readProfitAndLossAccountNode } from './profitAndLossAccount';
import { runReport } from './reportContext';
import { readGroupNodesWithStock } from './stockNodes';

/** The two totals are equal, and positive for a solvent business. */
export interface BalanceSheet {
  request: ReportRequest;
  liabilityRows: BalanceRow[];
  assetRows: BalanceRow[];
  totalLiabilities: Paise;
  totalAssets: Paise;
}

/**
 * Each primary group stays on the side of its nature, whatever its balance. Profit & Loss A/c is a
 * liability, and the difference in opening balances is an asset if it is a debit.
 */
export function getBalanceSheet(
  company: CompanyContext,
  request: ReportRequest,
): Promise<BalanceSheet> {
  return runReport(company, 'balanceSheet', request, async context => {
    const primaryGroups = await readGroupHierarchy(context.reader);
    const liabilities = await readGroupNodes(
      context,
      primaryGroups.filter(group => group.nature === 'liability'),
      'topGroups',
    );
    liabilities.push(await readProfitAndLossAccountNode(context));
    const assets = await readGroupNodesWithStock(
      context,
      primaryGroups.filter(group => group.nature === 'asset'),
      'topGroups',
    );
    const difference = await readOpeningDifferenceNode(context);
    const differenceSide =
      difference.amounts.closingDebit > 0 ? assets : liabilities;
    differenceSide.push(difference);
    return {
      request,
      liabilityRows: listBalanceRows(liabilities, 2, context),
      assetRows: listBalanceRows(assets, 2, context),
      totalLiabilities: negateAmount(sumClosingBalances(liabilities)),
      totalAssets: sumClosingBalances(assets),
    };
  });
}
