import type {
  KeyValueStorage,
  SecretStorage,
} from '../../src/platform/storage';

export function createFakeKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
}

export function createFakeSecretStorage(): SecretStorage {
  const { getItem, setItem, removeItem } = createFakeKeyValueStorage();
  return { getSecret: getItem, setSecret: setItem, removeSecret: removeItem };
}
