import type { EpochDay } from '@lekhapal/workbook';
import type { i18n as I18n } from 'i18next';
import { getLocalDate } from '../accounting/dates';
import { createI18n } from '../i18n/createI18n';
import type { AppDependencies } from '../platform/dependencies';
import { type AccountContext, createAccountContext } from './accountContext';

/** The state that screens and headless tasks share within one process. */
export interface AppRuntime {
  dependencies: AppDependencies;
  i18n: I18n;
  getToday(): EpochDay;
  /** Returns the same object for the same `accountId`, so that each file has one connection. */
  getAccount(accountId: string): AccountContext;
  /** Calls `listener` after any stored data changes. Returns the unsubscribe function. */
  addChangeListener(listener: () => void): () => void;
  notifyChange(): void;
}

export function createRuntime(dependencies: AppDependencies): AppRuntime {
  const accounts = new Map<string, AccountContext>();
  const changeListeners = new Set<() => void>();

  const runtime: AppRuntime = {
    dependencies,
    i18n: createI18n(dependencies.locale.getLanguageCodes()),
    getToday: () => getLocalDate(dependencies.clock.getTimestamp()),
    getAccount(accountId) {
      const account =
        accounts.get(accountId) ?? createAccountContext(runtime, accountId);
      accounts.set(accountId, account);
      return account;
    },
    addChangeListener(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
    notifyChange: () => changeListeners.forEach(listener => listener()),
  };
  return runtime;
}
