import type { CompressedSheets } from '../conversion/compressedSheets';
import { ExportError, getErrorCode } from '../exportError';
import { writePrivateFile } from '../privateFiles';

/** Yields one sheet at a time, so that the whole JSON text is never in memory. */
function* generateJson(sheets: CompressedSheets): Generator<string> {
  let separator = '{';
  for (const [title, { loadRows }] of Object.entries(sheets)) {
    const rowLines = loadRows()
      .map(row => JSON.stringify(row))
      .join(',\n');
    yield `${separator}\n${JSON.stringify(title)}: [\n${rowLines}\n]`;
    separator = ',';
  }
  yield '\n}\n';
}

export async function writeWorkbookFile(
  outputPath: string,
  sheets: CompressedSheets,
): Promise<void> {
  try {
    await writePrivateFile(outputPath, generateJson(sheets));
  } catch (error) {
    throw new ExportError(
      'system',
      `Cannot write ${outputPath} (${getErrorCode(error)}). Check that it is a file you may change and that the disk has space.`,
    );
  }
}
