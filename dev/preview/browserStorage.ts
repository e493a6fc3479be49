import type {
  KeyValueStorage,
  SecretStorage,
} from '../../src/platform/storage';

export const browserKeyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

export const browserSecretStorage: SecretStorage = {
  getSecret: browserKeyValueStorage.getItem,
  setSecret: browserKeyValueStorage.setItem,
  removeSecret: browserKeyValueStorage.removeItem,
};
