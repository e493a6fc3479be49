const { notifyManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 30_000 });

// A query can finish between two steps of a test.
notifyManager.setNotifyFunction(notify => act(notify));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
