import type { Paise } from '@lekhapal/workbook';
import { groupBy } from '../../accounting/groupBy';
import { sumBy } from '../../accounting/money';
import {
  type ItemBalance,
  selectStockGroups,
} from '../../database/books/stockQueries';
import type { SqlReader } from '../../platform/sqlite';
import type { CompanyContext } from '../companyContext';
import type { ReportRequest } from '../reports/reportRequest';
import { filterByText } from '../reports/textFilter';
import { readItemBalances, readStockGroupTotals } from './itemBalances';

interface StockSummaryRequest extends ReportRequest {
  /** Without it, the summary starts at the top level. */
  groupName?: string;
  /** Lists every level with its items, for a document, in which nothing can be opened. */
  isExpanded?: boolean;
}

/** Includes the items of all subgroups. */
interface StockGroupBalance {
  name: string;
  itemCount: number;
  closingValue: Paise;
}

export type StockSummaryRow = (StockGroupBalance | ItemBalance) & {
  depth: number;
};

export interface StockSummary {
  request: StockSummaryRequest;
  rows: StockSummaryRow[];
  closingValue: Paise;
}

interface StockGroupNode extends StockGroupBalance {
  subgroups: StockGroupNode[];
}

/** Stands for the top level. No stock group has an empty name. */
const ROOT_NAME = '';

/** Leaves out the subgroups that have no items. */
async function readGroupTree(
  reader: SqlReader,
  { period, groupName = ROOT_NAME }: StockSummaryRequest,
): Promise<StockGroupNode> {
  const totalsByGroup = groupBy(
    await readStockGroupTotals(reader, period.to),
    total => total.groupName ?? ROOT_NAME,
  );
  const groupsByParent = groupBy(
    await selectStockGroups(reader),
    group => group.parentName ?? ROOT_NAME,
  );

  function createNode(name: string): StockGroupNode {
    const subgroups = (groupsByParent.get(name) ?? []).map(group =>
      createNode(group.name),
    );
    const parts = [...(totalsByGroup.get(name) ?? []), ...subgroups];
    return {
      name,
      itemCount: sumBy(parts, part => part.itemCount),
      closingValue: sumBy(parts, part => part.closingValue),
      subgroups: subgroups.filter(node => node.itemCount > 0),
    };
  }

  return createNode(groupName);
}

function createGroupRow(
  { name, itemCount, closingValue }: StockGroupNode,
  depth: number,
): StockSummaryRow {
  return { name, itemCount, closingValue, depth };
}

/** Names each field, because spreading thousands of database rows is slow. */
function createItemRow(item: ItemBalance, depth: number): StockSummaryRow {
  return {
    itemId: item.itemId,
    name: item.name,
    groupName: item.groupName,
    unit: item.unit,
    closingQuantity: item.closingQuantity,
    closingValue: item.closingValue,
    depth,
  };
}

async function readTreeRows(
  reader: SqlReader,
  root: StockGroupNode,
  { period, groupName, isExpanded }: StockSummaryRequest,
): Promise<StockSummaryRow[]> {
  const items = await readItemBalances(
    reader,
    period.to,
    isExpanded ? {} : { groupName: groupName ?? null },
  );
  const itemsByGroup = groupBy(items, item => item.groupName ?? ROOT_NAME);

  function listRows(node: StockGroupNode, depth: number): StockSummaryRow[] {
    const groupRows = node.subgroups.flatMap(subgroup => [
      createGroupRow(subgroup, depth),
      ...(isExpanded || depth === 0 ? listRows(subgroup, depth + 1) : []),
    ]);
    const itemRows = (itemsByGroup.get(node.name) ?? []).map(item =>
      createItemRow(item, depth),
    );
    return groupRows.concat(itemRows);
  }

  return listRows(root, 0);
}

function listDescendants(node: StockGroupNode): StockGroupNode[] {
  return node.subgroups.flatMap(subgroup => [
    subgroup,
    ...listDescendants(subgroup),
  ]);
}

async function readMatchingRows(
  reader: SqlReader,
  root: StockGroupNode,
  { period, searchText = '' }: StockSummaryRequest,
): Promise<StockSummaryRow[]> {
  const descendants = listDescendants(root);
  const groupNames = new Set([root, ...descendants].map(node => node.name));
  const items = await readItemBalances(reader, period.to, { searchText });
  return [
    ...filterByText(descendants, searchText, node => node.name).map(node =>
      createGroupRow(node, 0),
    ),
    ...items
      .filter(item => groupNames.has(item.groupName ?? ROOT_NAME))
      .map(item => ({ ...item, depth: 0 })),
  ];
}

/**
 * Lists two levels of subgroups and then the items of one stock group, each by name, with their
 * stock at the end of the period. A search lists the matches at every level below that group instead.
 */
export function getStockSummary(
  company: CompanyContext,
  request: StockSummaryRequest,
): Promise<StockSummary> {
  return company.books.read(async reader => {
    const root = await readGroupTree(reader, request);
    const readRows = request.searchText?.trim()
      ? readMatchingRows
      : readTreeRows;
    return {
      request,
      rows: await readRows(reader, root, request),
      closingValue: root.closingValue,
    };
  });
}
