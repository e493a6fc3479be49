import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { backgroundTasks } from './backgroundTasks';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

function registerSyncTask(initialAppState, task = async () => {}) {
  AppState.currentState = initialAppState;
  backgroundTasks.registerSyncTask(task);
}

beforeEach(() => jest.clearAllMocks());

it('schedules the sync job when an activity starts the app', () => {
  registerSyncTask('active');

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
});

it('does not reschedule the sync job during a headless start', () => {
  registerSyncTask('background');

  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

it('schedules the sync job when an activity opens after a headless start', () => {
  registerSyncTask('background');
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;

  reportAppState('active');

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
});

it('finishes a timed-out headless job without running the task again', async () => {
  const task = jest.fn();
  registerSyncTask('background', task);
  const [runHeadlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;

  await runHeadlessTask({ taskId: 'sync', timeout: true });

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('sync');
});
