import type { EpochDay } from '@lekhapal/workbook';
import { formatIsoDate } from '../../../src/accounting/dates';
import { getCompanyYear } from '../conversion/company';
import { ExportError } from '../exportError';
import { parseCompanies } from '../records/company';
import { getNameKey } from '../records/masters';
import type { CompanyRecord } from '../records/types';
import {
  IncompleteResponseError,
  requestCollection,
  type TallyConnection,
} from './client';
import { COMPANY_COLLECTION } from './collections';

/** Tally lists its companies at once, so a timeout means an open dialog. */
const COMPANY_LIST_TIMEOUT_MS = 30_000;

/** Returns the companies that are open in Tally, or only the one named `companyName`. Throws if there is none. */
export async function listCompanies(
  connection: TallyConnection,
  companyName: string | undefined,
): Promise<CompanyRecord[]> {
  const companies: CompanyRecord[] = [];
  await requestCollection(
    {
      ...connection,
      timeoutMs: Math.min(connection.timeoutMs, COMPANY_LIST_TIMEOUT_MS),
    },
    COMPANY_COLLECTION,
    element => companies.push(...parseCompanies(element)),
  );
  if (companies.length === 0) {
    throw new ExportError(
      'tally',
      'No company is loaded in Tally. Open your company in Tally.',
    );
  }
  if (companyName === undefined) {
    return companies;
  }
  const matches = companies.filter(
    ({ name }) => getNameKey(name) === getNameKey(companyName),
  );
  if (matches.length === 0) {
    const openNames = companies.map(({ name }) => `"${name}"`).join(', ');
    throw new ExportError(
      'tally',
      `"${companyName}" is not open in Tally. The open companies are: ${openNames}.`,
    );
  }
  return matches;
}

/** Returns the first day to export. Tally opens income and expense at zero on any date, so a later day must start a year. */
export function resolveBooksFrom(
  company: CompanyRecord,
  requestedDate: EpochDay | undefined,
): EpochDay {
  if (company.booksFrom === undefined) {
    throw new IncompleteResponseError('company details');
  }
  if (requestedDate === undefined || requestedDate <= company.booksFrom) {
    return company.booksFrom;
  }
  const yearStart = getCompanyYear(company, requestedDate).from;
  if (yearStart !== requestedDate) {
    throw new ExportError(
      'usage',
      `--books-from must be the first day of a financial year, such as ${formatIsoDate(yearStart)}.`,
    );
  }
  return requestedDate;
}

/** A restored copy keeps its GUID, so with the original open the two would overwrite one workbook. */
export function checkForDuplicateCompany(
  company: CompanyRecord,
  openCompanies: CompanyRecord[],
  requestedDate: EpochDay | undefined,
): void {
  const duplicate = openCompanies.find(
    other =>
      other !== company &&
      other.guid === company.guid &&
      resolveBooksFrom(other, requestedDate) ===
        resolveBooksFrom(company, requestedDate),
  );
  if (duplicate) {
    throw new ExportError(
      'tally',
      `"${duplicate.name}" is a copy of this company with the same first day. Close one of them in Tally, or choose one with --company.`,
    );
  }
}

/** Tally moves one of its two counters on any change, and a restore lowers them. */
export function hasSameCounters(
  left: CompanyRecord,
  right: CompanyRecord,
): boolean {
  return (
    left.guid === right.guid &&
    left.voucherAlterId === right.voucherAlterId &&
    left.masterAlterId === right.masterAlterId
  );
}
