import {
  type AgeingSlab,
  createSlabs,
  DEFAULT_SLAB_BOUNDS,
} from '../../accounting/ageing';
import {
  selectSlabBounds,
  upsertSlabBounds,
} from '../../database/account/ageingSlabQueries';
import type { CompanyContext } from '../companyContext';

export async function getSlabBounds({
  account,
  companyId,
}: CompanyContext): Promise<readonly number[]> {
  const bounds = await account.database.read(reader =>
    selectSlabBounds(reader, companyId),
  );
  return bounds ?? DEFAULT_SLAB_BOUNDS;
}

export async function getSlabs(company: CompanyContext): Promise<AgeingSlab[]> {
  return createSlabs(await getSlabBounds(company));
}

/** `bounds` must be ascending day counts. */
export function saveSlabBounds(
  { account, companyId }: CompanyContext,
  bounds: readonly number[],
): Promise<void> {
  return account.database.write(writer =>
    upsertSlabBounds(writer, companyId, bounds),
  );
}
