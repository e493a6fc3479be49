import { CommanderError } from 'commander';
import type { ExporterDependencies } from '../dependencies';
import { convertToExportError, EXIT_CODES, ExportError } from '../exportError';
import { readXmlFiles } from '../files/readXmlFiles';
import { deleteRefreshToken } from '../google/tokenStore';
import { exportCompany, openDestination, reportWarning } from './exportCompany';
import { exportOpenCompanies, watchTally } from './exportFromTally';
import { runWithLock } from './lock';
import { type ExportOptions, parseOptions } from './options';

async function exportFromFiles(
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
  const filesOptions = {
    paths,
    companyName,
    booksFrom,
    reportProgress: (message: string) => dependencies.logger.info(message),
    reportWarning: (message: string) => reportWarning(dependencies, message),
  };
  const destination = await openDestination(options, dependencies);
  await exportCompany(
    await readXmlFiles(filesOptions),
    destination,
    dependencies,
  );
}

async function runExport(
  options: ExportOptions,
  dependencies: ExporterDependencies,
): Promise<ExportError[]> {
  if (options.signIn) {
    await deleteRefreshToken(dependencies.stateDirectory);
  }
  if (options.xml) {
    await exportFromFiles(options.xml, options, dependencies);
    return [];
  }
  return options.watch
    ? watchTally(options, dependencies)
    : exportOpenCompanies(options, dependencies);
}

function reportErrors(
  errors: ExportError[],
  { logger }: ExporterDependencies,
): number {
  errors.forEach(error => logger.error(error.message));
  return errors.length > 0 ? EXIT_CODES[errors[0].kind] : 0;
}

/** Runs the command line `args` and returns its exit code. */
export async function runExporter(
  args: string[],
  dependencies: ExporterDependencies,
): Promise<number> {
  try {
    const options = parseOptions(args, dependencies.logger);
    const runTask = (): Promise<ExportError[]> =>
      runExport(options, dependencies);
    // Converting files to a file shares nothing with another exporter.
    const needsLock = !(options.xml && options.output);
    return reportErrors(
      await (needsLock
        ? runWithLock(dependencies.lockPort, runTask)
        : runTask()),
      dependencies,
    );
  } catch (error) {
    if (error instanceof CommanderError) {
      return error.exitCode === 0 ? 0 : EXIT_CODES.usage;
    }
    return reportErrors([convertToExportError(error)], dependencies);
  }
}
