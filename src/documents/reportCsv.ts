import { QUANTITY_SCALE } from '@lekhapal/workbook';
import Papa from 'papaparse';
import { formatIsoDate } from '../accounting/dates';
import { PAISE_PER_RUPEE } from '../accounting/money';
import type { ReportCell, ReportTable } from './reportTable';

type CsvValue = string | number | null;

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The library's own pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

/** A number stays a number, so its side or unit goes into a second column with this heading. */
const SUFFIX_HEADINGS = {
  balance: 'Dr/Cr',
  quantity: 'Unit',
  amount: null,
  date: null,
};

function getSuffixHeading(cell: ReportCell | undefined): string | null {
  return cell && typeof cell === 'object' ? SUFFIX_HEADINGS[cell.kind] : null;
}

function getBalanceSide(balance: number): string | null {
  if (balance === 0) {
    return null;
  }
  return balance > 0 ? 'Dr' : 'Cr';
}

function convertCell(cell: ReportCell): [value: CsvValue, suffix: CsvValue] {
  if (cell === null || typeof cell === 'string') {
    return [cell, null];
  }
  switch (cell.kind) {
    case 'amount':
      return [cell.value / PAISE_PER_RUPEE, null];
    case 'balance':
      return [
        Math.abs(cell.value) / PAISE_PER_RUPEE,
        getBalanceSide(cell.value),
      ];
    case 'quantity':
      return [cell.value / QUANTITY_SCALE, cell.unit];
    case 'date':
      return [formatIsoDate(cell.value), null];
  }
}

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function renderReportCsv(table: ReportTable): string {
  const rows = table.rows.concat(table.totalRows);
  const suffixHeadings = table.columns.map((_, index) =>
    rows.map(row => getSuffixHeading(row.cells[index])).find(Boolean),
  );
  const headings = table.columns.flatMap(({ heading }, index) =>
    suffixHeadings[index] ? [heading, suffixHeadings[index]] : [heading],
  );
  const records = rows.map(row =>
    suffixHeadings.flatMap((suffixHeading, index) => {
      const [value, suffix] = convertCell(row.cells[index] ?? null);
      return suffixHeading ? [value, suffix] : [value];
    }),
  );
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(
      { fields: headings, data: records },
      { escapeFormulae: FORMULA_PATTERN },
    )
  );
}
