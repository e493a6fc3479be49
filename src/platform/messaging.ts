import type { CachedFile } from './documentOutput';

export type MessagingApp = 'whatsapp' | 'whatsappBusiness';

export interface ChatTarget {
  app: MessagingApp;
  /** An E.164 number. */
  mobileNumber: string;
  /**
   * The ledger name and the chat titles that Auto-send accepts as this recipient, besides the
   * number. Null leaves the Send button to the user.
   */
  autoSendTitles: string[] | null;
}

export interface Messaging {
  getInstalledApps(): Promise<MessagingApp[]>;
  /** Opens the chat with `file` attached and `message` as its caption. */
  shareFileToChat(
    target: ChatTarget,
    file: CachedFile,
    message: string,
  ): Promise<void>;
  /** Opens the chat with `message` typed in. */
  openChat(target: ChatTarget, message: string): Promise<void>;
}
