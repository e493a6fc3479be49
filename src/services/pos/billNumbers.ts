import { getFinancialYear } from '../../accounting/periods';
import {
  selectLastSerial,
  upsertLastSerial,
} from '../../database/account/posSeriesQueries';
import { selectCompany } from '../../database/books/companyQueries';
import { selectLastVoucherSerial } from '../../database/books/posQueries';
import type { SqlReader, SqlWriter } from '../../platform/sqlite';
import type { CompanyContext } from '../companyContext';
import { BillError } from './billError';
import { getBillPrefix } from './billPrefix';
import { getPosCompany } from './posCompany';

/** The GST rules' limit for an invoice number. */
const MAX_NUMBER_LENGTH = 16;

export interface NumberSeries {
  companyId: string;
  prefix: string;
  /** Tally's last serial number under `prefix` in this financial year, which a reinstalled app continues from. */
  lastTallySerial: number;
}

export async function getNumberSeries(
  company: CompanyContext,
): Promise<NumberSeries> {
  const { account, companyId, books } = await getPosCompany(company);
  const prefix = await getBillPrefix(account);
  const lastTallySerial = await books.read(async reader => {
    const { fyStart } = await selectCompany(reader);
    const year = getFinancialYear(account.runtime.getToday(), fyStart);
    return selectLastVoucherSerial(reader, prefix, year);
  });
  return { companyId, prefix, lastTallySerial };
}

async function getNextSerial(
  reader: SqlReader,
  { companyId, prefix, lastTallySerial }: NumberSeries,
): Promise<number> {
  const lastSerial = await selectLastSerial(reader, companyId, prefix);
  return Math.max(lastSerial, lastTallySerial) + 1;
}

/** Returns the number that the next saved bill gets, without reserving it. */
export async function getNextBillNumber(
  company: CompanyContext,
): Promise<string> {
  const series = await getNumberSeries(company);
  const serial = await company.account.database.read(reader =>
    getNextSerial(reader, series),
  );
  return series.prefix + serial;
}

/** Call it in the transaction that saves the bill, so that a failed save leaves no gap. */
export async function reserveBillNumber(
  writer: SqlWriter,
  series: NumberSeries,
): Promise<string> {
  const serial = await getNextSerial(writer, series);
  const number = series.prefix + serial;
  if (number.length > MAX_NUMBER_LENGTH) {
    throw new BillError('numberTooLong');
  }
  await upsertLastSerial(writer, series.companyId, series.prefix, serial);
  return number;
}
