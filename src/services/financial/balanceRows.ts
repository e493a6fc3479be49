import type { Paise } from '@lekhapal/workbook';
import { negateAmount, sumBy } from '../../accounting/money';
import type { Period } from '../../accounting/periods';
import type {
  BalanceAmounts,
  Movement,
} from '../../database/books/balanceQueries';
import type { LedgerGroup } from '../../database/books/groupQueries';
import { filterByText } from '../reports/textFilter';

/**
 * Which report's figures a group shows. Trial Balance has the year's opening stock and Balance Sheet
 * the closing stock; both count income and expenses from the start of the financial year. Profit &
 * Loss counts them from the start of the period.
 */
export type ReportBasis = 'trialBalance' | 'balanceSheet' | 'profitAndLoss';

/** The report that lists what a row sums. */
export type RowTarget = { period: Period } & (
  | { kind: 'group'; groupId: string; basis: ReportBasis; hasMovement: boolean }
  | { kind: 'ledger'; ledgerId: string }
  | { kind: 'stockSummary' | 'profitAndLoss' | 'openingBalances' }
);

export interface BalanceNode {
  name: string;
  amounts: BalanceAmounts;
  target: RowTarget;
  /** Holds only the ledgers that the report lists, so it need not sum to `amounts`. */
  children: BalanceNode[];
  group?: LedgerGroup;
}

export interface BalanceRow extends BalanceAmounts {
  name: string;
  depth: number;
  isGroup: boolean;
  target: RowTarget;
}

const NO_MOVEMENT: Movement = {
  openingBalance: 0,
  debitTotal: 0,
  creditTotal: 0,
};

export function createAmounts(
  closingBalance: Paise,
  { openingBalance, debitTotal, creditTotal }: Movement = NO_MOVEMENT,
): BalanceAmounts {
  return {
    openingBalance,
    debitTotal,
    creditTotal,
    closingDebit: Math.max(closingBalance, 0),
    closingCredit: Math.max(negateAmount(closingBalance), 0),
  };
}

export function sumAmounts(list: BalanceAmounts[]): BalanceAmounts {
  return {
    openingBalance: sumBy(list, amounts => amounts.openingBalance),
    debitTotal: sumBy(list, amounts => amounts.debitTotal),
    creditTotal: sumBy(list, amounts => amounts.creditTotal),
    closingDebit: sumBy(list, amounts => amounts.closingDebit),
    closingCredit: sumBy(list, amounts => amounts.closingCredit),
  };
}

export function getClosingBalance(amounts: BalanceAmounts): Paise {
  return amounts.closingDebit - amounts.closingCredit;
}

export function sumNodes(nodes: BalanceNode[]): BalanceAmounts {
  return sumAmounts(nodes.map(node => node.amounts));
}

export function sumClosingBalances(nodes: BalanceNode[]): Paise {
  return getClosingBalance(sumNodes(nodes));
}

/** Profit & Loss A/c can net to zero and still have parts to show. */
export function isEmptyNode({ amounts, children }: BalanceNode): boolean {
  return (
    Object.values(amounts).every(amount => amount === 0) &&
    children.every(isEmptyNode)
  );
}

function convertToRow(node: BalanceNode, depth: number): BalanceRow {
  const { name, target, group, amounts } = node;
  return { name, depth, isGroup: group !== undefined, target, ...amounts };
}

function flattenNodes(nodes: BalanceNode[]): BalanceNode[] {
  return nodes.flatMap(node => [node, ...flattenNodes(node.children)]);
}

export interface RowFilter {
  searchText: string;
  includesEmptyRows: boolean;
}

/**
 * Lists `levelCount` levels of the tree. A search lists the matches of every level instead, empty
 * ones too.
 */
export function listBalanceRows(
  nodes: BalanceNode[],
  levelCount: number,
  { searchText, includesEmptyRows }: RowFilter,
): BalanceRow[] {
  function listLevel(siblings: BalanceNode[], depth: number): BalanceRow[] {
    return siblings
      .filter(node => includesEmptyRows || !isEmptyNode(node))
      .flatMap(node => [
        convertToRow(node, depth),
        ...(depth + 1 < levelCount ? listLevel(node.children, depth + 1) : []),
      ]);
  }

  if (searchText === '') {
    return listLevel(nodes, 0);
  }
  const matches = filterByText(
    flattenNodes(nodes),
    searchText,
    node => node.name,
  );
  return matches.map(node => convertToRow(node, 0));
}
