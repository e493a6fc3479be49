import { openDocumentCompany } from '../../../test/documents/documentBooks';
import {
  advanceDays,
  buildDetails,
  buildLine,
  saveTestBill,
  THIS_MONTH,
} from '../../../test/pos/posBills';
import { formatIsoDate } from '../../accounting/dates';
import { createBillEditor } from './billEditor';
import { getBillPage } from './billList';
import { cancelBill } from './storedBills';

let company;
let editor;
beforeEach(async () => {
  company = await openDocumentCompany([]);
  editor = createBillEditor(company, null);
});

async function listBills() {
  return (await getBillPage(company, { period: THIS_MONTH }, null)).rows;
}

it('makes one bill of two overlapping saves', async () => {
  await Promise.all([
    editor.saveBill(buildDetails()),
    editor.saveBill(buildDetails()),
  ]);

  expect(await listBills()).toMatchObject([{ number: 'POS-1' }]);
});

it('keeps an incomplete number in a draft as it was typed', async () => {
  const details = buildDetails({ lines: [buildLine({ rate: '12,' })] });

  await editor.saveDraft(details);

  expect(await listBills()).toMatchObject([{ status: 'draft', details }]);
});

it('saves the draft as the bill while its autosave is still running', async () => {
  await Promise.all([
    editor.saveDraft(buildDetails()),
    editor.saveBill(buildDetails()),
  ]);

  expect(await listBills()).toMatchObject([{ status: 'saved' }]);
});

it('ignores an autosave that follows the save', async () => {
  await editor.saveBill(buildDetails());

  await editor.saveDraft(buildDetails({ lines: [] }));

  expect(await listBills()).toMatchObject([{ details: buildDetails() }]);
});

it.each([
  ['overwrite', { walkInName: 'Ravi' }],
  ['delete', { lines: [] }],
])(
  'does not %s a bill that another form of its draft has saved',
  async (_name, changes) => {
    await editor.saveDraft(buildDetails());
    const [draft] = await listBills();
    await createBillEditor(company, draft).saveBill(buildDetails());

    await editor.saveDraft(buildDetails(changes));

    expect(await listBills()).toMatchObject([{ details: buildDetails() }]);
  },
);

it('deletes a draft that has become blank', async () => {
  await editor.saveDraft(buildDetails());

  await editor.saveDraft(buildDetails({ lines: [] }));

  expect(await listBills()).toEqual([]);
});

it('dates a bill on the day of its save and not of its draft', async () => {
  await editor.saveDraft(buildDetails());
  advanceDays(company, 2);

  await editor.saveBill(buildDetails());

  expect(formatIsoDate((await listBills())[0].date)).toBe('2026-09-17');
});

it('keeps the number and date of an edited bill', async () => {
  const bill = await saveTestBill(company);
  advanceDays(company, 2);

  await createBillEditor(company, bill).saveBill(
    buildDetails({ lines: [buildLine({ quantity: '2' })] }),
  );

  expect(await listBills()).toMatchObject([
    { number: bill.number, date: bill.date, totals: { totalAmount: 236_00 } },
  ]);
});

it('refuses to edit a cancelled bill', async () => {
  const bill = await saveTestBill(company);
  await cancelBill(company, bill.billId);

  await expect(
    createBillEditor(company, bill).saveBill(buildDetails()),
  ).rejects.toMatchObject({ code: 'cancelled' });
});

it('refuses an invalid bill', async () => {
  await expect(editor.saveBill(buildDetails({ lines: [] }))).rejects.toThrow(
    'Add at least one item.',
  );
});
