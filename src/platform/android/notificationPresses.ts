import type { NotificationTopic } from '../notifications';

export type NotificationPayload = {
  topic: NotificationTopic;
  /** Differs each time that a notification is shown. */
  displayId: string;
};

type PressListener = (topic: NotificationTopic) => void;

export interface PressDispatcher {
  /** Returns the unsubscribe function. */
  addListener(listener: PressListener): () => void;
  reportPress(payload: NotificationPayload): void;
}

/**
 * A press that starts the activity can be reported twice: as an event, possibly before any listener
 * exists, and as the initial notification. Listeners receive it once.
 */
export function createPressDispatcher(): PressDispatcher {
  const listeners = new Set<PressListener>();
  const deliveredIds = new Set<string>();

  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    reportPress({ topic, displayId }) {
      if (listeners.size > 0 && !deliveredIds.has(displayId)) {
        deliveredIds.add(displayId);
        listeners.forEach(listener => listener(topic));
      }
    },
  };
}
