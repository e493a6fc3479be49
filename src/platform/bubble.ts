import type { MessagingApp } from './messaging';

/** The props of the `LekhapalBubble` component. Both are absent unless a chat was detected. */
export interface BubbleScreenProps {
  chatTitle?: string;
  app?: MessagingApp;
}

export interface Bubble {
  /**
   * Persistent, and initially false. With the overlay permission and the accessibility service,
   * the bubble shows while WhatsApp is in the foreground. Disabling also stops manual mode.
   */
  setEnabled(isEnabled: boolean): Promise<void>;
  /**
   * Shows the bubble over every app until it is stopped, here or from its notification. For use
   * without the accessibility service. Rejects without the overlay permission.
   */
  startManualMode(): Promise<void>;
  stopManualMode(): Promise<void>;
  isManualModeRunning(): Promise<boolean>;
  /** Closes the translucent activity that renders `LekhapalBubble`. */
  closeScreen(): void;
}
