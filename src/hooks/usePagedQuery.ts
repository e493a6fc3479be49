import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { CompanyContext } from '../services/companyContext';
import type { Page } from '../services/page';
import { useCompany } from './useCompany';
import type { QueryState } from './useQueries';

export interface PagedQueryState<Row, Summary = unknown> extends QueryState<
  Row[]
> {
  /** Carries what a page holds besides its rows, such as the report's totals. */
  firstPage: Summary | undefined;
  loadNextPage(): void;
}

/** `useCompanyQuery` for a long list. `data` holds the rows of all loaded pages. The first cursor is null. */
export function usePagedQuery<Row, Cursor, Summary = unknown>(
  queryKey: QueryKey,
  loadPage: (
    company: CompanyContext,
    cursor: Cursor | null,
  ) => Promise<Page<Row, Cursor> & Summary>,
): PagedQueryState<Row, Summary> {
  const company = useCompany();
  const { data, isError, refetch, hasNextPage, fetchNextPage } =
    useInfiniteQuery({
      queryKey: [company.account.accountId, company.workbookId, ...queryKey],
      queryFn: ({ pageParam }) => loadPage(company, pageParam as Cursor | null),
      initialPageParam: null as Cursor | null,
      getNextPageParam: page => page.nextCursor,
      enabled: useIsFocused(),
      placeholderData: keepPreviousData,
    });
  const rows = useMemo(() => data?.pages.flatMap(page => page.rows), [data]);

  function loadNextPage(): void {
    if (hasNextPage) {
      fetchNextPage({ cancelRefetch: false });
    }
  }

  return {
    data: rows,
    firstPage: data?.pages[0],
    isError,
    refetch,
    loadNextPage,
  };
}
