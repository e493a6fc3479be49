import { MILLISECONDS_PER_DAY, parseIsoDate } from '../../src/accounting/dates';
import { getMonth } from '../../src/accounting/periods';
import { BLANK_BILL_DETAILS } from '../../src/accounting/pos/billDetails';
import { createBillEditor } from '../../src/services/pos/billEditor';
import { getBill } from '../../src/services/pos/storedBills';
import { buildDocumentBooks } from '../documents/documentBooks';
import { DEFAULT_TODAY } from '../fakes/clock';
import { importTestCompany } from '../openTestCompany';

export const THIS_MONTH = getMonth(parseIsoDate(DEFAULT_TODAY));

export const SHARMA = {
  ledgerId: 'Sharma',
  name: 'Sharma',
  address: null,
  state: null,
  gstin: null,
};

/** The first default bill, as the accountant enters it in Tally. */
export const ENTERED_BILL = {
  id: 'entered',
  date: DEFAULT_TODAY,
  type: 'sales',
  number: '77',
  reference: 'POS-1',
  entries: { Cash: 118, Sales: -100, CGST: -9, SGST: -9 },
};

export function buildLine(changes = {}) {
  return {
    itemId: 'Bolt',
    name: 'Bolt',
    unit: 'Nos',
    hsn: '7318',
    lastSaleRate: null,
    quantity: '1',
    rate: '100',
    discountPercent: '',
    gstRate: '18',
    ...changes,
  };
}

/** The default is a cash bill of ₹118 for a walk-in customer. */
export function buildDetails(changes = {}) {
  return { ...BLANK_BILL_DETAILS, lines: [buildLine()], ...changes };
}

export async function saveTestBill(company, changes = {}) {
  const billId = await createBillEditor(company, null).saveBill(
    buildDetails(changes),
  );
  return getBill(company, billId);
}

export function saveTestDraft(company, changes = {}) {
  return createBillEditor(company, null).saveDraft(buildDetails(changes));
}

/** Replaces the vouchers of a company from `openDocumentCompany`. */
export function syncVouchers(company, vouchers, journal = {}) {
  return importTestCompany(
    company.account,
    buildDocumentBooks(vouchers, journal),
  );
}

export function advanceDays(company, dayCount) {
  company.account.runtime.dependencies.clock.advanceTime(
    dayCount * MILLISECONDS_PER_DAY,
  );
}
