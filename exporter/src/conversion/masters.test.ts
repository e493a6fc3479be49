import { buildRateDetails } from '../../../dev/tally/voucherObjects';
import { parseIsoDate } from '../../../src/accounting/dates';
import {
  convertObjects,
  findByName,
  renderItem,
  renderLedger,
  renderMaster,
} from '../../../test/exporter/tallyFiles';

function renderGroup(name, parentName, fields) {
  return renderMaster('GROUP', name, parentName, fields);
}

async function convertLedger(
  fields,
  name = 'Party',
  groupName = 'Sundry Debtors',
) {
  return findByName(
    (await convertObjects(renderLedger(name, groupName, fields))).ledgers,
    name,
  );
}

describe('a group', () => {
  it('follows its primary group, whatever its own flags say', async () => {
    const { groups } = await convertObjects(
      renderGroup('Wages', 'Direct Expenses', { ISREVENUE: false }),
      renderGroup('Overtime', 'Wages'),
    );

    expect(findByName(groups, 'Overtime')).toMatchObject({
      nature: 'expense',
      affectsGrossProfit: true,
    });
  });

  it.each([
    [true, true, 'expense'],
    [true, false, 'income'],
    [false, true, 'asset'],
    [false, false, 'liability'],
  ])(
    'that is custom and primary, with ISREVENUE %s and ISDEEMEDPOSITIVE %s, is an %s',
    async (isRevenue, isDeemedPositive, nature) => {
      const { groups } = await convertObjects(
        renderGroup('Grants', '\x04 Primary', {
          ISREVENUE: isRevenue,
          ISDEEMEDPOSITIVE: isDeemedPositive,
        }),
      );

      expect(findByName(groups, 'Grants').nature).toBe(nature);
    },
  );

  it('that is predefined and renamed keeps its subgroups', async () => {
    const { groups } = await convertObjects(
      renderGroup('Chalu Sampatti', 'Primary', {
        RESERVEDNAME: 'Current Assets',
      }),
    );

    expect(groups).toHaveLength(28);
    expect(findByName(groups, 'Sundry Debtors').parentId).toBe(
      'Chalu Sampatti',
    );
  });

  it('that takes the name of a renamed predefined group does not take its role', async () => {
    const { groups } = await convertObjects(
      renderGroup('Sundry Creditors', 'Loans (Liability)'),
      renderGroup('Suppliers', 'Current Liabilities', {
        RESERVEDNAME: 'Sundry Creditors',
      }),
    );

    expect(
      groups.filter(group => group.reservedName === 'Sundry Creditors'),
    ).toMatchObject([{ name: 'Suppliers' }]);
  });

  it('in the spelling of an older release is the predefined one', async () => {
    const { groups } = await convertObjects(
      renderGroup('Cash-in-hand', 'Current Assets', {
        RESERVEDNAME: 'Cash-in-hand',
      }),
    );

    expect(
      groups.filter(group => group.reservedName === 'Cash-in-Hand'),
    ).toHaveLength(1);
  });

  it.each([
    [
      [renderLedger('A', 'North Zone')],
      /2\.xml, line 3: the group "North Zone" is missing/,
    ],
    [[renderGroup('Delhi', 'North Zone')], /the group "North Zone" is missing/],
    [[renderGroup('A', 'B'), renderGroup('B', 'A')], /"A" is under itself/],
    [[renderGroup('Grants', '')], /nature of the primary group "Grants"/],
  ])('that cannot be placed is an error (%#)', (objects, message) =>
    expect(convertObjects(...objects)).rejects.toThrow(message),
  );
});

