/** A notification replaces the earlier one with the same topic. */
export type NotificationTopic = 'sync' | 'shareQueue';

export interface LocalNotification {
  topic: NotificationTopic;
  /** The name of the topic in the system's notification settings. */
  channelName: string;
  title: string;
  body: string;
}

export interface Notifications {
  /** Returns whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(topic: NotificationTopic): Promise<void>;
  /** Reports each press, including one that launched the app. Returns the unsubscribe function. */
  addPressListener(listener: (topic: NotificationTopic) => void): () => void;
}
