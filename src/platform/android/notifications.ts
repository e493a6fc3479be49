import notifee, {
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import Mustache from 'mustache';
import type { Clock } from '../device';
import type { Notifications } from '../notifications';
import { runLoggingErrors } from './logging';
import {
  createPressDispatcher,
  type NotificationPayload,
} from './notificationPresses';

/** Notifee parses titles and bodies as HTML. */
const escapeHtml = Mustache.escape;

export function createNotifications(clock: Clock): Notifications {
  const dispatcher = createPressDispatcher();

  function reportPress(notification: Notification | undefined): void {
    if (notification?.data) {
      dispatcher.reportPress(notification.data as NotificationPayload);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus === AuthorizationStatus.AUTHORIZED;
    },
    async showNotification({ topic, channelName, title, body }) {
      const displayId = `${topic}-${clock.getTimestamp()}`;
      await notifee.createChannel({ id: topic, name: channelName });
      await notifee.displayNotification({
        id: topic,
        title: escapeHtml(title),
        body: escapeHtml(body),
        data: { topic, displayId } satisfies NotificationPayload,
        android: {
          channelId: topic,
          smallIcon: 'ic_notification',
          onlyAlertOnce: true,
          pressAction: { id: 'default' },
          style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
        },
      });
    },
    cancelNotification: topic => notifee.cancelNotification(topic),
    addPressListener(listener) {
      runLoggingErrors('getInitialNotification', async () => {
        reportPress((await notifee.getInitialNotification())?.notification);
      });
      return dispatcher.addListener(listener);
    },
  };
}
