export interface BackgroundTasks {
  /** Runs `task` about every 15 minutes, also while the app is closed, for at most 30 seconds. */
  registerSyncTask(task: () => Promise<void>): void;
  /** Runs `task` whenever a WhatsApp message is queued, also while the app is closed. */
  registerMessageTask(task: () => Promise<void>): void;
}
