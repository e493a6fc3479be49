import fc from 'fast-check';
import {
  booksArbitrary,
  createVoucherArbitrary,
} from '../builders/booksArbitrary';
import { createDateArbitrary } from '../builders/voucherArbitrary';

const indexArbitrary = fc.noBias(fc.nat(1000));
const amountArbitrary = fc.integer({ min: -500_000, max: 500_000 });

/** Generates edits that merge generated fields into one row of `books[listName]`. */
function createPatchArbitrary(listName, patchArbitrary) {
  return fc.record({
    action: fc.constant('patch'),
    listName: fc.constant(listName),
    index: indexArbitrary,
    value: patchArbitrary,
  });
}

function createInsertArbitrary(listName, rowArbitrary) {
  return fc.record({
    action: fc.constant('insert'),
    listName: fc.constant(listName),
    value: rowArbitrary,
  });
}

function createDeleteArbitrary(listName) {
  return fc.record({
    action: fc.constant('delete'),
    listName: fc.constant(listName),
    index: indexArbitrary,
  });
}

function createReplaceArbitrary(partsArbitrary) {
  return fc.record({
    action: fc.constant('replace'),
    value: fc.record(partsArbitrary),
  });
}

function createVoucherEditArbitrary(books) {
  const voucherArbitrary = createVoucherArbitrary(books, 'unassigned');
  return fc.oneof(
    createInsertArbitrary('vouchers', voucherArbitrary),
    createPatchArbitrary('vouchers', voucherArbitrary),
    createPatchArbitrary(
      'vouchers',
      fc.record({ date: createDateArbitrary(books.company.booksFrom) }),
    ),
    createPatchArbitrary(
      'vouchers',
      fc.record({
        cancelled: fc.boolean(),
        number: fc.constantFrom('1', '99'),
      }),
    ),
    createDeleteArbitrary('vouchers'),
  );
}

function createMasterEditArbitrary({ company, stockItems }) {
  const nameArbitrary = fc.nat(99).map(number => `Renamed ${number}`);
  const groupIdArbitrary = fc.constantFrom(
    'Sundry Debtors',
    'Sundry Creditors',
    'Bank Accounts',
    'Sales Accounts',
    'Duties & Taxes',
  );
  const stockBalanceArbitrary = fc
    .tuple(
      fc.constantFrom(...stockItems),
      createDateArbitrary(company.booksFrom),
      amountArbitrary,
    )
    .map(([item, date, value]) => ({
      itemId: item.id,
      date,
      quantity: item.openingQuantity,
      value,
    }));
  return fc.oneof(
    createPatchArbitrary('groups', fc.record({ name: nameArbitrary })),
    createPatchArbitrary('ledgers', fc.record({ name: nameArbitrary })),
    createPatchArbitrary(
      'ledgers',
      fc.record({
        groupId: groupIdArbitrary,
        taxType: fc.constantFrom(undefined, 'cgst'),
      }),
    ),
    createPatchArbitrary(
      'ledgers',
      fc.record({ openingBalance: amountArbitrary, creditDays: fc.nat(90) }),
    ),
    createInsertArbitrary(
      'ledgers',
      fc.record({
        name: nameArbitrary,
        groupId: groupIdArbitrary,
        openingBalance: amountArbitrary,
        mobileNumbers: fc.constant([]),
      }),
    ),
    createPatchArbitrary(
      'stockItems',
      fc.record({
        name: nameArbitrary,
        openingValue: amountArbitrary,
        gstRate: fc.constantFrom(undefined, 5, 18),
        groupName: fc.constantFrom(undefined, 'Wires'),
      }),
    ),
    createDeleteArbitrary('openingBills'),
    createReplaceArbitrary({
      stockBalances: fc.array(stockBalanceArbitrary, { maxLength: 1 }),
    }),
    createReplaceArbitrary({
      company: fc.constantFrom(company, {
        ...company,
        booksFrom: company.fyStart,
        inventoryIntegrated: !company.inventoryIntegrated,
      }),
    }),
  );
}

function createEditArbitrary(books) {
  return fc.oneof(
    createVoucherEditArbitrary(books),
    createMasterEditArbitrary(books),
  );
}

function deleteUnusedMasters({
  ledgers,
  stockItems,
  vouchers,
  openingBills,
  stockBalances,
}) {
  const references = JSON.stringify([vouchers, openingBills, stockBalances]);
  const isUsed = ({ id }) => references.includes(`Id":${JSON.stringify(id)}`);
  return {
    ledgers: ledgers.filter(isUsed),
    stockItems: stockItems.filter(isUsed),
  };
}

/** Profit & Loss A/c must keep its name and have no group, so it is never patched. */
function patchRow(rows, index, patch) {
  return rows.map((row, rowIndex) =>
    rowIndex === index % rows.length && row.id !== 'Profit & Loss A/c'
      ? { ...row, ...patch, id: row.id }
      : row,
  );
}

/** Returns `books` after `edit`. `newId` is the id of an inserted row. */
function applyEdit(books, { action, listName, index, value }, newId) {
  const rows = books[listName];
  switch (action) {
    case 'insert':
      return { ...books, [listName]: [{ ...value, id: newId }, ...rows] };
    case 'patch':
      return { ...books, [listName]: patchRow(rows, index, value) };
    case 'delete':
      return { ...books, [listName]: rows.toSpliced(index % rows.length, 1) };
    case 'replace':
      return { ...books, ...value };
  }
}

function listVersions(initialBooks, steps) {
  let books = initialBooks;
  let editCount = 0;
  const laterVersions = steps.map(({ edits, hasUnusedMasters }) => {
    for (const edit of edits) {
      books = applyEdit(books, edit, `inserted-${editCount++}`);
    }
    return hasUnusedMasters
      ? books
      : { ...books, ...deleteUnusedMasters(books) };
  });
  return [initialBooks, ...laterVersions];
}

/** Generates the successive exports of one company, with a few edits between each two. */
export const bookVersionsArbitrary = booksArbitrary.chain(books => {
  const stepArbitrary = fc.record({
    edits: fc.array(createEditArbitrary(books), { minLength: 1, maxLength: 4 }),
    hasUnusedMasters: fc.constantFrom(true, true, true, false),
  });
  return fc
    .array(stepArbitrary, { minLength: 1, maxLength: 5 })
    .map(steps => listVersions(books, steps));
});
