import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { createStyleHook, MIN_TOUCH_SIZE } from '../../theme';
import { OverlayToastHost } from './OverlayToastHost';

interface OverlayProps {
  position: 'center' | 'bottom';
  onClose(): void;
  children: ReactNode;
}

/** A modal layer over a scrim. The back button and a press on the scrim close it. */
export function Overlay({
  position,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return (
    <Modal
      visible
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.scrim,
          styles[position],
          {
            paddingTop: insets.top + MIN_TOUCH_SIZE,
            paddingBottom: keyboardHeight,
          },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
      <OverlayToastHost />
    </Modal>
  );
}

const useStyles = createStyleHook(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
}));
