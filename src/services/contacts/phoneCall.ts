import type { AccountContext } from '../accountContext';
import type { SendOutcome } from '../sharing/sendToChat';

/** Opens the dialler with the E.164 `mobileNumber`. It shares nothing, so it needs no licence. */
export async function openDialler(
  account: AccountContext,
  mobileNumber: string,
): Promise<SendOutcome> {
  if (account.isDemo) {
    return 'demo';
  }
  await account.runtime.dependencies.urlOpener.openUrl(`tel:${mobileNumber}`);
  return 'opened';
}
