import type { i18n as I18n } from 'i18next';
import { object, type ObjectSchema, string } from 'yup';
import { getFinancialYear } from '../../accounting/periods';
import {
  selectLastSerial,
  upsertLastSerial,
} from '../../database/account/posSeriesQueries';
import { selectCompany } from '../../database/books/companyQueries';
import { selectLastVoucherSerial } from '../../database/books/posQueries';
import type { SqlReader, SqlWriter } from '../../platform/sqlite';
import type { AccountContext } from '../accountContext';
import type { CompanyContext } from '../companyContext';
import { BillError } from './billError';
import { getPosCompany } from './posCompany';

const PREFIX_SETTING_NAME = 'posPrefix';
const DEFAULT_PREFIX = 'POS-';

/** The GST rules' limit for an invoice number. */
const MAX_NUMBER_LENGTH = 16;

/** Leaves six digits for the serial number. */
const MAX_PREFIX_LENGTH = 10;

export interface NumberSeries {
  companyId: string;
  prefix: string;
  /** Tally's last serial number under `prefix` in this financial year, which a reinstalled app continues from. */
  lastTallySerial: number;
}

/** Without a separator after a final digit, `A1` + `1` and `A` + `11` would be the same number. */
function normalizePrefix(text: string): string {
  return text.trim().toUpperCase().replace(/\d$/, '$&-');
}

export function createPrefixSchema(
  i18n: I18n,
): ObjectSchema<{ prefix: string }> {
  const t = i18n.getFixedT(null, 'pos', 'prefix.errors');
  return object({
    prefix: string()
      .transform(normalizePrefix)
      .required(t('required'))
      .matches(/^[A-Z0-9/-]*$/, t('characters'))
      .matches(/^(?![0/-])/, t('firstCharacter'))
      .max(MAX_PREFIX_LENGTH, t('tooLong', { maxLength: MAX_PREFIX_LENGTH })),
  });
}

export async function getBillPrefix(account: AccountContext): Promise<string> {
  return (
    (await account.settings.getValue<string>(PREFIX_SETTING_NAME)) ??
    DEFAULT_PREFIX
  );
}

/** Rejects with a `ValidationError` if `prefix` breaks a rule. */
export async function setBillPrefix(
  account: AccountContext,
  prefix: string,
): Promise<void> {
  const values = await createPrefixSchema(account.runtime.i18n).validate({
    prefix,
  });
  await account.settings.setValue(PREFIX_SETTING_NAME, values.prefix);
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
