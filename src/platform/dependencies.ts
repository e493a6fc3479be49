import type { EpochDay, WorkbookSheets } from '@lekhapal/workbook';
import type { AuthApi } from './authApi';
import type { AutoSend } from './autoSend';
import type { BackgroundTasks } from './backgroundTasks';
import type { Bubble } from './bubble';
import type { Contacts } from './contacts';
import type { Clipboard, Clock, Locale, UrlOpener } from './device';
import type {
  FileCache,
  PdfRenderer,
  Printer,
  ShareSheet,
} from './documentOutput';
import type { IncomingMessages } from './incomingMessages';
import type { Messaging } from './messaging';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { SignInProvider } from './signIn';
import type { SqliteDriver } from './sqlite';
import type { KeyValueStorage, SecretStorage } from './storage';
import type { NativeViews } from './views';

export interface ServiceUrls {
  /** The origin that serves `/drive/v3`. */
  drive: string;
  /** The origin that serves `/v4/spreadsheets`. */
  sheets: string;
  /** The developer's chat, which Contact to upgrade opens. */
  supportChat: string;
}

/** Everything that an entry point hands to the app. */
export interface AppDependencies {
  sqlite: SqliteDriver;
  keyValueStorage: KeyValueStorage;
  secretStorage: SecretStorage;
  signIn: SignInProvider;
  authApi: AuthApi;
  fileCache: FileCache;
  pdfRenderer: PdfRenderer;
  printer: Printer;
  shareSheet: ShareSheet;
  messaging: Messaging;
  incomingMessages: IncomingMessages;
  autoSend: AutoSend;
  bubble: Bubble;
  contacts: Contacts;
  permissions: Permissions;
  notifications: Notifications;
  backgroundTasks: BackgroundTasks;
  urlOpener: UrlOpener;
  clipboard: Clipboard;
  locale: Locale;
  clock: Clock;
  serviceUrls: ServiceUrls;
  views: NativeViews;
  /** Returns the workbook that Try demo imports. */
  loadDemoWorkbook(today: EpochDay): Promise<WorkbookSheets>;
}
