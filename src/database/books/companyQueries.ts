import type { Company, EpochDay } from '@lekhapal/workbook';
import type { SqlReader } from '../../platform/sqlite';

export async function selectCompany(reader: SqlReader): Promise<Company> {
  const [row] = await reader.query<{ details: string }>(
    'SELECT details FROM company',
  );
  return JSON.parse(row.details);
}

/** Returns the date of the latest voucher on or before `maxDate`, or null if there is none. */
export async function selectLatestVoucherDate(
  reader: SqlReader,
  maxDate: EpochDay,
): Promise<EpochDay | null> {
  const [row] = await reader.query<{ date: EpochDay | null }>(
    'SELECT max(date) AS date FROM vouchers WHERE date <= ?',
    [maxDate],
  );
  return row.date;
}
