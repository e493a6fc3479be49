/// <reference types="vite/client" />
import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { MAIN_COMPONENT_NAME, registerApp } from '../../src/registerApp';
import { createFakeBackgroundTasks } from '../../test/fakes/backgroundTasks';
import { AccountChooserHost } from '../signIn/AccountChooserHost';
import { createBrowserDependencies } from './browserDependencies';
import { DeviceLog } from './DeviceLog';
import { SyncControls } from './SyncControls';

const backgroundTasks = createFakeBackgroundTasks();

AppRegistry.setWrapperComponentProvider(() => AccountChooserHost);
registerApp({ ...createBrowserDependencies(), backgroundTasks });
AppRegistry.runApplication(MAIN_COMPONENT_NAME, {
  rootTag: document.getElementById('phone'),
});

createRoot(document.getElementById('tools')!).render(
  <>
    <SyncControls runBackgroundSync={backgroundTasks.runSyncTask} />
    <DeviceLog />
  </>,
);
