import type { i18n as I18n } from 'i18next';

/** Returns the subtitle that marks a shared report as narrowed by `searchText`, or none if it is blank. */
export function createSearchSubtitles(i18n: I18n, searchText = ''): string[] {
  return searchText.trim() ? [i18n.t('search:subtitle', { searchText })] : [];
}
