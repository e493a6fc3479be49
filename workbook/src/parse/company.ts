import { getCellErrorDetails } from '../cells/codec';
import { collectIssues, type IssueCollector } from '../issues';
import {
  COMPANY_KEYS,
  COMPANY_SHEET,
  EXPORT_STATUS_KEYS,
  VERSION_KEYS,
} from '../sheets/controlSheets';
import type { SheetDefinition } from '../sheets/definition';
import type { Company, ExportStatus, WorkbookSheets } from '../types';
import { readTable } from './readTable';

function readKeys<Values>(
  sheets: WorkbookSheets,
  keys: SheetDefinition<Values>,
  issues: IssueCollector,
): Values {
  const table = readTable(sheets, COMPANY_SHEET, issues);
  const values: Record<string, unknown> = {};
  const filledFields = new Set<string>();
  table.rows.forEach(({ key = '', value }, rowIndex) => {
    const column = keys.findColumn(key);
    if (!column || value === undefined) {
      return;
    }
    if (filledFields.has(column.field)) {
      table.addError(rowIndex, 'key', { code: 'duplicateId' });
    }
    filledFields.add(column.field);
    try {
      values[column.field] = column.codec.parse(value);
    } catch (error) {
      table.addError(rowIndex, 'value', getCellErrorDetails(error));
    }
  });
  for (const { field, header, isRequired } of keys.columns) {
    if (isRequired && !filledFields.has(field)) {
      issues.addError({
        code: 'missingKey',
        sheet: table.source.title,
        value: header,
      });
    }
  }
  return values as Values;
}

/** Parses the rows of the Company sheet that `keys` declares, and ignores the others. */
function parseKeys<Values>(
  sheets: WorkbookSheets,
  keys: SheetDefinition<Values>,
): Values {
  return collectIssues(issues => readKeys(sheets, keys, issues));
}

/** Runs first, because the other errors of a newer workbook would be misleading. */
function assertSupportedFormat(sheets: WorkbookSheets): void {
  parseKeys(sheets, VERSION_KEYS);
}

/** Ignores the company's own keys, so it also reads a workbook whose export is in progress. */
export function parseExportStatus(sheets: WorkbookSheets): ExportStatus {
  assertSupportedFormat(sheets);
  return parseKeys(sheets, EXPORT_STATUS_KEYS);
}

/** `hasStockItems` is the default of `inventoryIntegrated`. */
export function parseCompany(
  sheets: WorkbookSheets,
  hasStockItems: boolean,
): Company {
  assertSupportedFormat(sheets);
  const values = parseKeys(sheets, COMPANY_KEYS);
  return {
    booksFrom: values.fyStart,
    inventoryIntegrated: hasStockItems,
    ...values,
  };
}
