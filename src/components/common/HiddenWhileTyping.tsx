import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';

/** A view that leaves its height to a report's rows while the keyboard is open. It stays mounted. */
export function HiddenWhileTyping({
  style,
  ...viewProps
}: ViewProps): ReactElement {
  const isKeyboardVisible = useKeyboardHeight() > 0;
  return (
    <View {...viewProps} style={[style, isKeyboardVisible && styles.hidden]} />
  );
}

const styles = StyleSheet.create({
  // `display: 'none'` would also hide a sheet that a child opened, and with it the focused field.
  hidden: { height: 0, paddingVertical: 0, overflow: 'hidden' },
});
