import { isLanguage, type Language } from '../../i18n/createI18n';
import type { AppRuntime } from '../runtime';

/** The language belongs to the device, so it also applies on Login and survives a sign-out. */
const SAVED_LANGUAGE_KEY = 'language';

/** Applies the saved language, if any. The app and each headless task call this first. */
export async function restoreLanguage(runtime: AppRuntime): Promise<void> {
  const code =
    await runtime.dependencies.keyValueStorage.getItem(SAVED_LANGUAGE_KEY);
  if (isLanguage(code) && code !== runtime.i18n.language) {
    await runtime.i18n.changeLanguage(code);
  }
}

export async function saveLanguage(
  runtime: AppRuntime,
  language: Language,
): Promise<void> {
  await runtime.dependencies.keyValueStorage.setItem(
    SAVED_LANGUAGE_KEY,
    language,
  );
  await runtime.i18n.changeLanguage(language);
  // Loaded reports contain labels that their services translated.
  runtime.notifyChange();
}
