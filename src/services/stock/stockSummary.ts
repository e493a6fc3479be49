import type { Paise } from '@lekhapal/workbook';
import { sumBy } from '../../accounting/money';
import {
  type ItemBalance,
  selectStockGroups,
} from '../../database/books/stockQueries';
import type { SqlReader } from '../../platform/sqlite';
import type { CompanyContext } from '../companyContext';
import type { ReportRequest } from '../financial/reportContext';
import { filterByText } from '../search/textFilter';
import { readItemBalances, readStockGroupTotals } from './itemBalances';

export interface StockSummaryRequest extends ReportRequest {
  /** Without it, the summary starts at the top level. */
  groupName?: string;
}

/** Includes the items of all subgroups. */
export interface StockGroupBalance {
  name: string;
  itemCount: number;
  closingValue: Paise;
}

export interface StockSummary {
  request: StockSummaryRequest;
  groups: StockGroupBalance[];
  items: ItemBalance[];
  closingValue: Paise;
}

interface StockGroupNode extends StockGroupBalance {
  subgroups: StockGroupNode[];
}

/** Stands for the top level. No stock group has an empty name. */
const ROOT_NAME = '';

async function readSubgroupNames(
  reader: SqlReader,
): Promise<Map<string, string[]>> {
  const subgroupNames = new Map<string, string[]>();
  for (const { name, parentName } of await selectStockGroups(reader)) {
    const siblingNames = subgroupNames.get(parentName ?? ROOT_NAME) ?? [];
    siblingNames.push(name);
    subgroupNames.set(parentName ?? ROOT_NAME, siblingNames);
  }
  return subgroupNames;
}

/** Leaves out the subgroups that have no items. */
async function readGroupTree(
  reader: SqlReader,
  { period, groupName = ROOT_NAME }: StockSummaryRequest,
): Promise<StockGroupNode> {
  const totals = await readStockGroupTotals(reader, period.to);
  const totalsByName = new Map(
    totals.map(total => [total.groupName ?? ROOT_NAME, total]),
  );
  const subgroupNames = await readSubgroupNames(reader);

  function createNode(name: string): StockGroupNode {
    const subgroups = (subgroupNames.get(name) ?? []).map(createNode);
    const parts = [
      totalsByName.get(name) ?? { itemCount: 0, closingValue: 0 },
      ...subgroups,
    ];
    return {
      name,
      itemCount: sumBy(parts, part => part.itemCount),
      closingValue: sumBy(parts, part => part.closingValue),
      subgroups: subgroups.filter(node => node.itemCount > 0),
    };
  }

  return createNode(groupName);
}

function listDescendants(node: StockGroupNode): StockGroupNode[] {
  return node.subgroups.flatMap(subgroup => [
    subgroup,
    ...listDescendants(subgroup),
  ]);
}

/**
 * Lists the subgroups and then the items of one stock group, each by name, with their stock at the
 * end of the period. A search lists the matches at every level below that group instead.
 */
export function getStockSummary(
  company: CompanyContext,
  request: StockSummaryRequest,
): Promise<StockSummary> {
  const { period, groupName = null } = request;
  const searchText = request.searchText?.trim() ?? '';
  return company.books.read(async reader => {
    const root = await readGroupTree(reader, request);
    const { closingValue } = root;
    if (searchText === '') {
      const items = await readItemBalances(reader, period.to, { groupName });
      return { request, groups: root.subgroups, items, closingValue };
    }
    const descendants = listDescendants(root);
    const groupNames = new Set([root, ...descendants].map(node => node.name));
    const matches = await readItemBalances(reader, period.to, { searchText });
    return {
      request,
      groups: filterByText(descendants, searchText, node => node.name),
      items: matches.filter(item =>
        groupNames.has(item.groupName ?? ROOT_NAME),
      ),
      closingValue,
    };
  });
}
