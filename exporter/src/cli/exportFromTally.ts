import type { EpochDay } from '@lekhapal/workbook';
import { getLocalDate } from '../../../src/accounting/dates';
import type { ExporterDependencies } from '../dependencies';
import { computeDigest } from '../digest';
import { convertToExportError, ExportError } from '../exportError';
import type { CompanyRecord } from '../records/types';
import type { TallyConnection } from '../tally/client';
import { checkForDuplicateCompany, listCompanies } from '../tally/companies';
import { readCompany } from '../tally/readCompany';
import { type Destination, openDestination } from './destination';
import { exportCompany } from './exportCompany';
import type { ExportOptions } from './options';

const MILLISECONDS_PER_SECOND = 1000;

export interface CompanyResult {
  /** The version that this result holds for. Absent if another attempt could end differently. */
  version?: string;
  error?: ExportError;
}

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

/**
 * Returns a digest that changes with the books and with the day, or undefined if Tally sent no counters.
 * Tally omits `voucherAlterId` until the company has a voucher.
 */
function getCompanyVersion(
  company: CompanyRecord,
  today: EpochDay,
): string | undefined {
  return company.masterAlterId === undefined
    ? undefined
    : computeDigest([company, today]);
}

/** Invalid data stays invalid until the books change. Any other failure may be temporary. */
function createFailureResult(
  company: CompanyRecord,
  version: string | undefined,
  { kind, message }: ExportError,
): CompanyResult {
  return {
    version: kind === 'invalidData' ? version : undefined,
    error: new ExportError(kind, `${company.name}: ${message}`),
  };
}

/** Exports each open company whose version is not in `previousResults`. One company's error does not stop the others. */
export async function exportOpenCompanies(
  options: ExportOptions,
  dependencies: ExporterDependencies,
  previousResults: CompanyResult[] = [],
): Promise<CompanyResult[]> {
  const today = getLocalDate(dependencies.getTimestamp());
  const companies = await listSelectedCompanies(options);
  const results: CompanyResult[] = [];
  let destination: Destination | undefined;
  for (const company of companies) {
    const version = getCompanyVersion(company, today);
    const previousResult = previousResults.find(
      result => result.version === version,
    );
    if (version && previousResult) {
      results.push(previousResult);
      continue;
    }
    destination ??= await openDestination(options, dependencies);
    try {
      checkForDuplicateCompany(company, companies, options.booksFrom);
      const records = await readCompany(company, {
        connection: getConnection(options),
        requestedBooksFrom: options.booksFrom,
        acceptsDeletions: Boolean(options.replace),
        stateDirectory: dependencies.stateDirectory,
        today,
        reportProgress: message =>
          dependencies.logger.info(`${company.name}: ${message}`),
      });
      await exportCompany(records, destination, dependencies);
      results.push({ version });
    } catch (error) {
      results.push(
        createFailureResult(company, version, convertToExportError(error)),
      );
    }
  }
  return results;
}

export function listErrors(results: CompanyResult[]): ExportError[] {
  return results.flatMap(result => result.error ?? []);
}
