import type { ExporterDependencies } from '../dependencies';
import { ExportError } from '../exportError';
import { readXmlFiles } from '../files/readXmlFiles';
import { openDestination } from './destination';
import { exportCompany, reportWarning } from './exportCompany';
import type { ExportOptions } from './options';

export async function exportFromFiles(
  paths: string[],
  options: ExportOptions,
  dependencies: ExporterDependencies,
): Promise<void> {
  const { company: companyName, booksFrom } = options;
  if (booksFrom === undefined) {
    throw new ExportError(
      'usage',
      '--xml needs --books-from: the date of the opening balances, such as 2026-04-01.',
    );
  }
  const destination = await openDestination(options, dependencies);
  const records = await readXmlFiles({
    paths,
    companyName,
    booksFrom,
    reportProgress: message => dependencies.logger.info(message),
    reportWarning: message => reportWarning(dependencies, message),
  });
  await exportCompany(records, destination, dependencies);
}
