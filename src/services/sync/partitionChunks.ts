import { type PartitionChunk, PartitionSplitter } from '@lekhapal/workbook';
import { sumBy } from '../../accounting/money';
import type { SheetGrid } from '../../api/sheetsApi';
import { downloadPages } from './sheetDownload';
import type { WorkbookSource } from './workbookSource';

const CHUNK_ROW_COUNT = 10_000;

/** Downloads an oversized partition and hands it over in chunks. `onProgress` receives a fraction from 0 to 1. */
export async function forEachPartitionChunk(
  source: WorkbookSource,
  grids: SheetGrid[],
  handleChunk: (chunk: PartitionChunk) => Promise<void>,
  onProgress: (fraction: number) => void,
): Promise<void> {
  // Each row counts twice: when it is downloaded and when it is handled.
  const totalRowCount = 2 * sumBy(grids, grid => grid.rowCount);
  let processedRowCount = 0;
  function advanceProgress(rowCount: number): void {
    processedRowCount += rowCount;
    onProgress(Math.min(processedRowCount / totalRowCount, 1));
  }

  const splitter = new PartitionSplitter(CHUNK_ROW_COUNT);
  const longestFirst = [...grids].sort(
    (first, second) => second.rowCount - first.rowCount,
  );
  await downloadPages(source, longestFirst, page => {
    splitter.addPage(page);
    advanceProgress(page.rows.length);
  });
  for (const chunk of splitter.takeChunks()) {
    await handleChunk(chunk);
    advanceProgress(sumBy(Object.values(chunk.sheets), rows => rows.length));
  }
}
