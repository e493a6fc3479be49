import { getLocalDate } from '../../../src/accounting/dates';
import type { ExporterDependencies } from '../dependencies';
import { computeDigest } from '../digest';
import { convertToExportError, ExportError } from '../exportError';
import type { CompanyRecord } from '../records/types';
import type { TallyConnection } from '../tally/client';
import { checkWorkbookIsUnshared, listCompanies } from '../tally/companies';
import { readCompany } from '../tally/readCompany';
import { exportCompany, openDestination } from './exportCompany';
import type { ExportOptions } from './options';

const MILLISECONDS_PER_SECOND = 1000;
const MILLISECONDS_PER_MINUTE = 60_000;

/** By company name, a digest of the day and of the details and counters that it was last exported with. */
type ExportedVersions = Map<string, string>;

function getConnection({ tallyUrl, timeout }: ExportOptions): TallyConnection {
  return { url: tallyUrl, timeoutMs: timeout * MILLISECONDS_PER_SECOND };
}

async function listSelectedCompanies(
  options: ExportOptions,
): Promise<CompanyRecord[]> {
  const companies = await listCompanies(
    getConnection(options),
    options.company,
  );
  if (options.output && companies.length > 1) {
    throw new ExportError(
      'usage',
      'Several companies are open and --output holds one. Choose it with --company.',
    );
  }
  return companies;
}

/** Exports each open company that is not in `exportedVersions`. One company's error does not stop the others. */
export async function exportOpenCompanies(
  options: ExportOptions,
  dependencies: ExporterDependencies,
  exportedVersions: ExportedVersions = new Map(),
): Promise<ExportError[]> {
  const today = getLocalDate(dependencies.getTimestamp());
  const getVersion = (company: CompanyRecord): string =>
    computeDigest([company, today]);
  const companies = await listSelectedCompanies(options);
  const changedCompanies = companies.filter(
    company =>
      company.voucherAlterId === undefined ||
      exportedVersions.get(company.name) !== getVersion(company),
  );
  if (changedCompanies.length === 0) {
    return [];
  }
  const destination = await openDestination(options, dependencies);
  const errors: ExportError[] = [];
  for (const company of changedCompanies) {
    const readOptions = {
      connection: getConnection(options),
      requestedBooksFrom: options.booksFrom,
      acceptsDeletions: Boolean(options.replace),
      stateDirectory: dependencies.stateDirectory,
      today,
      reportProgress: (message: string) =>
        dependencies.logger.info(`${company.name}: ${message}`),
    };
    exportedVersions.delete(company.name);
    try {
      checkWorkbookIsUnshared(company, companies, options.booksFrom);
      await exportCompany(
        await readCompany(company, readOptions),
        destination,
        dependencies,
      );
      exportedVersions.set(company.name, getVersion(company));
    } catch (error) {
      const { kind, message } = convertToExportError(error);
      errors.push(new ExportError(kind, `${company.name}: ${message}`));
    }
  }
  return errors;
}

/** Exports each change until the process ends. It stops only for an error that waiting cannot fix. */
export async function watchTally(
  options: ExportOptions,
  dependencies: ExporterDependencies,
): Promise<never> {
  const { logger } = dependencies;
  const exportedVersions: ExportedVersions = new Map();
  let previousReport = '';
  logger.info(
    `Watching Tally at ${options.tallyUrl}. Leave this window open; press Ctrl+C to stop.`,
  );
  for (;;) {
    const errors = await exportOpenCompanies(
      options,
      dependencies,
      exportedVersions,
    ).catch(error => [convertToExportError(error)]);
    const fatalError = errors.find(
      ({ kind }) => kind === 'usage' || kind === 'signIn',
    );
    if (fatalError) {
      throw fatalError;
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
