import { WorkbookError, type WorkbookIssue } from '../issues';
import type { SheetDefinition } from '../sheets/definition';
import {
  ENTRIES_SHEET,
  INVENTORY_SHEET,
  VOUCHERS_SHEET,
} from '../sheets/partitionSheets';
import { classifySheetTitle } from '../sheets/titles';
import type { Cell, SheetRows, WorkbookSheets } from '../types';
import { findHeader, getCellText, isEmptyRow, validateHeader } from './header';

type NumberedRow = [rowNumber: number, cells: Cell[]];

/** Consecutive rows of one sheet. */
export interface SheetPage {
  title: string;
  /** One-based. */
  firstRowNumber: number;
  rows: SheetRows;
}

interface SheetHeader {
  rowNumber: number;
  cells: Cell[];
  voucherIdIndex: number;
}

/** Some vouchers of a partition with all their lines, in the form that `parsePartition` reads. */
export interface PartitionChunk {
  sheets: WorkbookSheets;
  /** Replaces the row of an issue in `sheets` by its row in the workbook. */
  relocateIssue(issue: WorkbookIssue): WorkbookIssue;
}

function readHeader<Row>(
  { title, firstRowNumber, rows }: SheetPage,
  definition: SheetDefinition<Row>,
  voucherIdField: keyof Row,
): SheetHeader {
  const header = findHeader(definition, rows);
  const issues = validateHeader(definition, header, title);
  const idColumn = header.columns.find(({ field }) => field === voucherIdField);
  if (!idColumn || issues.length > 0) {
    throw new WorkbookError(issues);
  }
  return {
    rowNumber: firstRowNumber + header.rowIndex,
    cells: rows[header.rowIndex],
    voucherIdIndex: idColumn.cellIndex,
  };
}

function readPartitionHeader(page: SheetPage): SheetHeader {
  switch (classifySheetTitle(page.title)?.kind) {
    case 'Vouchers':
      return readHeader(page, VOUCHERS_SHEET, 'id');
    case 'Entries':
      return readHeader(page, ENTRIES_SHEET, 'voucherId');
    default:
      return readHeader(page, INVENTORY_SHEET, 'voucherId');
  }
}

/**
 * Splits a partition that is too large to parse at once into chunks, whatever the order of its rows.
 * It holds the rows as JSON text, which takes a fraction of the memory of parsed vouchers.
 */
export class PartitionSplitter {
  private readonly chunkRowCount: number;
  /** Null for a sheet that is blank so far. */
  private readonly headersByTitle = new Map<string, SheetHeader | null>();
  private readonly chunkIndexesByVoucherId = new Map<string, number>();
  /** `json` holds the `NumberedRow`s that one page has for one chunk. */
  private fragments: { chunkIndex: number; title: string; json: string }[] = [];

  /** A chunk has the vouchers that first occur within `chunkRowCount` rows, so add the longest sheet first. */
  constructor(chunkRowCount: number) {
    this.chunkRowCount = chunkRowCount;
  }

  /** Throws a `WorkbookError` if the sheet's header is invalid. */
  addPage(page: SheetPage): void {
    const { title, firstRowNumber, rows } = page;
    const header =
      this.headersByTitle.get(title) ??
      (rows.every(isEmptyRow) ? null : readPartitionHeader(page));
    this.headersByTitle.set(title, header);

    const rowsByChunk = new Map<number, NumberedRow[]>();
    rows.forEach((cells, rowIndex) => {
      const rowNumber = firstRowNumber + rowIndex;
      if (header && rowNumber > header.rowNumber) {
        const voucherId = getCellText(cells[header.voucherIdIndex]);
        const chunkIndex = this.assignChunk(voucherId, rowNumber);
        const chunkRows = rowsByChunk.get(chunkIndex) ?? [];
        chunkRows.push([rowNumber, cells]);
        rowsByChunk.set(chunkIndex, chunkRows);
      }
    });
    rowsByChunk.forEach((chunkRows, chunkIndex) =>
      this.fragments.push({
        chunkIndex,
        title,
        json: JSON.stringify(chunkRows),
      }),
    );
  }

  /** Call it once, after the last page. It frees the text of each chunk that it yields. */
  *takeChunks(): Generator<PartitionChunk> {
    this.chunkIndexesByVoucherId.clear();
    // Chunk 0 always exists, so that the parser also sees blank sheets.
    let chunkIndex = 0;
    do {
      yield this.takeChunk(chunkIndex++);
    } while (this.fragments.length > 0);
  }

  private assignChunk(voucherId: string, rowNumber: number): number {
    const chunkIndex =
      this.chunkIndexesByVoucherId.get(voucherId) ??
      Math.floor(rowNumber / this.chunkRowCount);
    this.chunkIndexesByVoucherId.set(voucherId, chunkIndex);
    return chunkIndex;
  }

  private takeChunk(index: number): PartitionChunk {
    const fragments = this.fragments.filter(
      ({ chunkIndex }) => chunkIndex === index,
    );
    this.fragments = this.fragments.filter(
      ({ chunkIndex }) => chunkIndex !== index,
    );
    const sheets: WorkbookSheets = {};
    const rowNumbersByTitle: Record<string, number[]> = {};
    this.headersByTitle.forEach((header, title) => {
      const headerRow: NumberedRow = [
        header?.rowNumber ?? 1,
        header?.cells ?? [],
      ];
      const rows = [headerRow].concat(
        fragments
          .filter(fragment => fragment.title === title)
          .flatMap(({ json }): NumberedRow[] => JSON.parse(json)),
      );
      rowNumbersByTitle[title] = rows.map(([rowNumber]) => rowNumber);
      sheets[title] = rows.map(([, cells]) => cells);
    });
    return {
      sheets,
      relocateIssue: issue =>
        issue.sheet && issue.row
          ? { ...issue, row: rowNumbersByTitle[issue.sheet][issue.row - 1] }
          : issue,
    };
  }
}
