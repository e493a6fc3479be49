import type { Licence } from '../../platform/authApi';
import type { AccountContext } from '../accountContext';
import { computeLicenceStatus, type LicenceStatus } from './licenceStatus';

const LICENCE_SETTING = 'licence';

export function saveLicence(
  account: AccountContext,
  licence: Licence,
): Promise<void> {
  return account.settings.setValue(LICENCE_SETTING, licence);
}

/** Reads only the cached licence, so it works offline. Returns null for the demo, which has none. */
export async function getLicenceStatus(
  account: AccountContext,
): Promise<LicenceStatus | null> {
  const licence = await account.settings.getValue<Licence>(LICENCE_SETTING);
  const { clock } = account.runtime.dependencies;
  return licence && computeLicenceStatus(licence, clock.getTimestamp());
}

/** The one rule for screens, bubble, share queue and bot. Reports, Print and Call do not depend on it. */
export async function isSharingAllowed(
  account: AccountContext,
): Promise<boolean> {
  return account.isDemo || (await getLicenceStatus(account))?.isActive === true;
}
