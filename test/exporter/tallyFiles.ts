import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { QUANTITY_SCALE } from '@lekhapal/workbook';
import { parseWorkbook } from '../parseWorkbook';
import { renderObject } from '../../dev/tally/tallyXml';
import { buildWorkbook } from '../../exporter/src/conversion/buildWorkbook';
import { loadSheets } from '../../exporter/src/conversion/compressedSheets';
import { readXmlFiles } from '../../exporter/src/files/readXmlFiles';
import { parseIsoDate } from '../../src/accounting/dates';
import { runInTemporaryDirectory } from './temporaryDirectory';

export function renderMaster(tag, name, parentName, fields = {}) {
  return renderObject(tag, { NAME: name, PARENT: parentName, ...fields });
}

export function renderLedger(name, groupName, fields = {}) {
  return renderMaster('LEDGER', name, groupName, fields);
}

export function renderItem(name, fields = {}) {
  return renderMaster('STOCKITEM', name, '\x04 Primary', {
    BASEUNITS: 'Nos',
    ...fields,
  });
}

export function renderVoucher(typeName, fields = {}) {
  return renderObject('VOUCHER', {
    DATE: '20260405',
    VOUCHERTYPENAME: typeName,
    VOUCHERNUMBER: '1',
    ...fields,
  });
}

/** `amount` is as Tally writes it, so a debit is negative. */
export function buildEntry(ledgerName, amount, fields = {}) {
  return { LEDGERNAME: ledgerName, AMOUNT: amount, ...fields };
}

export function buildInwardLine(quantity, rupees, fields = {}) {
  return {
    STOCKITEMNAME: 'Bolt',
    ISDEEMEDPOSITIVE: true,
    ACTUALQTY: ` ${quantity} Nos`,
    BILLEDQTY: ` ${quantity} Nos`,
    AMOUNT: -rupees,
    ...fields,
  };
}

export function buildOutwardLine(quantity, rupees, fields = {}) {
  return buildInwardLine(quantity, -rupees, {
    ISDEEMEDPOSITIVE: false,
    ...fields,
  });
}

/** A sale of `rupees` to Sharma. `partyFields` go on Sharma's entry. */
export function renderSale(rupees, fields = {}, partyFields = {}) {
  return renderVoucher('Sales', {
    ALLLEDGERENTRIES: [
      buildEntry('Sharma', -rupees, partyFields),
      buildEntry('Sales', rupees),
    ],
    ...fields,
  });
}

/** Returns the text of a manual export. */
export function renderFile(...objects) {
  const messages = objects
    .map(object => `<TALLYMESSAGE>\n${object}</TALLYMESSAGE>`)
    .join('\n');
  return `<ENVELOPE><BODY><IMPORTDATA><REQUESTDATA>\n${messages}</REQUESTDATA></IMPORTDATA></BODY></ENVELOPE>`;
}

export const BASE_MASTERS_FILE = renderFile(
  renderLedger('Sharma', 'Sundry Debtors'),
  renderLedger('Sales', 'Sales Accounts'),
  renderLedger('Cash', 'Cash-in-Hand'),
  renderItem('Bolt'),
);

/** Converts `contents`, saved as 1.xml, 2.xml and so on, and returns the books as the app reads them. */
export function convertFiles(contents, options = {}) {
  return runInTemporaryDirectory(async directory => {
    const paths = contents.map((_, index) =>
      join(directory, `${index + 1}.xml`),
    );
    await Promise.all(
      paths.map((path, index) => writeFile(path, contents[index])),
    );
    const warnings = [];
    const records = await readXmlFiles({
      paths,
      companyName: 'Test Traders',
      booksFrom: parseIsoDate('2026-04-01'),
      reportProgress: () => {},
      reportWarning: warning => warnings.push(warning),
      ...options,
    });
    const workbook = buildWorkbook(records, Date.parse('2026-09-15'));
    const { books } = parseWorkbook(
      loadSheets(workbook.sheets, Object.keys(workbook.sheets)),
    );
    return { ...books, warnings: [...warnings, ...workbook.warnings] };
  });
}

/** Converts `objects`, in 2.xml, with the base masters in 1.xml. */
export function convertObjects(...objects) {
  return convertFiles([BASE_MASTERS_FILE, renderFile(...objects)]);
}

export async function convertVoucher(...objects) {
  return (await convertObjects(...objects)).vouchers[0];
}

export function findByName(masters, name) {
  return masters.find(master => master.name === name);
}

/** A voucher with only item lines, on `day` of April 2026. */
export function renderMovement(typeName, day, ...lines) {
  return renderVoucher(typeName, {
    DATE: `202604${day}`,
    ALLINVENTORYENTRIES: lines,
  });
}

/** Returns `direction quantity value` for each line, in row order. */
export async function listStockEffects(...objects) {
  const { vouchers } = await convertObjects(...objects);
  return vouchers
    .flatMap(voucher => voucher.inventoryLines)
    .map(
      line =>
        `${line.direction} ${line.stockQuantity / QUANTITY_SCALE} ${line.stockValue / 100}`,
    );
}
