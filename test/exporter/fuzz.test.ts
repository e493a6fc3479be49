import fc from 'fast-check';
import { renderObject } from '../../dev/tally/tallyXml';
import { buildRateDetails } from '../../dev/tally/voucherObjects';
import { ExportError } from '../../exporter/src/exportError';
import {
  buildEntry,
  buildInwardLine,
  buildOutwardLine,
  convertFiles,
  renderFile,
  renderItem,
  renderLedger,
  renderMaster,
  renderSale,
  renderVoucher,
} from './tallyFiles';

/** Set FUZZ_SEED and FUZZ_RUN_COUNT for a longer search. */
const FUZZ_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 150),
};

/** A file with its line, or a workbook sheet with the voucher or master. */
const LOCATED_MESSAGE = /1\.xml|^[A-Z][\w -]+, .+: Lekhapal cannot accept/s;

const TRACKED = {
  RATE: '50.00/Box',
  DISCOUNT: ' 5',
  BATCHALLOCATIONS: [{ GODOWNNAME: 'Main', TRACKINGNUMBER: 'T' }],
};
const BILL = {
  NAME: 'B',
  BILLDATE: '20260301',
  BILLCREDITPERIOD: '2 Months',
  OPENINGBALANCE: '-5.00',
  AMOUNT: '-100.00',
};

const VALID_FILE = renderFile(
  renderObject('COMPANY', {
    NAME: 'Test Traders',
    GUID: 'c',
    STARTINGFROM: '20260401',
    ISINTEGRATED: true,
  }),
  renderMaster('GROUP', 'Zone', 'Sundry Debtors', {
    GUID: 'g',
    ISREVENUE: false,
  }),
  renderMaster('VOUCHERTYPE', 'Retail', 'Sales'),
  renderMaster('STOCKGROUP', 'Parts', '\x04 Primary', {
    GSTDETAILS: [
      {
        APPLICABLEFROM: '20170701',
        HSNCODE: '73',
        STATEWISEDETAILS: [{ RATEDETAILS: buildRateDetails(18) }],
      },
    ],
  }),
  renderLedger('Sharma', 'Zone', {
    GUID: 'l',
    OPENINGBALANCE: '-5.00',
    LEDGERMOBILE: '9876543210',
    LEDGERCOUNTRYISDCODE: '+91',
    BILLALLOCATIONS: [BILL],
  }),
  renderLedger('Sales', 'Sales Accounts', {
    BILLCREDITPERIOD: '7 Days',
    LEDGERCLOSINGVALUES: [{ DATE: '20270331', AMOUNT: '1' }],
  }),
  renderItem('Bolt', {
    PARENT: 'Parts',
    BASEUNITS: 'Box of 10 Nos',
    OPENINGBALANCE: '1 Box 5 Nos',
    OPENINGVALUE: '-15.00',
  }),
  renderVoucher('Delivery Note', {
    GUID: 'v',
    ALLINVENTORYENTRIES: [buildOutwardLine(3, 90, TRACKED)],
  }),
  renderVoucher('Retail', {
    IRNACKDATE: '20260405',
    EWAYBILLDETAILS: [{ BILLNUMBER: '1', VALIDUPTO: '20260406' }],
    LEDGERENTRIES: [
      buildEntry('Sharma', '-100.00', { BILLALLOCATIONS: [BILL] }),
    ],
    ALLINVENTORYENTRIES: [
      buildOutwardLine(2, 100, {
        ...TRACKED,
        ACCOUNTINGALLOCATIONS: [buildEntry('Sales', '$1 @ ₹100/$ = ₹100')],
      }),
    ],
  }),
  renderVoucher('Physical Stock', {
    ISCANCELLED: false,
    INVENTORYENTRIESIN: [buildInwardLine(4, 0)],
  }),
);

const FIELD_PATTERN = /<(\w+)>[^<]*<\/\1>/g;
const FIELD_TEXTS = [...new Set(VALID_FILE.match(/(?<=>)[^<\r\n]+(?=<)/g))];
const EDGE_TEXTS = [
  '',
  '0',
  '-0',
  '0 Nos',
  '-1 Nos',
  '1e309',
  '9'.repeat(13),
  '0.001',
  '9999 Years',
  '99999999',
  'Yes',
  'Primary',
  '__proto__',
  'constructor',
  '=',
  'A of 0 B',
  'Profit &amp; Loss A/c',
  '&#0;',
  '&nbsp;',
];

