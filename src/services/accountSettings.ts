import type { KeyValueStorage } from '../platform/storage';

/** JSON values in key-value storage that belong to one account. */
export interface AccountSettings {
  getValue<Value>(name: string): Promise<Value | null>;
  setValue<Value>(name: string, value: Value): Promise<void>;
  deleteAllValues(): Promise<void>;
}

export function createAccountSettings(
  storage: KeyValueStorage,
  accountId: string,
  onChange: () => void,
): AccountSettings {
  const keyPrefix = `account/${encodeURIComponent(accountId)}/`;
  return {
    async getValue(name) {
      const json = await storage.getItem(keyPrefix + name);
      return json === null ? null : JSON.parse(json);
    },
    async setValue(name, value) {
      await storage.setItem(keyPrefix + name, JSON.stringify(value));
      onChange();
    },
    async deleteAllValues() {
      const keys = await storage.getAllKeys();
      await Promise.all(
        keys
          .filter(key => key.startsWith(keyPrefix))
          .map(key => storage.removeItem(key)),
      );
    },
  };
}
