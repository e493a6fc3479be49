import {
  buildDocumentBooks,
  openDocumentCompany,
} from '../../../test/documents/documentBooks';
import { importTestCompany } from '../../../test/openTestCompany';
import {
  buildLine,
  ENTERED_BILL,
  saveTestBill,
  saveTestDraft,
  SHARMA,
  syncVouchers,
  THIS_MONTH,
} from '../../../test/pos/posBills';
import { getBillListTotals, getBillPage } from './billList';
import { cancelBill } from './storedBills';

const DRAFT_NUMBER = '';

let company;
beforeAll(async () => {
  company = await openDocumentCompany([]);
  await saveTestDraft(company, { walkInName: 'Asha' });
  await saveTestBill(company);
  await saveTestBill(company, {
    paymentMode: 'bank',
    walkInName: 'Ravi',
    walkInMobileNumber: '9812345678',
  });
  await saveTestBill(company, {
    paymentMode: 'credit',
    party: SHARMA,
    lines: [buildLine({ quantity: '20' })],
  });
  await cancelBill(
    company,
    (await saveTestBill(company, { walkInName: 'Tara' })).billId,
  );
  await syncVouchers(company, [ENTERED_BILL]);
});

it.each([
  ['no filter', {}, [DRAFT_NUMBER, 'POS-4', 'POS-3', 'POS-2', 'POS-1']],
  ['another period', { period: { from: 0, to: 1 } }, [DRAFT_NUMBER]],
  ['the saved status', { status: 'saved' }, ['POS-3', 'POS-2']],
  ['the inTally status', { status: 'inTally' }, ['POS-1']],
  ['a name', { searchText: 'sharma' }, ['POS-3']],
  ['the walk-in label', { searchText: 'walk-in' }, ['POS-1']],
  ['a mobile number', { searchText: '98123 45678' }, ['POS-2']],
  ['an amount', { searchText: '₹2,360' }, ['POS-3']],
  ['a wildcard character', { searchText: '%' }, []],
])('lists the bills for %s', async (_name, filter, expectedNumbers) => {
  const { rows } = await getBillPage(
    company,
    { period: THIS_MONTH, ...filter },
    null,
  );

  expect(rows.map(bill => bill.number)).toEqual(expectedNumbers);
});

it('leaves drafts and cancelled bills out of the totals', async () => {
  expect(await getBillListTotals(company, { period: THIS_MONTH })).toEqual({
    billCount: 3,
    totalAmount: 2596_00,
    pendingAmount: 2478_00,
    payments: [
      { paymentMode: 'cash', amount: 118_00 },
      { paymentMode: 'bank', amount: 118_00 },
      { paymentMode: 'credit', amount: 2360_00 },
    ],
  });
});

it("does not list another firm's bills", async () => {
  const otherFirm = await importTestCompany(
    company.account,
    buildDocumentBooks([], { company: { companyId: 'other' } }),
    'other-workbook',
  );

  const { rows } = await getBillPage(otherFirm, { period: THIS_MONTH }, null);

  expect(rows).toEqual([]);
});
