import {
  setUpFakeGoogle,
  TEST_REQUEST_POLICY,
} from '../../test/setUpFakeGoogle';
import { createDriveApi } from './driveApi';

const fixture = setUpFakeGoogle();

function createApi() {
  return createDriveApi(fixture.dependencies, TEST_REQUEST_POLICY);
}

async function listFileNames() {
  return (await createApi().listWorkbookFiles()).map(file => file.name);
}

describe('listWorkbookFiles', () => {
  it.each([
    ['a name that starts with Lekhapal', { name: 'Lekhapal - Sharma' }],
    ['that prefix in another case', { name: 'LEKHAPAL Sharma' }],
    [
      'the workbook property',
      { name: 'Accounts', properties: { lekhapalWorkbook: '1' } },
    ],
  ])('lists a spreadsheet with %s', async (_, file) => {
    fixture.createFile(file);

    expect(await listFileNames()).toEqual([file.name]);
  });

  it.each([
    ['an unrelated spreadsheet', { name: 'Budget' }],
    ['a name with Lekhapal as a later word', { name: 'Copy of Lekhapal' }],
    ["another user's workbook", { ownerId: 'other-user' }],
  ])('omits %s', async (_, file) => {
    fixture.createFile(file);

    expect(await listFileNames()).toEqual([]);
  });

  it('omits a workbook in the trash', async () => {
    fixture.createFile().trashed = true;

    expect(await listFileNames()).toEqual([]);
  });

  it('follows nextPageToken through short pages', async () => {
    const names = [1, 2, 3, 4, 5].map(number => `Lekhapal ${number}`);
    names.forEach(name => fixture.createFile({ name }));

    expect(await listFileNames()).toEqual(names);
  });
});

describe('getFile', () => {
  it.each([
    { elapsedMinutes: 1, isReported: false },
    { elapsedMinutes: 3, isReported: true },
  ])(
    'reports an edit after $elapsedMinutes minutes: $isReported',
    async ({ elapsedMinutes, isReported }) => {
      const { id } = fixture.createFile();
      const before = await createApi().getFile(id);

      fixture.google.files.setSheets(id, { Company: [['key', 'value']] });
      fixture.timestamp += elapsedMinutes * 60_000;

      const after = await createApi().getFile(id);
      expect(after.modifiedTime > before.modifiedTime).toBe(isReported);
    },
  );

  it('reports that a file is in the trash', async () => {
    const file = fixture.createFile();
    file.trashed = true;

    expect(await createApi().getFile(file.id)).toMatchObject({ trashed: true });
  });

  it('rejects an unshared file as notFound', async () => {
    const { id } = fixture.createFile({ ownerId: 'other-user' });

    await expect(createApi().getFile(id)).rejects.toMatchObject({
      kind: 'notFound',
    });
  });
});
