import { buildBooks } from '../../../test/builders/buildBooks';
import { openTestCompany } from '../../../test/openTestCompany';
import { parseIsoDate } from '../../accounting/dates';
import { formatPeriod } from '../../accounting/periods';
import {
  buildCashBankDocument,
  buildDayBookDocument,
  buildRegisterDocument,
} from './bookDocuments';
import { getRegisterTable } from './bookTables';
import { getRegister } from './register';

const period = {
  from: parseIsoDate('2026-04-03'),
  to: parseIsoDate('2026-05-20'),
};

const books = buildBooks({
  ledgers: { Sharma: 'Sundry Debtors', Gupta: 'Sundry Creditors' },
  vouchers: [
    { date: '2026-04-02', type: 'sales', entries: { Cash: 70, Sales: -70 } },
    {
      date: '2026-04-05',
      type: 'sales',
      entries: { Sharma: 1180, Sales: -1000, CGST: -90, SGST: -90 },
    },
    {
      date: '2026-05-05',
      type: 'sales',
      entries: { Sharma: 590, Sales: -500, IGST: -90 },
    },
    {
      date: '2026-05-06',
      type: 'creditNote',
      entries: { Sharma: -118, Sales: 100, CGST: 9, SGST: 9 },
    },
    {
      date: '2026-05-07',
      type: 'purchase',
      entries: { Gupta: -400, Purchases: 400 },
    },
    {
      date: '2026-05-08',
      type: 'debitNote',
      entries: { Gupta: 40, Purchases: -40 },
    },
  ],
});

let company;
beforeAll(async () => {
  company = await openTestCompany(books);
});

it('sums each month within the period', async () => {
  const { invoices } = await getRegister(company, { kind: 'sales', period });

  expect(
    invoices.months.map(month => [
      formatPeriod(month.period),
      month.totalAmount,
    ]),
  ).toEqual([
    ['3-Apr-26 – 30-Apr-26', 1180_00],
    ['1-May-26 – 20-May-26', 590_00],
  ]);
});

it('deducts credit notes from the sales total and from each tax', async () => {
  const { netTotal } = await getRegister(company, { kind: 'sales', period });

  expect(netTotal).toMatchObject({
    totalAmount: 1652_00,
    taxableAmount: 1400_00,
    cgstAmount: 81_00,
    sgstAmount: 81_00,
    igstAmount: 90_00,
  });
});

it('deducts debit notes from the purchase total', async () => {
  const { netTotal } = await getRegister(company, { kind: 'purchase', period });

  expect(netTotal.totalAmount).toBe(360_00);
});

it('shares invoices and notes as separate sections with subtotals', async () => {
  const { rows } = await getRegisterTable(company, { kind: 'sales', period });

  expect(rows.map(({ cells }) => [cells[1], cells.at(-1).value])).toEqual([
    ['Sharma', 1180_00],
    ['Sharma', 590_00],
    ['Sales total', 1770_00],
    ['Sharma', 118_00],
    ['Credit Note total', 118_00],
  ]);
});

it.each([
  [
    'register',
    () => buildRegisterDocument(company, 'sales', period),
    '*Net total: ₹1,652.00*',
  ],
  [
    'Day Book',
    () => buildDayBookDocument(company, period),
    'Purchase: ₹400.00',
  ],
  [
    'Cash/Bank book',
    () => buildCashBankDocument(company, period),
    'Cash: ₹70.00 Dr',
  ],
])(
  'puts the headline figure of the %s into its message',
  async (_name, buildDocument, expectedLine) => {
    const { message } = await buildDocument();

    expect(message).toContain(expectedLine);
  },
);
