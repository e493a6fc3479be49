import {
  LOCAL_SALE,
  openDocumentCompany,
  SHARED_RECEIPT,
} from '../../../test/documents/documentBooks';
import {
  changePrintConfig,
  extractText,
  renderDocumentText,
} from '../../../test/documents/documentText';
import { buildDocument } from './buildDocument';

const DATE = '2026-05-01';

/** Returns everything that the party receives: the page's text, the message and the file name. */
async function getPartyText(company, ledgerId, voucherIds) {
  const document = await buildDocument(company, {
    kind: 'partyVouchers',
    ledgerId,
    voucherIds,
  });
  return [
    extractText(await document.renderHtml('original')),
    document.message,
    document.fileName,
  ].join('\n');
}

it.each(
  [
    [
      {
        type: 'receipt',
        entries: [
          ['Bank', 980],
          ['Discount', 20],
          ['Sharma', -1000, { billRef: '142' }],
        ],
      },
      'Account Amount Discount (-)20.00 Sharma Ref 142: ₹1,000.00 Cr 1,000.00 Total ₹980.00 Through : Bank Amount (in words) : INR Nine Hundred Eighty Only',
    ],
    [
      {
        type: 'payment',
        narration: 'May rent',
        entries: { Rent: 500, Cash: -500 },
      },
      'Rent 500.00 Total ₹500.00 Through : Cash Narration : May rent',
    ],
    [
      { type: 'journal', entries: { Rent: 500, Gupta: -500 } },
      'Particulars Debit Credit Rent 500.00 Gupta 500.00 Total ₹500.00 ₹500.00',
    ],
    [
      { type: 'contra', entries: { Bank: 500, Cash: -500 } },
      'Contra Voucher No. : 1 Dated : 1-May-26 Particulars Debit Credit Bank',
    ],
    [
      { type: 'purchase', entries: { Purchases: 500, Gupta: -500 } },
      'Supplier (Bill from) Gupta',
    ],
    [
      { type: 'creditNote', entries: { Sales: 500, Sharma: -500 } },
      'Credit Note No. 1',
    ],
    [
      { type: 'debitNote', entries: { Purchases: -500, Gupta: 500 } },
      'Debit Note No. 1',
    ],
    [
      {
        type: 'stock',
        typeName: 'Delivery Note',
        party: 'Sharma',
        entries: [],
        items: [{ item: 'Bolt', quantity: 5, rate: 100, direction: 'out' }],
      },
      'Delivery Note No. : 1 Party : Sharma Dated : 1-May-26 Item Inward Outward Rate Amount Bolt 5 Nos 100.00 500.00',
    ],
  ].map(([voucher, expected]) => ({ ...voucher, expected })),
)('lays out a $type voucher', async ({ expected, ...voucher }) => {
  const company = await openDocumentCompany([{ ...voucher, date: DATE }]);

  expect(
    await renderDocumentText(company, { kind: 'voucher', voucherId: 'v1' }),
  ).toContain(expected);
});

describe('a receipt shared by two parties', () => {
  it.each([
    [
      'Sharma',
      'Sharma Ref S-1: ₹611.00 Cr 611.00 Total ₹611.00 Through : Bank',
      /Verma|422|V-9|1,033/,
    ],
    [
      'Verma',
      'Verma Ref V-9: ₹422.00 Cr 422.00 Total ₹422.00 Through : Bank',
      /Sharma|611|S-1|1,033/,
    ],
  ])('shows %s only its own line', async (ledgerId, ownText, otherPattern) => {
    const text = await getPartyText(
      await openDocumentCompany([SHARED_RECEIPT]),
      ledgerId,
      ['receipt'],
    );

    expect(text).toContain(ownText);
    expect(text).not.toMatch(otherPattern);
  });

  it('has no narration for a party even if narrations are on', async () => {
    const company = await openDocumentCompany([SHARED_RECEIPT]);
    await changePrintConfig(company, { blocks: { narration: true } });

    expect(await getPartyText(company, 'Sharma', ['receipt'])).not.toContain(
      'Collected',
    );
  });

  it('shows the owner both lines', async () => {
    const company = await openDocumentCompany([SHARED_RECEIPT]);

    expect(
      await renderDocumentText(company, {
        kind: 'voucher',
        voucherId: 'receipt',
      }),
    ).toMatch(/Sharma.*Verma.*Total ₹1,033.00/);
  });
});

it.each([
  [
    'an expense paid in the same voucher',
    'Gupta',
    {
      type: 'payment',
      items: [],
      entries: { Gupta: 500, Rent: 777, Bank: -1277 },
    },
    /Rent|777|1,277/,
  ],
  [
    "a partner's ledger in a journal",
    'Sharma',
    { type: 'journal', items: [], entries: { Capital: 500, Sharma: -500 } },
    /Capital/,
  ],
  [
    'the other buyer of an invoice',
    'Sharma',
    { entries: { Sharma: 223, Verma: 777, Sales: -1000 } },
    /Verma|777|1,000|Bolt/,
  ],
  [
    'the buyer details of another party',
    'Sharma',
    { party: 'Verma', printDetails: { buyer: { name: 'Verma' } } },
    /Verma/,
  ],
  [
    "a broker's commission",
    'Sharma',
    { entries: { Sharma: 1000, Sales: -1000, Rent: 777, Gupta: -777 } },
    /Gupta|777/,
  ],
  [
    'the invoice on which it earns a commission',
    'Gupta',
    { entries: { Sharma: 1000, Sales: -1000, Rent: 77, Gupta: -77 } },
    /Sharma|1,000|Bolt/,
  ],
])('hides %s from %s', async (_, ledgerId, voucher, hiddenPattern) => {
  const company = await openDocumentCompany([{ ...LOCAL_SALE, ...voucher }]);

  expect(await getPartyText(company, ledgerId, ['sale'])).not.toMatch(
    hiddenPattern,
  );
});

it("prints a transporter's freight on the buyer's invoice as other charges", async () => {
  const company = await openDocumentCompany([
    { ...LOCAL_SALE, entries: { Sharma: 1100, Sales: -1000, Gupta: -100 } },
  ]);

  expect(await getPartyText(company, 'Sharma', ['sale'])).toContain(
    'Other Charges 100.00 Total 10 Nos ₹1,100.00',
  );
});

it.each([
  ["another party's voucher", 'Verma', 'sale'],
  ['a ledger that is not a party', 'Sales', 'sale'],
  ['a deleted voucher', 'Sharma', 'deleted'],
])('refuses %s', async (_, ledgerId, voucherId) => {
  const company = await openDocumentCompany([LOCAL_SALE]);

  await expect(
    getPartyText(company, ledgerId, [voucherId]),
  ).rejects.toMatchObject({ code: 'notFound' });
});

it('lists several invoices with their total, without one deleted since the request', async () => {
  const company = await openDocumentCompany([
    LOCAL_SALE,
    { ...LOCAL_SALE, id: 'second', number: '143' },
  ]);

  const { message } = await buildDocument(company, {
    kind: 'partyVouchers',
    ledgerId: 'Sharma',
    voucherIds: ['sale', 'deleted', 'second'],
  });

  expect(message).toBe(`*Test Traders*
Sharma

• Tax Invoice 142 dated 5-Apr-26: ₹1,180.00
• Tax Invoice 143 dated 5-Apr-26: ₹1,180.00

*Total: ₹2,360.00*`);
});
