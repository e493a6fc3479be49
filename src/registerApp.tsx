import { AppRegistry } from 'react-native';
import { App } from './App';
import type { AppProps } from './AppProviders';
import type { AppDependencies } from './platform/dependencies';
import { createRuntime } from './services/runtime';
import { createAppStore } from './store/store';

/** The component that `MainActivity` renders. */
export const MAIN_COMPONENT_NAME = 'Lekhapal';

/** Registers the root components and the headless tasks, which all share one runtime. */
export function registerApp(dependencies: AppDependencies): AppProps {
  const runtime = createRuntime(dependencies);
  const appProps = { runtime, store: createAppStore(runtime) };
  AppRegistry.registerComponent(MAIN_COMPONENT_NAME, () => () => (
    <App {...appProps} />
  ));
  return appProps;
}
