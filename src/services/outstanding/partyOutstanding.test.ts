import { buildBooks } from '../../../test/builders/buildBooks';
import { createPartyVoucher } from '../../../test/builders/partyVouchers';
import {
  importTestCompany,
  openTestCompany,
} from '../../../test/openTestCompany';
import { formatIsoDate, parseIsoDate } from '../../accounting/dates';
import { getPartyOutstanding } from './partyOutstanding';

const AS_OF_DATE = '2026-09-15';

function createSale(date, rupees, details) {
  return createPartyVoucher('sales', 'Sharma', date, rupees, details);
}

function createReceipt(date, rupees, details) {
  return createPartyVoucher('receipt', 'Sharma', date, rupees, details);
}

function buildPartyBooks({ ledger = {}, ...journal }) {
  return buildBooks({
    ...journal,
    ledgers: {
      Sharma: { group: 'Sundry Debtors', ...ledger },
      Verma: 'Sundry Debtors',
    },
  });
}

async function getOutstanding(journal, asOfDate = AS_OF_DATE) {
  const company = await openTestCompany(buildPartyBooks(journal));
  return getPartyOutstanding(company, 'Sharma', parseIsoDate(asOfDate));
}

/** Returns `[reference, date, rupees]` for each open bill. */
async function getBills(journal, asOfDate) {
  const { bills } = await getOutstanding(journal, asOfDate);
  return bills.map(bill => [
    bill.reference,
    formatIsoDate(bill.date),
    bill.amount / 100,
  ]);
}

describe('FIFO', () => {
  it.each([
    {
      behaviour: 'applies unreferenced Receipt 2 to Sales 1, not to Sales 2',
      vouchers: [
        createSale('2026-04-01', 100, { billRef: '1' }),
        createSale('2026-04-02', 100, { billRef: '2' }),
        createReceipt('2026-04-03', 100, { number: '2' }),
      ],
      expected: [['2', '2026-04-02', 100]],
    },
    {
      behaviour: 'applies a referenced receipt to its bill, not to the oldest',
      vouchers: [
        createSale('2026-04-01', 100, { billRef: 'A' }),
        createSale('2026-04-02', 200, { billRef: 'B' }),
        createReceipt('2026-04-03', 150, { billRef: 'B' }),
      ],
      expected: [
        ['A', '2026-04-01', 100],
        ['B', '2026-04-02', 50],
      ],
    },
    {
      behaviour:
        'settles an invoice with a receipt that sorts before it on the same date',
      vouchers: [
        createSale('2026-04-01', 100, { billRef: 'A' }),
        createReceipt('2026-04-05', 200, { number: '1', billRef: 'B' }),
        createSale('2026-04-05', 200, { number: '9', billRef: 'B' }),
      ],
      expected: [['A', '2026-04-01', 100]],
    },
    {
      behaviour: 'applies the excess of an overpaid bill to the oldest bill',
      vouchers: [
        createSale('2026-04-01', 100, { billRef: 'A' }),
        createSale('2026-04-02', 200, { billRef: 'B' }),
        createReceipt('2026-04-03', 230, { billRef: 'B' }),
      ],
      expected: [['A', '2026-04-01', 70]],
    },
    {
      behaviour: 'keeps the first date of a bill that was settled and reopened',
      vouchers: [
        createSale('2026-04-01', 100, { billRef: 'A' }),
        createReceipt('2026-04-10', 100, { billRef: 'A' }),
        createSale('2026-06-01', 40, { billRef: 'A' }),
      ],
      expected: [['A', '2026-04-01', 40]],
    },
    {
      behaviour: 'settles number 2 before number 10 on one date',
      vouchers: [
        createSale('2026-04-01', 100, { number: '10' }),
        createSale('2026-04-01', 100, { number: '2' }),
        createReceipt('2026-04-03', 100),
      ],
      expected: [['10', '2026-04-01', 100]],
    },
    {
      behaviour:
        'keeps unreferenced vouchers with one number as separate bills',
      vouchers: [
        createSale('2026-04-01', 100, { number: '7' }),
        createSale('2026-05-01', 200, { number: '7' }),
      ],
      expected: [
        ['7', '2026-04-01', 100],
        ['7', '2026-05-01', 200],
      ],
    },
    {
      behaviour: 'lists no bill when opposite bills cancel out',
      vouchers: [
        createSale('2026-04-01', 100, { billRef: 'A' }),
        createReceipt('2026-04-02', 100, { billRef: 'B' }),
      ],
      expected: [],
    },
    {
      behaviour: 'ignores a cancelled receipt',
      vouchers: [
        createSale('2026-04-01', 100, { billRef: 'A' }),
        createReceipt('2026-04-02', 100, { cancelled: true }),
      ],
      expected: [['A', '2026-04-01', 100]],
    },
  ])('$behaviour', async ({ vouchers, expected }) => {
    expect(await getBills({ vouchers })).toEqual(expected);
  });

  it('ignores a receipt after the as-of date', async () => {
    const vouchers = [
      createSale('2026-04-01', 100, { billRef: 'A' }),
      createReceipt('2026-06-01', 100, { billRef: 'A' }),
    ];

    expect(await getBills({ vouchers }, '2026-05-15')).toEqual([
      ['A', '2026-04-01', 100],
    ]);
  });

  it("ignores another party's use of the same reference", async () => {
    const vouchers = [
      createSale('2026-04-01', 100, { billRef: 'A' }),
      createPartyVoucher('receipt', 'Verma', '2026-04-02', 100, {
        billRef: 'A',
      }),
    ];

    expect(await getBills({ vouchers })).toEqual([['A', '2026-04-01', 100]]);
  });

  it('links a bill to its invoice and not to the advance before it', async () => {
    const { bills } = await getOutstanding({
      vouchers: [
        createReceipt('2026-04-01', 30, { billRef: 'A' }),
        createSale('2026-04-05', 100, { id: 'invoice', billRef: 'A' }),
      ],
    });

    expect(bills).toMatchObject([{ voucherId: 'invoice' }]);
  });
});

