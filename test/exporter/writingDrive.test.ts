import { parseExportStatus } from '@lekhapal/workbook';
import { deleteVoucher, saveVoucher } from '../../dev/tally/fakeCompany';
import { MILLISECONDS_PER_DAY } from '../../src/accounting/dates';
import { setUpExporter } from './setUpExporter';
import { buildSale } from './tradingBooks';

const fixture = setUpExporter();

function editJuneSale(fields = {}) {
  saveVoucher(
    fixture.company,
    buildSale('june-sale', '2026-06-15', 200, { number: '2', ...fields }),
  );
}

function getJuneNarration() {
  return fixture
    .getDriveBooks()
    .vouchers.find(voucher => voucher.id === 'june-sale').narration;
}

function addOwnerSheet(rowCount) {
  fixture.getFile().sheets.push({
    sheetId: 999,
    title: 'My notes',
    rowCount,
    columnCount: 10,
    rows: [['Call Gupta']],
  });
}

describe('a first export', () => {
  it('trims every grid to its rows and leaves no default sheet', async () => {
    await fixture.exportBooks();

    const sheets = fixture.getSheets();
    for (const { title, rowCount, columnCount } of fixture.getFile().sheets) {
      expect([title, rowCount, columnCount]).toEqual([
        title,
        sheets[title].length,
        sheets[title][0]?.length,
      ]);
    }
  });

  it('splits large books into requests of about 2 MB', async () => {
    for (let index = 0; index < 120; index += 1) {
      saveVoucher(
        fixture.company,
        buildSale(`long-${index}`, '2026-07-01', 100, {
          narration: 'n'.repeat(40_000),
        }),
      );
    }

    await fixture.exportBooks();

    const byteCounts = fixture.google.requests.map(
      request => JSON.stringify(request.body ?? '').length,
    );
    expect(Math.max(...byteCounts)).toBeLessThan(2_100_000);
    expect(fixture.getDriveBooks().vouchers).toHaveLength(125);
  });

  it('refuses text that is too long for a cell before it creates a file', async () => {
    editJuneSale({ narration: 'n'.repeat(50_001) });

    const { errorOutput } = await fixture.runCommand();

    expect(errorOutput).toContain(
      'Vouchers 2026-06: the narration of "2" is longer than the 50,000',
    );
    expect(fixture.google.files.listFiles()).toEqual([]);
  });

  it('retries after the quota is exceeded', async () => {
    fixture.google.setQuotas({ perUser: 1, perProject: 300 });

    await fixture.exportBooks();

    expect(fixture.google.requests.map(request => request.status)).toContain(
      429,
    );
  });

  it.each([
    'disconnectAfterApply',
    'serverError',
    'driveRateLimit',
    'unauthenticated',
  ])(
    'completes one workbook when the first request of each kind fails with %s',
    async fault => {
      const seenOperations = new Set(['oauth.token']);
      fixture.google.setInterceptor(({ operation }) => {
        const isFirst = !seenOperations.has(operation);
        seenOperations.add(operation);
        return isFirst ? fault : undefined;
      });

      await fixture.exportBooks();

      expect(fixture.google.files.listFiles()).toHaveLength(1);
      expect(fixture.getDriveBooks().vouchers).toHaveLength(5);
    },
  );
});

