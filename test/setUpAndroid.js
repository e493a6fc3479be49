const { format } = require('node:util');
const { notifyManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 30_000 });

// A query can finish between two steps of a test.
notifyManager.setNotifyFunction(notify => act(notify));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** These come from the timers and imports of the navigator and the list, which a test cannot wrap. */
const LIBRARY_WARNING_PATTERN =
  /^(An update to (Animated\(View\)|StackView|VirtualizedList) inside a test|InteractionManager has been deprecated)/;

for (const level of ['warn', 'error']) {
  const logMessage = console[level];
  console[level] = (...parts) => {
    if (!LIBRARY_WARNING_PATTERN.test(format(...parts))) {
      logMessage(...parts);
    }
  };
}
