import type { Paise, StockDirection } from '@lekhapal/workbook';
import {
  formatAmount,
  formatBalance,
  formatRupees,
  sumBy,
} from '../../accounting/money';
import { formatQuantity } from '../../accounting/quantities';
import type {
  LedgerPosting,
  VoucherItem,
} from '../../accounting/voucherDetail';
import { formatLineAmount, formatRate } from '../printFormats';
import { type CellView, createNumberCell, type TableView } from '../tableView';

function buildTableView(
  [labelHeading, ...figureHeadings]: string[],
  lines: { label: CellView; figures: string[] }[],
  totalFigures: string[],
): TableView {
  return {
    headings: [{ text: labelHeading }, ...figureHeadings.map(createNumberCell)],
    rows: [
      ...lines.map(({ label, figures }) => ({
        cells: [
          { ...label, cellClass: 'text bold' },
          ...figures.map(createNumberCell),
        ],
      })),
      {
        rowClass: 'total',
        cells: [{ text: 'Total' }, ...totalFigures.map(createNumberCell)],
      },
    ],
  };
}

function buildPostingLabel({ name, bills }: LedgerPosting): CellView {
  const billLines = bills.map(
    ({ reference, amount }) => `Ref ${reference}: ${formatBalance(amount)}`,
  );
  return { text: name, note: billLines.join('\n') };
}

/** The table of a payment or receipt. `sign` is that of the accounts paid or received from. */
export function buildAccountTableView(
  postings: LedgerPosting[],
  sign: number,
  total: Paise,
): TableView {
  return buildTableView(
    ['Account', 'Amount'],
    postings.map(posting => ({
      label: buildPostingLabel(posting),
      figures: [formatLineAmount(posting.amount * sign)],
    })),
    [formatRupees(total)],
  );
}

export function buildJournalTableView(postings: LedgerPosting[]): TableView {
  const columnSigns = [1, -1];
  return buildTableView(
    ['Particulars', 'Debit', 'Credit'],
    postings.map(posting => ({
      label: buildPostingLabel(posting),
      figures: columnSigns.map(sign =>
        posting.amount * sign > 0 ? formatAmount(posting.amount * sign) : '',
      ),
    })),
    columnSigns.map(sign =>
      formatRupees(
        sumBy(postings, posting => Math.max(posting.amount * sign, 0)),
      ),
    ),
  );
}

/** A return is a negative movement, so a rejection of received goods prints as outward. */
function formatMovement(item: VoucherItem, direction: StockDirection): string {
  const quantity =
    item.direction === direction ? item.stockQuantity : -item.stockQuantity;
  return quantity > 0 ? formatQuantity(quantity, item.unit) : '';
}

export function buildStockTableView(
  items: VoucherItem[],
  total: Paise,
): TableView {
  return buildTableView(
    ['Item', 'Inward', 'Outward', 'Rate', 'Amount'],
    items.map(item => ({
      label: { text: item.name, note: item.description },
      figures: [
        formatMovement(item, 'in'),
        formatMovement(item, 'out'),
        item.rate ? formatRate(item.rate) : '',
        formatLineAmount(item.amount),
      ],
    })),
    ['', '', '', formatRupees(total)],
  );
}
