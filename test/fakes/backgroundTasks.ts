import type { BackgroundTasks } from '../../src/platform/backgroundTasks';

export interface FakeBackgroundTasks extends BackgroundTasks {
  runSyncTask(): Promise<void>;
  runMessageTask(): Promise<void>;
}

export function createFakeBackgroundTasks(): FakeBackgroundTasks {
  let syncTask: (() => Promise<void>) | undefined;
  let messageTask: (() => Promise<void>) | undefined;
  return {
    registerSyncTask(task) {
      syncTask = task;
    },
    registerMessageTask(task) {
      messageTask = task;
    },
    runSyncTask: async () => syncTask?.(),
    runMessageTask: async () => messageTask?.(),
  };
}
