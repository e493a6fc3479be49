import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { useKeyboardHeight } from './useKeyboardHeight';

function emitKeyboardEvent(eventName, height) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height } }));
}

let keyboardHeight;

beforeEach(() => {
  keyboardHeight = renderHook(useKeyboardHeight).result;
  emitKeyboardEvent('keyboardDidShow', 280);
});

it('counts a keyboard that opened before the component mounted', () => {
  expect(renderHook(useKeyboardHeight).result.current).toBe(280);
});

it.each([
  ['grows', 'keyboardDidShow', 340, 340],
  ['floats', 'keyboardDidShow', -24, 0],
  ['closes', 'keyboardDidHide', 0, 0],
])(
  'follows a keyboard that %s',
  (_change, eventName, height, expectedHeight) => {
    emitKeyboardEvent(eventName, height);

    expect(keyboardHeight.current).toBe(expectedHeight);
  },
);
