import { PREDEFINED_GROUPS } from '@lekhapal/workbook';
import { parseCompanies } from '../../exporter/src/records/company';
import { parseStockBalance } from '../../exporter/src/tally/readBalances';
import { getAmount } from '../../exporter/src/xml/numbers';
import { parseQuantity, parseUnit } from '../../exporter/src/xml/quantities';
import { parseIsoDate } from '../../src/accounting/dates';
import { getLedgerBalances } from '../../src/services/financial/ledgerBalances';
import { toPaise, toQuantity } from '../builders/buildBooks';
import {
  findByName,
  renderFile,
  renderMaster,
  renderVoucher,
} from '../exporter/tallyFiles';
import { openTestCompany } from '../openTestCompany';
import { convertSample, listSampleElements, readSample } from './samples';

async function listCompanies(sampleName) {
  return (await listSampleElements(sampleName, 'COMPANY')).flatMap(
    parseCompanies,
  );
}

describe('companies', () => {
  it('have their first day, counters and inventory setting', async () => {
    expect(
      await listCompanies('company-inventory-flags-shape-lab-live'),
    ).toMatchObject([
      {
        name: 'BRIDGE SHAPE LAB',
        booksFrom: parseIsoDate('2025-04-01'),
        lastVoucherDate: parseIsoDate('2026-03-31'),
        voucherAlterId: 111,
        masterAlterId: 289,
        isInventoryIntegrated: true,
      },
    ]);
  });

  it.each([
    ['company-list-before-split', 14],
    ['company-list-after-split', 15],
  ])('in %s are %i, with 14 GUIDs', async (sampleName, companyCount) => {
    const guids = (await listCompanies(sampleName)).map(
      company => company.guid,
    );

    expect([guids.length, new Set(guids).size]).toEqual([companyCount, 14]);
  });
});

it("has Tally's own groups as the predefined ones", async () => {
  const describeGroups = groups =>
    groups
      .map(group => [
        group.reservedName,
        group.nature,
        groups.find(parent => parent.id === group.parentId)?.name,
      ])
      .sort();

  const { groups } = await convertSample('statement-groups-fy-live');

  expect(describeGroups(groups)).toEqual(describeGroups(PREDEFINED_GROUPS));
});

describe('ledgers', () => {
  it.each([
    [
      'ledger-masters-duty-heads',
      { cgst: 2, sgst: 3, igst: 2, cess: 1, none: 20 },
    ],
    [
      'ledger-masters-sgst-utgst',
      { cgst: 4, sgst: 5, igst: 4, cess: 3, none: 20 },
    ],
  ])('in %s have the tax types %j', async (sampleName, expectedCounts) => {
    const counts = {};
    for (const { taxType = 'none' } of (await convertSample(sampleName))
      .ledgers) {
      counts[taxType] = (counts[taxType] ?? 0) + 1;
    }

    expect(counts).toEqual(expectedCounts);
  });

  it.each([
    ['G1 Party A Later GSTIN', '27ZZZZZ0000Z1Z5'],
    ['G1 Party B Flat GSTIN', '29ZZZZZ0000Z1Z5'],
    ['G1 Party C Unregistered', undefined],
    ['G1 Party D Two GSTINs', '29ZZZZZ0000Z1Z5'],
  ])('give %s the GSTIN %s', async (name, gstin) => {
    const { ledgers } = await convertSample('party-masters-gst-registrations');

    expect(findByName(ledgers, name).gstin).toBe(gstin);
  });

  it.each([
    ['Bridge Nested Debtor WR4', 50_000],
    ['नमस्ते ट्रेडर्स', 0],
    ['Café Naïve Traders', 0],
  ])('include %s with an opening of %i', async (name, rupees) => {
    const { ledgers } = await convertSample(
      'party-masters',
      renderFile(
        renderMaster('GROUP', 'Bridge Nested Debtors WR4', 'Sundry Debtors'),
      ),
    );

    expect(findByName(ledgers, name).openingBalance).toBe(toPaise(rupees));
  });

  it("close as in Tally's Trial Balance when their vouchers are added", async () => {
    const sampleName = 'statement-trial-balance-fy-live';
    const books = await convertSample(
      sampleName,
      await readSample('voucher-types-reads-lab'),
      await readSample('vouchers-renamed-purchase-class'),
    );
    const tallyRows = (await listSampleElements(sampleName, 'LEDGER')).map(
      ledger => [ledger.attributes.NAME, getAmount(ledger, 'TBALCLOSING') ?? 0],
    );

    const balances = await getLedgerBalances(await openTestCompany(books), {
      from: parseIsoDate('2025-04-01'),
      to: parseIsoDate('2026-03-31'),
    });

    expect(balances.map(row => [row.name, row.closingBalance])).toEqual(
      tallyRows,
    );
  });
});

