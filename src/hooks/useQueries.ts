import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  useQuery,
} from '@tanstack/react-query';
import type { AccountContext } from '../services/accountContext';
import type { CompanyContext } from '../services/companyContext';
import { useAccount } from './useAccount';
import { useCompany } from './useCompany';

export interface QueryState<Data> {
  /** Undefined until the first load has finished. */
  data: Data | undefined;
  isError: boolean;
  refetch(): unknown;
}

/**
 * Loads while the screen is focused, and again after stored data changes or the app returns to the
 * foreground. `queryKey` must hold every input of `loadData`.
 */
export function useAccountQuery<Data>(
  queryKey: QueryKey,
  loadData: (account: AccountContext) => Promise<Data>,
): QueryState<Data> {
  const account = useAccount();
  return useQuery({
    queryKey: [account.accountId, ...queryKey],
    queryFn: () => loadData(account),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}

/** `useAccountQuery` for the active company. */
export function useCompanyQuery<Data>(
  queryKey: QueryKey,
  loadData: (company: CompanyContext) => Promise<Data>,
): QueryState<Data> {
  const company = useCompany();
  return useAccountQuery([company.workbookId, ...queryKey], () =>
    loadData(company),
  );
}