describe('a ledger', () => {
  it('that is the renamed Profit & Loss A/c has the standard name and no group', async () => {
    const { ledgers } = await convertObjects(
      renderLedger('Surplus', '\x04 Primary', {
        RESERVEDNAME: 'Profit & Loss A/c',
      }),
    );

    expect(findByName(ledgers, 'Profit & Loss A/c').groupId).toBeUndefined();
  });

  it('is not merged with another whose name differs by a line break', () =>
    expect(
      convertObjects(
        renderLedger('A', 'Provisions', { GUID: '1' }),
        renderLedger('A\r\n', 'Provisions', { GUID: '2' }),
      ),
    ).rejects.toThrow('two masters are named "A"'));

  it('with a foreign opening balance has its rupee value', async () => {
    expect(
      (
        await convertLedger({
          OPENINGBALANCE: '-$448.44 @ ₹82.99/$ = -₹37216.04',
        })
      ).openingBalance,
    ).toBe(3_721_604);
  });

  it.each([
    ['CGST', 'cgst'],
    ['Central Tax', 'cgst'],
    ['SGST/UTGST', 'sgst'],
    ['State Tax', 'sgst'],
    ['UT Tax', 'sgst'],
    ['IGST', 'igst'],
    ['Integrated Tax', 'igst'],
    ['Cess', 'cess'],
  ])('with the duty head %s is %s', async (dutyHead, taxType) => {
    expect(
      (await convertLedger({ GSTDUTYHEAD: dutyHead }, 'Tax', 'Duties & Taxes'))
        .taxType,
    ).toBe(taxType);
  });

  it.each([
    ['Output C.G.S.T. 9%', 'Duties & Taxes', 'cgst'],
    ['INPUT_SGST@9', 'Duties & Taxes', 'sgst'],
    ['OutputIGST18', 'Duties & Taxes', 'igst'],
    ['Output Tax', 'Duties & Taxes', undefined],
    ['Sales GST', 'Duties & Taxes', undefined],
    ['Excess TDS', 'Duties & Taxes', undefined],
    ['IGST Sales', 'Sales Accounts', undefined],
  ])(
    'named %s under %s, with no duty head, is %s',
    async (name, groupName, taxType) => {
      expect((await convertLedger({}, name, groupName)).taxType).toBe(taxType);
    },
  );

  it.each([
    [
      { LEDGERMOBILE: '98765 43210', LEDGERCOUNTRYISDCODE: '+91' },
      ['+919876543210'],
    ],
    [
      { LEDGERMOBILE: '09876543210 / 9123456780' },
      ['+919876543210', '+919123456780'],
    ],
    [
      { LEDGERMOBILE: '2025550143', LEDGERCOUNTRYISDCODE: '+1' },
      ['+12025550143'],
    ],
    [
      { LEDGERMOBILE: '+971501234567', LEDGERCOUNTRYISDCODE: '+971' },
      ['+971501234567'],
    ],
    [
      {
        CONTACTDETAILS: [
          { PHONENUMBER: '9876543210', ISDEFAULTWHATSAPPNUM: true },
        ],
      },
      ['+919876543210'],
    ],
    [{ LEDGERMOBILE: '12345' }, []],
  ])('with %j has the mobile numbers %j', async (fields, expected) => {
    expect((await convertLedger(fields)).mobileNumbers).toEqual(expected);
  });

  it.each([
    [
      'the newest rows of its dated lists',
      {
        PARTYGSTIN: 'stale',
        LEDGSTREGDETAILS: [
          { APPLICABLEFROM: '20251001', GSTIN: '29A' },
          { APPLICABLEFROM: '20250401', GSTIN: '27A' },
        ],
        LEDMAILINGDETAILS: [
          {
            APPLICABLEFROM: '20250401',
            ADDRESS: ['1 MG Road', 'Mysuru'],
            STATE: 'Karnataka',
            PINCODE: '570001',
          },
        ],
      },
    ],
    [
      'the fields of an older release',
      {
        PARTYGSTIN: '29A',
        ADDRESS: ['1 MG Road', 'Mysuru'],
        LEDSTATENAME: 'Karnataka',
        PINCODE: '570001',
        LEDGSTREGDETAILS: [],
      },
    ],
  ])('takes its GSTIN and address from %s', async (_, fields) => {
    expect(await convertLedger(fields)).toMatchObject({
      gstin: '29A',
      address: '1 MG Road\nMysuru - 570001',
      state: 'Karnataka',
    });
  });

  it('has its own bill allocations as opening bills', async () => {
    const bill = {
      NAME: 'B-7',
      BILLDATE: '20260310',
      BILLCREDITPERIOD: '30 Days',
      OPENINGBALANCE: '-400.00',
    };

    expect(
      (
        await convertObjects(
          renderLedger('Sharma', '', { BILLALLOCATIONS: [bill] }),
        )
      ).openingBills,
    ).toEqual([
      {
        ledgerId: 'Sharma',
        billRef: 'B-7',
        date: parseIsoDate('2026-03-10'),
        amount: 40_000,
        dueDate: parseIsoDate('2026-04-09'),
      },
    ]);
  });

  it('has its closing values as balances, but not its undated CLOSINGBALANCE', async () => {
    const ledger = renderLedger('Stock', 'Stock-in-Hand', {
      CLOSINGBALANCE: '-1.00',
      LEDGERCLOSINGVALUES: [{ DATE: '20270331', AMOUNT: '-900.00' }],
    });

    expect((await convertObjects(ledger)).ledgerBalances).toEqual([
      { ledgerId: 'Stock', date: parseIsoDate('2027-03-31'), amount: 90_000 },
    ]);
  });
});

describe('a stock item', () => {
  it('has OPENINGBALANCE as its quantity and OPENINGVALUE negated', async () => {
    const { stockItems } = await convertObjects(
      renderItem('Bolt', {
        OPENINGBALANCE: ' 45 Nos',
        OPENINGVALUE: '-900.00',
      }),
    );

    expect(stockItems).toMatchObject([
      { openingQuantity: 450_000, openingValue: 90_000 },
    ]);
  });

  it('has no balance from its undated CLOSINGVALUE', async () => {
    expect(
      (
        await convertObjects(
          renderItem('Bolt', {
            CLOSINGBALANCE: ' 5 Nos',
            CLOSINGVALUE: '-9.00',
          }),
        )
      ).stockBalances,
    ).toEqual([]);
  });

  it("inherits today's HSN and GST rate from a stock group above it", async () => {
    const { stockItems } = await convertObjects(
      renderMaster('STOCKGROUP', 'Hardware', '', {
        GSTDETAILS: [
          {
            APPLICABLEFROM: '20170701',
            HSNCODE: '7318',
            STATEWISEDETAILS: [{ RATEDETAILS: buildRateDetails(18) }],
          },
          {
            APPLICABLEFROM: '20300101',
            HSNCODE: '7319',
            STATEWISEDETAILS: [{ RATEDETAILS: buildRateDetails(5) }],
          },
        ],
      }),
      renderMaster('STOCKGROUP', 'Fasteners', 'Hardware'),
      renderItem('Bolt', {
        PARENT: 'Fasteners',
        GSTDETAILS: [
          {
            APPLICABLEFROM: '20170701',
            SRCOFGSTDETAILS: 'As per Company/Stock Group',
          },
        ],
      }),
    );

    expect(stockItems).toMatchObject([{ hsn: '7318', gstRate: 18 }]);
  });

  it('creates its missing stock group, with a warning', async () => {
    expect(
      await convertObjects(renderItem('Bolt', { PARENT: 'Fasteners' })),
    ).toMatchObject({
      stockGroups: [{ name: 'Fasteners' }],
      warnings: [expect.stringContaining('"Fasteners" has no master')],
    });
  });
});
