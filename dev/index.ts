// The entry of debug builds: the Android adapters, with the test logins and the local servers.
import { AppRegistry } from 'react-native';
import { createDemoWorkbook } from '../src/demo/createDemoWorkbook';
import { createAndroidDependencies } from '../src/platform/android/createAndroidDependencies';
import { registerApp } from '../src/registerApp';
import { AccountChooserHost } from './signIn/AccountChooserHost';
import { createDevServices } from './signIn/devServices';

const androidDependencies = createAndroidDependencies();

AppRegistry.setWrapperComponentProvider(() => AccountChooserHost);
registerApp({
  ...androidDependencies,
  ...createDevServices(androidDependencies.keyValueStorage),
  loadDemoWorkbook: async today => createDemoWorkbook(today),
});
