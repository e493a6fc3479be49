import { openDocumentCompany } from '../../../test/documents/documentBooks';
import {
  extractText,
  renderDocumentText,
} from '../../../test/documents/documentText';
import {
  buildLine,
  saveTestBill,
  SHARMA,
  syncVouchers,
} from '../../../test/pos/posBills';
import { buildBillDocument } from './billDocument';
import { cancelBill } from './storedBills';

async function printBill(changes, companyDetails = {}) {
  const company = await openDocumentCompany([], { company: companyDetails });
  const { billId } = await saveTestBill(company, changes);
  const document = await buildBillDocument(company, billId);
  const html = await document.renderHtml('configured');
  return { ...document, html, text: extractText(html) };
}

it('prints 117.60 with a round-off line and the words for 118', async () => {
  const { text } = await printBill({
    lines: [buildLine({ rate: '112', gstRate: '5' })],
  });

  expect(text).toMatch(
    /CGST 2\.80 SGST 2\.80 Round Off 0\.40 Total 1 Nos ₹118\.00 .* One Hundred Eighteen Only/,
  );
});

it('prints a rate that includes tax beside the rate without it', async () => {
  const { text } = await printBill({ ratesIncludeTax: true });

  expect(text).toContain('18% 1 Nos 100.00 84.7458 Nos 84.75');
});

it('prints IGST for a party of another state', async () => {
  const { text } = await printBill({
    party: { ...SHARMA, state: 'Karnataka' },
  });

  expect(text).toMatch(/Place of Supply Karnataka .* IGST 18\.00 Total/);
});

it('prints no tax and no Tax Invoice title for a company with no GSTIN', async () => {
  const { text } = await printBill({}, { gstin: undefined });

  expect(text).toContain('Total 1 Nos ₹100.00');
  expect(text).not.toMatch(/Tax Invoice|GST/);
});

it.each([
  ['credit', true],
  ['bank', false],
  ['cash', false],
])(
  'asks for a UPI payment on a %s bill: %s',
  async (paymentMode, isExpected) => {
    const { message } = await printBill(
      { party: SHARMA, paymentMode },
      { upiId: 'shop@upi' },
    );

    expect(message.includes('shop@upi')).toBe(isExpected);
  },
);

it('escapes markup in the names of the customer and the items', async () => {
  const name = '<img src=x onerror=alert(1)> A & B';

  const { html } = await printBill({
    walkInName: name,
    lines: [buildLine({ name })],
  });

  expect(html).toContain('&gt; A &amp; B');
  expect(html).not.toContain('<img src');
});

it('keeps a path in the name of the customer out of the file name', async () => {
  expect((await printBill({ walkInName: '../x' })).fileName).toBe(
    'Invoice-POS-1-x.pdf',
  );
});

it('marks a cancelled bill', async () => {
  const company = await openDocumentCompany([]);
  const { billId } = await saveTestBill(company);
  await cancelBill(company, billId);

  expect(
    await renderDocumentText(company, { kind: 'posBill', billId }),
  ).toContain('CANCELLED');
});

it('prints the same bill after its party and item change in Tally', async () => {
  const company = await openDocumentCompany([]);
  const { billId } = await saveTestBill(company, { party: SHARMA });
  const expectedText = await renderDocumentText(company, {
    kind: 'posBill',
    billId,
  });

  await syncVouchers(company, [], {
    ledgers: {
      Sharma: { group: 'Sundry Debtors', name: 'Renamed', state: 'Goa' },
    },
    items: { Bolt: { hsn: '9999', gstRate: 5 } },
  });

  expect(await renderDocumentText(company, { kind: 'posBill', billId })).toBe(
    expectedText,
  );
});
