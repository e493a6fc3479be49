import {
  createCashSale,
  MAY,
  openJournal,
  THIS_YEAR,
  TRADER_JOURNAL,
} from '../../../test/reportFigures';
import { PAGE_ROW_COUNT } from '../reports/runningRows';
import { getLedgerStatement, getStatementPage } from './ledgerStatement';

async function getColumn(journal, request, columnName) {
  const statement = await getLedgerStatement(await openJournal(journal), {
    period: THIS_YEAR,
    ...request,
  });
  return statement.rows.map(row => row[columnName]);
}

async function getAllPages(company, request) {
  const pages = [];
  let cursor = null;
  do {
    const page = await getStatementPage(company, request, cursor);
    pages.push(page.rows);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

describe('getLedgerStatement', () => {
  it('runs the balance on from the opening balance', async () => {
    expect(
      await getColumn(
        TRADER_JOURNAL,
        { ledgerId: 'Cash', period: MAY },
        'runningBalance',
      ),
    ).toEqual([1610_00, 1620_00]);
  });

  it('orders rows by date, then number in natural order, then id', async () => {
    const vouchers = [
      createCashSale('2026-04-02', 1, { id: 'next day', number: '1' }),
      createCashSale('2026-04-01', 1, { id: 'ten', number: '10' }),
      createCashSale('2026-04-01', 1, { id: 'two b', number: '2' }),
      createCashSale('2026-04-01', 1, { id: 'two a', number: '2' }),
    ];

    expect(
      await getColumn({ vouchers }, { ledgerId: 'Cash' }, 'voucherId'),
    ).toEqual(['two a', 'two b', 'ten', 'next day']);
  });

  it("nets a voucher's entries into one row", async () => {
    const vouchers = [
      {
        date: '2026-04-05',
        entries: [
          ['Cash', 300],
          ['Cash', -50],
          ['Sales', -250],
        ],
      },
    ];

    expect(
      await getColumn({ vouchers }, { ledgerId: 'Cash' }, 'amount'),
    ).toEqual([250_00]);
  });

  it('returns null for an unknown ledger', async () => {
    const company = await openJournal({});

    expect(
      await getLedgerStatement(company, {
        ledgerId: 'Deleted',
        period: THIS_YEAR,
      }),
    ).toBeNull();
  });
});

describe('statement particulars', () => {
  const ledgers = {
    Sharma: 'Sundry Debtors',
    Gupta: 'Sundry Creditors',
    Lender: 'Unsecured Loans',
  };

  it.each([
    [
      'owner',
      'Sharma',
      'sales',
      { Sharma: 118, IGST: -18, Sales: -100 },
      'Sales',
    ],
    [
      'owner',
      'Discount',
      'sales',
      { Sharma: 90, Discount: 10, Sales: -100 },
      'Sharma',
    ],
    ['owner', 'Cash', 'receipt', { Cash: 100, Sharma: -100 }, 'Sharma'],
    ['owner', 'Bank', 'contra', { Bank: 100, Cash: -100 }, 'Cash'],
    [
      'owner',
      'Freight',
      'payment',
      { Rent: 60, Freight: 30, Cash: -90 },
      'Cash',
    ],
    ['owner', 'Sharma', 'journal', { Gupta: 100, Sharma: -100 }, 'Gupta'],
    ['party', 'Sharma', 'journal', { Gupta: 100, Sharma: -100 }, null],
    ['party', 'Sharma', 'journal', { Lender: 100, Sharma: -100 }, null],
    [
      'party',
      'Sharma',
      'sales',
      { Gupta: 60, Sharma: 40, Sales: -100 },
      'Sales',
    ],
    [
      'party',
      'Sharma',
      'receipt',
      { Bank: 100, Gupta: -60, Sharma: -40 },
      'Bank',
    ],
  ])(
    'for the %s, the statement of %s describes the %s %j as %s',
    async (audience, ledgerId, type, entries, expected) => {
      const vouchers = [{ date: '2026-04-05', type, entries }];

      expect(
        await getColumn(
          { ledgers, vouchers },
          { ledgerId, audience },
          'particulars',
        ),
      ).toEqual([expected]);
    },
  );
});

describe('statement search', () => {
  const journal = {
    ledgers: { 'श्री गणेश': 'Sundry Debtors' },
    vouchers: [
      createCashSale('2026-04-01', 1250.5, {
        id: 'sale',
        number: 'INV-77',
        reference: 'PO-9',
      }),
      {
        id: 'receipt',
        date: '2026-04-02',
        type: 'receipt',
        narration: "Mohan's 10% advance",
        entries: { Cash: 40, 'श्री गणेश': -40 },
      },
    ],
  };

  it.each([
    ['inv-77', ['sale']],
    ['po-9', ['sale']],
    ['₹1,250.50', ['sale']],
    ['गणेश', ['receipt']],
    ["advance mohan's", ['receipt']],
    ['Receipt', ['receipt']],
    ['%', ['receipt']],
    ['_', []],
    ['₹ 40', ['receipt']],
    ['advance inv-77', []],
  ])('for "%s" finds %j', async (searchText, expected) => {
    expect(
      await getColumn(journal, { ledgerId: 'Cash', searchText }, 'voucherId'),
    ).toEqual(expected);
  });

  it('accepts a pasted paragraph', async () => {
    const request = {
      ledgerId: 'Cash',
      period: THIS_YEAR,
      searchText: 'advance '.repeat(500),
    };

    const { rows } = await getStatementPage(
      await openJournal(journal),
      request,
      null,
    );

    expect(rows.map(row => row.voucherId)).toEqual(['receipt']);
  });

  it('counts hidden rows in the running balance', async () => {
    expect(
      await getColumn(
        journal,
        { ledgerId: 'Cash', searchText: 'advance' },
        'runningBalance',
      ),
    ).toEqual([1290_50]);
  });
});

describe('getStatementPage', () => {
  // Each day has more than a page of rows, and numbers repeat.
  const dates = [
    '2026-03-31',
    '2026-04-30',
    '2026-05-01',
    '2026-05-02',
    '2026-05-31',
  ];
  const vouchers = Array.from({ length: PAGE_ROW_COUNT * 8 }, (_, index) =>
    createCashSale(dates[index % dates.length], index + 1, {
      number: String(index % 7),
      type: index % 3 ? 'sales' : 'receipt',
      narration: index % 2 ? 'odd' : 'even',
    }),
  );

  it.each([
    ['without a filter', { ledgerId: 'Cash' }, 5],
    ['with a search', { ledgerId: 'Cash', searchText: 'odd' }, 3],
    [
      'with a search on an income ledger',
      { ledgerId: 'Sales', searchText: 'odd' },
      3,
    ],
    ['with a voucher type', { ledgerId: 'Cash', voucherType: 'receipt' }, 2],
  ])(
    'splits the whole statement into pages %s',
    async (_name, filter, expectedPageCount) => {
      const company = await openJournal({ vouchers });
      const request = { period: MAY, ...filter };

      const pages = await getAllPages(company, request);

      expect(pages).toHaveLength(expectedPageCount);
      expect(pages.flat()).toEqual(
        (await getLedgerStatement(company, request)).rows,
      );
    },
  );

  it('ends with an empty page after exactly one page of rows', async () => {
    const company = await openJournal({
      vouchers: Array(PAGE_ROW_COUNT).fill(createCashSale('2026-05-01', 1)),
    });

    const request = { ledgerId: 'Cash', period: MAY };
    const { nextCursor } = await getStatementPage(company, request, null);

    expect(await getStatementPage(company, request, nextCursor)).toMatchObject({
      rows: [],
      nextCursor: null,
    });
  });
});
