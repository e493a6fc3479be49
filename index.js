import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createAuthApi } from './src/api/authApi';
import { createDemoWorkbook } from './src/demo/createDemoWorkbook';
import { createAndroidDependencies } from './src/platform/android/createAndroidDependencies';
import { createGoogleSignIn } from './src/platform/android/signIn';
import NativeAppConfig from './src/platform/android/specs/NativeAppConfig';
import { registerApp } from './src/registerApp';

const config = NativeAppConfig.getConfig();

registerApp({
  ...createAndroidDependencies(),
  signIn: createGoogleSignIn(GoogleSignin, config.googleWebClientId),
  authApi: createAuthApi(config.licenceServerUrl),
  serviceUrls: {
    drive: 'https://www.googleapis.com',
    sheets: 'https://sheets.googleapis.com',
    supportChat: config.supportChatUrl,
  },
  loadDemoWorkbook: async today => createDemoWorkbook(today),
});
