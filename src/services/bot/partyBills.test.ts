import { openDocumentCompany } from '../../../test/documents/documentBooks';
import {
  buildDetails,
  ENTERED_BILL,
  saveTestBill,
  saveTestDraft,
  SHARMA,
  syncVouchers,
  THIS_MONTH,
} from '../../../test/pos/posBills';
import { buildDocument } from '../documents/buildDocument';
import { createBillEditor } from '../pos/billEditor';
import { cancelBill, deleteBill } from '../pos/storedBills';
import { getPartyBillsRequest } from './partyBills';

function buildSale(date, number) {
  return { date, number, type: 'sales', entries: { Sharma: 118, Sales: -118 } };
}

function getRequest(company, isLatestOnly = false) {
  return getPartyBillsRequest(company, {
    ledgerId: 'Sharma',
    period: THIS_MONTH,
    isLatestOnly,
  });
}

async function getInvoiceNumbers(company, request) {
  const { message } = await buildDocument(company, request);
  return Array.from(message.matchAll(/Tax Invoice (\S+)/g), match => match[1]);
}

it("lists the party's vouchers and saved POS bills by date", async () => {
  const company = await openDocumentCompany([
    buildSale('2026-09-02', 'S-1'),
    buildSale('2026-09-20', 'S-2'),
  ]);
  await saveTestBill(company, { party: SHARMA });
  await saveTestBill(company, { walkInName: 'Sharma' });
  await saveTestDraft(company, { party: SHARMA });

  expect(await getInvoiceNumbers(company, await getRequest(company))).toEqual([
    'S-1',
    'POS-1',
    'S-2',
  ]);
});

it.each([
  ['2026-09-15', 'POS-1'],
  ['2026-09-16', 'S-1'],
])(
  'selects the later of a POS bill and a voucher of %s',
  async (date, expectedNumber) => {
    const company = await openDocumentCompany([buildSale(date, 'S-1')]);
    await saveTestBill(company, { party: SHARMA });

    expect(
      await getInvoiceNumbers(company, await getRequest(company, true)),
    ).toEqual([expectedNumber]);
  },
);

it('does not select a cancelled bill as the latest', async () => {
  const company = await openDocumentCompany([]);
  await saveTestBill(company, { party: SHARMA });
  await cancelBill(
    company,
    (await saveTestBill(company, { party: SHARMA })).billId,
  );

  expect(
    await getInvoiceNumbers(company, await getRequest(company, true)),
  ).toEqual(['POS-1']);
});

it('lists only the voucher of a bill that is in Tally', async () => {
  const company = await openDocumentCompany([]);
  await saveTestBill(company, { party: SHARMA });
  await syncVouchers(company, [
    { ...ENTERED_BILL, entries: { Sharma: 118, Sales: -118 } },
  ]);

  expect(await getInvoiceNumbers(company, await getRequest(company))).toEqual([
    '77',
  ]);
});

it("lists a party's bill that Tally has as a cash sale", async () => {
  const company = await openDocumentCompany([]);
  await saveTestBill(company, { party: SHARMA });
  await syncVouchers(company, [ENTERED_BILL]);

  expect(await getInvoiceNumbers(company, await getRequest(company))).toEqual([
    'POS-1',
  ]);
});

it.each([
  ['cancelled', (company, bill) => cancelBill(company, bill.billId)],
  ['deleted', (company, bill) => deleteBill(company, bill.billId)],
  [
    'moved to another customer',
    (company, bill) => createBillEditor(company, bill).saveBill(buildDetails()),
  ],
])(
  'leaves out a bill that was %s after the request',
  async (_name, changeBill) => {
    const company = await openDocumentCompany([buildSale('2026-09-02', 'S-1')]);
    const bill = await saveTestBill(company, { party: SHARMA });
    const request = await getRequest(company);

    await changeBill(company, bill);

    expect(await getInvoiceNumbers(company, request)).toEqual(['S-1']);
  },
);