describe('a later export', () => {
  beforeEach(() => fixture.exportBooks());

  it('writes nothing on the same day if nothing changed', async () => {
    await fixture.exportBooks();

    expect(fixture.listWrittenTitles()).toEqual([]);
  });

  it('changes only exportedAt on the next day if nothing changed', async () => {
    const { revision } = parseExportStatus(fixture.getSheets());
    fixture.timestamp += MILLISECONDS_PER_DAY;

    await fixture.exportBooks();

    expect(fixture.listWrittenTitles()).toEqual([['Company']]);
    expect(parseExportStatus(fixture.getSheets())).toEqual({
      revision,
      exportState: 'complete',
      exportedAt: expect.stringContaining('2026-10-02'),
    });
  });

  it('writes the state, then only the changed sheets, then Manifest with the state', async () => {
    editJuneSale({ narration: 'Edited' });

    await fixture.exportBooks();

    expect(fixture.listWrittenTitles()).toEqual([
      ['Company'],
      ['Vouchers 2026-06'],
      ['Manifest', 'Company'],
    ]);
  });

  it('gives a change a new revision', async () => {
    const { revision } = parseExportStatus(fixture.getSheets());
    editJuneSale({ narration: 'Edited' });

    await fixture.exportBooks();

    expect(parseExportStatus(fixture.getSheets()).revision).not.toBe(revision);
  });

  it('clears a cell whose value was removed', async () => {
    editJuneSale({ narration: 'Temporary' });
    await fixture.exportBooks();
    editJuneSale();

    await fixture.exportBooks();

    expect(getJuneNarration()).toBeUndefined();
  });

  it('stays within the quota over many exports in a row', async () => {
    const statuses = [];
    for (let index = 0; index < 22; index += 1) {
      editJuneSale({ narration: `Edit ${index}` });
      await fixture.exportBooks();
      statuses.push(...fixture.google.requests.map(request => request.status));
    }

    expect(new Set(statuses)).toEqual(new Set([200]));
  });

  it('deletes the sheets of a month that has no voucher left', async () => {
    deleteVoucher(fixture.company, 'june-sale');

    await fixture.exportBooks();

    expect(
      Object.keys(fixture.getSheets()).filter(title =>
        title.endsWith('2026-06'),
      ),
    ).toEqual([]);
  });

  it('restores a sheet that was deleted by hand', async () => {
    const file = fixture.getFile();
    file.sheets = file.sheets.filter(
      sheet => sheet.title !== 'Entries 2026-06',
    );

    await fixture.exportBooks();

    expect(fixture.getSheets()['Entries 2026-06']).toHaveLength(3);
  });

  it('restores a cell that was edited by hand with --replace', async () => {
    const expectedBooks = fixture.getDriveBooks();
    fixture
      .getFile()
      .sheets.find(sheet => sheet.title === 'Entries 2026-06').rows[1][2] =
      '12,50';

    await fixture.exportBooks(['--replace']);

    expect(fixture.getDriveBooks()).toEqual(expectedBooks);
  });

  it("keeps the owner's own sheet", async () => {
    addOwnerSheet(5);
    editJuneSale({ narration: 'Edited' });

    await fixture.exportBooks();

    expect(fixture.getSheets()['My notes']).toEqual([['Call Gupta']]);
  });

  describe('that would exceed the cell limit', () => {
    beforeEach(() => {
      addOwnerSheet(1_000_000);
      editJuneSale({ narration: 'Edited' });
    });

    it('suggests --books-from', async () => {
      const { errorOutput } = await fixture.runCommand();

      expect(errorOutput).toMatch(/allows 1,00,00,000\..*--books-from/);
    });

    it('writes nothing', async () => {
      await fixture.runCommand();

      expect(fixture.listWrittenTitles()).toEqual([]);
    });
  });

  it('follows a renamed company in the same file', async () => {
    fixture.company.books.company.name = 'New Name';

    await fixture.exportBooks();

    expect(fixture.google.files.listFiles().map(file => file.name)).toEqual([
      'Lekhapal - New Name (1-Apr-25)',
    ]);
    expect(fixture.getDriveBooks().company.name).toBe('New Name');
  });

  it('creates a new workbook if the old one is trashed', async () => {
    fixture.getFile().trashed = true;

    await fixture.exportBooks();

    expect(fixture.getDriveBooks(1).vouchers).toHaveLength(5);
  });

  it('does not overwrite a workbook of a newer format', async () => {
    fixture.getFile().sheets.find(sheet => sheet.title === 'Company').rows[1] =
      ['formatVersion', 2];

    const { errorOutput } = await fixture.runCommand();

    expect(errorOutput).toContain('Update the exporter');
  });
});
