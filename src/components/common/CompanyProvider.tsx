import type { PropsWithChildren, ReactElement } from 'react';
import {
  CompanyOverviewContext,
  useCompanyOverviewQuery,
} from '../../hooks/useCompanyOverview';
import { QueryView } from './QueryView';

/** Loads the active company's overview once for all screens below it. */
export function CompanyProvider({ children }: PropsWithChildren): ReactElement {
  const query = useCompanyOverviewQuery();
  return (
    <QueryView query={query}>
      {overview => (
        <CompanyOverviewContext value={overview}>
          {children}
        </CompanyOverviewContext>
      )}
    </QueryView>
  );
}
