import type { sheets_v4 } from '@googleapis/sheets';
import type { CompressedSheets } from '../conversion/compressedSheets';
import {
  createRowData,
  createRowsRequest,
  type SheetIds,
  type SheetRequest,
} from './sheetRequests';

const MAX_BATCH_BYTE_COUNT = 2_000_000;

interface RowBatch {
  requests: SheetRequest[];
  rowCount: number;
}

/** Yields the rows of `titles` in batches of about 2 MB, building each batch only when it is needed. */
export function* generateRowBatches(
  sheets: CompressedSheets,
  titles: string[],
  sheetIds: SheetIds,
): Generator<RowBatch> {
  let batch: RowBatch = { requests: [], rowCount: 0 };
  let byteCount = 0;
  for (const title of titles) {
    let pendingRows: sheets_v4.Schema$RowData[] = [];
    for (const [rowIndex, row] of sheets[title].loadRows().entries()) {
      const rowData = createRowData(row);
      pendingRows.push(rowData);
      byteCount += Buffer.byteLength(JSON.stringify(rowData));
      const isBatchFull = byteCount >= MAX_BATCH_BYTE_COUNT;
      if (isBatchFull || rowIndex === sheets[title].size.rowCount - 1) {
        batch.requests.push(
          createRowsRequest(
            sheetIds[title],
            rowIndex + 1 - pendingRows.length,
            pendingRows,
          ),
        );
        batch.rowCount += pendingRows.length;
        pendingRows = [];
      }
      if (isBatchFull) {
        yield batch;
        batch = { requests: [], rowCount: 0 };
        byteCount = 0;
      }
    }
  }
  if (batch.rowCount > 0) {
    yield batch;
  }
}
