import { createAuthApi } from '../../src/api/authApi';
import type { AppDependencies } from '../../src/platform/dependencies';
import type { KeyValueStorage } from '../../src/platform/storage';
import { DEV_SERVER_URLS } from '../servers/addresses';
import { chooseAccount } from './AccountChooserHost';
import { createDevSignIn } from './devSignIn';

/** Returns the dependencies that connect the preview or a debug build to the local servers. */
export function createDevServices(
  storage: KeyValueStorage,
  { google, licenceServer } = DEV_SERVER_URLS,
): Pick<AppDependencies, 'signIn' | 'authApi' | 'serviceUrls'> {
  return {
    signIn: createDevSignIn(google, storage, chooseAccount),
    authApi: createAuthApi(licenceServer),
    serviceUrls: {
      drive: google,
      sheets: google,
      supportChat: 'https://support.example/chat',
    },
  };
}
