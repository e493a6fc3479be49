import {
  setUpFakeGoogle,
  TEST_REQUEST_POLICY,
} from '../../test/setUpFakeGoogle';
import { createSheetsApi } from './sheetsApi';

const fixture = setUpFakeGoogle();

function createApi() {
  return createSheetsApi(fixture.dependencies, TEST_REQUEST_POLICY);
}

function readValues(sheets, ranges) {
  return createApi().getValues(fixture.createFile({ sheets }).id, ranges);
}

describe('getSheetGrids', () => {
  it('returns the grid size and not the used rows', async () => {
    const { id } = fixture.createFile({ sheets: { Groups: [['id']] } });

    expect(await createApi().getSheetGrids(id)).toEqual([
      { title: 'Groups', rowCount: 1000, columnCount: 26 },
    ]);
  });

  it('rejects an unshared spreadsheet as permissionDenied', async () => {
    const { id } = fixture.createFile({ ownerId: 'other-user' });

    await expect(createApi().getSheetGrids(id)).rejects.toMatchObject({
      kind: 'permissionDenied',
    });
  });
});

describe('getValues', () => {
  it('keeps the type of each cell', async () => {
    const rows = [['007', 1250.5, true, 'शर्मा']];

    expect(await readValues({ A: rows }, [{ title: 'A' }])).toEqual([rows]);
  });

  it('returns the ranges in the requested order', async () => {
    const values = await readValues({ A: [['a']], B: [['b']] }, [
      { title: 'B' },
      { title: 'A' },
    ]);

    expect(values).toEqual([[['b']], [['a']]]);
  });

  it.each(['Vouchers 2026-04', "Ram's notes", 'P&L + 100% #1!', 'खाते'])(
    'reads the sheet titled %s',
    async title => {
      expect(await readValues({ [title]: [[1]] }, [{ title }])).toEqual([
        [[1]],
      ]);
    },
  );

  it('reads only the requested rows', async () => {
    const values = await readValues({ A: [[1], [2], [3], [4]] }, [
      { title: 'A', rows: { first: 2, last: 3 } },
    ]);

    expect(values).toEqual([[[2], [3]]]);
  });

  it('omits trailing empty rows and cells', async () => {
    const values = await readValues({ A: [[null, 'a', ''], [''], ['b'], []] }, [
      { title: 'A' },
    ]);

    expect(values).toEqual([[['', 'a'], [], ['b']]]);
  });

  it('returns no rows for an empty range', async () => {
    expect(await readValues({ A: [] }, [{ title: 'A' }])).toEqual([[]]);
  });

  it.each([
    ['missingSheet', { title: 'B' }],
    ['rangeOutsideGrid', { title: 'A', rows: { first: 1001, last: 2000 } }],
  ])('rejects as %s the range %j', async (kind, range) => {
    await expect(readValues({ A: [[1]] }, [range])).rejects.toMatchObject({
      kind,
    });
  });
});
