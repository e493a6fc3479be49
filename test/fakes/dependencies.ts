import type { AppDependencies } from '../../src/platform/dependencies';
import { createFakeAuthApi } from './authApi';
import { createFakeBackgroundTasks } from './backgroundTasks';
import { createFakeBotDependencies } from './botDependencies';
import { createFakeClock } from './clock';
import { createFakeDocumentOutput } from './documentOutput';
import { createFakeMessaging } from './messaging';
import { createMemorySqlite } from './nodeSqlite';
import { createFakeNotifications } from './notifications';
import { createFakeSignIn } from './signIn';
import { createFakeKeyValueStorage, createFakeSecretStorage } from './storage';
import { fakeViews } from './views';

/** axios rejects this scheme without opening a socket. */
const OFFLINE_URL = 'offline://localhost';

/** Returns in-memory dependencies that record their calls. Reuse the result to simulate a restart. */
export function createFakeDependencies<
  Overrides extends Partial<AppDependencies>,
>(overrides: Overrides = {} as Overrides) {
  const clock = overrides.clock ?? createFakeClock();
  const openedUrls: string[] = [];
  const copiedTexts: string[] = [];
  return {
    sqlite: createMemorySqlite(),
    keyValueStorage: createFakeKeyValueStorage(),
    secretStorage: createFakeSecretStorage(),
    signIn: createFakeSignIn(),
    ...createFakeDocumentOutput(clock),
    ...createFakeBotDependencies(),
    authApi: createFakeAuthApi(clock),
    messaging: createFakeMessaging(),
    notifications: createFakeNotifications(),
    backgroundTasks: createFakeBackgroundTasks(),
    urlOpener: {
      openedUrls,
      async openUrl(url: string) {
        openedUrls.push(url);
      },
    },
    clipboard: {
      copiedTexts,
      copyText: (text: string) => copiedTexts.push(text),
    },
    locale: { getLanguageCodes: () => ['en'] },
    clock,
    serviceUrls: {
      drive: OFFLINE_URL,
      sheets: OFFLINE_URL,
      supportChat: 'https://support.example/chat',
    },
    views: fakeViews,
    loadDemoWorkbook: async () => ({}),
    ...overrides,
  };
}
