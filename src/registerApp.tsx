import { AppRegistry } from 'react-native';
import { App } from './App';
import type { AppProps } from './AppProviders';
import { BubbleApp } from './BubbleApp';
import type { BubbleScreenProps } from './platform/bubble';
import type { AppDependencies } from './platform/dependencies';
import { createMessageTask } from './services/bot/messageTask';
import { refreshLicenceInBackground } from './services/licence/backgroundRefresh';
import { type AppRuntime, createRuntime } from './services/runtime';
import { restoreLanguage } from './services/settings/language';
import { runBackgroundSync } from './services/sync/backgroundSync';
import { refreshDeviceStatus } from './store/slices/botSlice';
import { createAppStore } from './store/store';

/** The component that `MainActivity` renders. */
export const MAIN_COMPONENT_NAME = 'Lekhapal';

/** The component that `BubbleActivity` renders. */
const BUBBLE_COMPONENT_NAME = 'LekhapalBubble';

/** Also refreshes the licence, so that a payment enables the bot again while the app is closed. */
async function runSyncTask(runtime: AppRuntime): Promise<void> {
  await restoreLanguage(runtime);
  await Promise.all([
    runBackgroundSync(runtime),
    refreshLicenceInBackground(runtime),
  ]);
}

/** Registers the root components and the headless tasks, which all share one runtime. */
export function registerApp(dependencies: AppDependencies): AppProps {
  const runtime = createRuntime(dependencies);
  const appProps = { runtime, store: createAppStore(runtime) };
  AppRegistry.registerComponent(MAIN_COMPONENT_NAME, () => () => (
    <App {...appProps} />
  ));
  AppRegistry.registerComponent(
    BUBBLE_COMPONENT_NAME,
    () => (chat: BubbleScreenProps) => <BubbleApp {...chat} {...appProps} />,
  );
  dependencies.backgroundTasks.registerSyncTask(() => runSyncTask(runtime));
  const runMessageTask = createMessageTask(runtime);
  dependencies.backgroundTasks.registerMessageTask(async () => {
    await runMessageTask();
    await appProps.store.dispatch(refreshDeviceStatus());
  });
  return appProps;
}
