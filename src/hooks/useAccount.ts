import type { AccountContext } from '../services/accountContext';
import { useRuntime } from './useRuntime';
import { useAppSelector } from './useStore';

export function useAccount(): AccountContext {
  const runtime = useRuntime();
  const accountId = useAppSelector(state => state.session.accountId);
  if (accountId === null) {
    throw new Error('useAccount was called while session.accountId is null');
  }
  return runtime.getAccount(accountId);
}
