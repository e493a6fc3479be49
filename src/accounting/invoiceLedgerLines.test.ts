import { importVoucher } from '../../test/documents/documentBooks';
import { getInvoiceLedgerLines } from './invoiceLedgerLines';

const JOURNAL = {
  ledgers: {
    'Sales 5%': 'Sales Accounts',
    Packing: 'Sales Accounts',
    Machinery: 'Fixed Assets',
  },
};
const ITEMS = [{ item: 'Bolt', quantity: 10, rate: 100 }];

/** Returns `[name, rupees, isTaxable]` for each line. */
async function getLines(entries, items) {
  const lines = getInvoiceLedgerLines(
    await importVoucher({ entries, items }, JOURNAL),
  );
  return lines.map(line => [line.name, line.amount / 100, line.isTaxable]);
}

it('prints charges, then taxes, then round-off', async () => {
  const entries = {
    Sharma: 1230,
    'Round Off': 0.4,
    SGST: -90,
    CGST: -90,
    Freight: -50.4,
    Sales: -1000,
  };

  expect(await getLines(entries, ITEMS)).toEqual([
    ['Freight', 50.4, false],
    ['CGST', 90, false],
    ['SGST', 90, false],
    ['Round Off', -0.4, false],
  ]);
});

it('prints the sales ledger of a service invoice', async () => {
  expect(await getLines({ Sharma: 500, Sales: -500 }, [])).toEqual([
    ['Sales', 500, true],
  ]);
});

it('tells a charge under Sales Accounts from the ledgers of the items', async () => {
  const entries = { Sharma: 1100, Packing: -100, Sales: -950, 'Sales 5%': -50 };

  expect(await getLines(entries, ITEMS)).toEqual([['Packing', 100, true]]);
});

it('does not repeat items that are posted to a fixed asset', async () => {
  expect(
    await getLines({ Sharma: 1050, Machinery: -1000, Freight: -50 }, ITEMS),
  ).toEqual([['Freight', 50, false]]);
});

it('prints the part of a sales entry that exceeds the items', async () => {
  expect(await getLines({ Sharma: 1200, Sales: -1200 }, ITEMS)).toEqual([
    ['Sales', 200, true],
  ]);
});

it('prints an adjustment if the items exceed the entries', async () => {
  expect(await getLines({ Sharma: 950, Sales: -950 }, ITEMS)).toEqual([
    ['Adjustment', -50, false],
  ]);
});
