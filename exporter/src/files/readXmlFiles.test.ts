import { renderObject } from '../../../dev/tally/tallyXml';
import { formatIsoDate, parseIsoDate } from '../../../src/accounting/dates';
import {
  BASE_MASTERS_FILE,
  convertFiles,
  convertObjects,
  convertVoucher,
  findByName,
  renderFile,
  renderLedger,
  renderSale,
} from '../../../test/exporter/tallyFiles';

describe('XML as Tally writes it', () => {
  const text = renderFile(renderLedger('नमस्ते ₹ Café', 'Sundry Debtors'));

  it.each([
    ['UTF-8', Buffer.from(text)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${text}`)],
    [
      'UTF-8 with an XML 1.0 declaration',
      Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>\n${text}`),
    ],
    [
      'UTF-16LE with a byte order mark',
      Buffer.from(`\ufeff${text}`, 'utf16le'),
    ],
    ['UTF-16LE with no byte order mark', Buffer.from(text, 'utf16le')],
  ])('reads %s', async (_, content) => {
    expect((await convertFiles([content])).ledgers[0].name).toBe('नमस्ते ₹ Café');
  });

  it.each(['a\x03\x00b', 'a&#4;b', 'a\x7f\x92b', '<![CDATA[ab]]>'])(
    'reads the narration %j as ab',
    async narrationXml => {
      const sale = renderSale(1, { NARRATION: 'PLACEHOLDER' }).replace(
        'PLACEHOLDER',
        narrationXml,
      );

      expect((await convertVoucher(sale)).narration).toBe('ab');
    },
  );

  it('keeps a forbidden character reference as text', async () => {
    const sale = renderSale(1, { NARRATION: 'PLACEHOLDER' }).replace(
      'PLACEHOLDER',
      'a&#0;',
    );

    expect((await convertVoucher(sale)).narration).toBe('a&#0;');
  });

  it('accepts an undeclared UDF prefix', async () => {
    expect(
      (await convertVoucher(renderSale(1, { 'UDF:SALESMAN': ['Ravi'] })))
        .entries,
    ).toHaveLength(2);
  });

  it.each(['\x04 Not Applicable', '\x04 Primary'])(
    'reads %j as empty',
    async value => {
      expect(
        (await convertVoucher(renderSale(1, { REFERENCE: value }))).reference,
      ).toBeUndefined();
    },
  );

  it("ignores the counters in a response's header", async () => {
    expect(
      (
        await convertObjects(
          '<CMPINFO><LEDGER>0</LEDGER><VOUCHER>12</VOUCHER></CMPINFO>',
        )
      ).ledgers,
    ).toHaveLength(3);
  });

  it.each([
    [
      'a truncated file',
      BASE_MASTERS_FILE.slice(0, -20),
      /1\.xml, line \d+: this is not complete, valid XML/,
    ],
    ['an empty file', '', /1\.xml, line 1: this is not complete, valid XML/],
    [
      'a report',
      '<ENVELOPE><DSPACCNAME>Cash</DSPACCNAME></ENVELOPE>',
      /no Tally masters or vouchers in .*1\.xml/,
    ],
    [
      "Tally's error",
      '<ENVELOPE><LINEERROR>No such report</LINEERROR></ENVELOPE>',
      /line 1: .*No such report/,
    ],
    [
      'a bad amount',
      renderFile(
        renderLedger('A', 'Cash-in-Hand', { OPENINGBALANCE: '12,50' }),
      ),
      /line 5: OPENINGBALANCE is "12,50"/,
    ],
    [
      'the first chunk of a large file',
      renderFile(renderSale('many'), ' '.repeat(300_000)),
      /line \d+: AMOUNT is/,
    ],
    [
      'a bad date',
      renderFile(renderSale(1, { DATE: '20260231' })),
      /line 4: DATE is "20260231"/,
    ],
  ])('locates the error in %s', (_, content, message) =>
    expect(convertFiles([content])).rejects.toThrow(message),
  );
});

