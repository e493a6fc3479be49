import { formatAmountInWords } from '../../accounting/amountInWords';
import { formatDate } from '../../accounting/dates';
import { buildFields, type FieldView } from '../fieldView';
import { renderSheet, type Sheet } from '../page';
import { COPY_LABELS } from '../printConfig';
import { getPaymentDetails, type PrintContext } from '../printContext';
import { buildUpiView } from '../qrCode';
import { getVoucherTitle } from '../voucher/voucherTitle';
import { renderEwayBillSheet } from './ewayBillSheet';
import {
  buildAddressViews,
  buildDetailBoxes,
  buildEInvoiceView,
} from './headerView';
import { buildHsnTableView } from './hsnTableView';
import type { InvoiceData } from './invoiceData';
import { getInvoiceParties } from './invoiceParties';
import { INVOICE_TEMPLATE } from './invoiceTemplate';
import { buildItemTableView } from './itemTableView';

const NUMBER_LABELS: Record<InvoiceData['type'], string> = {
  sales: 'Invoice No.',
  purchase: 'Invoice No.',
  creditNote: 'Credit Note No.',
  debitNote: 'Debit Note No.',
};

function buildBankView(context: PrintContext): { fields: FieldView[] } | null {
  const bank = getPaymentDetails(context);
  const fields = buildFields({
    'Bank Name': bank.bankName,
    'A/c No.': bank.bankAccountNumber,
    'Branch & IFS Code': [bank.bankBranch, bank.bankIfsc]
      .filter(Boolean)
      .join(' & '),
  });
  return context.config.blocks.bankDetails && fields.length > 0
    ? { fields }
    : null;
}

async function buildInvoiceView(
  context: PrintContext,
  invoice: InvoiceData,
): Promise<object> {
  const { blocks } = context.config;
  const isSales = invoice.type === 'sales';
  const payableAmount = invoice.isCancelled ? 0 : invoice.payableAmount;
  return {
    isSales,
    isCancelled: invoice.isCancelled,
    eInvoice: await buildEInvoiceView(context, invoice),
    addresses: buildAddressViews(context, invoice),
    numberLabel: NUMBER_LABELS[invoice.type],
    number: invoice.number,
    ewayNumber: invoice.printDetails.ewayNo,
    date: formatDate(invoice.date),
    detailBoxes: buildDetailBoxes(context, invoice),
    deliveryTerms: invoice.printDetails.dispatch?.deliveryTerms,
    itemTable: buildItemTableView(invoice, blocks),
    amountInWords: formatAmountInWords(invoice.totals.totalAmount),
    hsnTable: blocks.hsnAnalysis && buildHsnTableView(invoice),
    narration: blocks.narration && invoice.narration,
    hasDeclaration: isSales && blocks.declaration,
    supplyKind: invoice.items.length > 0 ? 'goods' : 'services',
    bank: isSales && buildBankView(context),
    upi: await buildUpiView(
      context,
      payableAmount,
      `Invoice ${invoice.number}`,
    ),
    sellerName: getInvoiceParties(context.company, invoice).seller.name,
  };
}

/** Returns `copyCount` labelled copies, followed by one e-way bill page if the invoice has one. */
export async function renderInvoiceSheets(
  context: PrintContext,
  invoice: InvoiceData,
  copyCount: number,
): Promise<Sheet[]> {
  const title = getVoucherTitle(context, invoice);
  const view = await buildInvoiceView(context, invoice);
  const sheets = COPY_LABELS.slice(0, copyCount).map(copyLabel =>
    renderSheet(context, INVOICE_TEMPLATE, { ...view, title, copyLabel }),
  );
  const hasEwayBill = invoice.printDetails.ewayNo && !invoice.isCancelled;
  if (hasEwayBill && context.config.blocks.ewayPage) {
    sheets.push(renderEwayBillSheet(context, invoice, title));
  }
  return sheets;
}
