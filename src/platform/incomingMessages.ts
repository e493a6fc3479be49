import type { MessagingApp } from './messaging';

/**
 * A message that another person sent in a one-to-one chat. The notification listener never queues
 * group messages, the owner's own messages, reposts or messages older than one hour.
 */
export interface IncomingMessage {
  /** Derived from `app`, `chatId`, `timestamp` and `text`, so it is the same after a restart. */
  id: string;
  app: MessagingApp;
  /**
   * `<digits>@s.whatsapp.net`, whose digits are the sender's number; `<digits>@lid`, whose digits
   * are not; or the notification's key, which may be shared by chats and identifies nobody.
   */
  chatId: string;
  timestamp: number;
  text: string;
  /** The chat title. Senders can choose it, so it must never identify one. */
  senderName: string;
  /** A `tel:` URI, or a `content:` URI for `Contacts.getNumbers`. */
  senderUri: string | null;
}

export interface ListenerStatus {
  /** False also while access is granted, if the system has stopped the listener. */
  isConnected: boolean;
  /** When the listener last queued a message. */
  lastMessageTimestamp: number | null;
}

export interface IncomingMessages {
  /** Persistent, and initially false. While it is false the queue is empty and nothing is read. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Returns the queue in order of arrival. A message stays until it is removed or one hour old. */
  getQueuedMessages(): Promise<IncomingMessage[]>;
  /** Deletes the message's text and sender. `sendReply` still works afterwards. */
  removeMessage(messageId: string): Promise<void>;
  /** Rejects if the notification's reply action is no longer available. */
  sendReply(messageId: string, text: string): Promise<void>;
  getListenerStatus(): Promise<ListenerStatus>;
  /** Does nothing unless access is granted and the listener is disconnected. */
  rebindListener(): Promise<void>;
}