describe('opening balance', () => {
  const journal = {
    ledger: { openingBalance: 1000 },
    openingBills: [
      { ledger: 'Sharma', billRef: 'OLD', date: '2026-02-01', amount: 600 },
    ],
  };

  it('dates the part that no opening bill covers at the start of the books', async () => {
    expect(await getBills(journal)).toEqual([
      ['OLD', '2026-02-01', 600],
      [null, '2026-04-01', 400],
    ]);
  });

  it('applies a receipt to an older opening bill before the uncovered part', async () => {
    const vouchers = [createReceipt('2026-04-10', 700)];

    expect(await getBills({ ...journal, vouchers })).toEqual([
      [null, '2026-04-01', 300],
    ]);
  });
});

describe('overdue days', () => {
  it.each([
    ['are 0 on the due date', { dueDate: '2026-09-15' }, 0],
    ['are 1 on the day after it', { dueDate: '2026-09-14' }, 1],
    ['start after the credit period of a bill with no due date', {}, 4],
  ])('%s', async (_name, details, expected) => {
    const { bills } = await getOutstanding({
      ledger: { creditDays: 10 },
      vouchers: [createSale('2026-09-01', 100, details)],
    });

    expect(bills[0].overdueDays).toBe(expected);
  });

  it('follow a credit period that a sync changed', async () => {
    const vouchers = [createSale('2026-09-01', 100)];
    const company = await openTestCompany(buildPartyBooks({ vouchers }));

    await importTestCompany(
      company.account,
      buildPartyBooks({ vouchers, ledger: { creditDays: 10 } }),
    );

    const { bills } = await getPartyOutstanding(
      company,
      'Sharma',
      parseIsoDate(AS_OF_DATE),
    );
    expect(bills[0].overdueDays).toBe(4);
  });
});

it.each([
  ['after', AS_OF_DATE, 4],
  ['before', '2026-04-03', 3],
])(
  'totals the bills beyond maxBillCount on a date %s the last entry',
  async (_name, asOfDate, billCount) => {
    const vouchers = [1, 2, 3, 4].map(day => createSale(`2026-04-0${day}`, 1));
    const company = await openTestCompany(buildPartyBooks({ vouchers }));

    expect(
      await getPartyOutstanding(company, 'Sharma', parseIsoDate(asOfDate), 2),
    ).toMatchObject({
      bills: [{ reference: '1' }, { reference: '2' }],
      billCount,
      amount: billCount * 100,
    });
  },
);

it('reports no overdue amount for an advance', async () => {
  const vouchers = [createReceipt('2026-04-01', 100)];

  expect(await getOutstanding({ vouchers })).toMatchObject({
    isAdvance: true,
    overdueAmount: 0,
  });
});

it.each(['Sales', 'unknown'])(
  'returns null for the non-party ledger id %s',
  async ledgerId => {
    const company = await openTestCompany(
      buildPartyBooks({ vouchers: [createSale('2026-09-01', 100)] }),
    );

    expect(
      await getPartyOutstanding(company, ledgerId, parseIsoDate(AS_OF_DATE)),
    ).toBeNull();
  },
);
