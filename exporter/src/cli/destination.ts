import type { ExportedWorkbook } from '../conversion/buildWorkbook';
import type { ExporterDependencies } from '../dependencies';
import { writeWorkbookFile } from '../files/writeWorkbookFile';
import { connectToGoogle } from '../google/connection';
import { writeDriveWorkbook } from '../google/writeDriveWorkbook';
import type { ExportOptions } from './options';

/** Writes a workbook and returns a sentence about the result. */
export type Destination = (workbook: ExportedWorkbook) => Promise<string>;

/** Signs in to Google if needed, so call it before a long read. */
export async function openDestination(
  { output, xml, replace = false }: ExportOptions,
  dependencies: ExporterDependencies,
): Promise<Destination> {
  if (output) {
    return async ({ sheets }) => {
      await writeWorkbookFile(output, sheets);
      return `Written to ${output}.`;
    };
  }
  const google = await connectToGoogle(dependencies);
  return workbook =>
    writeDriveWorkbook(google, workbook, {
      canReplace: !xml || replace,
      rewritesAll: replace,
      reportProgress: message =>
        dependencies.logger.info(`${workbook.company.name}: ${message}`),
    });
}
