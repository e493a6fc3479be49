import { logError } from '../logError';
import type { AppRuntime } from '../runtime';
import { refreshLicence } from './refreshLicence';

/** Lets a payment enable the bot while the app is closed, and reports a refused session. Never rejects. */
export async function refreshLicenceInBackground(
  runtime: AppRuntime,
): Promise<void> {
  const { i18n, dependencies } = runtime;
  try {
    if ((await refreshLicence(runtime)) === 'refused') {
      await dependencies.notifications.showNotification({
        topic: 'sync',
        channelName: i18n.t('sync:notification.channelName'),
        title: i18n.t('auth:expiryNotification.title'),
        body: i18n.t('auth:expiryNotification.body'),
      });
    }
  } catch (error) {
    logError('Background licence refresh', error);
  }
}
