import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import {
  type CompanyOverview,
  getCompanyOverview,
} from '../services/companyOverview';
import { useCompany } from './useCompany';
import type { QueryState } from './useQueries';

export const CompanyOverviewContext = createContext<CompanyOverview | null>(
  null,
);

/** Loads the value of `CompanyOverviewContext`. It needs no focused screen. */
export function useCompanyOverviewQuery(): QueryState<CompanyOverview> {
  const company = useCompany();
  return useQuery({
    queryKey: [company.account.accountId, company.workbookId, 'overview'],
    queryFn: () => getCompanyOverview(company),
  });
}

export function useCompanyOverview(): CompanyOverview {
  const overview = useContext(CompanyOverviewContext);
  if (overview === null) {
    throw new Error(
      'useCompanyOverview was called outside CompanyOverviewContext',
    );
  }
  return overview;
}
