import { openDocumentCompany } from '../../../test/documents/documentBooks';
import {
  buildLine,
  saveTestBill,
  saveTestDraft,
  THIS_MONTH,
} from '../../../test/pos/posBills';
import { renderReportCsv } from '../../documents/reportCsv';
import { getBillEntryTable } from './billTables';
import { cancelBill } from './storedBills';

let company;
beforeEach(async () => {
  company = await openDocumentCompany([]);
});

async function getCsvLines() {
  const table = await getBillEntryTable(company, { period: THIS_MONTH });
  return renderReportCsv(table).trim().split('\r\n');
}

it("has a row for each line, with the bill's total on the first", async () => {
  await saveTestBill(company, {
    walkInName: 'Ravi',
    walkInMobileNumber: '9812345678',
    lines: [
      buildLine({ quantity: '2', discountPercent: '10' }),
      buildLine({ name: 'Nut', rate: '100.10', gstRate: '5' }),
    ],
  });

  expect(await getCsvLines()).toEqual([
    'Date,Bill No.,Customer,Payment,Status,Mobile,GSTIN,State,Item,HSN/SAC,Quantity,Unit,Rate,Discount %,GST %,Taxable,CGST,SGST,IGST,Round Off,Bill Total',
    '2026-09-15,POS-1,Ravi,Cash,Saved,98123 45678,,,Bolt,7318,2,Nos,100,10,18,180,16.2,16.2,,0.5,318',
    '2026-09-15,POS-1,Ravi,Cash,Saved,98123 45678,,,Nut,7318,1,Nos,100.1,0,5,100.1,2.5,2.5,,,',
  ]);
});

it('lists a cancelled bill without amounts', async () => {
  await cancelBill(company, (await saveTestBill(company)).billId);

  expect((await getCsvLines())[1]).toMatch(
    /^2026-09-15,POS-1,Walk-in customer,Cash,Cancelled,+$/,
  );
});

it('leaves out a draft', async () => {
  await saveTestDraft(company);

  expect((await getCsvLines()).slice(1)).toEqual([]);
});

it('keeps a customer or item name that is a formula as text', async () => {
  await saveTestBill(company, {
    walkInName: '=1+1',
    lines: [buildLine({ name: '@SUM(A1)' })],
  });

  expect((await getCsvLines())[1]).toMatch(/,"'=1\+1",.*,"'@SUM\(A1\)",/);
});
