import type { AppRuntime } from '../runtime';

/** Opens the developer's chat with a request that names `email`, by which the operator finds the licence. */
export function openUpgradeChat(
  runtime: AppRuntime,
  email: string,
): Promise<void> {
  const { serviceUrls, urlOpener } = runtime.dependencies;
  const message = runtime.i18n.t('auth:licence.upgradeMessage', { email });
  const separator = serviceUrls.supportChat.includes('?') ? '&' : '?';
  return urlOpener.openUrl(
    `${serviceUrls.supportChat}${separator}text=${encodeURIComponent(message)}`,
  );
}
