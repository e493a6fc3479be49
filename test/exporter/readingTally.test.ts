import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  createFakeCompany,
  renameMaster,
  saveVoucher,
} from '../../dev/tally/fakeCompany';
import { formatIsoDate, parseIsoDate } from '../../src/accounting/dates';
import { generateBooks } from '../../src/demo/generateBooks';
import { isFullVoucherRequest, setUpExporter } from './setUpExporter';
import {
  buildSale,
  buildTradingBooks,
  buildUnbalancedBooks,
} from './tradingBooks';

const MONTHS_WITH_ITEMS = ['2026-03', '2026-04', '2026-06'];

const fixture = setUpExporter();

function listDates(rows) {
  return [...new Set(rows.map(row => formatIsoDate(row.date)))].sort();
}

function listDriveVoucherDates(voucherId) {
  return fixture
    .getDriveBooks()
    .vouchers.filter(({ id }) => id === voucherId)
    .map(({ date }) => formatIsoDate(date));
}

/** Indexes by id the fields of each voucher that the fake Tally serves. */
function indexServedFields(vouchers) {
  return Object.fromEntries(
    vouchers.map(voucher => [
      voucher.id,
      {
        type: voucher.type,
        number: voucher.number,
        date: voucher.date,
        narration: voucher.narration,
        entries: voucher.entries,
        itemLines: voucher.inventoryLines.map(line => [
          line.itemId,
          line.stockQuantity,
          line.amount,
        ]),
        qrPayload: voucher.printDetails?.qrPayload,
        consignee: voucher.printDetails?.consignee,
      },
    ]),
  );
}

describe('an export of the sample company', () => {
  const books = generateBooks({
    seed: 5,
    today: parseIsoDate('2026-10-01'),
    voucherCount: 300,
  });
  let exportedBooks;

  beforeEach(async () => {
    fixture.openCompany(books);
    await fixture.exportBooks();
    exportedBooks = fixture.getDriveBooks();
  });

  it('has the company and masters that Tally holds', () => {
    const { company, groups, ledgers, stockItems } = exportedBooks;

    expect(books.company).toMatchObject(company);
    expect([groups, ledgers, stockItems]).toEqual([
      books.groups,
      books.ledgers,
      books.stockItems,
    ]);
  });

  it('has the vouchers that Tally holds', () => {
    expect(indexServedFields(exportedBooks.vouchers)).toEqual(
      indexServedFields(books.vouchers),
    );
  });
});

describe('a first export', () => {
  it("reads the company's GSTIN from its tax registration", async () => {
    fixture.openCompany(buildTradingBooks({ gstin: '27AAAAA0000A1Z5' }));

    await fixture.exportBooks();

    expect(fixture.getDriveBooks().company.gstin).toBe('27AAAAA0000A1Z5');
  });

  it.each(['ledgerBalances', 'stockBalances'])(
    'has %s at each year end and today',
    async kind => {
      await fixture.exportBooks();

      expect(listDates(fixture.getDriveBooks()[kind])).toEqual([
        '2026-03-31',
        '2026-10-01',
      ]);
    },
  );

  it('has each month end for an item that is not on average cost', async () => {
    fixture.company.costingMethodsByItemId.set('Bolt', 'FIFO');

    await fixture.exportBooks(['--books-from', '2026-04-01']);

    expect(listDates(fixture.getDriveBooks().stockBalances).join(' ')).toBe(
      '2026-04-30 2026-05-31 2026-06-30 2026-07-31 2026-08-31 2026-09-30 2026-10-01',
    );
  });

  it('includes a voucher that is post-dated into the next financial year', async () => {
    saveVoucher(fixture.company, buildSale('post-dated', '2027-05-01', 100));

    await fixture.exportBooks();

    expect(listDriveVoucherDates('post-dated')).toEqual(['2027-05-01']);
  });

  it("omits the first year's opening bills from a later --books-from", async () => {
    await fixture.exportBooks(['--books-from', '2026-04-01']);

    expect(fixture.getDriveBooks().openingBills).toEqual([]);
  });

  it('has one copy of a voucher that moves to an earlier month during the read', async () => {
    fixture.tally.interceptRequest = request => {
      if (
        isFullVoucherRequest(request) &&
        request.period.from === parseIsoDate('2026-05-01')
      ) {
        saveVoucher(fixture.company, buildSale('june-sale', '2026-04-20', 200));
      }
    };

    await fixture.exportBooks();

    expect(listDriveVoucherDates('june-sale')).toEqual(['2026-04-20']);
  });

  it('reports the progress of each month', async () => {
    const { output } = await fixture.runCommand();

    expect(output).toContain('Test Traders: Reading March 2026 (vouchers: 2)');
  });
});

