import { createPressDispatcher } from './notificationPresses';

const PRESS = { topic: 'shareQueue', displayId: '1' };

let dispatcher;
let listener;

beforeEach(() => {
  dispatcher = createPressDispatcher();
  listener = jest.fn();
});

it('delivers a press that is reported twice once', () => {
  dispatcher.addListener(listener);

  dispatcher.reportPress(PRESS);
  dispatcher.reportPress(PRESS);

  expect(listener.mock.calls).toEqual([['shareQueue']]);
});

it('delivers the second report of a press if the first had no listener', () => {
  dispatcher.reportPress(PRESS);
  dispatcher.addListener(listener);

  dispatcher.reportPress(PRESS);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('delivers a press on a later notification of the same topic', () => {
  dispatcher.addListener(listener);

  dispatcher.reportPress(PRESS);
  dispatcher.reportPress({ ...PRESS, displayId: '2' });

  expect(listener).toHaveBeenCalledTimes(2);
});
