import { isSharingAllowed } from '../../services/licence/cachedLicence';
import { useAccountQuery } from '../useQueries';

/** True while the licence loads, so that buttons do not flicker. The sharing service checks again. */
export function useSharingAllowed(): boolean {
  return useAccountQuery(['sharingAllowed'], isSharingAllowed).data ?? true;
}
