import { MILLISECONDS_PER_DAY } from '../../accounting/dates';
import type { AccountContext } from '../accountContext';
import { DocumentError } from '../documents/documentError';
import { isSharingAllowed } from '../licence/cachedLicence';

/** The receiving app can read a shared file long after the share sheet has closed. */
const CACHED_FILE_LIFETIME_MS = MILLISECONDS_PER_DAY;

/** Precedes every share and send. Rejects if the licence has ended, and deletes old files. */
export async function beginSharing(account: AccountContext): Promise<void> {
  const { dependencies, i18n } = account.runtime;
  if (!(await isSharingAllowed(account))) {
    throw new DocumentError('sharingDisabled', i18n.t('auth:sharingDisabled'));
  }
  await dependencies.fileCache.deleteFilesOlderThan(
    dependencies.clock.getTimestamp() - CACHED_FILE_LIFETIME_MS,
  );
}
