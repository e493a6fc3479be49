import type { WorkbookSheets } from '@lekhapal/workbook';
import axios from 'axios';
import { createDemoWorkbook } from '../../src/demo/createDemoWorkbook';
import type { AppDependencies } from '../../src/platform/dependencies';
import type { Messaging } from '../../src/platform/messaging';
import type { Notifications } from '../../src/platform/notifications';
import {
  createFakeBackgroundTasks,
  type FakeBackgroundTasks,
} from '../../test/fakes/backgroundTasks';
import {
  createFakeBotDependencies,
  type FakeBotDependencies,
} from '../../test/fakes/botDependencies';
import { createFakeNotifications } from '../../test/fakes/notifications';
import { createDevServices } from '../signIn/devServices';
import { browserDocumentOutput } from './browserDocumentOutput';
import { browserSqlite } from './browserSqlite';
import { browserKeyValueStorage, browserSecretStorage } from './browserStorage';
import { browserViews } from './browserViews';
import { closeBubbleScreen } from './bubbleWindow';
import { logDeviceEvent } from './DeviceLog';
import { WORKBOOK_PATH } from './previewPaths';

export type BrowserDependencies = AppDependencies &
  FakeBotDependencies & { backgroundTasks: FakeBackgroundTasks };

const PERMISSIONS_KEY = 'permissions';

const loggingMessaging: Messaging = {
  getInstalledApps: async () => ['whatsapp'],
  shareFileToChat: async (target, file, message) =>
    logDeviceEvent({
      text: `WhatsApp to ${target.mobileNumber}:\n${message}`,
      file,
    }),
  openChat: async (target, message) =>
    logDeviceEvent({ text: `WhatsApp to ${target.mobileNumber}:\n${message}` }),
};

function createLoggingNotifications(): Notifications {
  const notifications = createFakeNotifications();
  return {
    ...notifications,
    showNotification: async ({ topic, title, body }) =>
      logDeviceEvent({
        text: `Notification: ${title}\n${body}`,
        onPress: () => notifications.pressNotification(topic),
      }),
  };
}

/** Keeps the granted permissions over a page reload, as a phone does over a restart. */
function createBrowserBotDependencies(): FakeBotDependencies {
  const fakes = createFakeBotDependencies();
  const { status } = fakes.permissions;
  Object.assign(
    status,
    JSON.parse(localStorage.getItem(PERMISSIONS_KEY) ?? '{}'),
  );
  window.addEventListener('pagehide', () =>
    localStorage.setItem(PERMISSIONS_KEY, JSON.stringify(status)),
  );
  fakes.bubble.closeScreen = closeBubbleScreen;
  return fakes;
}

export function createBrowserDependencies(): BrowserDependencies {
  return {
    ...browserDocumentOutput,
    ...createDevServices(browserKeyValueStorage),
    ...createBrowserBotDependencies(),
    sqlite: browserSqlite,
    keyValueStorage: browserKeyValueStorage,
    secretStorage: browserSecretStorage,
    messaging: loggingMessaging,
    notifications: createLoggingNotifications(),
    backgroundTasks: createFakeBackgroundTasks(),
    urlOpener: {
      openUrl: async url => logDeviceEvent({ text: `Opened ${url}` }),
    },
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    locale: {
      getLanguageCodes: () => navigator.languages.map(tag => tag.split('-')[0]),
    },
    clock: { getTimestamp: Date.now },
    views: browserViews,
    async loadDemoWorkbook(today) {
      const response = await axios.get<WorkbookSheets | null>(WORKBOOK_PATH);
      return response.data ?? createDemoWorkbook(today);
    },
  };
}
