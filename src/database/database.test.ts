import { createMemorySqlite } from '../../test/fakes/nodeSqlite';
import { createDatabase } from './database';

const FIRST_MIGRATION = ['CREATE TABLE notes (text TEXT)'];
const SECOND_MIGRATION = [
  "ALTER TABLE notes ADD COLUMN author TEXT DEFAULT 'owner'",
];

function openDatabase(
  migrations = [FIRST_MIGRATION],
  sqlite = createMemorySqlite(),
) {
  return createDatabase({
    sqlite,
    migrations,
    getFileName: async () => 'test.db',
  });
}

const insertNote = writer =>
  writer.execute("INSERT INTO notes (text) VALUES ('kept')");
const selectNotes = reader => reader.query('SELECT * FROM notes');

async function insertNoteAndFail(writer) {
  await insertNote(writer);
  throw new Error('Simulated failure');
}

it('rejects with the error of a failed write', async () => {
  await expect(openDatabase().write(insertNoteAndFail)).rejects.toThrow(
    'Simulated failure',
  );
});

it('hides the rows of a failed write from a concurrent read', async () => {
  const database = openDatabase();

  const [, read] = await Promise.allSettled([
    database.write(insertNoteAndFail),
    database.read(selectNotes),
  ]);

  expect(read.value).toEqual([]);
});

it('applies only the pending migrations and keeps the rows', async () => {
  const sqlite = createMemorySqlite();
  await openDatabase([FIRST_MIGRATION], sqlite).write(insertNote);

  const notes = await openDatabase(
    [FIRST_MIGRATION, SECOND_MIGRATION],
    sqlite,
  ).read(selectNotes);

  expect(notes).toEqual([{ text: 'kept', author: 'owner' }]);
});

it('refuses a file from a newer release', async () => {
  const sqlite = createMemorySqlite();
  await openDatabase([FIRST_MIGRATION, SECOND_MIGRATION], sqlite).write(
    insertNote,
  );

  await expect(
    openDatabase([FIRST_MIGRATION], sqlite).read(selectNotes),
  ).rejects.toThrow('Schema version 2 is newer');
});
