import { formatDate } from '../../accounting/dates';
import { findGstState } from '../../accounting/gstStates';
import {
  type AddressView,
  buildAddressView,
  buildCompanyView,
} from '../addressView';
import { buildFields, type FieldView } from '../fieldView';
import type { PrintContext } from '../printContext';
import { buildEInvoiceQr, type QrView } from '../qrCode';
import { formatDateText } from './dateText';
import type { InvoiceData } from './invoiceData';
import { getInvoiceParties } from './invoiceParties';

interface EInvoiceView {
  fields: FieldView[];
  qr: QrView | null;
}

export async function buildEInvoiceView(
  { config }: PrintContext,
  { printDetails }: InvoiceData,
): Promise<EInvoiceView | null> {
  const { irn, ackNo, ackDate, qrPayload } = printDetails;
  if (!config.blocks.qr || !(irn || qrPayload)) {
    return null;
  }
  return {
    fields: buildFields({
      IRN: irn,
      'Ack No.': ackNo,
      'Ack Date': ackDate ? formatDate(ackDate) : null,
    }),
    qr: qrPayload ? await buildEInvoiceQr(qrPayload) : null,
  };
}

export function buildAddressViews(
  context: PrintContext,
  invoice: InvoiceData,
): AddressView[] {
  const { blocks } = context.config;
  const isPurchase = invoice.type === 'purchase';
  const views = [
    buildCompanyView(isPurchase ? 'Invoice To' : '', context.company),
  ];
  if (blocks.consignee) {
    views.push(
      buildAddressView(
        'Consignee (Ship to)',
        getInvoiceParties(context.company, invoice).consignee,
      ),
    );
  }
  if (blocks.buyer) {
    const heading = isPurchase ? 'Supplier (Bill from)' : 'Buyer (Bill to)';
    views.push(buildAddressView(heading, invoice.party));
  }
  return views;
}

function getDispatchValues({
  printDetails,
  reference,
}: InvoiceData): Record<string, string | null | undefined> {
  const { dispatch = {}, eway } = printDetails;
  return {
    'Delivery Note': dispatch.deliveryNote,
    'Mode/Terms of Payment': dispatch.paymentTerms,
    'Reference No.': reference,
    'Other References': dispatch.otherReferences,
    "Buyer's Order No.": dispatch.orderNumber,
    'Order Date': formatDateText(dispatch.orderDate),
    'Dispatch Doc No.': dispatch.documentNumber,
    'Delivery Note Date': formatDateText(dispatch.deliveryNoteDate),
    'Dispatched through': dispatch.carrier,
    Destination: dispatch.destination,
    'Bill of Lading/LR-RR No.': dispatch.billOfLading,
    'Motor Vehicle No.': dispatch.vehicleNumber ?? eway?.vehicleNumber,
  };
}

function getGstValues(
  { company }: PrintContext,
  invoice: InvoiceData,
): Record<string, string | undefined> {
  const { placeOfSupply, reverseCharge } = invoice.printDetails;
  const { buyer } = getInvoiceParties(company, invoice);
  // CGST shows a supply within the state, also to a buyer from another one.
  const destination = invoice.totals.cgstAmount === 0 ? buyer : company;
  return {
    'Place of Supply': placeOfSupply ?? findGstState(destination)?.name,
    'Reverse Charge': reverseCharge ? 'Yes' : 'No',
  };
}

/** Returns the boxes below the number and date. Tally prints a box also if it is empty. */
export function buildDetailBoxes(
  context: PrintContext,
  invoice: InvoiceData,
): FieldView[] {
  return Object.entries({
    ...(context.config.blocks.dispatch ? getDispatchValues(invoice) : {}),
    ...(context.company.gstin ? getGstValues(context, invoice) : {}),
  }).map(([label, value]) => ({ label, value: value ?? '' }));
}
