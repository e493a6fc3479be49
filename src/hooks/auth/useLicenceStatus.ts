import { getLicenceStatus } from '../../services/licence/cachedLicence';
import type { LicenceStatus } from '../../services/licence/licenceStatus';
import { type QueryState, useAccountQuery } from '../useQueries';

/** The data is null in the demo. */
export function useLicenceStatus(): QueryState<LicenceStatus | null> {
  return useAccountQuery(['licenceStatus'], getLicenceStatus);
}
