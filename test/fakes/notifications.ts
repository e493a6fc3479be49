import type {
  LocalNotification,
  Notifications,
  NotificationTopic,
} from '../../src/platform/notifications';

export interface FakeNotifications extends Notifications {
  visibleNotifications: Map<NotificationTopic, LocalNotification>;
  pressNotification(topic: NotificationTopic): void;
}

export function createFakeNotifications(): FakeNotifications {
  const visibleNotifications = new Map<NotificationTopic, LocalNotification>();
  const listeners = new Set<(topic: NotificationTopic) => void>();
  return {
    visibleNotifications,
    requestPermission: async () => true,
    async showNotification(notification) {
      visibleNotifications.set(notification.topic, notification);
    },
    async cancelNotification(topic) {
      visibleNotifications.delete(topic);
    },
    addPressListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pressNotification(topic) {
      visibleNotifications.delete(topic);
      listeners.forEach(listener => listener(topic));
    },
  };
}
