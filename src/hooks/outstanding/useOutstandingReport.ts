import { useDeferredValue, useMemo } from 'react';
import type { OutstandingFilter } from '../../database/books/ageingQueries';
import type { CompanyContext } from '../../services/companyContext';
import {
  type BillWiseReport,
  getBillWiseReport,
  searchBillWiseReport,
} from '../../services/outstanding/billWiseReport';
import type {
  OutstandingReport,
  OutstandingRow,
} from '../../services/outstanding/outstandingReport';
import {
  type OutstandingSortKey,
  sortOutstandingRows,
} from '../../services/outstanding/outstandingSort';
import {
  getPartyWiseReport,
  type PartyWiseReport,
  searchPartyWiseReport,
} from '../../services/outstanding/partyWiseReport';
import { type QueryState, useCompanyQuery } from '../useQueries';

export const OUTSTANDING_VIEWS = ['partyWise', 'billWise'] as const;
type OutstandingView = (typeof OUTSTANDING_VIEWS)[number];

export interface OutstandingOptions extends OutstandingFilter {
  view: OutstandingView;
  sortKey: OutstandingSortKey;
  searchText: string;
}

export type OutstandingResult =
  | { view: 'partyWise'; report: PartyWiseReport }
  | { view: 'billWise'; report: BillWiseReport };

async function loadResult(
  company: CompanyContext,
  view: OutstandingView,
  filter: OutstandingFilter,
): Promise<OutstandingResult> {
  return view === 'partyWise'
    ? { view, report: await getPartyWiseReport(company, filter) }
    : { view, report: await getBillWiseReport(company, filter) };
}

function sortReport<Row extends OutstandingRow>(
  report: OutstandingReport<Row>,
  sortKey: OutstandingSortKey,
): OutstandingReport<Row> {
  return { ...report, rows: sortOutstandingRows(report.rows, sortKey) };
}

function searchAndSortResult(
  { view, report }: OutstandingResult,
  searchText: string,
  sortKey: OutstandingSortKey,
): OutstandingResult {
  return view === 'partyWise'
    ? {
        view,
        report: sortReport(searchPartyWiseReport(report, searchText), sortKey),
      }
    : {
        view,
        report: sortReport(searchBillWiseReport(report, searchText), sortKey),
      };
}

/** Searches and sorts in memory, so that neither repeats the FIFO of a past date. */
export function useOutstandingReport({
  view,
  sortKey,
  searchText,
  ...filter
}: OutstandingOptions): QueryState<OutstandingResult> {
  const { data, isError, refetch } = useCompanyQuery(
    ['outstanding', view, filter],
    company => loadResult(company, view, filter),
  );
  const deferredText = useDeferredValue(searchText);
  const result = useMemo(
    () => data && searchAndSortResult(data, deferredText, sortKey),
    [data, deferredText, sortKey],
  );
  return { data: result, isError, refetch };
}
