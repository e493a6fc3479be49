import { type Firm, listFirms } from '../../services/companies/firms';
import { type QueryState, useAccountQuery } from '../useQueries';

export function useFirms(): QueryState<Firm[]> {
  return useAccountQuery(['firms'], listFirms);
}
