import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function addKeyboardListener(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

function getKeyboardHeight(): number {
  const metrics = Keyboard.isVisible() ? Keyboard.metrics() : undefined;
  // Android reports a negative height for a floating keyboard.
  return Math.max(metrics?.height ?? 0, 0);
}

/**
 * Returns the height that the keyboard covers above the bottom inset. Unlike `KeyboardAvoidingView`,
 * it also counts a keyboard that opened before the component mounted.
 */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(addKeyboardListener, getKeyboardHeight);
}
