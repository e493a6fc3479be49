import type { SheetRows } from '@lekhapal/workbook';
import type { SheetGrid, SheetRange } from '../../api/sheetsApi';

/** One workbook that sync can read. Each call is one request. */
export interface WorkbookSource {
  workbookId: string;
  /** Returns text that changes some time after each edit. */
  getModifiedTime(): Promise<string>;
  getSheetGrids(): Promise<SheetGrid[]>;
  /** Returns the rows of each range, in order. Trailing empty rows can be omitted. */
  getValues(ranges: SheetRange[]): Promise<SheetRows[]>;
}
