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
  ])('reads %s', async (_, content) => {
    const { ledgers } = await convertFiles([content]);

    expect(ledgers[0].name).toBe('नमस्ते ₹ Café');
  });

  it.each(['a\x03\x1fb', 'a&#4;b', 'a\x7f\x92b', '<![CDATA[ab]]>'])(
    'reads the narration %j as ab',
    async narrationXml => {
      const sale = renderSale(1, { NARRATION: 'PLACEHOLDER' }).replace(
        'PLACEHOLDER',
        narrationXml,
      );

      const { narration } = await convertVoucher(sale);

      expect(narration).toBe('ab');
    },
  );

  it('keeps a forbidden character reference as text', async () => {
    const sale = renderSale(1, { NARRATION: 'PLACEHOLDER' }).replace(
      'PLACEHOLDER',
      'a&#0;',
    );

    const { narration } = await convertVoucher(sale);

    expect(narration).toBe('a&#0;');
  });

  it('accepts an undeclared UDF prefix', async () => {
    const { entries } = await convertVoucher(
      renderSale(1, { 'UDF:SALESMAN': ['Ravi'] }),
    );

    expect(entries).toHaveLength(2);
  });

  it.each(['\x04 Not Applicable', '\x04 Not Found', '\x04 Primary'])(
    'reads %j as empty',
    async value => {
      const { reference } = await convertVoucher(
        renderSale(1, { REFERENCE: value }),
      );

      expect(reference).toBeUndefined();
    },
  );

  it("ignores the counters in a response's header", async () => {
    const { ledgers } = await convertObjects(
      '<CMPINFO><LEDGER>0</LEDGER><VOUCHER>12</VOUCHER></CMPINFO>',
    );

    expect(ledgers).toHaveLength(3);
  });

  it.each([
    [
      'a truncated file',
      BASE_MASTERS_FILE.slice(0, -20),
      /1\.xml, line \d+: this is not complete, valid XML/,
    ],
    ['an empty file', '', /1\.xml, line 1: this is not complete, valid XML/],
    [
      'UTF-16LE with no byte order mark',
      Buffer.from(text, 'utf16le'),
      /1\.xml, line 1: this is not complete, valid XML/,
    ],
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

  it('give a warning for one that is a report', async () => {
    const report = '<ENVELOPE><DSPVCHDRAMT>-5.00</DSPVCHDRAMT></ENVELOPE>';

    const { warnings } = await convertFiles([BASE_MASTERS_FILE, report]);

    expect(warnings).toEqual([
      expect.stringMatching(/no Tally masters or vouchers in .*2\.xml/),
    ]);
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
    const { vouchers } = await convertObjects(renderSale(500), renderSale(500));

    expect(vouchers).toHaveLength(2);
  });
});
