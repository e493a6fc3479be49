import type { EpochDay } from '@lekhapal/workbook';
import { findTaxType } from '../../../src/accounting/taxTypes';
import { findDate } from '../xml/dates';
import { findDescendants, getText, type XmlElement } from '../xml/element';
import { getNumber } from '../xml/numbers';
import { omitEmptyList } from './emptyValues';
import type { DatedValue, TaxDetails, TaxHistory } from './types';

/** The list has the IGST rate and, again, its CGST and SGST halves. Tally writes zeros where it stored no rate. */
function getTotalRate(rateDetails: XmlElement[]): number | undefined {
  const rates = new Map(
    rateDetails.map(detail => [
      findTaxType(getText(detail, 'GSTRATEDUTYHEAD')),
      getNumber(detail, 'GSTRATE'),
    ]),
  );
  return (
    rates.get('igst') ||
    (rates.get('cgst') ?? 0) + (rates.get('sgst') ?? 0) ||
    undefined
  );
}

/** Parses the HSN and GST rate stored on a voucher line. */
export function parseTaxDetails(line: XmlElement): TaxDetails {
  return {
    hsn: getText(line, 'GSTHSNNAME'),
    gstRate: getTotalRate(findDescendants(line, 'RATEDETAILS.LIST')),
  };
}

/** Parses a master's list whose rows have `APPLICABLEFROM`, oldest first. */
export function parseHistory<Value>(
  master: XmlElement,
  listTag: string,
  getValue: (row: XmlElement) => Value | undefined,
): DatedValue<Value>[] | undefined {
  const history = findDescendants(master, listTag).map(row => ({
    from: findDate(row, 'APPLICABLEFROM') ?? 0,
    value: getValue(row),
  }));
  return omitEmptyList(history.sort((left, right) => left.from - right.from));
}

function getValueOnDate<Value>(
  history: DatedValue<Value>[] | undefined,
  date: EpochDay,
): Value | undefined {
  return history?.findLast(row => row.from <= date)?.value;
}

/** Takes the HSN and the rate each from the first of `masters` that has one on `date`. */
export function inheritTaxDetails(
  masters: (TaxHistory | undefined)[],
  date: EpochDay,
): TaxDetails {
  return {
    hsn: masters
      .map(master => getValueOnDate(master?.hsnHistory, date))
      .find(hsn => hsn !== undefined),
    gstRate: masters
      .map(master => getValueOnDate(master?.gstRateHistory, date))
      .find(rate => rate !== undefined),
  };
}

function getMasterRate(gstDetails: XmlElement): number | undefined {
  const isUntaxed = /^(Exempt|Nil Rated|Non-GST)$/i.test(
    getText(gstDetails, 'TAXABILITY') ?? '',
  );
  return isUntaxed
    ? 0
    : getTotalRate(
        findDescendants(
          gstDetails,
          'STATEWISEDETAILS.LIST',
          'RATEDETAILS.LIST',
        ),
      );
}

/** Releases before TallyPrime 3 keep the HSN in `GSTDETAILS.LIST`. */
export function parseTaxHistory(master: XmlElement): TaxHistory {
  const hsnHistories = ['HSNDETAILS.LIST', 'GSTDETAILS.LIST'].map(listTag =>
    parseHistory(master, listTag, row => getText(row, 'HSNCODE')),
  );
  return {
    hsnHistory: hsnHistories.find(history => history?.some(row => row.value)),
    gstRateHistory: parseHistory(master, 'GSTDETAILS.LIST', getMasterRate),
  };
}
