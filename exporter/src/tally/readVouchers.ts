import { formatIsoDate, formatMonth } from '../../../src/accounting/dates';
import { sumBy } from '../../../src/accounting/money';
import { getMonth, type Period } from '../../../src/accounting/periods';
import { compressValue, type Loader } from '../compressValue';
import { checkVoucherCount } from '../conversion/limits';
import { computeDigest } from '../digest';
import type {
  MasterRecord,
  MasterRecords,
  VoucherRecord,
} from '../records/types';
import { getVoucherGuid, parseVoucher } from '../records/voucher';
import { getRequiredDate } from '../xml/dates';
import { getText, type XmlElement } from '../xml/element';
import { getCachedValue } from './cache';
import { IncompleteResponseError, requestCollection } from './client';
import { VOUCHER_FIELDS, VOUCHER_LIST_TAGS } from './collections';
import { type CompanySession, createWrongPeriodError } from './companySession';
import { containsDate, listFinancialYears, splitPeriod } from './periods';
import { buildDateFilter } from './requestXml';

/** A summary of one month's vouchers, from a list without their lines. */
export interface MonthListing {
  period: Period;
  voucherCount: number;
  idsDigest: string;
  /** Changes when a voucher of the month is added, altered, renumbered or deleted. */
  versionsDigest: string;
}

async function requestVouchers<Row>(
  { connection, company }: CompanySession,
  fields: string[],
  period: Period,
  parseRow: (element: XmlElement) => Row,
): Promise<Row[]> {
  const rows: Row[] = [];
  const request = {
    type: 'Voucher',
    fields,
    filter: buildDateFilter(period),
    companyName: company.name,
    period,
  };
  await requestCollection(connection, request, element => {
    const date = getRequiredDate(element, 'DATE');
    if (!containsDate(period, date)) {
      throw createWrongPeriodError(period);
    }
    rows.push(parseRow(element));
  });
  return rows;
}

function computeIdsDigest(rows: { id: string }[]): string {
  return computeDigest(rows.map(row => row.id).sort());
}

/** Lists a whole year, so that the list is not truncated at the same voucher as a month's full response. */
async function listMonthsOfYear(
  session: CompanySession,
  year: Period,
): Promise<MonthListing[]> {
  const yearRows = await requestVouchers(
    session,
    VOUCHER_LIST_TAGS,
    year,
    element => ({
      id: getVoucherGuid(element),
      date: getRequiredDate(element, 'DATE'),
      version: VOUCHER_LIST_TAGS.map(tag => getText(element, tag)).join('\n'),
    }),
  );
  return splitPeriod(year, getMonth).map(period => {
    const rows = yearRows.filter(row => containsDate(period, row.date));
    return {
      period,
      voucherCount: rows.length,
      idsDigest: computeIdsDigest(rows),
      versionsDigest: computeDigest(rows.map(row => row.version).sort()),
    };
  });
}

/** Lists every month of the books, including those of post-dated vouchers. */
export async function listMonths(
  session: CompanySession,
): Promise<MonthListing[]> {
  const months: MonthListing[] = [];
  const lastDate = Math.max(
    session.today,
    session.company.lastVoucherDate ?? session.today,
  );
  for (const year of listFinancialYears(session, lastDate)) {
    months.push(...(await listMonthsOfYear(session, year)));
    checkVoucherCount(sumBy(months, month => month.voucherCount));
  }
  return months;
}

async function requestMonth(
  session: CompanySession,
  month: MonthListing,
): Promise<VoucherRecord[]> {
  const monthName = formatMonth(month.period.from);
  if (month.voucherCount > 0) {
    session.reportProgress(
      `Reading ${monthName} (vouchers: ${month.voucherCount})`,
    );
  }
  const vouchers = await requestVouchers(
    session,
    VOUCHER_FIELDS,
    month.period,
    parseVoucher,
  );
  if (computeIdsDigest(vouchers) !== month.idsDigest) {
    throw new IncompleteResponseError(`vouchers for ${monthName}`);
  }
  return vouchers;
}

function indexMastersByName<Master extends MasterRecord>(
  masters: Master[],
): Map<string | undefined, Master> {
  return new Map(masters.map(master => [master.name, master]));
}

/**
 * Returns a function that resolves the master names in a voucher to GUIDs and units. A rename changes no
 * voucher's ALTERID, so this is what shows that a cached voucher holds an old name.
 */
function createNameResolver(
  masters: MasterRecords,
): (voucher: VoucherRecord) => unknown {
  const voucherTypes = indexMastersByName(masters.voucherTypes);
  const ledgers = indexMastersByName(masters.ledgers);
  const stockItems = indexMastersByName(masters.stockItems);
  const godowns = indexMastersByName(masters.godowns);
  return voucher => [
    voucherTypes.get(voucher.typeName)?.guid,
    ledgers.get(voucher.partyLedgerName)?.guid,
    voucher.entries.map(entry => ledgers.get(entry.ledgerName)?.guid),
    voucher.itemLines.map(({ itemName, batches }) => [
      stockItems.get(itemName)?.guid,
      stockItems.get(itemName)?.unitText,
      batches.map(batch => godowns.get(batch.godownName)?.guid),
    ]),
  ];
}

/** Returns the vouchers of `months`, requesting only the months that changed since they were cached. */
export async function readVouchers(
  session: CompanySession,
  months: MonthListing[],
  masters: MasterRecords,
): Promise<Loader<VoucherRecord[]>[]> {
  const resolveNames = createNameResolver(masters);
  const voucherMonths: Loader<VoucherRecord[]>[] = [];
  for (const month of months) {
    const monthVouchers = await getCachedValue<VoucherRecord[]>(
      session.cacheDirectory,
      {
        name: `vouchers-${formatIsoDate(month.period.from)}`,
        getInputs: vouchers => [
          month.versionsDigest,
          vouchers.map(resolveNames),
        ],
        loadValue: () => requestMonth(session, month),
      },
    );
    voucherMonths.push(compressValue(monthVouchers));
  }
  return voucherMonths;
}
