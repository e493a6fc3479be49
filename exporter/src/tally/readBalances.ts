import type { EpochDay } from '@lekhapal/workbook';
import { formatDate, formatIsoDate } from '../../../src/accounting/dates';
import { getMonth, type Period } from '../../../src/accounting/periods';
import { computeDigest } from '../digest';
import { getObjectName } from '../records/masters';
import type {
  BalanceRecords,
  MasterRecord,
  MasterRecords,
} from '../records/types';
import { getText, type XmlElement } from '../xml/element';
import { getAmount, isForeignAmount } from '../xml/numbers';
import { getCachedValue } from './cache';
import { IncompleteResponseError } from './client';
import {
  type Collection,
  LEDGER_BALANCE_COLLECTION,
  STOCK_BALANCE_COLLECTION,
} from './collections';
import { type CompanySession, requestMasters } from './companySession';
import { listFinancialYears, splitPeriod } from './periods';
import type { MonthListing } from './readVouchers';

const AVERAGE_COSTING_METHOD = 'Avg. Cost';

interface BalanceQuery<Row> {
  cacheName: string;
  collection: Collection;
  /** The masters that must each have a row. */
  masters: MasterRecord[];
  /** Each starts with its financial year and ends on the date of the balances. */
  periods: Period[];
  parseRow(element: XmlElement, date: EpochDay): Row;
}

/** Returns everything that the balances on `date` depend on. */
type BalanceInputsGetter = (date: EpochDay) => unknown;

function parseLedgerBalance(
  element: XmlElement,
  date: EpochDay,
): BalanceRecords['ledgers'][number] {
  return {
    name: getObjectName(element),
    date,
    amount: getAmount(element, 'CLOSINGBALANCE') ?? 0,
    isForeign: isForeignAmount(element, 'CLOSINGBALANCE'),
  };
}

export function parseStockBalance(
  element: XmlElement,
  date: EpochDay,
): BalanceRecords['stockItems'][number] {
  return {
    name: getObjectName(element),
    date,
    quantityText: getText(element, 'CLOSINGBALANCE'),
    value: getAmount(element, 'CLOSINGVALUE') ?? 0,
  };
}

async function requestBalances<Row>(
  session: CompanySession,
  query: BalanceQuery<Row>,
  period: Period,
): Promise<Row[]> {
  const subject = `${query.collection.type} balances on ${formatDate(period.to)}`;
  session.reportProgress(`Reading ${subject}`);
  const missingNames = new Set(query.masters.map(master => master.name));
  const rows: Row[] = [];
  await requestMasters(session, query.collection, period, element => {
    if (missingNames.delete(getObjectName(element))) {
      rows.push(query.parseRow(element, period.to));
    }
  });
  if (missingNames.size > 0) {
    throw new IncompleteResponseError(subject);
  }
  return rows;
}

async function runQuery<Row>(
  session: CompanySession,
  getInputs: BalanceInputsGetter,
  query: BalanceQuery<Row>,
): Promise<Row[]> {
  if (query.masters.length === 0) {
    return [];
  }
  const rowsByPeriod: Row[][] = [];
  for (const period of query.periods) {
    rowsByPeriod.push(
      await getCachedValue(session.cacheDirectory, {
        name: `${query.cacheName}-${formatIsoDate(getMonth(period.to).from)}`,
        getInputs: () => [period, getInputs(period.to)],
        loadValue: () => requestBalances(session, query, period),
      }),
    );
  }
  return rowsByPeriod.flat();
}

/** Returns each financial year to its end, and the last one to `closingDate`. */
function listYearPeriods(
  session: CompanySession,
  closingDate: EpochDay,
): Period[] {
  return listFinancialYears(session, closingDate).map(year => ({
    from: year.from,
    to: Math.min(year.to, closingDate),
  }));
}

function listMonthEndPeriods(year: Period): Period[] {
  return splitPeriod(year, getMonth)
    .slice(0, -1)
    .map(month => ({ from: year.from, to: month.to }));
}

/**
 * Reads Tally's closing balances at each year end and on the day that the books last changed, so that
 * a new day alone changes no sheet. The app computes average cost, so other items get month ends too.
 */
export async function readBalances(
  session: CompanySession,
  months: MonthListing[],
  masters: MasterRecords,
): Promise<BalanceRecords> {
  const mastersDigest = computeDigest([session.company.masterAlterId, masters]);
  const getInputs: BalanceInputsGetter = date => [
    mastersDigest,
    months.filter(month => month.voucherCount > 0 && month.period.from <= date),
  ];
  const closingDate = await getCachedValue(session.cacheDirectory, {
    name: 'closing-date',
    getInputs: () => [
      getInputs(Infinity),
      listFinancialYears(session, session.today),
    ],
    loadValue: async () => Math.max(session.today, session.booksFrom),
  });
  const years = listYearPeriods(session, closingDate);
  const ledgers = await runQuery(session, getInputs, {
    cacheName: 'ledger-balances',
    collection: LEDGER_BALANCE_COLLECTION,
    masters: masters.ledgers,
    periods: years,
    parseRow: parseLedgerBalance,
  });
  const yearEndStock = await runQuery(session, getInputs, {
    cacheName: 'stock-balances',
    collection: STOCK_BALANCE_COLLECTION,
    masters: masters.stockItems,
    periods: years,
    parseRow: parseStockBalance,
  });
  const monthEndStock = await runQuery(session, getInputs, {
    cacheName: 'month-end-stock-balances',
    collection: {
      ...STOCK_BALANCE_COLLECTION,
      filter: `NOT ($CostingMethod = "${AVERAGE_COSTING_METHOD}")`,
    },
    masters: masters.stockItems.filter(
      item =>
        (item.costingMethod ?? AVERAGE_COSTING_METHOD) !==
        AVERAGE_COSTING_METHOD,
    ),
    periods: years.flatMap(listMonthEndPeriods),
    parseRow: parseStockBalance,
  });
  return { ledgers, stockItems: yearEndStock.concat(monthEndStock) };
}
