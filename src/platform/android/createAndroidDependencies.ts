import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import { getLocales } from 'react-native-localize';
import type { AppDependencies } from '../dependencies';
import type { Clock } from '../device';
import { backgroundTasks } from './backgroundTasks';
import { BarChart } from './BarChart';
import { DatePicker } from './DatePicker';
import { createDocumentFiles } from './documentFiles';
import { HtmlView } from './HtmlView';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { shareSheet } from './shareSheet';
import NativeAutoSend from './specs/NativeAutoSend';
import NativeBubble from './specs/NativeBubble';
import NativeContacts from './specs/NativeContacts';
import NativeIncomingMessages from './specs/NativeIncomingMessages';
import NativeMessaging from './specs/NativeMessaging';
import NativePrinter from './specs/NativePrinter';
import { sqlite } from './sqlite';
import { keyValueStorage, secretStorage } from './storage';

/** The entry point adds the members that choose the servers and the demo's data. */
type AndroidDependencies = Omit<
  AppDependencies,
  'signIn' | 'authApi' | 'serviceUrls' | 'loadDemoWorkbook'
>;

export function createAndroidDependencies(): AndroidDependencies {
  const clock: Clock = { getTimestamp: () => Date.now() };
  const documentFiles = createDocumentFiles(BlobUtil.fs, generatePDF, clock);

  return {
    sqlite,
    keyValueStorage,
    secretStorage,
    fileCache: documentFiles,
    pdfRenderer: documentFiles,
    printer: NativePrinter,
    shareSheet,
    messaging: NativeMessaging,
    incomingMessages: NativeIncomingMessages,
    autoSend: NativeAutoSend,
    bubble: NativeBubble,
    contacts: NativeContacts,
    permissions,
    notifications: createNotifications(clock),
    backgroundTasks,
    urlOpener: { openUrl: url => Linking.openURL(url) },
    clipboard: { copyText: text => Clipboard.setString(text) },
    locale: {
      getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
    },
    clock,
    views: { HtmlView, DatePicker, BarChart },
  };
}
