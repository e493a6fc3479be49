import {
  buildDocumentBooks,
  openDocumentCompany,
} from '../../../test/documents/documentBooks';
import { importTestCompany } from '../../../test/openTestCompany';
import {
  buildDetails,
  buildLine,
  ENTERED_BILL,
  saveTestBill,
  syncVouchers,
  THIS_MONTH,
} from '../../../test/pos/posBills';
import { syncExport } from '../../../test/sync/syncSheets';
import { getRegister } from '../books/register';
import { createBillEditor } from './billEditor';
import { getBillListTotals } from './billList';
import { cancelBill, deleteBill, getBill } from './storedBills';

const OTHER_TOTAL = { entries: { Cash: 236, Sales: -236 } };

let company;
let bill;
beforeEach(async () => {
  company = await openDocumentCompany([]);
  bill = await saveTestBill(company);
});

async function getStatus() {
  return (await getBill(company, bill.billId)).status;
}

async function getSalesTotal() {
  const { netTotal } = await getRegister(company, {
    kind: 'sales',
    period: THIS_MONTH,
  });
  return netTotal.totalAmount;
}

it.each([
  ['its number as the reference', {}, 'inTally'],
  [
    'its number as the number',
    { number: 'POS-1', reference: undefined },
    'inTally',
  ],
  ['its number in lower case', { reference: 'pos-1' }, 'inTally'],
  ['another number', { reference: 'POS-10' }, 'saved'],
  ['another date', { date: '2026-09-16' }, 'saved'],
  ['another total', OTHER_TOTAL, 'saved'],
  ['another type', { type: 'journal' }, 'saved'],
  ['a cancellation', { cancelled: true }, 'saved'],
])(
  'sets the status of a bill whose voucher has %s',
  async (_name, changes, expectedStatus) => {
    await syncVouchers(company, [{ ...ENTERED_BILL, ...changes }]);

    expect(await getStatus()).toBe(expectedStatus);
  },
);

it('counts a bill that is in Tally once', async () => {
  await syncVouchers(company, [ENTERED_BILL]);

  expect(await getSalesTotal()).toBe(118_00);
});

it.each([
  ['corrected', OTHER_TOTAL, 236_00],
  ['cancelled', { cancelled: true }, 0],
])(
  'does not count a bill again after its voucher is %s',
  async (_name, changes, expectedTotal) => {
    await syncVouchers(company, [ENTERED_BILL]);

    await syncVouchers(company, [{ ...ENTERED_BILL, ...changes }]);

    expect(await getSalesTotal()).toBe(expectedTotal);
  },
);

it('unlinks a bill whose voucher an automatic sync deletes', async () => {
  await syncVouchers(company, [ENTERED_BILL]);

  await syncExport(company, buildDocumentBooks([]));

  expect(await getStatus()).toBe('saved');
});

describe('two bills with the same date and total, and one voucher', () => {
  function syncAutomatically(changes) {
    return syncExport(
      company,
      buildDocumentBooks([{ ...ENTERED_BILL, ...changes }]),
    );
  }

  beforeEach(() => saveTestBill(company));

  it("counts both after the voucher's reference is corrected to the other bill", async () => {
    await syncAutomatically({ reference: 'POS-1' });

    await syncAutomatically({ reference: 'POS-2' });

    expect(await getSalesTotal()).toBe(236_00);
  });

  it('counts both after a second sync of a voucher that has both numbers', async () => {
    await syncAutomatically({ number: 'POS-1', reference: 'POS-2' });

    await syncAutomatically({ number: 'POS-1', reference: 'POS-2' });

    expect(await getSalesTotal()).toBe(236_00);
  });
});

it("keeps the link when the next year's workbook is imported", async () => {
  await syncVouchers(company, [ENTERED_BILL]);

  await importTestCompany(
    company.account,
    buildDocumentBooks([], { company: { booksFrom: '2027-04-01' } }),
    'next-year',
  );

  expect(await getStatus()).toBe('inTally');
});

it("links a bill that is edited to its voucher's total", async () => {
  await syncVouchers(company, [{ ...ENTERED_BILL, ...OTHER_TOTAL }]);

  await createBillEditor(company, bill).saveBill(
    buildDetails({ lines: [buildLine({ quantity: '2' })] }),
  );

  expect(await getStatus()).toBe('inTally');
});

it.each([
  ['edit', () => createBillEditor(company, bill).saveBill(buildDetails())],
  ['cancel', () => cancelBill(company, bill.billId)],
  ['delete', () => deleteBill(company, bill.billId)],
])('refuses to %s a bill that is in Tally', async (_name, changeBill) => {
  await syncVouchers(company, [ENTERED_BILL]);

  await expect(changeBill()).rejects.toMatchObject({ code: 'inTally' });
});

it('links more bills than one statement can bind', async () => {
  const vouchers = [ENTERED_BILL];
  while (vouchers.length < 520) {
    const { number } = await saveTestBill(company);
    vouchers.push({ ...ENTERED_BILL, id: number, reference: number });
  }

  await syncVouchers(company, vouchers);

  expect(
    await getBillListTotals(company, { period: THIS_MONTH }),
  ).toMatchObject({ billCount: 520, pendingAmount: 0 });
});
