import type { Period } from '../../../src/accounting/periods';
import { formatTallyDate } from '../xml/dates';
import type { Collection } from './collections';

export interface CollectionRequest extends Collection {
  companyName?: string;
  /** Sets the dates of opening and closing balances. It does not filter vouchers. */
  period?: Period;
}

/** Computed fields that echo the period that Tally really used. */
export const PERIOD_ECHO_TAGS = {
  from: 'LEKHAPALFROMDATE',
  to: 'LEKHAPALTODATE',
};

export function escapeXml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

/** Uses literal dates, because a filter on the period's variables matches nothing if Tally rejects the period. */
export function buildDateFilter({ from, to }: Period): string {
  return `$Date >= $$Date:"${formatTallyDate(from)}" AND $Date <= $$Date:"${formatTallyDate(to)}"`;
}

export function buildRequestXml({
  type,
  fields,
  filter,
  companyName,
  period,
}: CollectionRequest): string {
  const collectionName = `Lekhapal${type}`;
  const parts = [
    '<ENVELOPE><HEADER><VERSION>1</VERSION><TALLYREQUEST>Export</TALLYREQUEST>',
    `<TYPE>Collection</TYPE><ID>${collectionName}</ID></HEADER>`,
    '<BODY><DESC><STATICVARIABLES><SVEXPORTFORMAT>$$SysName:XML</SVEXPORTFORMAT>',
    companyName &&
      `<SVCURRENTCOMPANY>${escapeXml(companyName)}</SVCURRENTCOMPANY>`,
    // Without TYPE="Date", Tally silently answers for its current period.
    period &&
      `<SVFROMDATE TYPE="Date">${formatTallyDate(period.from)}</SVFROMDATE>`,
    period && `<SVTODATE TYPE="Date">${formatTallyDate(period.to)}</SVTODATE>`,
    '</STATICVARIABLES><TDL><TDLMESSAGE>',
    filter &&
      `<SYSTEM TYPE="Formulae" NAME="LekhapalFilter">${escapeXml(filter)}</SYSTEM>`,
    `<COLLECTION NAME="${collectionName}" ISMODIFY="No">`,
    `<TYPE>${type}</TYPE><FETCH>${fields.join(', ')}</FETCH>`,
    period && `<COMPUTE>${PERIOD_ECHO_TAGS.from}:##SVFromDate</COMPUTE>`,
    period && `<COMPUTE>${PERIOD_ECHO_TAGS.to}:##SVToDate</COMPUTE>`,
    filter && '<FILTERS>LekhapalFilter</FILTERS>',
    '</COLLECTION></TDLMESSAGE></TDL></DESC></BODY></ENVELOPE>',
  ];
  return parts.filter(Boolean).join('');
}
