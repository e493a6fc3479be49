import type { MessagingApp } from '../../platform/messaging';
import type { AccountContext } from '../accountContext';

const SETTING_NAME = 'messagingApp';

/** Returns the chosen app if it is installed, or else an installed one. Returns null if there is none. */
export async function getPreferredMessagingApp(
  account: AccountContext,
): Promise<MessagingApp | null> {
  const chosenApp = await account.settings.getValue<MessagingApp>(SETTING_NAME);
  const installedApps =
    await account.runtime.dependencies.messaging.getInstalledApps();
  return (
    installedApps.find(app => app === chosenApp) ?? installedApps[0] ?? null
  );
}

export function setPreferredMessagingApp(
  account: AccountContext,
  app: MessagingApp,
): Promise<void> {
  return account.settings.setValue(SETTING_NAME, app);
}
