import { importVoucher } from '../../test/documents/documentBooks';

it.each([
  ['Duties & Taxes', 180_00],
  ['Indirect Expenses', 0],
])(
  'counts a ledger named for IGST under %s as %d paise of IGST',
  async (group, expected) => {
    const { totals } = await importVoucher(
      { entries: { Sharma: 1180, Sales: -1000, 'Output IGST 18%': -180 } },
      { ledgers: { 'Output IGST 18%': group } },
    );

    expect(totals.igstAmount).toBe(expected);
  },
);
