import type { GoogleUser } from '../../platform/signIn';
import { getSignedInUser } from '../../services/session/storedSession';
import { type QueryState, useAccountQuery } from '../useQueries';

/** The data is null in the demo. */
export function useSignedInUser(): QueryState<GoogleUser | null> {
  return useAccountQuery(['signedInUser'], account =>
    getSignedInUser(account.runtime),
  );
}
