/// <reference types="vite/client" />
import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { MAIN_COMPONENT_NAME, registerApp } from '../../src/registerApp';
import { openDemoCompany } from '../../src/services/demo/openDemoCompany';
import type { AppRuntime } from '../../src/services/runtime';
import {
  getSession,
  saveSession,
} from '../../src/services/session/storedSession';
import { AccountChooserHost } from '../signIn/AccountChooserHost';
import { createBrowserDependencies } from './browserDependencies';
import { ChatPane } from './chat/ChatPane';
import { DeviceLog } from './DeviceLog';
import { SyncControls } from './SyncControls';

/** `--workbook` can name another file than in the last run. If it is invalid, Try demo shows why. */
async function reimportOpenDemo(runtime: AppRuntime): Promise<void> {
  const { status } = await getSession(runtime);
  if (status === 'demo') {
    await openDemoCompany(runtime).catch(() =>
      saveSession(runtime, { status: 'signedOut' }),
    );
  }
}

async function startApp(): Promise<void> {
  const dependencies = createBrowserDependencies();
  const app = registerApp(dependencies);
  await reimportOpenDemo(app.runtime);

  AppRegistry.setWrapperComponentProvider(() => AccountChooserHost);
  AppRegistry.runApplication(MAIN_COMPONENT_NAME, {
    rootTag: document.getElementById('phone'),
  });
  createRoot(document.getElementById('tools')!).render(
    <>
      <ChatPane app={app} dependencies={dependencies} />
      <SyncControls
        runBackgroundSync={dependencies.backgroundTasks.runSyncTask}
      />
      <DeviceLog />
    </>,
  );
}

startApp();
