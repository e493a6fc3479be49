import {
  BACKGROUND_REQUEST_POLICY,
  FOREGROUND_REQUEST_POLICY,
} from '../../api/requestPolicy';
import type { AccountContext } from '../accountContext';
import { createDemoSource } from '../demo/demoSource';
import { createGoogleSource } from './googleSource';
import type { SyncOptions } from './syncBooks';
import { clearSyncNotification } from './syncNotification';
import { type SyncResult, syncWorkbook } from './syncWorkbook';

/** `syncWorkbook` from the account's Drive, or from the sample workbook in the demo. */
export async function syncCompany(
  account: AccountContext,
  workbookId: string,
  options: SyncOptions,
): Promise<SyncResult> {
  const { runtime } = account;
  const policy =
    options.trigger === 'background'
      ? BACKGROUND_REQUEST_POLICY
      : FOREGROUND_REQUEST_POLICY;
  const source = account.isDemo
    ? createDemoSource(runtime, workbookId)
    : createGoogleSource(runtime.dependencies, workbookId, policy);
  const result = await syncWorkbook(account, source, options);
  await clearSyncNotification(account, workbookId);
  return result;
}
