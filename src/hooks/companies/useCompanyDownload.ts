import { useState } from 'react';
import {
  getSyncFailure,
  type SyncFailure,
} from '../../services/sync/syncFailure';
import { openCompany } from '../../store/slices/companySlice';
import { runSync } from '../../store/slices/syncSlice';
import { useAccount } from '../useAccount';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useAppDispatch } from '../useStore';

interface CompanyDownload {
  /** The failure of the latest download. */
  failure: SyncFailure | null;
  startDownload(): void;
}

/** Imports a workbook, and opens it unless the user has left the screen meanwhile. */
export function useCompanyDownload(workbookId: string): CompanyDownload {
  const account = useAccount();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [failure, setFailure] = useState<SyncFailure | null>(null);

  const { run } = useAction(async () => {
    setFailure(null);
    const result = await dispatch(
      runSync(account, workbookId, 'download'),
    ).catch(error => setFailure(getSyncFailure(error)));
    if (result && navigation.isFocused()) {
      await dispatch(openCompany(account, result.company));
      // The background task now has a company whose failures it reports.
      await account.runtime.dependencies.notifications.requestPermission();
    }
  });
  return { failure, startDownload: run };
}
