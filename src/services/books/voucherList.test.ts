import { buildBooks } from '../../../test/builders/buildBooks';
import { openTestCompany } from '../../../test/openTestCompany';
import { parseIsoDate } from '../../accounting/dates';
import {
  getAllVouchers,
  getVoucherPage,
  getVoucherListTotal,
} from './voucherList';

const period = {
  from: parseIsoDate('2026-04-01'),
  to: parseIsoDate('2026-04-30'),
};

const books = buildBooks({
  ledgers: { Sharma: 'Sundry Debtors', Verma: 'Sundry Debtors' },
  vouchers: [
    {
      date: '2026-04-05',
      type: 'sales',
      number: '10',
      entries: { Sharma: 500, Sales: -500 },
    },
    {
      date: '2026-04-05',
      type: 'sales',
      number: '2',
      entries: { Verma: 200, Sales: -200 },
    },
    {
      date: '2026-04-06',
      type: 'sales',
      number: '11',
      cancelled: true,
      entries: { Verma: 900, Sales: -900 },
    },
    {
      date: '2026-04-07',
      type: 'receipt',
      number: 'R1',
      party: 'Bank',
      entries: { Bank: 300, Sharma: -300 },
    },
    {
      date: '2026-05-01',
      type: 'sales',
      number: '12',
      entries: { Sharma: 50, Sales: -50 },
    },
  ],
});

describe.each([
  ['the period', {}, ['2', '10', '11', 'R1'], 1000_00],
  ['a voucher type', { voucherType: 'receipt' }, ['R1'], 300_00],
  ['a ledger with an entry', { ledgerId: 'Sharma' }, ['10', 'R1'], 800_00],
  [
    'a ledger and a voucher type',
    { ledgerId: 'Sharma', voucherType: 'sales' },
    ['10'],
    500_00,
  ],
  ['search text', { searchText: 'sharma 300' }, ['R1'], 300_00],
  ['a literal percent sign', { searchText: '%' }, [], 0],
])('filtered by %s', (_name, filter, expectedNumbers, totalAmount) => {
  it('lists the matching vouchers by date and natural number', async () => {
    const vouchers = await getAllVouchers(await openTestCompany(books), {
      period,
      ...filter,
    });

    expect(vouchers.map(voucher => voucher.voucherNumber)).toEqual(
      expectedNumbers,
    );
  });

  it('sums the matching vouchers that are not cancelled', async () => {
    const sums = await getVoucherListTotal(await openTestCompany(books), {
      period,
      ...filter,
    });

    expect(sums).toMatchObject({
      voucherCount: expectedNumbers.length,
      totalAmount,
    });
  });
});

it.each(['oldestFirst', 'newestFirst'])(
  'pages %s through repeated numbers without a gap',
  async order => {
    const vouchers = Array.from({ length: 95 }, (_, index) => ({
      date: `2026-04-0${1 + (index % 2)}`,
      number: String(index % 3),
      entries: { Cash: 1, Sales: -1 },
    }));
    const company = await openTestCompany(buildBooks({ vouchers }));
    const allVouchers = await getAllVouchers(company, { period });

    const pagedVouchers = [];
    let cursor = null;
    do {
      const page = await getVoucherPage(company, { period }, order, cursor);
      pagedVouchers.push(...page.rows);
      cursor = page.nextCursor;
    } while (cursor);

    expect(pagedVouchers).toEqual(
      order === 'oldestFirst' ? allVouchers : allVouchers.reverse(),
    );
  },
);
