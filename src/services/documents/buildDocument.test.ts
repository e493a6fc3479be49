import fc from 'fast-check';
import {
  booksArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/builders/booksArbitrary';
import {
  E_INVOICE,
  LOCAL_SALE,
  openDocumentCompany,
  SHARED_RECEIPT,
} from '../../../test/documents/documentBooks';
import {
  changePrintConfig,
  extractText,
  renderDocumentHtml,
  renderDocumentText,
} from '../../../test/documents/documentText';
import { openTestCompany } from '../../../test/openTestCompany';
import { parseIsoDate } from '../../accounting/dates';
import { getLedgerBalances } from '../financial/ledgerBalances';
import { buildDocument } from './buildDocument';

const PERIOD = {
  from: parseIsoDate('2026-04-01'),
  to: parseIsoDate('2026-06-30'),
};
const PARTY_REPORT_KINDS = [
  'statement',
  'confirmation',
  'partyOutstanding',
  'itemsBought',
  'receipts',
];

function createRequest(kind, ledgerId = 'Sharma', period = PERIOD) {
  return { kind, ledgerId, period, asOfDate: period.to, side: 'receivable' };
}

describe('with one sale and one receipt', () => {
  let company;

  beforeEach(async () => {
    company = await openDocumentCompany([LOCAL_SALE, SHARED_RECEIPT], {
      company: { upiId: 'test@example' },
    });
  });

  it.each([
    [
      'statement',
      'Opening Balance: ₹0.00\nDebit: ₹1,180.00\nCredit: ₹611.00\n*Closing Balance: ₹569.00 Dr*',
    ],
    ['confirmation', '*Closing Balance: ₹569.00 Dr*\n\nPlease sign'],
    ['partyOutstanding', '*Total: ₹569.00 Dr*'],
    ['itemsBought', '• Bolt, 10 Nos: ₹1,000.00'],
    ['receipts', '• 1-May-26: ₹611.00\n\n*Total: ₹611.00*'],
    ['balanceSheet', 'Total Assets: ₹1,180.00\nTotal Liabilities: ₹1,180.00'],
    ['profitAndLoss', '*Net Profit: ₹1,000.00*'],
    ['trialBalance', 'Debit: ₹1,602.00\nCredit: ₹1,602.00'],
    ['stockSummary', '*Closing Stock: ₹0.00*'],
    ['outstanding', '• Sharma: ₹569.00'],
  ])('puts the figures of %s into its message', async (kind, expected) => {
    expect(
      (await buildDocument(company, createRequest(kind))).message,
    ).toContain(expected);
  });

  it.each([
    ['statement', '1-May-26 Bank Receipt 7 611.00 ₹569.00 Dr'],
    [
      'confirmation',
      '5-Apr-26 Invoice 142 1,180.00 1-May-26 Receipt 7 611.00 30-Jun-26 Closing Balance 569.00 Total 1,180.00 Total 1,180.00',
    ],
    ['partyOutstanding', 'Scan to pay by UPI test@example'],
    ['itemsBought', 'Bolt 1 10 Nos 1,000.00 Total 1,000.00'],
    ['receipts', '1-May-26 7 Bank 611.00 Total 611.00'],
  ])('prints the rows of %s', async (kind, expected) => {
    expect(await renderDocumentText(company, createRequest(kind))).toContain(
      expected,
    );
  });

  it.each(PARTY_REPORT_KINDS)('leaves narrations out of %s', async kind => {
    expect(await renderDocumentText(company, createRequest(kind))).not.toMatch(
      /Pays late|Collected/,
    );
  });

  it('prints narrations in a statement if Print Config turns them on', async () => {
    await changePrintConfig(company, { blocks: { narration: true } });

    expect(
      await renderDocumentText(company, createRequest('statement')),
    ).toContain('Pays late');
  });

  it.each(PARTY_REPORT_KINDS)(
    'reports %s of a party without vouchers as empty',
    async kind => {
      expect(
        (await buildDocument(company, createRequest(kind, 'Gupta'))).isEmpty,
      ).toBe(true);
    },
  );

  it.each(PARTY_REPORT_KINDS)('refuses %s of a bank ledger', async kind => {
    await expect(
      buildDocument(company, createRequest(kind, 'Bank')),
    ).rejects.toMatchObject({ code: 'notFound' });
  });

  it('never prints the narration of a shared voucher in a statement', async () => {
    await changePrintConfig(company, { blocks: { narration: true } });

    expect(
      await renderDocumentText(company, createRequest('statement')),
    ).not.toContain('Verma');
  });

  it('asks a party with an advance for no UPI payment', async () => {
    expect(
      await renderDocumentText(
        company,
        createRequest('partyOutstanding', 'Verma'),
      ),
    ).not.toContain('UPI');
  });

  it("ends this year's confirmation today", async () => {
    const request = createRequest('confirmation', 'Sharma', {
      ...PERIOD,
      to: parseIsoDate('2027-03-31'),
    });

    expect(await renderDocumentText(company, request)).toContain(
      '1-Apr-26 – 15-Sep-26',
    );
  });
});

it.each([false, true])(
  'prints the voucher type in place of another party, with narrations %s',
  async narration => {
    const company = await openDocumentCompany([
      {
        date: '2026-05-05',
        type: 'journal',
        entries: { Gupta: 100, Sharma: -100 },
      },
    ]);
    await changePrintConfig(company, { blocks: { narration } });

    expect(
      await renderDocumentText(company, createRequest('statement')),
    ).toContain('5-May-26 Journal Journal 1');
  },
);

it('names the item bought most often and the largest quantity', async () => {
  const company = await openDocumentCompany([
    LOCAL_SALE,
    {
      ...LOCAL_SALE,
      id: 'second',
      items: [
        { item: 'Bolt', quantity: 5, rate: 100 },
        { item: 'Washer', quantity: 500, rate: 1 },
      ],
    },
  ]);

  expect(
    (await buildDocument(company, createRequest('itemsBought'))).message,
  ).toContain(
    'Most often bought: Bolt (2 invoices)\nLargest quantity: Washer (500 Nos)',
  );
});

it.each([...PARTY_REPORT_KINDS, 'partyVouchers', 'outstanding'])(
  'keeps markup in names as text in %s',
  async kind => {
    const name = '"><img src=x onerror=alert(1)></title> A & B';
    const printDetails = {
      ...E_INVOICE.printDetails,
      irn: name,
      qrPayload: `iVBOR${name}`,
      dispatch: { carrier: name },
    };
    const company = await openDocumentCompany(
      [
        {
          ...E_INVOICE,
          number: name,
          printDetails,
          entries: { [name]: 1000, Sales: -1000 },
          items: [{ item: name, description: name, quantity: 1, rate: 1000 }],
        },
        {
          ...SHARED_RECEIPT,
          entries: [
            ['Cash', 5],
            [name, -5, { billRef: name }],
          ],
        },
      ],
      {
        company: { name, address: name, upiId: name },
        ledgers: { [name]: { group: 'Sundry Debtors', address: name } },
      },
    );

    const html = await renderDocumentHtml(company, {
      ...createRequest(kind, name),
      voucherIds: ['sale', 'receipt'],
    });

    expect(html).toContain(
      '&lt;img src&#x3D;x onerror&#x3D;alert(1)&gt;&lt;&#x2F;title&gt; A &amp; B',
    );
    expect(html).not.toContain('onerror=');
  },
);

it("names no other party in any of a party's documents", async () => {
  const period = {
    from: parseIsoDate('2024-04-01'),
    to: parseIsoDate('2027-03-31'),
  };
  await fc.assert(
    fc.asyncProperty(booksArbitrary, async books => {
      const company = await openTestCompany(books);
      const parties = await getLedgerBalances(company, period, {
        roles: ['debtor', 'creditor'],
      });
      for (const { ledgerId, name } of parties) {
        const voucherIds = books.vouchers
          .filter(
            voucher =>
              !voucher.cancelled &&
              voucher.entries.some(entry => entry.ledgerId === ledgerId),
          )
          .map(voucher => voucher.id);
        for (const kind of [...PARTY_REPORT_KINDS, 'partyVouchers']) {
          const document = await buildDocument(company, {
            ...createRequest(kind, ledgerId, period),
            voucherIds,
          });
          const text =
            document.message +
            extractText(await document.renderHtml('original'));

          expect(
            parties.filter(
              party => party.name !== name && text.includes(party.name),
            ),
          ).toEqual([]);
        }
      }
    }),
    PROPERTY_OPTIONS,
  );
});
