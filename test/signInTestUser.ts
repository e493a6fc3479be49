import { MILLISECONDS_PER_DAY } from '../src/accounting/dates';
import { refreshLicence } from '../src/services/licence/refreshLicence';
import { signIn } from '../src/services/session/signIn';
import { getSignedInAccount } from '../src/services/session/storedSession';

/** Signs in through the fakes in `runtime.dependencies` and returns the account, whose trial starts now. */
export async function signInTestUser(runtime) {
  const outcome = await signIn(runtime);
  if (outcome !== 'signedIn') {
    throw new Error(`Expected the outcome "signedIn", got "${outcome}"`);
  }
  return getSignedInAccount(runtime);
}

/** Sets `trialStart` of the fake `AuthApi` to 31 days ago and refreshes the cached licence. */
export async function endTrial(runtime) {
  const { authApi, clock } = runtime.dependencies;
  authApi.trialStart = clock.getTimestamp() - 31 * MILLISECONDS_PER_DAY;
  await refreshLicence(runtime);
}
