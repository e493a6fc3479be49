import { useMemo } from 'react';
import {
  type CompanyContext,
  getCompanyContext,
} from '../services/companyContext';
import { useAccount } from './useAccount';
import { useAppSelector } from './useStore';

export function useCompany(): CompanyContext {
  const account = useAccount();
  const activeCompany = useAppSelector(state => state.company.activeCompany);
  if (activeCompany === null) {
    throw new Error(
      'useCompany was called while company.activeCompany is null',
    );
  }
  return useMemo(
    () => getCompanyContext(account, activeCompany),
    [account, activeCompany],
  );
}
