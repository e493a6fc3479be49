import {
  type EpochDay,
  type Ledger,
  type OpeningBill,
  parseMobileCell,
  PROFIT_AND_LOSS_LEDGER_NAME,
} from '@lekhapal/workbook';
import { findTaxType } from '../../../src/accounting/taxTypes';
import { getNameKey } from '../records/masters';
import type { LedgerRecord } from '../records/types';
import type { ConversionContext } from './context';
import { getMasterId } from './masterIndex';

export function isUnderGroup(
  ledger: LedgerRecord,
  reservedName: string,
  { groups }: ConversionContext,
): boolean {
  const group = groups.findMaster(ledger.parentName);
  return (
    group !== undefined &&
    groups
      .getAncestorPath(group)
      .some(ancestor => ancestor.reservedName === reservedName)
  );
}

/** A number without its own prefix is Indian, unless the ledger has another country code. */
function convertMobileNumbers(
  { name, mobile = '', countryCode = '' }: LedgerRecord,
  { diagnostics }: ConversionContext,
): string[] {
  const countryDigits = countryCode.replace(/^[+0]+/, '');
  const hasForeignCountryCode =
    /^\d+$/.test(countryDigits) && countryDigits !== '91';
  const text = hasForeignCountryCode
    ? mobile.replace(/(^|[,;/])[\s(]*0?(?=[1-9])/g, `$1+${countryDigits}`)
    : mobile;
  const { mobileNumbers, hasUnreadablePart } = parseMobileCell(text);
  if (hasUnreadablePart) {
    diagnostics.addWarning(
      `The mobile number of "${name}" cannot be read and was left out. Correct it in Tally.`,
    );
  }
  return mobileNumbers;
}

function findGroupId(
  ledger: LedgerRecord,
  { groups, diagnostics }: ConversionContext,
): string | undefined {
  const group = groups.findMaster(ledger.parentName);
  if (!ledger.parentName) {
    diagnostics.addError(
      ledger.location,
      `the ledger "${ledger.name}" has no group.`,
    );
  } else if (!group) {
    diagnostics.addMissingMaster(ledger.location, 'group', ledger.parentName);
  }
  return group && getMasterId(group);
}

export function convertLedgers(context: ConversionContext): Ledger[] {
  return context.ledgers.masters.map(ledger => {
    const isProfitAndLoss =
      getNameKey(ledger.reservedName ?? ledger.name) ===
      getNameKey(PROFIT_AND_LOSS_LEDGER_NAME);
    return {
      id: getMasterId(ledger),
      name: isProfitAndLoss ? PROFIT_AND_LOSS_LEDGER_NAME : ledger.name,
      groupId: isProfitAndLoss ? undefined : findGroupId(ledger, context),
      openingBalance: ledger.openingBalance ?? 0,
      mobileNumbers: convertMobileNumbers(ledger, context),
      gstin: ledger.gstin,
      address: ledger.address,
      state: ledger.state,
      pan: ledger.pan,
      creditDays: ledger.creditDays,
      taxType:
        ledger.dutyHead ??
        (isUnderGroup(ledger, 'Duties & Taxes', context)
          ? findTaxType(ledger.name)
          : undefined),
    };
  });
}

export function convertOpeningBills(
  { ledgers }: ConversionContext,
  booksFrom: EpochDay,
): OpeningBill[] {
  return ledgers.masters.flatMap(ledger =>
    (ledger.openingBills ?? []).map(bill => ({
      ...bill,
      ledgerId: getMasterId(ledger),
      date: bill.date ?? booksFrom,
    })),
  );
}