it.each([
  [
    'masters-voucher-types-shape-lab-live',
    19,
    {
      'Shape Sales': 'sales',
      'Shape Purchase': 'purchase',
      'Rejections In': 'stock',
    },
  ],
  [
    'voucher-types-reads-lab',
    25,
    {
      'LA Child Payment': 'payment',
      'LA Child Memorandum': undefined,
      Purchase: undefined,
    },
  ],
])(
  'resolves every voucher type of %s, and exports %i of them',
  async (sampleName, exportedCount, expectedTypes) => {
    const typeNames = (await listSampleElements(sampleName, 'VOUCHERTYPE')).map(
      type => type.attributes.NAME,
    );

    const { vouchers } = await convertSample(
      sampleName,
      renderFile(...typeNames.map(name => renderVoucher(name))),
    );

    expect(vouchers).toHaveLength(exportedCount);
    expect(
      Object.keys(expectedTypes).map(
        name => vouchers.find(voucher => voucher.typeName === name)?.type,
      ),
    ).toEqual(Object.values(expectedTypes));
  },
);

describe('stock', () => {
  it('has three primary groups', async () => {
    const { stockGroups } = await convertSample(
      'masters-stock-groups-shape-lab-live',
    );

    expect(stockGroups).toEqual([
      { name: 'Finished Kits' },
      { name: 'Packaging' },
      { name: 'Raw Chemicals' },
    ]);
  });

  it('has simple and compound units', async () => {
    const units = (
      await listSampleElements('masters-units-shape-lab-live', 'UNIT')
    ).map(unit => parseUnit(unit.attributes.NAME));

    expect(units.map(unit => Object.fromEntries(unit.sizesByName))).toEqual([
      { Box: 1 },
      { Kgs: 1 },
      { Nos: 1 },
      { Nos: 10, Box: 1 },
    ]);
  });

  // This test company entered its opening values as credits, and Tally's closing values follow them.
  it('opens with the negated OPENINGVALUE', async () => {
    const { stockItems } = await convertSample('stock-items-shape-lab-fy-live');

    expect(findByName(stockItems, 'Soda Ash Light')).toMatchObject({
      groupName: 'Raw Chemicals',
      unit: 'Kgs',
      openingQuantity: toQuantity(300),
      openingValue: toPaise(-7500),
    });
  });

  it.each([
    ['Soda Ash Light', 1300, 18_749.99],
    ['Hydrochloric Acid 33pc', 816.667, 15_500],
    ['Zero Stock Item', -50, 0],
    ['Label Roll', 0, 0],
  ])('of %s closes at %d worth %d', async (name, quantity, rupees) => {
    const balances = (
      await listSampleElements('stock-items-shape-lab-fy-live', 'STOCKITEM')
    ).map(item => parseStockBalance(item, 0));

    const { quantityText, value } = findByName(balances, name);

    expect([parseQuantity(quantityText, parseUnit('Kgs')), value]).toEqual([
      toQuantity(quantity),
      toPaise(rupees),
    ]);
  });
});
