import type { BalanceAmounts } from '../../database/books/balanceQueries';
import type { CompanyContext } from '../companyContext';
import type { ReportRequest } from '../reports/reportRequest';
import {
  type BalanceNode,
  type BalanceRow,
  listBalanceRows,
  type ReportBasis,
  sumNodes,
} from './balanceRows';
import {
  flattenGroups,
  type GroupTree,
  readGroupHierarchy,
  STOCK_IN_HAND,
} from './groupHierarchy';
import { createLedgerNode, readGroupNodes } from './groupNodes';
import { readLedgerBalances } from './ledgerBalances';
import {
  type BalanceViewOptions,
  type ReportContext,
  runReport,
} from './reportContext';
import {
  findCurrentAssets,
  readGroupNodesWithStock,
  readStockAssetNode,
} from './stockNodes';

interface GroupSummaryRequest extends ReportRequest, BalanceViewOptions {
  /** Without it, the summary is the tree of all groups. */
  groupId?: string;
  /** Defaults to `balanceSheet`. */
  basis?: ReportBasis;
}

export interface GroupSummary {
  request: GroupSummaryRequest;
  /** Null for the tree of all groups. */
  group: { name: string; total: BalanceAmounts } | null;
  /** Subgroups, then ledgers, each by name. */
  rows: BalanceRow[];
}

type GroupContent = Pick<BalanceNode, 'amounts' | 'children'>;

/**
 * Other reports show the stock as one row beside this group. Its own summary has the source of
 * that value.
 */
async function readStockInHandContent(
  context: ReportContext,
  group: GroupTree,
): Promise<GroupContent> {
  const { reader, companyDetails, period } = context;
  if (companyDetails.inventoryIntegrated) {
    const node = await readStockAssetNode(context);
    const [content] = await readGroupNodes(context, [group], 'topGroups', {
      group,
      node,
    });
    return content;
  }
  const ledgers = await readLedgerBalances(reader, period, {
    roles: ['stock'],
  });
  const children = ledgers.map(ledger => createLedgerNode(context, ledger));
  return { amounts: sumNodes(children), children };
}

async function readGroupContent(
  context: ReportContext,
  group: GroupTree,
): Promise<GroupContent> {
  if (group.reservedName === STOCK_IN_HAND) {
    return readStockInHandContent(context, group);
  }
  const readNodes = findCurrentAssets([group])
    ? readGroupNodesWithStock
    : readGroupNodes;
  const [content] = await readNodes(context, [group], 'topGroups');
  return content;
}

/** Returns null if `request.groupId` names no group. */
export function getGroupSummary(
  company: CompanyContext,
  request: GroupSummaryRequest,
): Promise<GroupSummary | null> {
  const { groupId, basis = 'balanceSheet' } = request;
  return runReport(company, basis, request, async context => {
    const primaryGroups = await readGroupHierarchy(context.reader);
    if (groupId === undefined) {
      const nodes = await readGroupNodesWithStock(
        context,
        primaryGroups,
        'noGroup',
      );
      return {
        request,
        group: null,
        rows: listBalanceRows(nodes, Infinity, context),
      };
    }
    const group = flattenGroups(primaryGroups).find(
      tree => tree.groupId === groupId,
    );
    if (!group) {
      return null;
    }
    const { amounts, children } = await readGroupContent(context, group);
    return {
      request,
      group: { name: group.name, total: amounts },
      rows: listBalanceRows(children, 1, context),
    };
  });
}