describe('a later export', () => {
  beforeEach(() => fixture.exportBooks());

  it('requests no month if nothing changed', async () => {
    await fixture.exportBooks();

    expect(fixture.listRequestedMonths()).toEqual([]);
  });

  it('requests no balances if nothing changed', async () => {
    await fixture.exportBooks();

    expect(
      fixture.tally.requests.filter(request =>
        request.tags.includes('CLOSINGBALANCE'),
      ),
    ).toEqual([]);
  });

  it('requests only the month of an edited voucher', async () => {
    saveVoucher(
      fixture.company,
      buildSale('june-sale', '2026-06-15', 200, {
        number: '2',
        narration: 'Edited',
      }),
    );

    await fixture.exportBooks();

    expect(fixture.listRequestedMonths()).toEqual(['2026-06']);
  });

  it.each([
    ['Gupta', ['2026-04']],
    ['Bolt', MONTHS_WITH_ITEMS],
  ])(
    'requests only the months that use %s after it is renamed',
    async (masterId, expectedMonths) => {
      renameMaster(fixture.company, masterId, 'Renamed');

      await fixture.exportBooks();

      expect(fixture.listRequestedMonths()).toEqual(expectedMonths);
    },
  );

  it('requests the months that use a godown after it is renamed', async () => {
    fixture.company.godownName = 'Shop';

    await fixture.exportBooks();

    expect(fixture.listRequestedMonths()).toEqual(MONTHS_WITH_ITEMS);
  });

  it('requests the months that use a unit after it is renamed', async () => {
    fixture.company.books.stockItems[0].unit = 'Pcs';

    await fixture.exportBooks();

    expect(fixture.listRequestedMonths()).toEqual(MONTHS_WITH_ITEMS);
  });

  it('requests a month again if its cache file is corrupt', async () => {
    const [companyDirectory] = await readdir(join(fixture.directory, 'cache'));
    await writeFile(
      join(
        fixture.directory,
        'cache',
        companyDirectory,
        'vouchers-2026-06-01.json',
      ),
      '{"dig',
    );

    await fixture.exportBooks();

    expect(fixture.listRequestedMonths()).toEqual(['2026-06']);
  });
});

describe('with two companies open', () => {
  const listCompanyNames = () =>
    fixture.google.files
      .listFiles()
      .map((_, index) => fixture.getDriveBooks(index).company.name);

  beforeEach(() => {
    fixture.tally.companies.push(
      createFakeCompany(
        buildTradingBooks({ companyId: 'other', name: 'राम & Co' }),
      ),
    );
  });

  it('exports both', async () => {
    await fixture.exportBooks();

    expect(listCompanyNames()).toEqual(['Test Traders', 'राम & Co']);
  });

  it('exports only the one that --company names, in any case', async () => {
    await fixture.exportBooks(['--company', 'राम & CO']);

    expect(listCompanyNames()).toEqual(['राम & Co']);
  });

  it('exports the second when the first fails', async () => {
    fixture.company.books = buildUnbalancedBooks();

    const result = await fixture.runCommand();

    expect(result).toMatchObject({
      exitCode: 1,
      errorOutput: expect.stringContaining(
        'Test Traders: Sales 1 of 10-Mar-26',
      ),
    });
    expect(listCompanyNames()).toEqual(['राम & Co']);
  });

  it('refuses two copies that would share a workbook', async () => {
    fixture.tally.companies[1].books.company.companyId = 'test-company';

    const { errorOutput } = await fixture.runCommand();

    expect(errorOutput).toContain('is a copy of this company');
    expect(listCompanyNames()).toEqual([]);
  });
});
