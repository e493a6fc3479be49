import { AppRegistry, AppState } from 'react-native';
import BackgroundFetch, {
  type BackgroundFetchConfig,
} from 'react-native-background-fetch';
import type { BackgroundTasks } from '../backgroundTasks';
import { runLoggingErrors } from './logging';

/** Also named in MessageTask.kt. */
const MESSAGE_TASK_KEY = 'LekhapalMessages';

const SYNC_SCHEDULE: BackgroundFetchConfig = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

function runOnceInForeground(operation: () => void): void {
  if (AppState.currentState === 'active') {
    operation();
    return;
  }
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      subscription.remove();
      operation();
    }
  });
}

/** React Native never finishes a headless task that rejects, so every task's errors are caught. */
export const backgroundTasks: BackgroundTasks = {
  registerSyncTask(task) {
    async function runJob(jobId: string): Promise<void> {
      await runLoggingErrors('Background sync', task);
      BackgroundFetch.finish(jobId);
    }

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : runJob(taskId),
    );
    // `configure` finishes a running job, and a headless job also evaluates this bundle.
    runOnceInForeground(() =>
      runLoggingErrors('BackgroundFetch.configure', () =>
        BackgroundFetch.configure(
          SYNC_SCHEDULE,
          runJob,
          BackgroundFetch.finish,
        ),
      ),
    );
  },
  registerMessageTask(task) {
    AppRegistry.registerHeadlessTask(
      MESSAGE_TASK_KEY,
      () => () => runLoggingErrors(MESSAGE_TASK_KEY, task),
    );
  },
};
