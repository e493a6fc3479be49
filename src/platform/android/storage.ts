import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, SecretStorage } from '../storage';

export const keyValueStorage: KeyValueStorage = createAsyncStorage('settings');

export const secretStorage: SecretStorage = {
  async getSecret(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setSecret(key, value) {
    // Headless tasks read secrets while the phone is locked, so no authentication is required.
    await setGenericPassword(key, value, {
      service: key,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeSecret(key) {
    await resetGenericPassword({ service: key });
  },
};
