import type { EpochDay } from '@lekhapal/workbook';
import { formatPeriod, type Period } from '../../../src/accounting/periods';
import { ExportError } from '../exportError';
import type { CompanyRecord } from '../records/types';
import { findDate } from '../xml/dates';
import type { XmlElement } from '../xml/element';
import { requestCollection, type TallyConnection } from './client';
import type { Collection } from './collections';
import { PERIOD_ECHO_TAGS } from './requestXml';

/** The context of one read of one company. */
export interface CompanySession {
  connection: TallyConnection;
  company: CompanyRecord;
  booksFrom: EpochDay;
  today: EpochDay;
  cacheDirectory: string;
  reportProgress(message: string): void;
}

export function createWrongPeriodError(period: Period): ExportError {
  return new ExportError(
    'tally',
    `Tally answered for other dates than ${formatPeriod(period)}. It does so in Educational mode: check that its licence is active.`,
  );
}

/** Requests masters with their balances for `period`, and checks the dates that Tally echoes. */
export function requestMasters(
  { connection, company }: CompanySession,
  collection: Collection,
  period: Period,
  handleMaster: (element: XmlElement) => void,
): Promise<void> {
  return requestCollection(
    connection,
    { ...collection, companyName: company.name, period },
    element => {
      const from = findDate(element, PERIOD_ECHO_TAGS.from) ?? period.from;
      const to = findDate(element, PERIOD_ECHO_TAGS.to) ?? period.to;
      if (from !== period.from || to !== period.to) {
        throw createWrongPeriodError(period);
      }
      handleMaster(element);
    },
  );
}
