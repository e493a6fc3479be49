export interface Clock {
  /** Returns the milliseconds since the Unix epoch. */
  getTimestamp(): number;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface Locale {
  /** Returns the user's ISO 639 language codes, most preferred first. */
  getLanguageCodes(): string[];
}

export interface UrlOpener {
  /** Opens a `tel:`, `mailto:` or `https:` URL in another app. Rejects if no app handles it. */
  openUrl(url: string): Promise<void>;
}
