import {
  type LedgerPeriodBalance,
  selectGroupAmounts,
  selectLedgerBalances,
} from '../../database/books/balanceQueries';
import {
  type BalanceNode,
  createAmounts,
  isEmptyNode,
  sumAmounts,
} from './balanceRows';
import { flattenGroups, type GroupTree, STOCK_IN_HAND } from './groupHierarchy';
import type { ReportContext } from './reportContext';

/** Whose ledgers a report lists. A search always covers the ledgers of all groups. */
export type LedgerScope = 'noGroup' | 'topGroups' | 'allGroups';

/** A row that is not a ledger and counts in the total of `group`. */
interface ExtraChild {
  group: GroupTree;
  node: BalanceNode;
}

export function createLedgerNode(
  { period, hasMovement }: ReportContext,
  ledger: LedgerPeriodBalance,
): BalanceNode {
  return {
    name: ledger.name,
    amounts: createAmounts(
      ledger.closingBalance,
      hasMovement ? ledger : undefined,
    ),
    target: { kind: 'ledger', ledgerId: ledger.ledgerId, period },
    children: [],
  };
}

/**
 * The stock row stands for Stock-in-Hand, which keeps a row only for entries that a hand-made
 * workbook posts to it.
 */
function hasOwnRow(node: BalanceNode, isStockInHand: boolean): boolean {
  return !(isStockInHand && isEmptyNode(node));
}

function getGroupKeys(trees: GroupTree[]): number[] {
  return trees.map(tree => tree.groupKey);
}

async function readLedgerNodesByGroupId(
  context: ReportContext,
  trees: GroupTree[],
  scope: LedgerScope,
): Promise<Map<string | null, BalanceNode[]>> {
  const { reader, searchText } = context;
  const groupsByScope = {
    noGroup: [],
    topGroups: trees,
    allGroups: flattenGroups(trees),
  };
  const groups = groupsByScope[searchText === '' ? scope : 'allGroups'];
  const ledgers = await selectLedgerBalances(reader, context, {
    groupKeys: getGroupKeys(groups),
    searchText,
  });
  const nodesByGroupId = new Map<string | null, BalanceNode[]>(
    groups.map(group => [group.groupId, []]),
  );
  for (const ledger of ledgers) {
    const node = createLedgerNode(context, ledger);
    if (hasOwnRow(node, ledger.role === 'stock')) {
      nodesByGroupId.get(ledger.groupId)?.push(node);
    }
  }
  return nodesByGroupId;
}

/** Returns a node for each of `trees`. SQLite sums the ledgers, so only listed ones are read. */
export async function readGroupNodes(
  context: ReportContext,
  trees: GroupTree[],
  scope: LedgerScope,
  extraChild?: ExtraChild,
): Promise<BalanceNode[]> {
  const { reader, period, basis, hasMovement } = context;
  const ledgerNodes = await readLedgerNodesByGroupId(context, trees, scope);
  const groupAmounts = await selectGroupAmounts(
    reader,
    context,
    getGroupKeys(flattenGroups(trees)),
  );
  const ledgerTotals = new Map(
    groupAmounts.map(amounts => [amounts.groupKey, amounts]),
  );

  function createGroupNode(group: GroupTree): BalanceNode {
    const subnodes = group.subgroups
      .map(createGroupNode)
      .filter(node =>
        hasOwnRow(node, node.group?.reservedName === STOCK_IN_HAND),
      );
    if (group === extraChild?.group) {
      subnodes.unshift(extraChild.node);
    }
    return {
      name: group.name,
      group,
      amounts: sumAmounts([
        ledgerTotals.get(group.groupKey) ?? createAmounts(0),
        ...subnodes.map(node => node.amounts),
      ]),
      target: {
        kind: 'group',
        groupId: group.groupId,
        period,
        basis,
        hasMovement,
      },
      children: subnodes.concat(ledgerNodes.get(group.groupId) ?? []),
    };
  }

  return trees.map(createGroupNode);
}
