import { findTaxType } from '../../../src/accounting/taxTypes';
import {
  getCreditDays,
  getDate,
  getDueDate,
  getRequiredDate,
} from '../xml/dates';
import {
  findDescendants,
  findChild,
  getFlag,
  getLines,
  getSelection,
  getText,
  joinText,
  type XmlElement,
} from '../xml/element';
import { getAmount, isForeignAmount } from '../xml/numbers';
import { omitEmptyList } from './emptyValues';
import { parseHistory, parseTaxHistory } from './tax';
import type { BankDetails, LedgerRecord, MasterRecord } from './types';

export function getPostalAddress(element: XmlElement): string | undefined {
  const lines = getLines(element, 'ADDRESS');
  const pinCode = getText(element, 'PINCODE');
  return lines && pinCode && !lines.includes(pinCode)
    ? joinText([lines, pinCode], ' - ')
    : lines;
}

/** Reads the newest row of a dated list or, in releases that lack the list, the ledger's own fields. */
function getLatestValue(
  ledger: XmlElement,
  listTag: string,
  getValue: (element: XmlElement) => string | undefined,
): string | undefined {
  const history = parseHistory(ledger, listTag, getValue);
  return history?.some(row => row.value)
    ? history.at(-1)?.value
    : getValue(ledger);
}

function getState(element: XmlElement): string | undefined {
  return getText(element, 'STATE', 'LEDSTATENAME', 'STATENAME');
}

function parseMobile(
  ledger: XmlElement,
): Pick<LedgerRecord, 'mobile' | 'countryCode'> {
  if (findChild(ledger, 'LEDGERMOBILE')) {
    return {
      mobile: getText(ledger, 'LEDGERMOBILE'),
      countryCode: getText(ledger, 'LEDGERCOUNTRYISDCODE'),
    };
  }
  const contact = findDescendants(ledger, 'CONTACTDETAILS.LIST').find(row =>
    getFlag(row, 'ISDEFAULTWHATSAPPNUM'),
  );
  return {
    mobile: getText(contact, 'PHONENUMBER'),
    countryCode: getText(contact, 'COUNTRYISDCODE'),
  };
}

function parseBankDetails(ledger: XmlElement): BankDetails | undefined {
  const bankAccountNumber = getText(ledger, 'BANKDETAILS');
  if (!bankAccountNumber) {
    return undefined;
  }
  return {
    bankAccountNumber,
    bankName: getSelection(ledger, 'BANKINGCONFIGBANK'),
    bankIfsc: getText(ledger, 'IFSCODE'),
    bankBranch: getText(ledger, 'BRANCHNAME', 'BANKBRANCHNAME'),
  };
}

function parseOpeningBills(ledger: XmlElement): LedgerRecord['openingBills'] {
  const bills = findDescendants(ledger, 'BILLALLOCATIONS.LIST').flatMap(
    bill => {
      const billRef = getText(bill, 'NAME');
      const amount = getAmount(bill, 'OPENINGBALANCE');
      const date = getDate(bill, 'BILLDATE');
      return billRef && amount
        ? [{ billRef, amount, date, dueDate: getDueDate(bill, date) }]
        : [];
    },
  );
  return omitEmptyList(bills);
}

function parseClosingValues(ledger: XmlElement): LedgerRecord['closingValues'] {
  return omitEmptyList(
    findDescendants(ledger, 'LEDGERCLOSINGVALUES.LIST').map(row => ({
      date: getRequiredDate(row, 'DATE'),
      amount: getAmount(row, 'AMOUNT') ?? 0,
    })),
  );
}

export function parseLedgerDetails(
  ledger: XmlElement,
): Omit<LedgerRecord, keyof MasterRecord> {
  return {
    openingBalance: getAmount(ledger, 'OPENINGBALANCE'),
    isForeign: isForeignAmount(ledger, 'OPENINGBALANCE') || undefined,
    ...parseMobile(ledger),
    gstin: getLatestValue(ledger, 'LEDGSTREGDETAILS.LIST', element =>
      getText(element, 'GSTIN', 'PARTYGSTIN'),
    ),
    address: getLatestValue(ledger, 'LEDMAILINGDETAILS.LIST', getPostalAddress),
    state:
      getLatestValue(ledger, 'LEDMAILINGDETAILS.LIST', getState) ??
      getLatestValue(ledger, 'LEDGSTREGDETAILS.LIST', getState),
    pan: getText(ledger, 'INCOMETAXNUMBER'),
    creditDays: getCreditDays(ledger),
    dutyHead: findTaxType(getText(ledger, 'GSTDUTYHEAD')),
    ...parseTaxHistory(ledger),
    bankDetails: parseBankDetails(ledger),
    openingBills: parseOpeningBills(ledger),
    closingValues: parseClosingValues(ledger),
  };
}
