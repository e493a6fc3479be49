import { openDocumentCompany } from '../../../test/documents/documentBooks';
import {
  ENTERED_BILL,
  saveTestBill,
  saveTestDraft,
} from '../../../test/pos/posBills';
import { setBillPrefix } from './billPrefix';
import { deleteBill } from './storedBills';

async function saveWithPrefix(company, prefix) {
  await setBillPrefix(company.account, prefix);
  return (await saveTestBill(company)).number;
}

it('gives bills that are saved at the same time consecutive numbers', async () => {
  const company = await openDocumentCompany([]);

  const bills = await Promise.all([
    saveTestBill(company),
    saveTestBill(company),
  ]);

  expect(bills.map(bill => bill.number)).toEqual(['POS-1', 'POS-2']);
});

it('uses no number for a draft', async () => {
  const company = await openDocumentCompany([]);
  await saveTestDraft(company);

  expect((await saveTestBill(company)).number).toBe('POS-1');
});

it('does not reuse the number of a deleted bill', async () => {
  const company = await openDocumentCompany([]);
  await deleteBill(company, (await saveTestBill(company)).billId);

  expect((await saveTestBill(company)).number).toBe('POS-2');
});

it('continues a series when its prefix is selected again', async () => {
  const company = await openDocumentCompany([]);
  await saveWithPrefix(company, 'A/');
  await saveWithPrefix(company, 'B/');

  expect(await saveWithPrefix(company, ' a/ ')).toBe('A/2');
});

it('separates the serial number from a prefix that ends in a digit', async () => {
  expect(await saveWithPrefix(await openDocumentCompany([]), 'A1')).toBe(
    'A1-1',
  );
});

it('continues after the numbers that Tally has from an earlier install', async () => {
  const company = await openDocumentCompany([
    { ...ENTERED_BILL, reference: 'pos-41' },
    { ...ENTERED_BILL, id: 'other', reference: 'POS-900/B' },
  ]);

  expect((await saveTestBill(company)).number).toBe('POS-42');
});

it('refuses a number of more than 16 characters', async () => {
  const company = await openDocumentCompany([
    { ...ENTERED_BILL, number: 'COUNTER/A-999999' },
  ]);

  await expect(saveWithPrefix(company, 'COUNTER/A-')).rejects.toMatchObject({
    code: 'numberTooLong',
  });
});

it.each([
  [' ', 'Enter a prefix'],
  ['A B', 'only English letters'],
  ['बिल', 'only English letters'],
  ['-A', 'Start with a letter'],
  ['ABCDEFGHIJK', 'at most 10 characters'],
])('refuses the prefix %j', async (prefix, expectedMessage) => {
  const { account } = await openDocumentCompany([]);

  await expect(setBillPrefix(account, prefix)).rejects.toThrow(expectedMessage);
});
