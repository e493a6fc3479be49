import { join } from 'node:path';
import type { EpochDay } from '@lekhapal/workbook';
import { computeDigest } from '../digest';
import { ExportError } from '../exportError';
import type { CompanyRecord, CompanyRecords } from '../records/types';
import { clearCacheAfterRestore } from './cache';
import { IncompleteResponseError } from './client';
import { hasSameCounters, listCompanies, resolveBooksFrom } from './companies';
import type { CompanySession } from './companySession';
import { readBalances } from './readBalances';
import { readCompanyGstin, readMasters } from './readMasters';
import { listMonths, readVouchers } from './readVouchers';
import { checkDeletions } from './checkDeletions';

const MAX_ATTEMPT_COUNT = 5;

interface ReadCompanyOptions extends Pick<
  CompanySession,
  'connection' | 'today' | 'reportProgress'
> {
  requestedBooksFrom?: EpochDay;
  /** Skips the check of deleted vouchers against Tally's balances. */
  acceptsDeletions: boolean;
  stateDirectory: string;
}

async function readRecords(
  company: CompanyRecord,
  options: ReadCompanyOptions,
): Promise<CompanyRecords> {
  const booksFrom = resolveBooksFrom(company, options.requestedBooksFrom);
  const cacheDirectory = join(
    options.stateDirectory,
    'cache',
    computeDigest([company.guid, company.booksFrom, booksFrom]),
  );
  const session: CompanySession = {
    ...options,
    company,
    booksFrom,
    cacheDirectory,
  };
  await clearCacheAfterRestore(cacheDirectory, company);
  const gstin = company.gstin ?? (await readCompanyGstin(session));
  const masters = await readMasters(session);
  const months = await listMonths(session);
  const voucherMonths = await readVouchers(session, months, masters);
  const balances = await readBalances(session, months, masters);
  const records = {
    company: { ...company, gstin },
    booksFrom,
    masters,
    voucherMonths,
    balances,
  };
  await checkDeletions(cacheDirectory, records, options.acceptsDeletions);
  return records;
}

/** An edit between two requests looks like an incomplete response, so only the counters can tell them apart. */
function catchIncompleteResponse(error: unknown): IncompleteResponseError {
  if (error instanceof IncompleteResponseError) {
    return error;
  }
  throw error;
}

/** Reads a consistent snapshot of a company: it repeats the read until the counters are equal before and after. */
export async function readCompany(
  listedCompany: CompanyRecord,
  options: ReadCompanyOptions,
): Promise<CompanyRecords> {
  let company = listedCompany;
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    const result = await readRecords(company, options).catch(
      catchIncompleteResponse,
    );
    const [currentCompany] = await listCompanies(
      options.connection,
      company.name,
    );
    if (hasSameCounters(company, currentCompany)) {
      if (result instanceof IncompleteResponseError) {
        throw result;
      }
      return result;
    }
    options.reportProgress('The books changed meanwhile. Reading the changes.');
    company = currentCompany;
  }
  throw new ExportError(
    'tally',
    'The books kept changing while they were read. Try again when data entry pauses.',
  );
}
