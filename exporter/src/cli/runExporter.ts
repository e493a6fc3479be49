import { CommanderError } from 'commander';
import type { ExporterDependencies } from '../dependencies';
import {
  convertToExportError,
  EXIT_CODES,
  type ExportError,
} from '../exportError';
import { deleteRefreshToken } from '../google/tokenStore';
import { exportFromFiles } from './exportFromFiles';
import { exportOpenCompanies, listErrors } from './exportFromTally';
import { runWithLock } from './lock';
import { type ExportOptions, parseOptions } from './options';
import { watchTally } from './watchTally';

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
  if (options.watch) {
    return [await watchTally(options, dependencies)];
  }
  return listErrors(await exportOpenCompanies(options, dependencies));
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
    // Converting files to a file shares nothing with another exporter.
    const errors =
      options.xml && options.output
        ? await runExport(options, dependencies)
        : await runWithLock(dependencies.lockPort, () =>
            runExport(options, dependencies),
          );
    return reportErrors(errors, dependencies);
  } catch (error) {
    if (error instanceof CommanderError) {
      return error.exitCode === 0 ? 0 : EXIT_CODES.usage;
    }
    return reportErrors([convertToExportError(error)], dependencies);
  }
}
