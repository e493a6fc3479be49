import { QUANTITY_SCALE } from '@lekhapal/workbook';
import { getBillCharges } from '../../accounting/pos/billAmounts';
import type {
  BillDetails,
  PaymentMode,
} from '../../accounting/pos/billDetails';
import { parseTypedNumber } from '../../accounting/pos/lineNumbers';
import { getExclusiveRate } from '../../accounting/pos/lineValues';
import type { PosBill } from '../../database/account/posBillQueries';
import type { PrintAddress } from '../../documents/addressView';
import type {
  BilledItem,
  InvoiceData,
} from '../../documents/invoice/invoiceData';
import type { CompanyContext } from '../companyContext';
import { formatMobileNumber } from '../contacts/mobileNumberFormat';
import { getBill } from './storedBills';

/** Printed GST documents are in English in every app language. */
const PAYMENT_TERMS: Record<PaymentMode, string> = {
  cash: 'Cash',
  bank: 'UPI/Bank',
  credit: 'Credit',
};
const WALK_IN_NAME = 'Walk-in customer';

function getWalkInAddress({
  walkInName,
  walkInMobileNumber,
}: BillDetails): PrintAddress {
  return {
    name: walkInName || WALK_IN_NAME,
    address:
      walkInMobileNumber && `Mobile: ${formatMobileNumber(walkInMobileNumber)}`,
  };
}

/** Returns the lines of a numbered bill, with their rates without tax and their stored taxable values. */
export function getBilledItems({
  details,
  lineAmounts,
}: PosBill): BilledItem[] {
  const hasGstRates = details.lines.some(line => line.gstRate !== '');
  return details.lines.map((line, index) => ({
    name: line.name,
    description: null,
    hsn: line.hsn,
    unit: line.unit,
    quantity: Math.round(parseTypedNumber(line.quantity) * QUANTITY_SCALE),
    rate: getExclusiveRate(line, details.ratesIncludeTax),
    discountPercent: parseTypedNumber(line.discountPercent),
    gstRate: hasGstRates ? parseTypedNumber(line.gstRate) : null,
    amount: lineAmounts[index].taxableAmount,
  }));
}

export function convertBillToInvoice(bill: PosBill): InvoiceData {
  const { details, totals } = bill;
  return {
    type: 'sales',
    number: bill.number,
    date: bill.date,
    isCancelled: bill.status === 'cancelled',
    party: details.party ?? getWalkInAddress(details),
    reference: null,
    narration: null,
    printDetails: {
      dispatch: { paymentTerms: PAYMENT_TERMS[details.paymentMode] },
    },
    items: getBilledItems(bill),
    ledgerLines: getBillCharges(totals).map(charge => ({
      ...charge,
      isTaxable: false,
    })),
    totals,
    payableAmount: details.paymentMode === 'credit' ? totals.totalAmount : 0,
  };
}

/** Leaves out a bill that has been cancelled, deleted or moved to another customer since `billIds` were selected. */
export async function getPartyBillInvoices(
  company: CompanyContext,
  ledgerId: string,
  billIds: number[],
): Promise<InvoiceData[]> {
  const invoices: InvoiceData[] = [];
  for (const billId of billIds) {
    const bill = await getBill(company, billId);
    if (
      bill?.details.party?.ledgerId === ledgerId &&
      bill.status !== 'cancelled'
    ) {
      invoices.push(convertBillToInvoice(bill));
    }
  }
  return invoices;
}
