import type { Paise } from '@lekhapal/workbook';
import { formatBalance, formatRupees } from '../../accounting/money';
import { formatQuantity } from '../../accounting/quantities';
import type { VoucherItem } from '../../accounting/voucherDetail';
import { getPaymentDetails } from '../../documents/printContext';
import type { DocumentContext } from './documentContext';

/** Keeps a message short enough to be the caption of its PDF. */
export const MAX_LISTED_ROW_COUNT = 8;

/** Lines that are null, false or empty are left out. */
export type MessageParagraph = (string | null | false | undefined)[];

export function formatBold(text: string): string {
  return `*${text}*`;
}

export function formatAmountLine(label: string, amount: Paise): string {
  return `${label}: ${formatRupees(amount)}`;
}

export function formatBalanceLine(label: string, balance: Paise): string {
  return `${label}: ${formatBalance(balance)}`;
}

export function formatTotalLine(
  { i18n }: DocumentContext,
  amount: Paise,
): string {
  return formatBold(formatAmountLine(i18n.t('columns.total'), amount));
}

export function formatItemLine({
  name,
  quantity,
  unit,
  amount,
}: Pick<VoucherItem, 'name' | 'quantity' | 'unit' | 'amount'>): string {
  return formatAmountLine(
    quantity ? `${name}, ${formatQuantity(quantity, unit)}` : name,
    amount,
  );
}

export function formatMessageList<Row>(
  { i18n }: DocumentContext,
  rows: Row[],
  formatRow: (row: Row) => string,
  totalRowCount = rows.length,
): MessageParagraph {
  const count = totalRowCount - MAX_LISTED_ROW_COUNT;
  return [
    ...rows.slice(0, MAX_LISTED_ROW_COUNT).map(row => `• ${formatRow(row)}`),
    count > 0 && i18n.t('documents:message.more', { count }),
  ];
}

export function formatUpiLine(context: DocumentContext): string {
  const { upiId } = getPaymentDetails(context);
  return upiId && context.i18n.t('documents:message.upi', { upiId });
}

/** Starts with the company's name, and puts an empty line between paragraphs. */
export function formatMessage(
  { company }: DocumentContext,
  paragraphs: MessageParagraph[],
): string {
  const texts = paragraphs.map(lines => lines.filter(Boolean).join('\n'));
  return `${formatBold(company.name)}\n${texts.filter(Boolean).join('\n\n')}`;
}
