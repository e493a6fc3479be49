import type { Company, EpochDay, Paise, Quantity } from '@lekhapal/workbook';
import { MAX_DATE, MIN_DATE } from '../../accounting/dateLimits';
import type { Period } from '../../accounting/periods';
import {
  type CostOffset,
  getClosingValue,
  getCostOffset,
  getValuationPeriod,
  type ItemPosition,
} from '../../accounting/stockValuation';
import type { SqlReader, SqlWriter } from '../../platform/sqlite';
import { insertRows, type SqlRow, type TableColumns } from '../insertRows';
import { buildKeyCondition, type KeySelection } from '../keyFilter';
import { createRawSql, selectRows, sql } from '../sqlFragment';
import { selectCompany } from './companyQueries';
import { buildItemPositionJoins, ITEM_POSITION_COLUMNS } from './itemPositions';

const ITEM_VALUATIONS: TableColumns = {
  name: 'item_valuations',
  columns: [
    'item_key',
    'from_date',
    'to_date',
    'last_change_date',
    'closing_quantity',
    'closing_value',
    'quantity_offset',
    'value_offset',
  ],
};

interface Valuation {
  fromDate: EpochDay;
  lastChangeDate: EpochDay;
  quantity: Quantity;
  value: Paise;
  offset: CostOffset;
  nextOffset: CostOffset;
}

interface PeriodEndPosition extends ItemPosition {
  itemKey: number;
  openingQuantity: Quantity;
  openingValue: Paise;
}

/** Returns the two periods around `booksFrom`, and each later one with a movement or a Tally value. */
async function selectValuationPeriods(
  reader: SqlReader,
  company: Company,
  itemKeys: KeySelection,
): Promise<Period[]> {
  const isSelected = createRawSql(buildKeyCondition('item_key', itemKeys));
  const changes = await selectRows<{ date: EpochDay }>(
    reader,
    sql`SELECT DISTINCT date FROM item_cumulative_totals WHERE ${isSelected}
    UNION SELECT DISTINCT date FROM tally_stock_balances WHERE ${isSelected}
    ORDER BY date`,
  );
  const periods = [
    getValuationPeriod(company.booksFrom - 1, company),
    getValuationPeriod(company.booksFrom, company),
  ];
  for (const { date } of changes) {
    if (date > periods[periods.length - 1].to) {
      periods.push(getValuationPeriod(date, company));
    }
  }
  return periods;
}

function selectPeriodEndPositions(
  reader: SqlReader,
  period: Period,
  itemKeys: KeySelection,
  includesUnchanged: boolean,
): Promise<PeriodEndPosition[]> {
  const isIncluded = includesUnchanged
    ? sql`1`
    : sql`(totals.date >= ${period.from} OR tally.date >= ${period.from})`;
  return selectRows(
    reader,
    sql`SELECT item.item_key AS itemKey, item.opening_quantity AS openingQuantity,
      item.opening_value AS openingValue, ${ITEM_POSITION_COLUMNS}
    FROM stock_items AS item ${buildItemPositionJoins(period.to)}
    WHERE ${createRawSql(buildKeyCondition('item.item_key', itemKeys))} AND ${isIncluded}`,
  );
}

/** `previous` is undefined for the period before `booksFrom`, which holds the opening stock. */
function createValuation(
  position: PeriodEndPosition,
  period: Period,
  previous: Valuation | undefined,
): Valuation {
  const offset = previous?.nextOffset ?? {
    quantityOffset: position.openingQuantity,
    valueOffset: position.openingValue,
  };
  const lastChangeDate = Math.max(
    period.from,
    position.lastMovementDate ?? MIN_DATE,
    position.tallyDate ?? MIN_DATE,
  );
  const value =
    lastChangeDate === MIN_DATE
      ? position.openingValue
      : getClosingValue(position, offset);
  return {
    fromDate: period.from,
    lastChangeDate,
    quantity: position.quantity,
    value,
    offset,
    nextOffset: getCostOffset(position, value),
  };
}

function convertToRows(itemKey: number, valuations: Valuation[]): SqlRow[] {
  return valuations.map((valuation, index) => [
    itemKey,
    valuation.fromDate,
    index + 1 < valuations.length
      ? valuations[index + 1].fromDate - 1
      : MAX_DATE,
    valuation.lastChangeDate,
    valuation.quantity,
    valuation.value,
    valuation.offset.quantityOffset,
    valuation.offset.valueOffset,
  ]);
}

/** Call it after the company, the items, Tally's stock balances and the cumulative totals are written. */
export async function rebuildItemValuations(
  writer: SqlWriter,
  itemKeys: KeySelection,
): Promise<void> {
  const company = await selectCompany(writer);
  const valuationsByItem = new Map<number, Valuation[]>();
  for (const period of await selectValuationPeriods(
    writer,
    company,
    itemKeys,
  )) {
    const positions = await selectPeriodEndPositions(
      writer,
      period,
      itemKeys,
      period.from <= company.booksFrom,
    );
    for (const position of positions) {
      const valuations = valuationsByItem.get(position.itemKey) ?? [];
      valuations.push(createValuation(position, period, valuations.at(-1)));
      valuationsByItem.set(position.itemKey, valuations);
    }
  }
  await writer.execute(
    `DELETE FROM item_valuations WHERE ${buildKeyCondition('item_key', itemKeys)}`,
  );
  await insertRows(
    writer,
    ITEM_VALUATIONS,
    Array.from(valuationsByItem).flatMap(([itemKey, valuations]) =>
      convertToRows(itemKey, valuations),
    ),
  );
}
