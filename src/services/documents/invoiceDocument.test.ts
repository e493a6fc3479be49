import {
  E_INVOICE,
  LOCAL_SALE,
  openDocumentCompany,
} from '../../../test/documents/documentBooks';
import {
  changePrintConfig,
  renderDocumentText,
} from '../../../test/documents/documentText';
import { COPY_LABELS, PRINT_BLOCKS } from '../../documents/printConfig';
import { buildDocument } from './buildDocument';

const REQUEST = { kind: 'voucher', voucherId: 'sale' };

async function renderInvoice(voucher, printConfig = {}, journal = {}) {
  const company = await openDocumentCompany([voucher], journal);
  await changePrintConfig(company, printConfig);
  return renderDocumentText(company, REQUEST);
}

it.each([
  [
    'the buyer',
    'Buyer (Bill to) Sharma 22 Station Road GSTIN/UIN : 27ABCPS1234F1Z5 State Name : Maharashtra, Code : 27',
  ],
  ['the order date', 'Order Date 2-Apr-26'],
  ['the item', '1 Bolt 7318 18% 10 Nos 118.00 100.00 Nos 1,000.00'],
  ['the taxes and the total', 'CGST 90.00 SGST 90.00 Total 10 Nos ₹1,180.00'],
  [
    'the HSN analysis',
    '7318 1,000.00 9% 90.00 9% 90.00 180.00 Total 1,000.00 90.00 90.00 180.00',
  ],
  ['the tax in words', 'INR One Hundred Eighty Only'],
  ['the e-way bill', 'e-Way Bill No. : 331001234567 Approx Distance : 210 KM'],
])('prints %s', async (_, expected) => {
  expect(await renderInvoice(E_INVOICE)).toContain(expected);
});

const BLOCK_TEXTS = {
  qr: 'Ack No.',
  consignee: 'Consignee (Ship to)',
  buyer: 'Buyer (Bill to)',
  dispatch: 'Dispatched through',
  hsn: 'Goods HSN/SAC',
  gstRate: 'GST Rate',
  inclusiveRate: 'Incl. of Tax',
  discount: 'Disc. %',
  amountInWords: 'Amount Chargeable',
  hsnAnalysis: 'Taxable Value',
  pan: "Company's PAN",
  declaration: 'Declaration',
  bankDetails: 'Example Bank',
  upiQr: 'Scan to pay',
  signature: 'Authorised Signatory',
  ewayPage: 'e-Way Bill Details',
  narration: 'Pays late',
};

it.each(PRINT_BLOCKS)('hides the block %s and no other', async hiddenBlock => {
  const text = await renderInvoice(E_INVOICE, {
    upiId: 'test@example',
    blocks: { narration: true, [hiddenBlock]: false },
  });

  expect(
    PRINT_BLOCKS.filter(block => !text.includes(BLOCK_TEXTS[block])),
  ).toEqual([hiddenBlock]);
});

it('leaves out the narration by default', async () => {
  expect(await renderInvoice(LOCAL_SALE)).not.toContain('Pays late');
});

it.each([1, 2, 3, 4])('labels %i copies', async copyCount => {
  const text = await renderInvoice(LOCAL_SALE, { copyCount });

  expect(COPY_LABELS.filter(label => text.includes(label))).toEqual(
    COPY_LABELS.slice(0, copyCount),
  );
});

it('prints the billed quantity and not the delivered one', async () => {
  const items = [{ item: 'Bolt', quantity: 10, rate: 100, stockQuantity: 11 }];

  expect(await renderInvoice({ ...LOCAL_SALE, items })).toContain(
    '10 Nos 118.00 100.00 Nos 1,000.00',
  );
});

it('prints the stored amount if it differs from quantity times rate', async () => {
  const items = [{ item: 'Bolt', quantity: 3, rate: 333.33, amount: 1000 }];

  expect(await renderInvoice({ ...LOCAL_SALE, items })).toContain(
    '333.33 Nos 1,000.00',
  );
});

it('writes the rounded total in words', async () => {
  const entries = { Sharma: 118, Sales: -117.6, 'Round Off': -0.4 };

  expect(await renderInvoice({ ...LOCAL_SALE, entries, items: [] })).toContain(
    'INR One Hundred Eighteen Only',
  );
});

it('analyses a service by the SAC of its ledger line', async () => {
  const entries = [
    ['Sharma', 1180],
    ['Interest', -1000, { hsn: '998719', gstRate: 18 }],
    ['IGST', -180],
  ];

  expect(await renderInvoice({ ...LOCAL_SALE, entries, items: [] })).toContain(
    '998719 1,000.00 18% 180.00 180.00',
  );
});

it('prints the configured title', async () => {
  expect(
    await renderInvoice(LOCAL_SALE, { title: 'Bill of Supply' }),
  ).toContain('Bill of Supply (Original');
});

it('prints no "Tax Invoice" for a company without a GSTIN', async () => {
  expect(
    await renderInvoice(LOCAL_SALE, {}, { company: { gstin: undefined } }),
  ).not.toContain('Tax Invoice');
});

it("never prints an overriding account number with the workbook's IFSC", async () => {
  expect(
    await renderInvoice(LOCAL_SALE, { bankAccountNumber: '999888777' }),
  ).toContain('Bank Details A/c No. : 999888777 for Test Traders');
});

it('marks a cancelled invoice', async () => {
  expect(await renderInvoice({ ...LOCAL_SALE, cancelled: true })).toContain(
    'Tax Invoice CANCELLED',
  );
});

it('asks for no UPI payment on a cash sale', async () => {
  const cashSale = { ...LOCAL_SALE, entries: { Cash: 1000, Sales: -1000 } };

  expect(
    await renderInvoice(cashSale, { upiId: 'test@example' }),
  ).not.toContain('Scan to pay');
});

it('says so if the QR payload does not fit a QR code', async () => {
  const printDetails = { qrPayload: 'x'.repeat(3000) };

  expect(await renderInvoice({ ...LOCAL_SALE, printDetails })).toContain(
    'QR data is not readable',
  );
});

it('names the file after the number and the party', async () => {
  const company = await openDocumentCompany([LOCAL_SALE]);

  const { fileName } = await buildDocument(company, REQUEST);

  expect(fileName).toBe('Invoice-142-Sharma.pdf');
});

it('summarises the invoice in the message', async () => {
  const company = await openDocumentCompany([E_INVOICE], {
    company: { upiId: 'test@example' },
  });

  const { message } = await buildDocument(company, REQUEST);

  expect(message).toBe(`*Test Traders*
Tax Invoice 142 dated 5-Apr-26
Sharma

• Bolt, 10 Nos: ₹1,000.00

• CGST: ₹90.00
• SGST: ₹90.00
*Total: ₹1,180.00*

e-Way Bill: 331001234567
Pay by UPI: test@example`);
});