async function expectResultOrLocatedError(content) {
  await convertFiles([content]).catch(error => {
    if (!(error instanceof ExportError)) {
      throw error;
    }
    expect(error.message).toMatch(LOCATED_MESSAGE);
  });
}

function runFuzz(contentArbitrary) {
  return fc.assert(
    fc.asyncProperty(contentArbitrary, expectResultOrLocatedError),
    FUZZ_OPTIONS,
  );
}

/** Generates one to four `[index, value]` edits. */
function createEditsArbitrary(indexCount, valueArbitrary) {
  return fc
    .array(fc.tuple(fc.noBias(fc.nat(indexCount - 1)), valueArbitrary), {
      minLength: 1,
      maxLength: 4,
    })
    .map(edits => new Map(edits));
}

it('converts the file that is mutated below', async () => {
  const { vouchers } = await convertFiles([VALID_FILE]);

  expect(vouchers).toHaveLength(3);
});

describe('gives a result or a located error', () => {
  it('for changed field values', () => {
    const textArbitrary = fc.oneof(
      fc.constantFrom(...FIELD_TEXTS),
      fc.constantFrom(...EDGE_TEXTS),
      fc.string({ unit: 'binary' }),
    );
    return runFuzz(
      createEditsArbitrary(
        VALID_FILE.match(FIELD_PATTERN).length,
        textArbitrary,
      ).map(edits => {
        let fieldIndex = 0;
        return VALID_FILE.replace(FIELD_PATTERN, (field, tag) => {
          const text = edits.get(fieldIndex++);
          return text === undefined ? field : `<${tag}>${text}</${tag}>`;
        });
      }),
    );
  });

  it('for removed and repeated lines', () => {
    const lines = VALID_FILE.split('\n');
    return runFuzz(
      createEditsArbitrary(lines.length, fc.constantFrom(0, 2)).map(edits =>
        lines
          .map((line, index) => line.repeat(edits.get(index) ?? 1))
          .join('\n'),
      ),
    );
  });

  it.each(['utf8', 'utf16le'])('for changed bytes in %s', encoding => {
    const bytes = Buffer.from(`\ufeff${VALID_FILE}`, encoding);
    return runFuzz(
      createEditsArbitrary(bytes.length, fc.nat(255)).map(edits =>
        bytes.map((byte, index) => edits.get(index) ?? byte),
      ),
    );
  });

  it('for any bytes', () => runFuzz(fc.uint8Array({ maxLength: 2000 })));

  it.each([
    [
      'deep nesting',
      `<VOUCHER>${'<A>'.repeat(100_000)}x${'</A>'.repeat(100_000)}</VOUCHER>`,
    ],
    [
      'an entity definition',
      '<!DOCTYPE a [<!ENTITY b "c">]><LEDGER NAME="&b;"/>',
    ],
    ...['1', ' 1', '1,', ' ', '(', 'a'].map(text => {
      const longText = `1${text.repeat(100_000)}x`;
      const item = renderItem('Bolt', {
        BASEUNITS: longText,
        OPENINGBALANCE: longText,
      });
      const ledger = renderLedger('Sharma', 'Sundry Debtors', {
        LEDGERMOBILE: longText,
        LEDGERCOUNTRYISDCODE: '+1',
      });
      const sale = renderSale(1, {
        VOUCHERNUMBER: longText,
        IRNACKDATE: longText,
        ALLINVENTORYENTRIES: [buildOutwardLine(1, 1, { RATE: longText })],
      });
      return [`fields that repeat "${text}"`, renderFile(item, ledger, sale)];
    }),
  ])('for %s', (_, content) => expectResultOrLocatedError(content));
});

it('refuses the file cut at any character', () =>
  fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(VALID_FILE.length - 1)), length =>
      expect(convertFiles([VALID_FILE.slice(0, length)])).rejects.toThrow(
        /1\.xml, line \d+/,
      ),
    ),
    FUZZ_OPTIONS,
  ));
