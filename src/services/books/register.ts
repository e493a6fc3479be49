import { parseIsoDate } from '../../accounting/dates';
import { groupBy } from '../../accounting/groupBy';
import { getMonth, type Period } from '../../accounting/periods';
import type {
  MonthlyVoucherSums,
  VoucherFilter,
  VoucherSums,
} from '../../database/books/voucherListQueries';
import type { CompanyContext } from '../companyContext';
import {
  addVoucherSums,
  getMonthlyVoucherSums,
  sumWithPosSubtotal,
  type VoucherListTotal,
} from './voucherList';

/** The type of the notes that reduce each register. */
export const REGISTER_NOTE_TYPES = {
  sales: 'creditNote',
  purchase: 'debitNote',
} as const;

export type RegisterKind = keyof typeof REGISTER_NOTE_TYPES;

export interface RegisterRequest extends Omit<VoucherFilter, 'voucherType'> {
  kind: RegisterKind;
}

export interface RegisterMonth extends VoucherListTotal {
  /** The part of the month that is inside the register's period. */
  period: Period;
}

interface RegisterSection {
  /** The months that have vouchers, oldest first. */
  months: RegisterMonth[];
  total: VoucherListTotal;
}

export interface Register {
  invoices: RegisterSection;
  notes: RegisterSection;
  /** Invoices less notes. */
  netTotal: VoucherSums;
}

function getMonthWithin(isoMonthStart: string, period: Period): Period {
  const month = getMonth(parseIsoDate(isoMonthStart));
  return {
    from: Math.max(month.from, period.from),
    to: Math.min(month.to, period.to),
  };
}

function createSection(
  rows: MonthlyVoucherSums[],
  period: Period,
): RegisterSection {
  const months = Array.from(
    groupBy(rows, row => row.isoMonthStart),
    ([isoMonthStart, monthRows]) => ({
      ...sumWithPosSubtotal(monthRows),
      period: getMonthWithin(isoMonthStart, period),
    }),
  );
  return {
    months: months.sort(
      (first, second) => first.period.from - second.period.from,
    ),
    total: sumWithPosSubtotal(rows),
  };
}

export async function getRegister(
  company: CompanyContext,
  { kind, ...filter }: RegisterRequest,
): Promise<Register> {
  const noteType = REGISTER_NOTE_TYPES[kind];
  const rows = await getMonthlyVoucherSums(company, filter, [kind, noteType]);
  const [invoices, notes] = [kind, noteType].map(voucherType =>
    createSection(
      rows.filter(row => row.voucherType === voucherType),
      filter.period,
    ),
  );
  return { invoices, notes, netTotal: addVoucherSums(rows, noteType) };
}