describe('several files', () => {
  it('come in any order', async () => {
    const vouchersFile = renderFile(renderSale(500));

    expect(await convertFiles([vouchersFile, BASE_MASTERS_FILE])).toEqual(
      await convertFiles([BASE_MASTERS_FILE, vouchersFile]),
    );
  });

  it('merge a master by name, and its later non-empty fields win', async () => {
    const { ledgers } = await convertFiles([
      renderFile(
        renderLedger('Gupta', 'Sundry Creditors', {
          OPENINGBALANCE: '10',
          INCOMETAXNUMBER: 'AAAAA0000A',
        }),
      ),
      renderFile(
        renderLedger('Gupta', '', {
          GUID: 'g-1',
          OPENINGBALANCE: '20',
          INCOMETAXNUMBER: '',
        }),
      ),
    ]);

    expect(ledgers).toMatchObject([
      {
        id: 'g-1',
        groupId: 'Sundry Creditors',
        openingBalance: -2000,
        pan: 'AAAAA0000A',
      },
    ]);
  });

  it('merge a master that was renamed between two exports', async () => {
    const { ledgers, vouchers } = await convertFiles([
      BASE_MASTERS_FILE,
      renderFile(renderLedger('Sharma', '', { GUID: 'g-1' }), renderSale(500)),
      renderFile(renderLedger('Sharma & Sons', '', { GUID: 'g-1' })),
    ]);

    expect(ledgers.map(ledger => ledger.name)).toEqual([
      'Sharma & Sons',
      'Sales',
      'Cash',
    ]);
    expect(vouchers[0].entries[0].ledgerId).toBe(
      findByName(ledgers, 'Sharma & Sons').id,
    );
  });

  it.each([[{ GUID: 'v-1' }], [{}]])(
    'keep the last copy of a voucher with the fields %j',
    async fields => {
      const { vouchers } = await convertFiles([
        BASE_MASTERS_FILE,
        renderFile(renderSale(500, fields)),
        renderFile(renderSale(700, fields)),
      ]);

      expect(vouchers.map(voucher => voucher.entries[0].amount)).toEqual([
        70_000,
      ]);
    },
  );

  it('keep only the last copy of a voucher that left a large month', async () => {
    const sales = Array.from({ length: 150 }, (_, index) =>
      renderSale(1, { GUID: `v-${index}` }),
    );
    const movedSale = renderSale(1, { GUID: 'v-0', DATE: '20260501' });

    const { vouchers } = await convertFiles([
      BASE_MASTERS_FILE,
      renderFile(...sales),
      renderFile(movedSale),
    ]);

    expect([vouchers.length, vouchers.at(-1).id]).toEqual([150, 'v-0']);
  });

  it('keep two equal vouchers of one file that have no GUID', async () => {
    expect(
      (await convertObjects(renderSale(500), renderSale(500))).vouchers,
    ).toHaveLength(2);
  });
});

describe('the company', () => {
  const convertCompany = async (objects, options = {}) =>
    (
      await convertFiles([BASE_MASTERS_FILE, renderFile(...objects)], {
        companyName: undefined,
        ...options,
      })
    ).company;

  it('is read from the header and footer of a manual export', async () => {
    const footer = renderObject('COMPANY', {
      REMOTECMPINFO: [
        { NAME: 'guid-old', REMOTECMPNAME: 'Imported Co' },
        { NAME: 'guid-own', REMOTECMPNAME: 'Own Co', REMOTECMPSTATE: 'Goa' },
      ],
    });

    expect(
      await convertCompany([
        '<SVCURRENTCOMPANY>Own Co</SVCURRENTCOMPANY>',
        renderSale(1, { CMPGSTIN: '30AAAAA0000A1Z5' }),
        footer,
      ]),
    ).toMatchObject({
      companyId: 'guid-own',
      name: 'Own Co',
      state: 'Goa',
      gstin: '30AAAAA0000A1Z5',
    });
  });

  it('needs --company if no file names it', () =>
    expect(convertCompany([])).rejects.toThrow('--company'));

  it.each([
    [undefined, '2025-04-01'],
    ['20200101', '2026-01-01'],
  ])(
    'with STARTINGFROM %s has the financial year from %s',
    async (startingFrom, expected) => {
      const company = await convertCompany(
        [renderObject('COMPANY', { NAME: 'A', STARTINGFROM: startingFrom })],
        { booksFrom: parseIsoDate('2026-02-10') },
      );

      expect(formatIsoDate(company.fyStart)).toBe(expected);
    },
  );

  it.each([
    [{}, true],
    [{ ISINTEGRATED: false }, false],
    [{ ISINTEGRATED: true, ISINVENTORYON: false }, false],
  ])(
    'with items and %j has inventoryIntegrated %s',
    async (fields, expected) => {
      expect(
        (
          await convertCompany([
            renderObject('COMPANY', { NAME: 'A', ...fields }),
          ])
        ).inventoryIntegrated,
      ).toBe(expected);
    },
  );

  it.each([
    [['HDFC'], '007'],
    [['HDFC', 'SBI'], undefined],
  ])(
    'with the banks %j has the account number %s',
    async (bankNames, expected) => {
      const banks = bankNames.map(name =>
        renderLedger(name, 'Bank Accounts', { BANKDETAILS: '007' }),
      );

      expect((await convertObjects(...banks)).company.bankAccountNumber).toBe(
        expected,
      );
    },
  );
});
