/**
 * - `sendPressed`: Auto-send pressed Send.
 * - `notPressed`: the Send button is left to the user.
 * - `notOpened`: Auto-send saw no WhatsApp window open. Android silently blocks some activity
 *   starts from the background.
 */
export type AutoSendResult = 'sendPressed' | 'notPressed' | 'notOpened';

/** A technical fact, such as a version or how often a view id was found. Never a name or a text. */
export interface DiagnosticEntry {
  name: string;
  value: string;
}

export interface AutoSend {
  /** Persistent, and initially false. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Returns whether the screen is on and the lock screen is dismissed. */
  isDeviceUnlocked(): Promise<boolean>;
  /**
   * Returns the result of the latest `Messaging` share, at most 10 seconds after it started. The
   * timer is native, so it also runs in a headless task. Returns `notPressed` at once if Auto-send
   * or the accessibility service is off, or `autoSendTitles` was null.
   */
  waitForResult(): Promise<AutoSendResult>;
  getDiagnostics(): Promise<DiagnosticEntry[]>;
}
