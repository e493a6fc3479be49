import {
  type EpochDay,
  formatIsoDate,
  parseDateText,
} from '@lekhapal/workbook';
import { addMonths } from '../../../src/accounting/dates';
import {
  createLocatedError,
  createValueError,
  findChild,
  getText,
  type XmlElement,
} from './element';

interface CreditPeriod {
  dayCount: number;
  monthCount: number;
}

const CREDIT_PERIOD_PATTERN = /^(\d{1,4}) ?(day|week|month|year)?s?$/i;
const CREDIT_PERIOD_UNITS: Record<string, CreditPeriod> = {
  day: { dayCount: 1, monthCount: 0 },
  week: { dayCount: 7, monthCount: 0 },
  month: { dayCount: 0, monthCount: 1 },
  year: { dayCount: 0, monthCount: 12 },
};
const DAYS_PER_CREDIT_MONTH = 30;

/** The date part of `20260405235900000` or `5-Apr-26 at 23:59`. */
const DATE_PREFIX_PATTERN = /^\d{8}|^\d\d?-[a-z]{3}-\d{2,4}/i;

/** `20260405` */
export function formatTallyDate(date: EpochDay): string {
  return formatIsoDate(date).replaceAll('-', '');
}

/** Returns a date that changes no figure, or undefined if it is unreadable. */
export function findDate(
  element: XmlElement | undefined,
  tag: string,
): EpochDay | undefined {
  const text = getText(element, tag) ?? '';
  return (
    parseDateText(DATE_PREFIX_PATTERN.exec(text)?.[0] ?? text) ?? undefined
  );
}

/** Throws if the field has a value that is not a date. */
export function getDate(
  element: XmlElement,
  tag: string,
): EpochDay | undefined {
  const field = findChild(element, tag);
  const date = findDate(element, tag);
  if (field && date === undefined) {
    throw createValueError(field, 'a date');
  }
  return date;
}

export function getRequiredDate(element: XmlElement, tag: string): EpochDay {
  const date = getDate(element, tag);
  if (date === undefined) {
    throw createLocatedError(element, `this ${element.tag} has no ${tag}.`);
  }
  return date;
}

function findCreditPeriod(element: XmlElement): CreditPeriod | undefined {
  const match = CREDIT_PERIOD_PATTERN.exec(
    getText(element, 'BILLCREDITPERIOD') ?? '',
  );
  if (!match) {
    return undefined;
  }
  const [, countText, unitName = 'day'] = match;
  const unit = CREDIT_PERIOD_UNITS[unitName.toLowerCase()];
  return {
    dayCount: Number(countText) * unit.dayCount,
    monthCount: Number(countText) * unit.monthCount,
  };
}

/** A bill's `BILLCREDITPERIOD` is a period from `billDate`, such as `2 Weeks`, or a date. */
export function getDueDate(
  bill: XmlElement,
  billDate: EpochDay | undefined,
): EpochDay | undefined {
  const period = findCreditPeriod(bill);
  if (!period) {
    return findDate(bill, 'BILLCREDITPERIOD');
  }
  return billDate === undefined
    ? undefined
    : addMonths(billDate, period.monthCount) + period.dayCount;
}

/** Returns a ledger's default credit period. */
export function getCreditDays(ledger: XmlElement): number | undefined {
  const period = findCreditPeriod(ledger);
  return period && period.monthCount * DAYS_PER_CREDIT_MONTH + period.dayCount;
}
