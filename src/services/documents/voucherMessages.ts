import { formatDate } from '../../accounting/dates';
import { formatRupees, sumBy } from '../../accounting/money';
import { getMoneyTransfer } from '../../accounting/moneyTransfer';
import type { VoucherDetail } from '../../accounting/voucherDetail';
import type { InvoiceData } from '../../documents/invoice/invoiceData';
import {
  getPartyName,
  isInvoiceData,
  type PrintableVoucher,
} from '../../documents/voucher/printableVoucher';
import { getVoucherTitle } from '../../documents/voucher/voucherTitle';
import type { DocumentContext } from './documentContext';
import {
  formatAmountLine,
  formatBold,
  formatItemLine,
  formatTotalLine,
  formatMessage,
  formatMessageList,
  formatUpiLine,
  type MessageParagraph,
} from './messageText';

function formatHeading(
  context: DocumentContext,
  voucher: PrintableVoucher,
): string {
  const { t } = context.i18n;
  const heading = t('documents:message.dated', {
    name: `${getVoucherTitle(context, voucher)} ${voucher.number}`.trim(),
    date: formatDate(voucher.date),
  });
  return voucher.isCancelled
    ? `${heading} (${t('documents:voucher.cancelled')})`
    : heading;
}

function describeInvoice(
  context: DocumentContext,
  invoice: InvoiceData,
): MessageParagraph[] {
  const { ewayNo } = invoice.printDetails;
  return [
    formatMessageList(context, invoice.items, formatItemLine),
    [
      ...formatMessageList(context, invoice.ledgerLines, line =>
        formatAmountLine(line.name, line.amount),
      ),
      formatTotalLine(context, invoice.totals.totalAmount),
    ],
    [
      ewayNo && `${context.i18n.t('documents:voucher.ewayBill')}: ${ewayNo}`,
      invoice.payableAmount > 0 &&
        !invoice.isCancelled &&
        formatUpiLine(context),
    ],
  ];
}

function describeVoucher(
  context: DocumentContext,
  voucher: VoucherDetail,
): MessageParagraph[] {
  const { t } = context.i18n;
  const transfer = getMoneyTransfer(voucher);
  if (!transfer) {
    return [[formatTotalLine(context, voucher.totals.totalAmount)]];
  }
  const amount = formatRupees(transfer.amount);
  const accounts = transfer.throughNames.join(', ');
  return [
    [
      formatBold(
        t(
          voucher.type === 'receipt'
            ? 'documents:message.received'
            : 'documents:message.paid',
          { amount },
        ),
      ),
      accounts && t('documents:message.through', { accounts }),
    ],
    formatMessageList(
      context,
      transfer.accounts.flatMap(account => account.bills),
      bill =>
        t('documents:message.against', {
          reference: bill.reference,
          amount: formatRupees(Math.abs(bill.amount)),
        }),
    ),
  ];
}

export function formatVoucherMessage(
  context: DocumentContext,
  voucher: PrintableVoucher,
): string {
  return formatMessage(context, [
    [formatHeading(context, voucher), getPartyName(voucher)],
    ...(isInvoiceData(voucher)
      ? describeInvoice(context, voucher)
      : describeVoucher(context, voucher)),
  ]);
}

export function formatVoucherListMessage(
  context: DocumentContext,
  vouchers: PrintableVoucher[],
): string {
  if (vouchers.length === 0) {
    return formatMessage(context, [
      [context.i18n.t('documents:message.noVouchers')],
    ]);
  }
  return formatMessage(context, [
    [getPartyName(vouchers[0])],
    formatMessageList(context, vouchers, voucher =>
      formatAmountLine(
        formatHeading(context, voucher),
        voucher.totals.totalAmount,
      ),
    ),
    [
      formatTotalLine(
        context,
        sumBy(vouchers, voucher => voucher.totals.totalAmount),
      ),
    ],
  ]);
}
