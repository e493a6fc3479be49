import type { ExporterDependencies } from '../dependencies';
import { convertToExportError, type ExportError } from '../exportError';
import {
  type CompanyResult,
  exportOpenCompanies,
  listErrors,
} from './exportFromTally';
import type { ExportOptions } from './options';

const MILLISECONDS_PER_MINUTE = 60_000;

function isFatalError({ kind }: ExportError): boolean {
  return kind === 'usage' || kind === 'signIn';
}

/** Exports each change until the process ends. It returns only with an error that waiting cannot fix. */
export async function watchTally(
  options: ExportOptions,
  dependencies: ExporterDependencies,
): Promise<ExportError> {
  const { logger } = dependencies;
  let results: CompanyResult[] = [];
  let previousReport = '';

  async function exportChanges(): Promise<ExportError[]> {
    try {
      results = await exportOpenCompanies(options, dependencies, results);
      return listErrors(results);
    } catch (error) {
      return [convertToExportError(error)];
    }
  }

  logger.info(
    `Watching Tally at ${options.tallyUrl}. Leave this window open; press Ctrl+C to stop.`,
  );
  while (true) {
    const errors = await exportChanges();
    const fatalError = errors.find(isFatalError);
    if (fatalError) {
      return fatalError;
    }
    const report = errors.map(error => error.message).join('\n');
    if (report !== previousReport) {
      logger.error(
        report
          ? `${report}\nThe exporter keeps trying.`
          : 'The exporter is working again.',
      );
    }
    previousReport = report;
    await dependencies.sleep(options.interval * MILLISECONDS_PER_MINUTE);
  }
}
